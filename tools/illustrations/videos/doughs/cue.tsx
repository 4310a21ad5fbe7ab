import type { VNode } from "preact";
import { Arrow } from "../../kit/arrow";
import { along, lerp, type Point, sample, towards } from "../../kit/maths";
import { phase } from "../gesture";
import { steady } from "./keyframes";

const SMOOTHNESS = 16;

/** A way from one point to another, which `bow` bends upwards. */
export function route(from: Point, to: Point, bow = 0): Point[] {
  return sample(SMOOTHNESS, (share): Point => {
    const [x, y] = towards(from, to, share);
    return [x, y - 4 * bow * share * (1 - share)];
  });
}

type Props = { time: number; from: number; to: number; path: readonly Point[] };

/** An arrow that grows ahead of a movement, and fades when it is over. */
export function Cue({ time, from, to, path }: Props): VNode | null {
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
