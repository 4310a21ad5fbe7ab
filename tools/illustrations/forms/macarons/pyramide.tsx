import type { VNode } from "preact";
import { At } from "../../kit/at";
import { darken, mix, SHADOW } from "../../kit/colour";
import { roundWall } from "../../kit/cylinder";
import { Glow, Shadow } from "../../kit/light";
import { add } from "../../kit/maths";
import { ballFill, wallFill } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { inTurn } from "../../toppings/laying";
import { COLOURS } from "../../vocabulary/colours";
import { type Perch, perchesOn, showpieceOf } from "../cone";
import { type ColourLayer, coloursOf, splitBody, toppingsOf } from "../layers";
import { type Flavour, Macaron } from "./macaron";

const CONE = {
  rows: [16, 14, 12, 10, 8, 4],
  radius: 222,
  topRadius: 50,
  rowHeight: 72,
  elevation: 52,
};
const MACARON_SCALE = 0.47;
const FIRST_ROW = 38;
const SUMMIT = FIRST_ROW + CONE.rows.length * CONE.rowHeight;

type Props = {
  flavours: readonly [Flavour, ...Flavour[]];
  /** How many of the gaps have their pearl of icing, from 0 to 1. */
  pearls?: number;
};

/** Each row shifts its colours by half a place, which winds them into a spiral. */
function stripeOf({ row, index }: Perch): number {
  const fromFront = index - Math.floor((CONE.rows[row] ?? 0) / 2);
  return fromFront + Math.ceil(row / 2) + Math.max(...CONE.rows);
}

export function Pyramid({ flavours, pearls = 0 }: Props): VNode {
  const perches = perchesOn(CONE);
  const gaps = perches
    .slice(0, Math.round(perches.length * pearls))
    .filter(({ angle }) => angle > 0 && angle < 132);
  return (
    <g>
      <Shadow rx={CONE.radius + 20} opacity={0.5} />
      <path
        d={roundWall(CONE.radius, SUMMIT - 30, 14)}
        fill={wallFill(mix(COLOURS.ivoire, SHADOW, 0.35))}
      />
      <At at={[0, -FIRST_ROW]}>
        {perches.map((perch) => (
          <g>
            <Glow at={add(perch.at, [2, 8])} rx={50} ry={46} colour={SHADOW} opacity={0.8} />
            <Macaron
              at={perch.at}
              scale={MACARON_SCALE}
              flavour={inTurn(flavours, stripeOf(perch))}
              pose={{ ...perch.pose, tilt: perch.pose.tilt * 0.85 }}
            />
          </g>
        ))}
        {gaps.map(({ gap }) => (
          <path d={dot(gap, 7.5)} fill={ballFill(COLOURS.blanc)} />
        ))}
      </At>
      <Macaron
        at={[0, 6 - SUMMIT]}
        scale={MACARON_SCALE}
        flavour={inTurn(flavours, 1)}
        pose={{ tilt: 0.5, lean: -90 }}
      />
    </g>
  );
}

function flavourOf({ colour }: ColourLayer): Flavour {
  return { shell: colour, filling: darken(colour, 0.45) };
}

export default showpieceOf(SUMMIT + FIRST_ROW, ({ layers }) => {
  const [first, ...others] = splitBody(layers, "rose");
  const [icing] = toppingsOf(others);
  return (
    <Pyramid
      flavours={[flavourOf(first), ...coloursOf(others).map(flavourOf)]}
      pearls={icing?.progress}
    />
  );
});
