import { lerp } from "./maths";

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
