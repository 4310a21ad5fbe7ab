import { STEEL } from "../kit/paint";
import { potOf } from "./pot";
import { LINING } from "./trough";

export default potOf({
  radius: 340,
  footRadius: 340,
  height: 105,
  inside: STEEL,
  outside: STEEL,
  floor: LINING,
});
