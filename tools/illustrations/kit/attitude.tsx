import type { ComponentChildren, VNode } from "preact";
import { OnPlane } from "./at";
import { type Point, rotated } from "./maths";
import { inPicture, type Vertex } from "./space";

/** How a piece lies: its far edge lifted by `tip`, its right end by `rise`, then turned on the table. */
export type Attitude = { tip?: number; rise?: number; facing?: number };

export function oriented([x, y, z]: Vertex, { tip = 0, rise = 0, facing = 0 }: Attitude): Vertex {
  const [deep, tipped] = rotated([y, z], -tip);
  const [across, height] = rotated([x, tipped], rise);
  return [...rotated([across, deep], facing), height];
}

export function seen(vertex: Vertex, attitude: Attitude = {}): Point {
  return inPicture(oriented(vertex, attitude));
}

type OnTopProps = { attitude: Attitude; height: number; children: ComponentChildren };

/** Pastes a drawing made from above on a piece. */
export function OnTop({ attitude, height, children }: OnTopProps): VNode {
  return <OnPlane place={([x, y]) => seen([x, y, height], attitude)}>{children}</OnPlane>;
}
