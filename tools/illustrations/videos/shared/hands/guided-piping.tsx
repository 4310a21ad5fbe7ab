import type { ComponentProps, VNode } from "preact";
import { Arrow } from "../../../kit/arrow";
import { At } from "../../../kit/at";
import { PosedHand } from "../../../kit/hand";
import { add, type Point, rotated } from "../../../kit/maths";
import { Piping } from "../../../utensils/piping-bag";
import { route } from "../motion/lines";
import { TWO_FINGERS } from "./poses";

/** Up the bag from the nozzle: where the left hand steers, and where the right one presses. */
const STEERED_AT: Point = [-30, -70];
const PRESSURE = route([-220, -262], [-124, -262]);

type Props = Omit<ComponentProps<typeof Piping>, "scale"> & {
  /** From relaxed at 0 to pressing at 1. */
  squeeze: number;
};

/** The right hand presses the top of the bag, and two fingers of the left steer its nozzle. */
export function GuidedPiping({ squeeze, ...bag }: Props): VNode {
  const { on, lean } = bag;
  return (
    <g>
      <Piping {...bag} />
      <PosedHand
        pose={TWO_FINGERS}
        at={add(on, rotated(STEERED_AT, lean))}
        turn={lean * 0.5 - 22}
        scale={0.8}
        mirror
      />
      <At at={on} turn={lean}>
        {squeeze > 0 && <Arrow along={PRESSURE} opacity={squeeze} />}
      </At>
    </g>
  );
}
