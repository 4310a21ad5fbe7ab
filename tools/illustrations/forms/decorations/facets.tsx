import type { VNode } from "preact";
import { rotated, times } from "../../kit/maths";
import { polygon } from "../../kit/paths";
import { project, TILT } from "../../kit/projection";

/** Across the table, towards the viewer, and up. */
type Vertex = readonly [x: number, y: number, z: number];

/** A thin, curved sheet. Both of its coordinates run from 0 to 1. */
export type CurvedSheet = {
  vertexAt(across: number, up: number): Vertex;
  /** `light` runs from -1, facing away from the light, to 1, facing it. */
  colourAt(light: number, across: number, up: number): string;
};

const TO_THE_LIGHT: Vertex = [-0.55, 0.4, 0.73];
const TO_THE_VIEWER: Vertex = [0, 1, TILT];

function product(a: Vertex, b: Vertex): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

function between(a: Vertex, b: Vertex): Vertex {
  return [b[0] - a[0], b[1] - a[1], b[2] - a[2]];
}

/** The light on whichever side is seen of a facet with these two diagonals. */
function lightOn(a: Vertex, b: Vertex): number {
  const normal: Vertex = [
    a[1] * b[2] - a[2] * b[1],
    a[2] * b[0] - a[0] * b[2],
    a[0] * b[1] - a[1] * b[0],
  ];
  const side = product(normal, TO_THE_VIEWER) < 0 ? -1 : 1;
  return (side * product(normal, TO_THE_LIGHT)) / (Math.hypot(...normal) || 1);
}

/** Tips a vertex towards the viewer, then turns it on the table. */
export function leaning([x, y, z]: Vertex, lean: number, facing: number): Vertex {
  const [depth, height] = rotated([y, z], -lean);
  return [...rotated([x, depth], facing), height];
}

type Props = { sheets: readonly CurvedSheet[]; columns: number; rows: number };

/** Sheets that wrap around one another, cut into facets and painted from the farthest. */
export function Facets({ sheets, columns, rows }: Props): VNode {
  const facets = sheets.flatMap(({ vertexAt, colourAt }) =>
    times(columns * rows, (index) => {
      const [column, row] = [index % columns, Math.floor(index / columns)];
      const corner = (right: number, above: number): Vertex =>
        vertexAt((column + right) / columns, (row + above) / rows);
      const [a, b, c, d] = [corner(0, 0), corner(1, 0), corner(1, 1), corner(0, 1)];
      const light = lightOn(between(a, c), between(b, d));
      return {
        nearness: Math.round(10 * (product(a, TO_THE_VIEWER) + product(c, TO_THE_VIEWER))),
        shape: polygon([a, b, c, d].map(([x, y, z]) => project([x, y], z))),
        colour: colourAt(light, (column + 0.5) / columns, (row + 0.5) / rows),
      };
    }),
  );
  return (
    <g stroke-width={0.9}>
      {facets
        .toSorted((a, b) => a.nearness - b.nearness)
        .map(({ shape, colour }) => (
          <path d={shape} fill={colour} stroke={colour} />
        ))}
    </g>
  );
}
