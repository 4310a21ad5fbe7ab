import type { VNode } from "preact";
import { add, heading, lastPoint, type Point, pointAt, polar } from "./maths";
import { curve, polygon } from "./paths";

export const ARROW_RED = "#b5423a";

type Props = { along: readonly Point[]; bothWays?: boolean; opacity?: number };

function headOf(points: readonly Point[]): string {
  const end = lastPoint(points);
  const direction = heading(pointAt(points, points.length - 2), end);
  return polygon(
    [polar(22, direction), polar(16, direction + 112), polar(16, direction - 112)].map((corner) =>
      add(end, corner),
    ),
  );
}

/** Shows a motion, through two points or more. */
export function Arrow({ along, bothWays = false, opacity = 1 }: Props): VNode {
  const shaft = curve(along);
  const heads = headOf(along) + (bothWays ? headOf(along.toReversed()) : "");
  const coat = (colour: string, spread: number): VNode => (
    <g stroke={colour}>
      <path d={shaft} fill="none" stroke-width={10 + spread} />
      <path d={heads} fill={colour} stroke-width={4 + spread} />
    </g>
  );
  return (
    <g opacity={opacity}>
      {coat("#ffffff", 9)}
      {coat(ARROW_RED, 0)}
    </g>
  );
}
