import { VanillaFlower } from "../../toppings/vanilla";
import { bottleOf } from "../containers/bottle";

export default bottleOf({
  shape: "phial",
  colour: "#6a3616",
  tint: "#7c3c12",
  corked: true,
  ink: "#3a2416",
  emblem: (
    <g>
      <circle r={20} fill="#3a2416" />
      <VanillaFlower scale={0.22} />
    </g>
  ),
  beside: <VanillaFlower at={[-8, -8]} scale={0.5} />,
});
