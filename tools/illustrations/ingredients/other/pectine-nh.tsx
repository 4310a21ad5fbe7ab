import { Raspberry } from "../../toppings/fruit/raspberry";
import { COLOURS } from "../../vocabulary/colours";
import { additiveOf } from "./additive";

export default additiveOf(
  COLOURS.ivoire,
  "#b8485c",
  <Raspberry at={[0, 19]} shape={0} scale={0.62} />,
);
