import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { brightness, darken } from "../../kit/colour";
import { Glow, Shadow, Soft, Volume } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { clip, lit, radial } from "../../kit/paint";
import { blob, taper } from "../../kit/paths";
import { round, type Surface } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import type { SolidForm } from "../form";
import { type DrawnLayer, splitBody, Toppings } from "../layers";
import { FlourDust } from "./flour-dust";

/** A mass of dough, as it is seen. */
export type LumpShape = { silhouette: Point[]; folds: Point[][]; top: Surface };

const RADIUS = 225;
const HEIGHT = 120;

const BALL: LumpShape = {
  silhouette: [
    [-226, -22],
    [-200, -118],
    [-122, -192],
    [-8, -218],
    [112, -196],
    [196, -122],
    [228, -20],
    [196, 56],
    [108, 100],
    [0, 110],
    [-112, 98],
    [-196, 52],
  ],
  folds: [
    [
      [-178, 10],
      [-140, 58],
      [-80, 86],
      [-20, 102],
    ],
    [
      [206, -30],
      [178, 30],
      [124, 72],
      [60, 98],
    ],
  ],
  top: round(190, { at: [0, -50], dome: 90 }),
};

export function DoughLump({
  lump,
  layers,
}: {
  lump: LumpShape;
  layers: readonly DrawnLayer[];
}): VNode {
  const [{ colour }, ...mixedIn] = splitBody(layers, "pâte crue");
  const shape = blob(lump.silhouette);
  const folds = (width: number): string => lump.folds.map((fold) => taper(fold, width)).join("");
  const [x, y] = lump.top.at;
  const skin = radial(
    [
      [0, lit(colour, 0.45)],
      [0.55, colour],
      [1, darken(colour, 0.14)],
    ],
    [0.38, 0.28],
    0.75,
  );
  return (
    <g>
      <Texture of="dough">
        <Volume
          depth={22}
          shade={darken(colour, 0.36)}
          shadeOpacity={0.5}
          lightOpacity={0.35 * brightness(colour)}
        >
          <path d={shape} fill={skin} />
        </Volume>
      </Texture>
      <g clip-path={clip(shape)}>
        <Soft blur={5}>
          <path d={folds(16)} fill={darken(colour, 0.26)} fill-opacity={0.6} />
          <path
            d={folds(12)}
            transform="translate(4 13)"
            fill={lit(colour, 0.4)}
            fill-opacity={0.6}
          />
        </Soft>
        <path d={folds(3)} fill={darken(colour, 0.32)} fill-opacity={0.55} />
        <Glow
          at={[x - 60, y - lump.top.dome]}
          rx={110}
          turn={-20}
          colour={lit(colour, 0.6)}
          opacity={0.4}
        />
        {brightness(colour) > 0.8 && (
          <FlourDust at={[x - 20, y - lump.top.dome]} radius={150} opacity={0.4} />
        )}
        <Toppings layers={mixedIn} surface={lump.top} />
      </g>
    </g>
  );
}

function drawBall(layers: readonly DrawnLayer[]): Figure {
  const art = (
    <g>
      <Shadow at={[6, 8]} rx={RADIUS * 0.95} opacity={0.45} />
      <DoughLump lump={BALL} layers={layers} />
    </g>
  );
  return {
    art,
    footprint: round(RADIUS * 1.08),
    height: HEIGHT,
    top: BALL.top,
    workPoint: [10, -130],
  };
}

export default {
  kind: "solid",
  usualPlace: "plan de travail",
  draw: ({ layers }) => drawBall(layers),
} satisfies SolidForm;
