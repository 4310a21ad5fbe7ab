import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { CastShadow } from "../../kit/light";
import { add, heading, type Point, polar, times, towards } from "../../kit/maths";
import { sidesOf, turned } from "../../kit/outlines";
import { blob, taper } from "../../kit/paths";
import { oval } from "../../kit/silhouettes";
import { round } from "../../kit/surface";
import { Relief } from "../../kit/texture";
import { batchOf } from "../batch";
import { type DrawnLayer, isApplied } from "../layers";
import { type BakeProps, bakeOf, toneOf } from "./bake";
import { garnished } from "./garnished";
import { IcingSugar } from "./icing-sugar";
import { PiercedDough } from "./pierced-dough";

const CORNERS: Point[] = [
  [-262, 12],
  [-44, -116],
  [262, -12],
  [44, 116],
];
const TEETH = 6;
/** The fluted wheel leaves a wave along each side. */
const EDGE = sidesOf(CORNERS).flatMap(([corner, next]) =>
  times(TEETH * 2, (step) =>
    add(
      towards(corner, next, (step + 0.5) / (TEETH * 2)),
      polar(step % 2 ? 9 : 1, heading(corner, next) - 90),
    ),
  ),
);
const SLIT = oval({ rx: 84, ry: 25, turn: -4, roundness: 0.7 }).toReversed();
/** Where each side of the slit turns over. */
const TWISTS: Point[][] = [
  [
    [-62, -20],
    [-34, -52],
    [16, -66],
    [58, -88],
  ],
  [
    [62, 20],
    [34, 52],
    [-16, 66],
    [-58, 88],
  ],
];
const THICKNESS = 30;

type Props = BakeProps & { dusted: boolean; facing?: number };

/** Lying on the origin, 510 long. */
export const Bugne = stamp(({ bake, dusted, facing = 0 }: Props) => {
  const seen = (outline: Point[], height: number): Point[] =>
    turned(outline, facing).map(([x, y]) => [x, y * 0.86 - height]);
  const level = (height: number): string => blob(seen(EDGE, height)) + blob(seen(SLIT, height));
  const twists = (width: number): string =>
    TWISTS.map((twist) => taper(seen(twist, THICKNESS), width, width / 2)).join("");
  return (
    <g>
      <CastShadow d={level(0)} height={11} opacity={0.55} />
      <PiercedDough level={level} thickness={THICKNESS} bake={{ ...bake, shine: 0.1 }}>
        <Relief colour={toneOf(bake, 0.6)} softness={9} height={20} shine={0}>
          <path d={twists(44)} />
        </Relief>
        {dusted && (
          <IcingSugar softness={19}>
            <path d={level(THICKNESS + 22)} transform="translate(-20 0)" fill-opacity={0.66} />
          </IcingSugar>
        )}
      </PiercedDough>
    </g>
  );
});

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const art = <Bugne bake={bakeOf(layers)} dusted={isApplied(layers, "sucre glace")} />;
  const top = round(200, { halfDepth: 130, at: [0, -30] });
  return garnished(
    {
      art,
      footprint: round(235, { halfDepth: 150 }),
      height: 60,
      top,
      scale: 0.65,
      shows: ["sucre glace"],
    },
    layers,
    variant,
  );
}

export default batchOf({ drawPiece, columns: 2, rows: 3 });
