import { CitrusSlice } from "../../toppings/fruit/citrus";
import { COLOURS } from "../../vocabulary/colours";
import { bottleOf, ShotGlass } from "../containers/bottle";

export default bottleOf({
  shape: "flask",
  colour: COLOURS.orange,
  ink: "#b4302c",
  emblem: <CitrusSlice fruit="orange" scale={0.26} />,
  beside: <ShotGlass colour={COLOURS.orange} />,
});
