import { stamp } from "../../kit/at";
import { browning, SHADOW } from "../../kit/colour";
import { Glow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { topFill, wallFill } from "../../kit/paint";
import { polygon, wobble } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { specks } from "../../kit/shading";
import { Texture } from "../../kit/texture";
import { ingredient } from "../ingredient";

const GOLDEN = browning(0.4);
const STACK: Point[] = [
  [-12, -14],
  [0, 8],
  [12, 30],
  [-6, -22],
  [6, 0],
];

/** A lace crêpe rolled flat, lying across the origin. */
const Crepe = stamp(() => (
  <g>
    <Glow at={[6, 2]} rx={104} ry={13} colour={SHADOW} opacity={0.55} />
    <Texture of="crust">
      <rect x={-86} y={-28} width={172} height={28} rx={8} ry={12} fill={wallFill(GOLDEN, 90)} />
    </Texture>
    <path
      d={specks({ at: [4, -14], rx: 80, ry: 11 }, 60, 1.2)}
      fill={browning(0.7)}
      fill-opacity={0.6}
    />
    <path d="M-76-20Q0-10 84-13" fill="none" stroke={browning(0.12)} stroke-width={1.6} />
    <g fill={browning(0.85)} stroke={browning(0.2)} stroke-width={1.8}>
      <ellipse cx={-80} cy={-14} rx={8} ry={13} />
      <ellipse cx={-80} cy={-14} rx={3.5} ry={8} />
    </g>
  </g>
));

export default ingredient({
  colour: GOLDEN,
  stature: "low",
  falls: "pieces",
  Piece: ({ variant }) => (
    <path
      d={polygon(projectAll(wobble(circle(20, 5), 8, variant), 8))}
      fill={topFill(GOLDEN)}
      stroke={browning(0.55)}
    />
  ),
  Portion: () => (
    <g>
      {STACK.map((at) => (
        <Crepe at={at} turn={-14} />
      ))}
    </g>
  ),
});
