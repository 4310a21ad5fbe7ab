import { metalFill, STEEL } from "../kit/paint";
import { LINING, troughOf } from "./trough";

export default troughOf({
  halfWidth: 340,
  halfDepth: 330,
  height: 90,
  lip: 7,
  inside: STEEL,
  floor: LINING,
  wallFillOf: () => metalFill(),
  hasEars: false,
});
