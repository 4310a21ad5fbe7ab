import { lerp, type Point, sin } from "./maths";

export type Seed = string | number;

export type Random = {
  between(least: number, most: number): number;
  /** Between -reach and reach. */
  around(reach: number): number;
  pick<T>(choices: readonly [T, ...T[]]): T;
};

/** FNV-1a into Mulberry32: integer arithmetic only, so every machine draws the same numbers. */
export function seeded(seed: Seed): Random {
  let state = 0x811c9dc5;
  for (const letter of String(seed)) state = Math.imul(state ^ letter.charCodeAt(0), 0x01000193);

  function next(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  return {
    between: (least, most) => lerp(least, most, next()),
    around: (reach) => lerp(-reach, reach, next()),
    pick: (choices) => choices[Math.floor(next() * choices.length)] ?? choices[0],
  };
}

/** Smooth patches between -1 and 1, about 60 across: no oven browns evenly. */
export function unevenness([x, y]: Point, variant = 0): number {
  const phase = variant * 83;
  return (
    (sin(x * 3.1 + y * 1.7 + phase) +
      sin(y * 4.3 - x * 2.2 + phase * 2) +
      sin(x * 7.9 + phase) * sin(y * 8.7 - phase)) /
    3
  );
}
