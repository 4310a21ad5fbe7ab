import type { Figure } from "../../figure";
import { CastShadow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { round } from "../../kit/surface";
import type { FormProps, SolidForm } from "../form";
import { bakeOf } from "./bake";
import { Crust } from "./crust";
import { strand } from "./silhouettes";
import { STRANDS } from "./tresse";

const CROSSINGS_MADE = 5;
const ROPE_RADIUS = 46;
/** As Bézier curves. The last is on its way over the middle one. */
const LOOSE_ENDS: Point[][] = [
  [
    [70, -90],
    [-40, -160],
    [-200, -190],
    [-390, -160],
  ],
  [
    [20, -100],
    [-90, -70],
    [-130, 70],
    [-290, 150],
  ],
  [
    [60, -30],
    [-60, 40],
    [-200, -70],
    [-400, -20],
  ],
];

function draw({ layers }: FormProps): Figure {
  const ropes = LOOSE_ENDS.map((spine) =>
    strand(spine, (share) => ROPE_RADIUS * (1 - 0.45 * share ** 4)),
  );
  const shapes = [...ropes, ...STRANDS.slice(0, CROSSINGS_MADE).map(({ d }) => d)];
  const art = (
    <g>
      <CastShadow d={shapes.join("")} height={14} opacity={0.5} />
      {shapes.map((d) => (
        <Crust d={d} bake={bakeOf(layers)} depth={20} />
      ))}
    </g>
  );
  const top = round(230, { halfDepth: 130, turn: 38, at: [-210, 10] });
  return { art, footprint: round(440, { halfDepth: 330 }), height: 110, top, workPoint: top.at };
}

export default { kind: "solid", usualPlace: "plan de travail", draw } satisfies SolidForm;
