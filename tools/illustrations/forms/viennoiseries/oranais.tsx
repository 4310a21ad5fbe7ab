import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { CastShadow, Shadow, Volume } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { shifted } from "../../kit/outlines";
import { blob, wobble } from "../../kit/paths";
import { oval, softCornered } from "../../kit/silhouettes";
import { round } from "../../kit/surface";
import { ApricotDome } from "../../toppings/fruit/stone-fruit";
import { batchOf } from "../batch";
import type { DrawnLayer } from "../layers";
import { type BakeProps, bakeOf, CUSTARD, isRaw } from "./bake";
import { Crust } from "./crust";
import { garnished } from "./garnished";
import { Lamination } from "./lamination";

const SQUARE = softCornered([
  [-340, 16],
  [-40, -170],
  [340, -92],
  [50, 92],
]);
const FAR_FLAP = oval({
  at: [-30, -108],
  rx: 112,
  ry: 64,
  turn: -11,
  pinch: 0.34,
  roundness: 0.62,
});
const NEAR_FLAP = oval({
  at: [22, -28],
  rx: 80,
  ry: 112,
  turn: -15,
  pinch: -0.36,
  roundness: 0.56,
});
const APRICOTS: Point[] = [
  [158, -62],
  [-160, -8],
];

function Ply({
  outline,
  thickness,
  bake,
}: BakeProps & { outline: Point[]; thickness: number }): VNode {
  const foot = shifted(outline, [0, thickness]);
  return (
    <g>
      <CastShadow d={blob(foot)} height={thickness * 0.3} opacity={0.45} />
      <Lamination
        from={foot.map(([x, y]) => [x + 18 * Math.tanh(x / 30), y])}
        to={outline}
        leaves={Math.round(thickness / 7)}
        bake={bake}
        gap={3.2}
      />
      <Crust d={blob(outline)} bake={bake} depth={30} paleFoot={0.9} />
    </g>
  );
}

type Filling = { custard: boolean; apricots: boolean };

/** Before it is folded, lying on the origin, 620 from point to point. */
export const OpenSquare = stamp(({ bake, custard, apricots }: BakeProps & Filling) => (
  <g>
    <Ply outline={SQUARE} thickness={isRaw(bake) ? 20 : 46} bake={bake} />
    {custard && (
      <Volume depth={9} shade={darken(CUSTARD, 0.35)}>
        <path
          d={blob(wobble(oval({ at: [0, -44], rx: 262, ry: 64, turn: -9.5, roundness: 0.9 }), 1.5))}
          fill={CUSTARD}
        />
      </Volume>
    )}
    {apricots &&
      APRICOTS.map((at, shape) => (
        <g>
          <Shadow at={at} rx={76} ry={30} opacity={0.3} />
          <ApricotDome at={at} scale={1.5} shape={shape} roasted={!isRaw(bake)} />
        </g>
      ))}
  </g>
));

export const Oranais = stamp(({ bake }: BakeProps) => (
  <g>
    <OpenSquare bake={bake} custard apricots />
    <Ply outline={FAR_FLAP} thickness={22} bake={bake} />
    <Ply outline={NEAR_FLAP} thickness={28} bake={bake} />
  </g>
));

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const art = <Oranais bake={bakeOf(layers)} />;
  const top = round(220, { halfDepth: 130, at: [0, -70] });
  return garnished(
    {
      art,
      footprint: round(300, { halfDepth: 220 }),
      height: 110,
      top,
      scale: 0.6,
      shows: ["abricots"],
    },
    layers,
    variant,
  );
}

export default batchOf({ drawPiece, columns: 2, rows: 2 });
