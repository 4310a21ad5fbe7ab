import type { Figure } from "../../figure";
import { At, stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { CastShadow, Volume } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { clip } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { extruded, oval, slanted } from "../../kit/silhouettes";
import { round } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { batchOf } from "../batch";
import { type DrawnLayer, isApplied } from "../layers";
import { type BakeProps, bakeOf, fillingOf, shadeOf, toneOf } from "./bake";
import { Crust } from "./crust";
import { garnished } from "./garnished";
import { type CutFruit, Mosaic } from "./mosaic";

const SLOPE = 0.17;
const WIDTH: Point = [84, -104];
const CUT_SIDE = slanted(oval({ at: [0, -52], rx: 290, ry: 54, roundness: 0.42 }), SLOPE);
const CREAM = slanted(oval({ at: [18, -50], rx: 274, ry: 29, roundness: 0.55 }), SLOPE);

const CUT_CHIP: CutFruit = { flesh: "#33170e", skin: "#44251a" };

type Props = BakeProps & { filling: string; chips: boolean };

/** A brioche suisse on the origin, with one cut side to the viewer, 660 long. */
export const Suisse = stamp(({ bake, filling, chips }: Props) => {
  return (
    <At at={[-40, 62]}>
      <CastShadow
        d={extruded(slanted(oval({ at: [0, -14], rx: 285, ry: 16, roundness: 0.5 }), SLOPE), WIDTH)}
        height={13}
        opacity={0.5}
      />
      <Crust
        d={extruded(CUT_SIDE, WIDTH, (share) => 1 + share * 0.14 - share ** 2 * 0.18)}
        bake={bake}
        depth={30}
      />
      <Texture of="crust">
        <Volume depth={8} shade={shadeOf(bake)} shadeOpacity={0.4} lightOpacity={0}>
          <path
            d={blob(wobble(CUT_SIDE, 1.2))}
            fill={toneOf(bake, 0.3)}
            stroke={toneOf(bake, 0.5)}
            stroke-width={9}
            stroke-opacity={0.6}
          />
        </Volume>
      </Texture>
      <Volume depth={7} shade={darken(filling, 0.4)}>
        <path
          d={blob(wobble(CREAM, 3.5))}
          fill={filling}
          stroke={darken(filling, 0.25)}
          stroke-width={2}
        />
      </Volume>
      {chips && (
        <g clip-path={clip(blob(CREAM))}>
          <Mosaic outline={CREAM} fruits={[CUT_CHIP]} size={12} spacing={24} />
        </g>
      )}
    </At>
  );
});

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const art = (
    <Suisse
      bake={bakeOf(layers)}
      filling={fillingOf(layers)}
      chips={isApplied(layers, "pépites de chocolat")}
    />
  );
  const top = round(250, { halfDepth: 90, turn: 19, at: [0, -100] });
  return garnished(
    {
      art,
      footprint: round(320, { halfDepth: 200 }),
      height: 130,
      top,
      scale: 0.56,
      shows: ["pépites de chocolat"],
    },
    layers,
    variant,
  );
}

export default batchOf({ drawPiece, columns: 2, rows: 2 });
