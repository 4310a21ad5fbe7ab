import { Cherry } from "../../toppings/fruit/cherry";
import { COLOURS } from "../../vocabulary/colours";
import { bottleOf, ShotGlass } from "../containers/bottle";

export default bottleOf({
  shape: "flute",
  colour: COLOURS.eau,
  ink: "#a82434",
  emblem: (
    <g>
      <Cherry at={[-12, 21]} turn={8} scale={0.35} stalk />
      <Cherry at={[12, 22]} turn={-24} scale={0.35} stalk />
    </g>
  ),
  beside: <ShotGlass colour={COLOURS.eau} />,
});
