import { COPPER, PanHandle } from "../utensils/pan-handle";
import { potOf } from "./pot";

// The handle points left, since hands and tools come in from the right.
export default potOf({
  radius: 310,
  footRadius: 292,
  height: 185,
  inside: "#bcc2c7",
  outside: COPPER,
  handle: <PanHandle at={[-288, -186]} turn={27} mirror />,
});
