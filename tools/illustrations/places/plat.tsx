import { enamelFill } from "./enamel";
import { troughOf } from "./trough";

const STONEWARE = "#ddd3c3";

export default troughOf({
  halfWidth: 390,
  halfDepth: 340,
  height: 84,
  lip: 20,
  inside: STONEWARE,
  floor: STONEWARE,
  wallFillOf: ({ enamel }) => enamelFill(enamel),
  hasEars: true,
});
