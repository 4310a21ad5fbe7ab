import { coloursOf } from "../../layers";
import { oblongBatch } from "./oblong-batch";

export default oblongBatch((layers) => {
  const [body, icing] = coloursOf(layers);
  const isPuffed = body?.name === "doré";
  return { shape: "oblong", thickness: isPuffed ? 40 : 12, icing: icing?.colour };
});
