import type { VNode } from "preact";
import { coatFill } from "../../../forms/sweets/sweet";
import { Gloss } from "../../../kit/light";
import { add, lerp, type Point, scaled } from "../../../kit/maths";
import { Dipped } from "../../../scenes/dipped";
import { maryse } from "../../../utensils/stirrers";
import { type Tool, Wielding } from "../../../utensils/tool";
import { Folds, Ribbon } from "../mixtures/ribbon";
import { points } from "../motion/lines";
import { Plunged } from "../sets/station";

/** How high a tool is held to watch what falls from it. */
const LIFT = 250;
const SUNK: Point = [-8, 20];
const CLEAR_OF_THE_SURFACE = 0.15;
export function raised(at: Point, lift: number): Point {
  return add(at, [0, -LIFT * lift]);
}

type WorkingProps = { tool: Tool; at: Point; colour: string /** From 0 to 1. */; lift?: number };

/** The right hand works a tool in a mixture from the wrist, or holds it above. */
export function Working({ tool, at, colour, lift = 0 }: WorkingProps): VNode {
  const slant = lerp(-38 - at[0] / 22, -12, lift);
  const hand = (
    <Wielding tool={tool} on={add(raised(at, lift), scaled(SUNK, 1 - lift))} slant={slant} />
  );
  if (lift > CLEAR_OF_THE_SURFACE) return hand;
  return (
    <Plunged at={at} colour={colour}>
      {hand}
    </Plunged>
  );
}

const SLANT = -42;
const LIFTED_SLANT = -14;
const LIFT_HEIGHT = 230;
const COAT = "M-318-43C-340-20-306 8-326 45L-392 47C-440 46-442-44-392-46Z";

type Props = {
  /** Where the blade meets the liquid. */
  at: Point;
  colour: string;
  enamel: string;
  /** From sunk at 0, to held up at 1 with a ribbon running off it. */
  lift?: number;
};

/** A right hand working a liquid with a maryse. */
export function Stirring({ at, colour, enamel, lift = 0 }: Props): VNode {
  const { art, tip } = maryse(enamel);
  const coated = (
    <g>
      {art}
      <path d={COAT} fill={coatFill(colour)} />
      <Gloss along={points("-412 -12, -392 -30, -342 -30")} width={5} />
    </g>
  );
  const blade = add(at, [0, lerp(16, -LIFT_HEIGHT, lift)]);
  const hand = (
    <Wielding tool={{ art: coated, tip }} on={blade} slant={lerp(SLANT, LIFTED_SLANT, lift)} />
  );
  if (lift < 0.2)
    return (
      <Dipped at={at} radius={56} colour={colour}>
        {hand}
      </Dipped>
    );
  return (
    <g>
      <Folds at={at} colour={colour} count={2 * lift} />
      <Ribbon
        from={add(blade, [10, 16])}
        to={add(at, [0, -8])}
        colour={colour}
        width={44}
        time={lift / 4}
      />
      {hand}
    </g>
  );
}
