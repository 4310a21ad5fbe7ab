import { type Figure, movedFigure } from "../../figure";
import { Shadow } from "../../kit/light";
import { ORIGIN } from "../../kit/maths";
import { arc } from "../../kit/projection";
import { inset, pointOn, raised, round, type Surface } from "../../kit/surface";
import { batchOf } from "../batch";
import type { SolidForm } from "../form";
import {
  coloursOf,
  type DrawnLayer,
  doughTexture,
  splitBody,
  Toppings,
  toppingHeight,
} from "../layers";
import { bakedInMuffinTin } from "../petits-fours/muffin-tin";
import { LayersOn, Spread } from "../spread";
import { type CakeSize, cakeTop, RoundCake } from "./round-cake";
import { Runs } from "./runs";

const SIZE: CakeSize = { radius: 88, topRadius: 100, height: 84, dome: 16 };
const BATTER = round(100, { at: [0, 20] });

/** Room for one fruit or a spoonful of jam. */
function middleOf(top: Surface): Surface {
  return raised(inset(top, 62), top.dome / 2);
}

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [body, ...above] = splitBody(layers, "doré");
  const top = cakeTop(SIZE);
  const art = (
    <g>
      <Shadow rx={SIZE.radius} />
      <RoundCake size={SIZE} colour={body.colour} texture={doughTexture(body)} />
      {coloursOf(above).map(({ colour }) => (
        <Runs
          edge={arc(SIZE.topRadius - 2, 180, 0, top.at)}
          colour={colour}
          reach={SIZE.height / 2}
        />
      ))}
      <LayersOn layers={coloursOf(above)} surface={top} variant={variant} />
      <Toppings layers={above} surface={middleOf(top)} variant={variant} />
    </g>
  );
  return {
    art,
    footprint: round(SIZE.topRadius),
    height: SIZE.height + toppingHeight(above),
    top,
    workPoint: pointOn(top, ORIGIN),
  };
}

function drawBatter(layers: readonly DrawnLayer[], variant: number): Figure {
  const [{ colour }, ...above] = splitBody(layers, "pâte crue");
  const art = (
    <g>
      <Spread colour={colour} surface={BATTER} />
      <LayersOn layers={above} surface={middleOf(BATTER)} variant={variant} />
    </g>
  );
  return { art, footprint: BATTER, height: 0, top: BATTER, workPoint: BATTER.at };
}

function drawRisen(layers: readonly DrawnLayer[], variant: number): Figure {
  return movedFigure(drawPiece(layers, variant), [0, SIZE.height - 18], 1.06);
}

const TURNED_OUT = batchOf({ drawPiece, columns: 3, rows: 2 });

export default {
  ...bakedInMuffinTin(TURNED_OUT, drawBatter),
  inOven: bakedInMuffinTin(TURNED_OUT, drawRisen),
} satisfies SolidForm;
