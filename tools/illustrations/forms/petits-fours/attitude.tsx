import type { ComponentChildren, VNode } from "preact";
import { add, ORIGIN, type Point, rotated, scaled } from "../../kit/maths";
import { xy } from "../../kit/paths";
import { project } from "../../kit/projection";

/** x to the right, y towards the viewer, z up. */
export type Vertex = readonly [x: number, y: number, z: number];

/** How a piece lies: its far edge lifted by `tip`, its right end by `rise`, then turned on the table. */
export type Attitude = { tip?: number; rise?: number; facing?: number };

export function oriented([x, y, z]: Vertex, { tip = 0, rise = 0, facing = 0 }: Attitude): Vertex {
  const [deep, tipped] = rotated([y, z], -tip);
  const [across, height] = rotated([x, tipped], rise);
  return [...rotated([across, deep], facing), height];
}

export function seen(vertex: Vertex, attitude: Attitude = {}): Point {
  const [x, y, z] = oriented(vertex, attitude);
  return project([x, y], z);
}

type OnPlaneProps = { place(point: Point): Point; children: ComponentChildren };

/** Pastes a flat drawing wherever `place` takes the points around its origin. */
export function OnPlane({ place, children }: OnPlaneProps): VNode {
  const origin = place(ORIGIN);
  const axis = (unit: Point): string => add(place(unit), scaled(origin, -1)).join(" ");
  return <g transform={`matrix(${axis([1, 0])} ${axis([0, 1])} ${xy(origin)})`}>{children}</g>;
}

type OnTopProps = { attitude: Attitude; height: number; children: ComponentChildren };

/** Pastes a drawing made from above on a piece. */
export function OnTop({ attitude, height, children }: OnTopProps): VNode {
  return <OnPlane place={([x, y]) => seen([x, y, height], attitude)}>{children}</OnPlane>;
}
