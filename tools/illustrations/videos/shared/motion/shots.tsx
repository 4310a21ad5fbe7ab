import type { Gesture } from "../../gesture";
import { inOrder, type Keyframes } from "./keyframes";
import { phase, steady } from "./timing";

type Shot = Gesture["Frame"];

const DISSOLVE = 0.03;

/** Shots by the time at which each starts. Each has its own time, from 0 to 1. */
export function inShots(shots: Keyframes<Shot>): Shot {
  const cuts = inOrder(shots);
  return ({ time, palette }) => (
    <g>
      {cuts.map(({ moment: start, value: Frame }, index) => {
        const next = cuts[index + 1]?.moment ?? 1 + DISSOLVE;
        if (time <= start - DISSOLVE || time >= next) return null;
        return (
          <g opacity={phase(time, start - DISSOLVE, start)}>
            <Frame time={steady(time, start, next - DISSOLVE)} palette={palette} />
          </g>
        );
      })}
    </g>
  );
}
