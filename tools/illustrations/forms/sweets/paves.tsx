import { oblongBatch } from "../biscuits/cut/oblong-batch";
import { isCoated, outerColour } from "./coats";

export default oblongBatch((layers) => ({
  shape: "oblong",
  thickness: 44,
  matter: "smooth",
  colour: outerColour(layers),
  finish: isCoated(layers) ? "polish" : undefined,
}));
