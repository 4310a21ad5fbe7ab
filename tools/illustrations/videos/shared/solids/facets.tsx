import type { VNode } from "preact";
import { darken } from "../../../kit/colour";
import { cos, type Point, rotated, sin, times } from "../../../kit/maths";
import { lit } from "../../../kit/paint";
import { polygon } from "../../../kit/paths";
import { project, TILT } from "../../../kit/projection";
import { pairs } from "../motion/lines";

// What bends or tips over is built of small flat faces, each lit for the way that it is turned.

/** On the table (y towards the viewer) and above it. */
export type Vertex = readonly [x: number, y: number, height: number];

export type Facet = {
  corners: readonly [Vertex, Vertex, Vertex, Vertex];
  colour: string;
};

/** Neighbours overlap, or the table would show between them. */
const OVERLAP = 3;
const SUN: Vertex = [-0.5, 0.25, 0.83];
const EYE: Vertex = [0, 1, TILT];

function dotProduct(a: Vertex, b: Vertex): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

function normalOf([a, b, c, d]: Facet["corners"]): Vertex {
  const [ux, uy, uz] = [c[0] - a[0], c[1] - a[1], c[2] - a[2]];
  const [vx, vy, vz] = [d[0] - b[0], d[1] - b[1], d[2] - b[2]];
  const [x, y, z] = [uy * vz - uz * vy, uz * vx - ux * vz, ux * vy - uy * vx];
  const length = Math.hypot(x, y, z) || 1;
  return [x / length, y / length, z / length];
}

export function inPicture([x, y, height]: Vertex): Point {
  return project([x, y], height);
}

/** Turned on the table, around the origin. */
export function swivelled([x, y, height]: Vertex, turn: number): Vertex {
  return [...rotated([x, y], turn), height];
}

export function moved(facets: readonly Facet[], move: (corner: Vertex) => Vertex): Facet[] {
  return facets.map(({ corners: [a, b, c, d], colour }) => ({
    colour,
    corners: [move(a), move(b), move(c), move(d)],
  }));
}

const SWEEP_STEP = 4;

/** The surface swept by a profile of radii and heights, between two angles. */
export function swept(
  profile: readonly Point[],
  [from, to]: readonly [number, number],
  colourAt: (angle: number) => string,
): Facet[] {
  const corner = ([radius, height]: Point, angle: number): Vertex => [
    radius * cos(angle),
    radius * sin(angle),
    height,
  ];
  const angles = times((to - from) / SWEEP_STEP + 1, (step) => from + step * SWEEP_STEP);
  return pairs(profile).flatMap(([inner, outer]) =>
    pairs(angles).map(
      ([start, end]): Facet => ({
        corners: [
          corner(inner, start),
          corner(outer, start),
          corner(outer, end),
          corner(inner, end),
        ],
        colour: colourAt(start),
      }),
    ),
  );
}

type Props = { facets: readonly Facet[]; shade?: typeof darken };

export function Facets({ facets, shade = darken }: Props): VNode {
  const faces = facets.map(({ corners, colour }) => {
    const normal = normalOf(corners);
    const side = Math.sign(dotProduct(normal, EYE));
    const light = side * dotProduct(normal, SUN) - SUN[2];
    return {
      outline: polygon(corners.map(inPicture)),
      paint: light > 0 ? lit(colour, light * 2.2) : shade(colour, -light * 0.2),
      nearness: corners.reduce((sum, corner) => sum + dotProduct(corner, EYE), 0),
    };
  });
  return (
    <g stroke-width={OVERLAP}>
      {faces
        .toSorted((a, b) => a.nearness - b.nearness)
        .map(({ outline, paint }) => (
          <path d={outline} fill={paint} stroke={paint} />
        ))}
    </g>
  );
}
