import type { VNode } from "preact";
import { Arrow } from "../../../kit/arrow";
import { along, lerp, type Point, sample } from "../../../kit/maths";
import { type Circuit, SMOOTHNESS } from "../motion/lines";
import { phase, steady } from "../motion/timing";

type CueProps = { time: number; from: number; to: number; path: readonly Point[] };

/** An arrow that grows ahead of a movement, and fades when it is over. */
export function Cue({ time, from, to, path }: CueProps): VNode | null {
  if (time <= from || time >= to) return null;
  const elapsed = steady(time, from, to);
  const length = lerp(0.35, 1, phase(elapsed, 0, 0.55));
  return (
    <Arrow
      along={sample(SMOOTHNESS, (share) => along(path, share * length))}
      opacity={phase(elapsed, 0, 0.12) - phase(elapsed, 0.86, 1)}
    />
  );
}

type OrbitProps = { path: Circuit; angle: number; opacity?: number };

/** An arrow that runs round a closed path, just ahead of the tool. */
export function Orbit({ path, angle, opacity = 1 }: OrbitProps): VNode | null {
  if (opacity <= 0) return null;
  return <Arrow along={sample(14, (share) => path(angle - 80 + share * 120))} opacity={opacity} />;
}
