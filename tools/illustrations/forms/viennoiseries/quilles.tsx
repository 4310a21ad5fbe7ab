import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { Shadow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { dot } from "../../kit/paths";
import { strand } from "../../kit/silhouettes";
import { round } from "../../kit/surface";
import { batchOf } from "../batch";
import type { DrawnLayer } from "../layers";
import { type BakeProps, bakeOf } from "./bake";
import { Crust } from "./crust";

const NECK: Point[] = [
  [-150, -46],
  [0, -56],
];

const Skittle = stamp(({ bake }: BakeProps) => {
  const shape = dot([90, -78], 150, 122) + dot([-150, -50], 76, 70) + strand(NECK, () => 36);
  return (
    <g>
      <Shadow at={[90, 4]} rx={135} />
      <Shadow at={[-150, 0]} rx={64} />
      <Crust d={shape} bake={bake} depth={24} />
    </g>
  );
});

function drawPiece(layers: readonly DrawnLayer[]): Figure {
  const top = round(150, { at: [0, -110] });
  const art = <Skittle bake={bakeOf(layers)} />;
  return {
    art,
    footprint: round(250, { halfDepth: 200 }),
    height: 150,
    top,
    workPoint: [-84, -140],
  };
}

export default batchOf({ drawPiece, columns: 3, rows: 2 });
