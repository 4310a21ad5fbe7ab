import { stamp } from "../../kit/at";
import { darken, LIGHT, SHADOW } from "../../kit/colour";
import { times } from "../../kit/maths";
import { rectangle } from "../../kit/outlines";
import { clip, linear } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { ingredient } from "../ingredient";

const AMBER = "#f0dca0";
const LEAF = polygon(rectangle(100, 42, 3));
const DIAMONDS = times(14, (index) => `M${index * 22 - 190}-42l110 84m0-84-110 84`).join("");

/** A clear leaf seen from above, with the lattice that its drying net leaves. */
const Leaf = stamp(() => (
  <g>
    <path d={LEAF} transform="translate(3 7)" fill={SHADOW} fill-opacity={0.12} />
    <path
      d={LEAF}
      fill={linear(
        [
          [0, AMBER, 0.7],
          [0.3, LIGHT, 0.85],
          [0.5, AMBER, 0.6],
          [1, darken(AMBER, 0.12), 0.7],
        ],
        20,
      )}
      stroke={LIGHT}
      stroke-width={2}
    />
    <g clip-path={clip(LEAF)} fill="none" stroke-width={1.4}>
      <path d={DIAMONDS} stroke={darken(AMBER, 0.3)} stroke-opacity={0.55} />
      <path d={DIAMONDS} transform="translate(0 2)" stroke="#ffffff" stroke-opacity={0.7} />
    </g>
  </g>
));

export default ingredient({
  colour: AMBER,
  stature: "low",
  falls: "pieces",
  Piece: ({ variant }) => <Leaf at={[0, -20]} turn={variant * 20 - 30} scale={0.48} />,
  Portion: () => (
    <g transform="translate(0 8)scale(0.94 0.54)">
      <Leaf at={[-6, -56]} turn={-38} />
      <Leaf at={[4, -22]} turn={-15} />
      <Leaf at={[4, 16]} turn={8} />
    </g>
  ),
});
