import type { Figure } from "../../figure";
import { darken } from "../../kit/colour";
import { Disc, roundWall } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { lit, radial, wallFill } from "../../kit/paint";
import { pointOn, round } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import type { FormProps, SolidForm } from "../form";
import { type DrawnLayer, doughTexture, isApplied, splitBody, toppingHeight } from "../layers";
import { LayersOn } from "../spread";
import { FigRose } from "./fig-rose";
import { TartTin, topped } from "./tart-shell";
import { APPLES_HEIGHT, UpturnedApples } from "./upturned-apples";

const RADIUS = 340;
const THIN = 14;
/** What is baked in a ring is a thick sablé. */
const THICK = 36;
const BARE_BORDER = 44;

/** Figs stand in quarters elsewhere, but lie in slices on a thin tart. */
function laidFlat(layer: DrawnLayer): DrawnLayer {
  return layer.name === "figues" ? { ...layer, Over: FigRose, height: 20 } : layer;
}

function draw({ layers, place }: FormProps): Figure {
  const [dough, ...above] = splitBody(layers, "doré");
  const { colour } = dough;
  const inRing = place === "cercle";
  const height = inRing ? THICK : THIN;
  const top = round(RADIUS - BARE_BORDER, { at: [0, -height] });
  const art = (
    <g>
      <Shadow rx={RADIUS * 0.92} opacity={0.5} />
      <Texture of={doughTexture(dough)}>
        <path d={roundWall(RADIUS, height + 1)} fill={wallFill(darken(colour, 0.1))} />
        <Disc
          at={top.at}
          radius={RADIUS}
          fill={radial([
            [0, lit(colour, 0.32)],
            [0.8, lit(colour, 0.18)],
            [0.96, colour],
            [1, lit(colour, 0.3)],
          ])}
        />
      </Texture>
      {inRing && <TartTin radius={RADIUS} height={height + 6} />}
    </g>
  );
  const disc = { art, footprint: round(RADIUS), height, top, workPoint: pointOn(top, [0.15, 0]) };
  if (isApplied(above, "pommes caramélisées")) {
    return topped(disc, <UpturnedApples at={top.at} radius={RADIUS - 14} />, APPLES_HEIGHT);
  }
  return {
    ...topped(disc, <LayersOn layers={above.map(laidFlat)} surface={top} />),
    height: height + toppingHeight(above) / 2,
  };
}

export default { kind: "solid", usualPlace: "plaque", tins: ["cercle"], draw } satisfies SolidForm;
