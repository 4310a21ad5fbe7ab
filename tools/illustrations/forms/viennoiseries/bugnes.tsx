import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { At, stamp } from "../../kit/at";
import { CastShadow, Volume } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { lerp, sin } from "../../kit/maths";
import { rectangle, turned } from "../../kit/outlines";
import { clip } from "../../kit/paint";
import { blob, polygon } from "../../kit/paths";
import { round } from "../../kit/surface";
import { batchOf } from "../batch";
import type { DrawnLayer } from "../layers";
import { type BakeProps, bakeOf, has, shadeOf } from "./bake";
import { Crust } from "./crust";
import { garnished } from "./garnished";
import { IcingSugar } from "./icing-sugar";
import { oval, shifted, strand } from "./silhouettes";

/** From the left point, as Bézier curves. The long arm twists over the other point's short one. */
const LONG_ARM: Point[] = [
  [-246, 0],
  [-150, -30],
  [-40, -130],
  [56, -44],
];
const SHORT_ARM: Point[] = [
  [-246, 0],
  [-150, 26],
  [-70, 70],
  [20, 80],
];

type Props = BakeProps & { dusted: boolean; facing?: number };

function HalfKnot({ bake, dusted, facing = 0 }: Props): VNode {
  const arms = (size: number): string =>
    [LONG_ARM, SHORT_ARM]
      .map((arm) => strand(turned(arm, facing), (share) => size * lerp(10, 45, sin(share * 168))))
      .join("");
  return (
    <g>
      <Volume depth={7} shade={shadeOf(bake)} lightOpacity={0}>
        <Crust d={arms(1)} bake={{ ...bake, shine: 0.1 }} depth={13} paleFoot={1.5} />
      </Volume>
      {dusted && (
        <g clip-path={clip(arms(1))}>
          <IcingSugar softness={11}>
            <path d={arms(0.42)} transform="translate(-3 -19)" fill-opacity={0.9} />
          </IcingSugar>
        </g>
      )}
    </g>
  );
}

/** Lying on the origin, 510 long. */
export const Bugne = stamp(({ bake, dusted, facing = 0 }: Props) => {
  const right = <HalfKnot bake={bake} dusted={dusted} facing={facing + 180} />;
  const nearTwist = polygon(turned(shifted(rectangle(120, 70), [0, 80]), facing));
  return (
    <g>
      <CastShadow
        d={blob(oval({ at: [0, -10], rx: 245, ry: 100, turn: facing, roundness: 1.4 }))}
        height={11}
        opacity={0.5}
      />
      <At at={[0, -24]}>
        {right}
        <HalfKnot bake={bake} dusted={dusted} facing={facing} />
        <g clip-path={clip(nearTwist)}>{right}</g>
      </At>
    </g>
  );
});

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const art = <Bugne bake={bakeOf(layers)} dusted={has(layers, "sucre glace")} />;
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
