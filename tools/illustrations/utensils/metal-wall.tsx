import type { ComponentChildren, VNode } from "preact";
import { dim, lighten } from "../kit/colour";
import type { Point } from "../kit/maths";
import { backToFront, cos, distance, heading, pointAt, scaled, sin, towards } from "../kit/maths";
import { metalFill, STEEL } from "../kit/paint";
import { polygon } from "../kit/paths";
import { project, projectAll } from "../kit/projection";

/** A facet longer than this is a flat side, with reflections of its own. */
const FLAT_SIDE = 100;

type Props = {
  /** Its top edge, clockwise. */
  outline: readonly Point[];
  height: number;
  /** The size of its foot, for a top edge of 1. */
  foot?: number;
  colour?: string;
  /** What stands inside it. */
  children?: ComponentChildren;
};

/** A strip of metal bent to any outline, standing on the origin: a cutter, a ring, the wall of a tin. */
export function MetalWall({ outline, height, foot = 1, colour = STEEL, children }: Props): VNode {
  const facets = outline.map((from, index) => {
    const to = pointAt(outline, (index + 1) % outline.length);
    const [a, b, c] = [project(from, height), project(to, height), project(scaled(to, foot))];
    const light = cos(2 * (heading(from, to) - 35));
    const isInside = sin(heading(b, c) - heading(a, b)) > 0;
    const tone = light > 0 ? lighten(colour, 0.7 * light ** 3) : dim(colour, -0.36 * light);
    const paint =
      distance(from, to) > FLAT_SIDE
        ? metalFill(dim(colour, isInside ? 0.15 : 0), isInside ? 180 : 0)
        : tone;
    return {
      at: towards(from, to, 0.5),
      isInside,
      art: <path d={polygon([a, b, c, project(scaled(from, foot))])} fill={paint} stroke={paint} />,
    };
  });
  const sorted = backToFront(facets);
  return (
    <g>
      {sorted.map(({ isInside, art }) => isInside && art)}
      {children}
      {sorted.map(({ isInside, art }) => !isInside && art)}
      <path
        d={polygon(projectAll(outline, height))}
        fill="none"
        stroke={lighten(colour, 0.7)}
        stroke-width={4}
      />
    </g>
  );
}
