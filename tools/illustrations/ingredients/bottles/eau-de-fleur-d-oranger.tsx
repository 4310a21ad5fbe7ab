import { At, stamp } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { times } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { linear } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { evenly } from "../../kit/shading";
import { COLOURS } from "../../vocabulary/colours";
import { bottleOf } from "../containers/bottle";
import { FruitLeaf } from "../fruit/leaf";

const Blossom = stamp(() => (
  <g>
    <FruitLeaf turn={-28} scale={0.72} />
    <FruitLeaf turn={165} scale={0.62} />
    {times(5, (petal) => (
      <At turn={petal * 72 - 80}>
        <path
          d="M0 0C10-15 32-13 38 0 32 13 10 15 0 0Z"
          fill={linear(evenly("#e4dcc0", "#ffffff"))}
          stroke="#d8ceb2"
          stroke-width={0.8}
        />
      </At>
    ))}
    <path
      d={circle(9, 9)
        .map((at) => dot(at, 2.2))
        .join("")}
      fill="#f0ac28"
    />
    <circle r={4} fill={COLOURS.pistache} />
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
      <Blossom scale={0.5} />
    </g>
  ),
  beside: (
    <g>
      <Shadow rx={34} ry={14} opacity={0.25} />
      <Blossom at={[0, -16]} scale={0.9} />
    </g>
  ),
});
