import { Chunk } from "../../toppings/chunk";
import { COLOURS } from "../../vocabulary/colours";
import { additiveOf } from "./additive";

export default additiveOf(
  COLOURS.amande,
  "#dcae34",
  <Chunk at={[0, 12]} colour={COLOURS.orange} shape={1} wet />,
);
