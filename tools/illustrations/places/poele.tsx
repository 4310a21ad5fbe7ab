import { CAST_IRON, PanHandle } from "../utensils/pan-handle";
import { potOf } from "./pot";

export default potOf({
  radius: 400,
  footRadius: 345,
  height: 78,
  inside: "#4b484b",
  outside: CAST_IRON,
  handle: <PanHandle at={[-318, -178]} turn={36} mirror />,
});
