import { stamp } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { COLOURS } from "../../vocabulary/colours";
import { bottleOf } from "../containers/bottle";
import { FruitLeaf } from "../fruit/leaf";
import { OrangeBlossom } from "../fruit/orange-blossom";

const Sprig = stamp(() => (
  <g>
    <FruitLeaf turn={-28} scale={0.72} />
    <FruitLeaf turn={165} scale={0.62} />
    <OrangeBlossom scale={0.62} />
  </g>
));

export default bottleOf({
  shape: "flute",
  colour: COLOURS.eau,
  tint: "#2f58a8",
  ink: COLOURS.orange,
  emblem: (
    <g>
      <circle r={22} fill={COLOURS.orange} />
      <Sprig scale={0.5} />
    </g>
  ),
  beside: (
    <g>
      <Shadow rx={34} ry={14} opacity={0.25} />
      <Sprig at={[0, -16]} scale={0.9} />
    </g>
  ),
});
