import type { SVGAttributes, VNode } from "preact";
import { sample, times } from "./maths";
import { polygon } from "./paths";
import { TILT } from "./projection";
import { dotProduct, inPicture, perpendicular, stepped, type Vertex } from "./space";

// What bends or twists is cut into small flat facets, each coloured for the way that it faces.

type Corners = readonly [Vertex, Vertex, Vertex, Vertex];

/** `u` and `v` say where its middle lies on its surface. */
type MeshFacet = { corners: Corners; normal: Vertex; u: number; v: number };

export type MeshSize = readonly [columns: number, rows: number];

const TO_THE_LIGHT: Vertex = [-0.6, 0.28, 0.75];
const TO_THE_VIEWER: Vertex = [0, 1, TILT];
/** Halfway between those two: a facet that looks this way mirrors the light. */
const MIRRORING: Vertex = [-0.338, 0.66, 0.671];

/** From -1, facing away from the light, to 1, facing it. */
export function lightOn(normal: Vertex): number {
  return dotProduct(normal, TO_THE_LIGHT);
}

/** From 0 to 1. Raise it to a power: the higher, the smaller the highlight. */
export function glintOn(normal: Vertex): number {
  return Math.max(0, dotProduct(normal, MIRRORING));
}

/** For a point, how near it is. For a normal, above 0 when its facet can be seen. */
export function towardsViewer(vertex: Vertex): number {
  return dotProduct(vertex, TO_THE_VIEWER);
}

export function normalOf([a, b, c, d]: Corners): Vertex {
  return perpendicular(stepped(c, a, -1), stepped(d, b, -1));
}

/** Cuts up a surface, on which `u` and `v` run from 0 to 1. */
export function meshOf(
  vertexAt: (u: number, v: number) => Vertex,
  [columns, rows]: MeshSize,
): MeshFacet[] {
  const grid = sample(rows + 1, (v) => sample(columns + 1, (u) => vertexAt(u, v)));
  return times(columns * rows, (index) => {
    const [column, row] = [index % columns, Math.floor(index / columns)];
    const corner = (right: number, up: number): Vertex =>
      grid[row + up]?.[column + right] ?? [0, 0, 0];
    const corners: Corners = [corner(0, 0), corner(1, 0), corner(1, 1), corner(0, 1)];
    return {
      corners,
      normal: normalOf(corners),
      u: (column + 0.5) / columns,
      v: (row + 0.5) / rows,
    };
  });
}

/** Rounded, so that twins keep their order on every machine. */
function nearnessOf([a, , c]: Corners): number {
  return Math.round(towardsViewer(a) + towardsViewer(c));
}

type Props = { facets: readonly { corners: Corners; colour: string }[] } & Pick<
  SVGAttributes<SVGGElement>,
  "filter" | "stroke-width" | "stroke-linejoin"
>;

/** Paints facets from the farthest. Their stroke closes the hairline between them. */
export function Mesh({ facets, ...paint }: Props): VNode {
  return (
    <g {...paint}>
      {facets
        .toSorted((a, b) => nearnessOf(a.corners) - nearnessOf(b.corners))
        .map(({ corners, colour }) => (
          <path d={polygon(corners.map(inPicture))} fill={colour} stroke={colour} />
        ))}
    </g>
  );
}
