import type { VNode } from "preact";
import { darken } from "../../../kit/colour";
import { cos, type Point, rotated, sin, times } from "../../../kit/maths";
import { normalOf, towardsViewer } from "../../../kit/mesh";
import { lit } from "../../../kit/paint";
import { polygon } from "../../../kit/paths";
import { dotProduct, inPicture, type Vertex } from "../../../kit/space";
import { pairs } from "../motion/lines";

// What bends or tips over is built of small flat faces, each lit for the way that it is turned.

export type Facet = {
  corners: readonly [Vertex, Vertex, Vertex, Vertex];
  colour: string;
};

/** Neighbours overlap, or the table would show between them. */
const OVERLAP = 3;
const SUN: Vertex = [-0.5, 0.25, 0.83];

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
    const side = Math.sign(towardsViewer(normal));
    const light = side * dotProduct(normal, SUN) - SUN[2];
    return {
      outline: polygon(corners.map(inPicture)),
      paint: light > 0 ? lit(colour, light * 2.2) : shade(colour, -light * 0.2),
      nearness: corners.reduce((sum, corner) => sum + towardsViewer(corner), 0),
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
