import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { CastShadow } from "../../kit/light";
import { cos, lerp, type Point, rotated, sample, sin } from "../../kit/maths";
import { bezier } from "../../kit/outlines";
import { blob, taper } from "../../kit/paths";
import { project } from "../../kit/projection";
import { round } from "../../kit/surface";
import { batchOf } from "../batch";
import { type DrawnLayer, isApplied } from "../layers";
import { type BakeProps, bakeOf, isRaw, shadeOf, toneOf } from "./bake";
import { Crust } from "./crust";
import { garnished } from "./garnished";
import { Lamination } from "./lamination";

const HALF_LENGTH = 290;
const DEPTH = 430;
const FOLD = -190;

/** Seen from above, with the height that the filling adds: the sealed arc, then the fold. */
const OUTLINE = [
  ...sample(37, (share) => {
    const crimp = 1 + 0.007 * cos(share * 360 * 12);
    const point: Point = [
      HALF_LENGTH * crimp * cos(share * 180),
      FOLD + DEPTH * crimp * sin(share * 180),
    ];
    return { point, swell: 0 };
  }),
  ...sample(15, (share) => {
    const angle = lerp(192, 348, share);
    const point: Point = [HALF_LENGTH * cos(angle), FOLD + 24 * sin(angle)];
    return { point, swell: -26 * sin(angle) };
  }),
];

const MIDRIB: Point[] = [
  [-250, -130],
  [0, 110],
  [250, -130],
];

function veins(): Point[][] {
  const ribs = sample(8, (share) => lerp(0.04, 0.8, share)).flatMap((share): Point[][] => {
    const [x, y] = bezier(MIDRIB, share);
    const tip = x + 78;
    const rim = FOLD + DEPTH * 0.88 * Math.sqrt(1 - (tip / (HALF_LENGTH * 0.92)) ** 2);
    return [
      [
        [x, y],
        [x + 14, lerp(y, rim, 0.7)],
        [tip, rim],
      ],
      [
        [x, y],
        [x + 20, lerp(y, FOLD, 0.7)],
        [tip - 10, FOLD + 4],
      ],
    ];
  });
  return [MIDRIB, ...ribs].map((controls) => sample(7, (share) => bezier(controls, share)));
}

function swellAt([x, y]: Point): number {
  return 44 * Math.max(0, 1 - (x / HALF_LENGTH) ** 2 - ((y + 40) / 250) ** 2);
}

type Props = BakeProps & { scored: boolean; facing?: number };

/** Lying on the origin with its sealed edge towards the viewer, 580 long. */
export const Chausson = stamp(({ bake, scored, facing = -14 }: Props) => {
  const thickness = isRaw(bake) ? 20 : 58;
  const seen = (point: Point, height: number): Point => project(rotated(point, facing), height);
  const foot = OUTLINE.map(({ point }) => seen(point, 0));
  const lid = OUTLINE.map(({ point, swell }) => seen(point, thickness + swell));
  const cuts = veins()
    .map((vein) =>
      taper(
        vein.map((point) => seen(point, thickness + swellAt(point))),
        isRaw(bake) ? 4 : 7,
        1,
      ),
    )
    .join("");
  return (
    <g>
      <CastShadow d={blob(foot)} height={13} opacity={0.5} />
      <Lamination from={foot} to={lid} leaves={isRaw(bake) ? 2 : 8} bake={bake} />
      <Crust d={blob(lid)} bake={bake} depth={40} paleFoot={0.3} paleFlanks />
      {scored && (
        <g>
          <path d={cuts} transform="translate(-2.5 -2)" fill={shadeOf(bake)} fill-opacity={0.7} />
          <path d={cuts} fill={toneOf(bake, 0.26)} />
        </g>
      )}
    </g>
  );
});

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const art = <Chausson bake={bakeOf(layers)} scored={isApplied(layers, "rayures")} />;
  const top = round(220, { halfDepth: 130, at: [0, -60], dome: 30 });
  return garnished(
    { art, footprint: round(HALF_LENGTH, { halfDepth: 220 }), height: 130, top, scale: 0.6 },
    layers,
    variant,
  );
}

export default batchOf({ drawPiece, columns: 2, rows: 2 });
