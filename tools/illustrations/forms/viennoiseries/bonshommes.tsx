import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { CastShadow, Glow } from "../../kit/light";
import { lerp, type Point, rotated, sin } from "../../kit/maths";
import { xy } from "../../kit/paths";
import { strand } from "../../kit/silhouettes";
import { round } from "../../kit/surface";
import { Raisin } from "../../toppings/fruit/dried-fruit";
import { batchOf } from "../batch";
import { type DrawnLayer, isApplied } from "../layers";
import { type BakeProps, bakeOf, isRaw, shadeOf } from "./bake";
import { Crust } from "./crust";
import { garnished } from "./garnished";

/** He is shortened less than the table is, or nobody would know him. */
const FORESHORTENING = 0.76;
const HEAD: Point = [0, -226];
const TRUNK: Point[] = [
  [0, -70],
  [0, 50],
];
const ARM: Point[] = [
  [30, -96],
  [110, -96],
  [158, -16],
];
const LEG: Point[] = [
  [26, 60],
  [56, 150],
  [98, 236],
];
const EYES_AND_BUTTONS: Point[] = [
  [-27, -246],
  [27, -246],
  [0, -92],
  [0, -34],
  [0, 24],
];

function pair(limb: Point[]): Point[][] {
  return [limb, limb.map(([x, y]) => [-x, y])];
}

type Props = BakeProps & { raisins: boolean; facing?: number };

/** Lying with his belly on the origin: 410 wide and 480 tall. */
export const Mannele = stamp(({ bake, raisins, facing = 0 }: Props) => {
  const plumpness = isRaw(bake) ? 0.85 : 1;
  const seen = (points: Point[]): Point[] =>
    points.map((point) => rotated(point, facing)).map(([x, y]) => [x, y * FORESHORTENING]);
  const body = [
    strand(seen(TRUNK), (share) => plumpness * (78 + 14 * sin(share * 180))),
    ...pair(ARM).map((arm) => strand(seen(arm), (share) => plumpness * lerp(50, 44, share))),
    ...pair(LEG).map((leg) => strand(seen(leg), (share) => plumpness * lerp(58, 54, share))),
  ].join("");
  const head = strand(seen([HEAD]), () => plumpness * 80);
  return (
    <g>
      <CastShadow d={body + head} height={12} opacity={0.5} />
      <Crust d={body} bake={bake} depth={25} paleFoot={0.7} paleFlanks />
      <Crust d={head} bake={bake} depth={23} paleFoot={0.6} paleFlanks />
      {raisins &&
        seen(EYES_AND_BUTTONS).map((at, shape) => (
          <g>
            <Glow at={at} rx={24} ry={21} colour={shadeOf(bake)} opacity={0.7} />
            <g transform={`translate(${xy(at)})scale(0.68 0.95)`}>
              <Raisin shape={shape} />
            </g>
          </g>
        ))}
    </g>
  );
});

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const art = (
    <Mannele at={[0, 10]} bake={bakeOf(layers)} raisins={isApplied(layers, "raisins secs")} />
  );
  const top = round(190, { halfDepth: 200, at: [0, -20] });
  return garnished(
    {
      art,
      footprint: round(185, { halfDepth: 400 }),
      height: 60,
      top,
      scale: 0.7,
      shows: ["raisins secs"],
    },
    layers,
    variant,
  );
}

export default batchOf({ drawPiece, columns: 3, rows: 1 });
