import type { VNode } from "preact";
import { Gloss } from "../../../kit/light";
import { add, lerp, type Point } from "../../../kit/maths";
import { coatFill } from "../../../kit/paint";
import { Dipped } from "../../../scenes/dipped";
import { maryse } from "../../../utensils/stirrers";
import { Wielding } from "../../../utensils/tool";
import { Folds, Ribbon } from "../mixtures/ribbon";
import { points } from "../motion/lines";
import { carrying } from "./loaded-tools";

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
  const tool = carrying(
    maryse(enamel),
    <g>
      <path d={COAT} fill={coatFill(colour)} />
      <Gloss along={points("-412 -12, -392 -30, -342 -30")} width={5} />
    </g>,
  );
  const blade = add(at, [0, lerp(16, -LIFT_HEIGHT, lift)]);
  const hand = <Wielding tool={tool} on={blade} slant={lerp(SLANT, LIFTED_SLANT, lift)} />;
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
