import { clamp } from "../../../kit/maths";

/** One movement of a gesture: 0 until `start`, 1 from `end`, and eased in between. */
export function phase(time: number, start: number, end: number): number {
  const share = steady(time, start, end);
  return share * share * (3 - 2 * share);
}

/** Like `phase`, at a constant speed. */
export function steady(time: number, start: number, end: number): number {
  return clamp((time - start) / (end - start), 0, 1);
}

/** A movement made several times: how many are done, and the time within this one, from 0 to 1. */
export function repeating(time: number, count: number): { done: number; beat: number } {
  const done = Math.min(count - 1, Math.floor(time * count));
  return { done, beat: time * count - done };
}

/** 1 between two times and 0 outside them, with a short ease at each end. */
export function during(time: number, start: number, end: number, ease = 0.04): number {
  return phase(time, start, start + ease) - phase(time, end - ease, end);
}
