import type { Figure } from "../../figure";
import { Shadow } from "../../kit/light";
import { ORIGIN } from "../../kit/maths";
import { arc } from "../../kit/projection";
import { inset, pointOn, raised, round } from "../../kit/surface";
import { batchOf } from "../batch";
import type { SolidForm } from "../form";
import { coloursOf, type DrawnLayer, doughTexture, splitBody, toppingHeight } from "../layers";
import { LayersOn, Spread } from "../spread";
import { isBatter } from "./baked";
import { type CakeSize, cakeTop, RoundCake } from "./round-cake";
import { RoundTin } from "./round-tin";
import { Runs } from "./runs";

const SIZE: CakeSize = { radius: 88, topRadius: 100, height: 84, dome: 16 };
const CUP = { radius: 90, topRadius: 108, height: 66 };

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
      <LayersOn layers={above} surface={top} variant={variant} />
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

/** In its own cup, where what is added sits in the middle of the batter. */
function drawInCup(layers: readonly DrawnLayer[], variant: number): Figure {
  const [body, ...above] = splitBody(layers, "doré");
  const rim = round(CUP.topRadius, { at: [0, -CUP.height] });
  const top = isBatter(body) ? raised(inset(rim, 5), -14) : cakeTop(SIZE);
  const art = (
    <g>
      <Shadow rx={CUP.radius} />
      <RoundTin size={CUP}>
        {isBatter(body) ? (
          <Spread colour={body.colour} surface={top} />
        ) : (
          <RoundCake size={SIZE} colour={body.colour} texture="crust" />
        )}
        <LayersOn layers={above} surface={raised(inset(top, 62), top.dome / 2)} variant={variant} />
      </RoundTin>
    </g>
  );
  return { art, footprint: round(CUP.topRadius), height: SIZE.height, top, workPoint: top.at };
}

const LOOSE = batchOf({ drawPiece, columns: 3, rows: 2 });
const IN_CUPS = batchOf({ drawPiece: drawInCup, columns: 3, rows: 2 });

export default {
  ...LOOSE,
  tins: ["moule"],
  draw: (props) => (props.place === "moule" ? IN_CUPS : LOOSE).draw(props),
} satisfies SolidForm;
