import type { VNode } from "preact";
import { mix, SHADOW } from "../../kit/colour";
import { add } from "../../kit/maths";
import { inTurn } from "../../kit/variants";
import { IcingPearl } from "../../toppings/finishes/perles-de-glace";
import { COLOURS } from "../../vocabulary/colours";
import { showpieceOf } from "../cone";
import { toppingsOf } from "../layers";
import { Macaron } from "./macaron";
import {
  FIRST_ROW,
  type Flavours,
  flavoursOf,
  MACARON_SCALE,
  PaperedCone,
  PERCHES,
  Pinned,
  SUMMIT,
} from "./pinned";

type Props = {
  flavours: Flavours;
  /** How many of the gaps have their pearl of icing, from 0 to 1. */
  pearls?: number;
};

export function Pyramid({ flavours, pearls = 0 }: Props): VNode {
  const reached = PERCHES.slice(0, Math.round(PERCHES.length * pearls));
  const gaps = reached.filter(({ angle }) => angle > 0 && angle < 132);
  return (
    <g>
      <PaperedCone colour={mix(COLOURS.ivoire, SHADOW, 0.35)} />
      <Pinned perches={PERCHES} flavours={flavours} />
      {gaps.map(({ gap }) => (
        <IcingPearl at={add(gap, [0, -FIRST_ROW])} />
      ))}
      <Macaron
        at={[0, 6 - SUMMIT]}
        scale={MACARON_SCALE}
        flavour={inTurn(flavours, 1)}
        pose={{ tilt: 0.5, lean: -90 }}
      />
    </g>
  );
}

export default showpieceOf(SUMMIT + FIRST_ROW, ({ layers }) => (
  <Pyramid flavours={flavoursOf(layers)} pearls={toppingsOf(layers)[0]?.progress} />
));
