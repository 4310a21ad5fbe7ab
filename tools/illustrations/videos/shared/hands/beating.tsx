import type { VNode } from "preact";
import { add, type Point, sin } from "../../../kit/maths";
import { taper } from "../../../kit/paths";
import { arc } from "../../../kit/projection";
import { HandMixer } from "../../../utensils/hand-mixers";
import { Plunged } from "../sets/station";

/** The flicker around wires that spin too fast to be seen. */
export function Whirl({ at, swirl, radius }: { at: Point; swirl: number; radius: number }): VNode {
  const streaks = [18, 44, 70].map((height) => {
    const start = 30 + 50 * sin(swirl * 3 + height * 5);
    return taper(arc(radius, start - 40, start + 120, add(at, [0, -height])), 6);
  });
  return <path d={streaks.join("")} fill="#ffffff" fill-opacity={0.8} />;
}

type BeatingProps = { at: Point; colour: string; enamel: string; swirl: number };

export function Beating({ at, colour, enamel, swirl }: BeatingProps): VNode {
  return (
    <g>
      <Plunged at={at} colour={colour} radius={96}>
        <HandMixer on={add(at, [-8, 36])} enamel={enamel} />
      </Plunged>
      <Whirl at={add(at, [12, 0])} swirl={swirl} radius={92} />
    </g>
  );
}
