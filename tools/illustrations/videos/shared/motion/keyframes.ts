import { lerp, type Point, pointAt, towards } from "../../../kit/maths";
import { phase } from "./timing";

/** What something is at given times. It eases from each to the next. */
export type Keyframes<T> = Record<number, T>;

type Blend<T> = (from: T, to: T, share: number) => T;

export function inOrder<T>(keyframes: Keyframes<T>): { moment: number; value: T }[] {
  return Object.entries(keyframes)
    .map(([moment, value]) => ({ moment: Number(moment), value }))
    .toSorted((a, b) => a.moment - b.moment);
}

function eased<T>(time: number, keyframes: Keyframes<T>, blend: Blend<T>): T {
  return inOrder(keyframes).reduce((before, { moment, value }) => ({
    moment,
    value: blend(before.value, value, phase(time, before.moment, moment)),
  })).value;
}

export function valueAt(time: number, keyframes: Keyframes<number>): number {
  return eased(time, keyframes, lerp);
}

export function placeAt(time: number, keyframes: Keyframes<Point>): Point {
  return eased(time, keyframes, towards);
}

/** Between two shapes that have as many points. */
export function morph(from: readonly Point[], to: readonly Point[], share: number): Point[] {
  return from.map((point, index) => towards(point, pointAt(to, index), share));
}

export function shapeAt(time: number, keyframes: Keyframes<Point[]>): Point[] {
  return eased(time, keyframes, morph);
}
