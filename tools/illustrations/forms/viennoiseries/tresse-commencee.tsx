import type { Figure } from "../../figure";
import { CastShadow } from "../../kit/light";
import { type Point, times } from "../../kit/maths";
import { strand } from "../../kit/silhouettes";
import { round } from "../../kit/surface";
import type { FormProps, SolidForm } from "../form";
import { bakeOf } from "./bake";
import { Crust } from "./crust";

const ROPE_RADIUS = 40;
const PITCH = 66;

/** As Bézier curves, from the far end. Each comes in from one side, over the one before. */
const CROSSINGS = times(4, (index): Point[] => {
  const reach = (index % 2 ? 1 : -1) * Math.min(1, 0.5 + index * 0.25);
  const y = index * PITCH - 290;
  return [
    [44 * reach, y],
    [84 * reach, y + 50],
    [-34 * reach, y + 116],
  ];
});

/** The last is on its way over the middle one. */
const LOOSE_ENDS: Point[][] = [
  [
    [-20, 20],
    [-100, 70],
    [-190, 110],
    [-270, 200],
  ],
  [
    [-44, -26],
    [-100, 50],
    [150, 90],
    [270, 200],
  ],
  [
    [50, 30],
    [110, 90],
    [-20, 150],
    [-30, 260],
  ],
];

function draw({ layers }: FormProps): Figure {
  const ropes = [...CROSSINGS, ...LOOSE_ENDS].map((spine) => strand(spine, () => ROPE_RADIUS));
  const art = (
    <g>
      {ropes.map((d) => (
        <g>
          <CastShadow d={d} height={8} opacity={0.4} />
          <Crust d={d} bake={bakeOf(layers)} depth={15} />
        </g>
      ))}
    </g>
  );
  const top = round(250, { at: [0, 130] });
  return { art, footprint: round(320, { halfDepth: 560 }), height: 60, top, workPoint: top.at };
}

export default { kind: "solid", usualPlace: "plan de travail", draw } satisfies SolidForm;
