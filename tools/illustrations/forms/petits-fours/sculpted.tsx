import type { VNode } from "preact";
import { darken, lighten } from "../../kit/colour";
import { filter } from "../../kit/light";
import { clamp, type Point, sample, sin, times } from "../../kit/maths";
import { lit } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { project, TILT } from "../../kit/projection";
import { type Attitude, oriented, seen, type Vertex } from "./attitude";

/** A surface, for `u` and `v` from 0 to 1: clockwise and upwards, or rightwards and forwards. */
export type Skin = (u: number, v: number) => { at: Vertex; colour: string };

const TO_THE_LIGHT: Vertex = [-0.6, 0.28, 0.75];
const TO_THE_VIEWER: Vertex = [0, 1, TILT];
/** Halfway between those two: a facet that looks this way mirrors the light. */
const MIRRORING: Vertex = [-0.338, 0.66, 0.671];
/** The light under which a colour is neither lit nor shaded. */
const PLAIN_LIGHT = 0.68;

/** Melts the facets together, then sharpens the outline again. */
const SMOOTHED = filter(
  0.06,
  <>
    <feGaussianBlur stdDeviation={1.1} />
    <feComponentTransfer>
      <feFuncA type="linear" slope={2.4} intercept={-0.7} />
    </feComponentTransfer>
  </>,
);

function agreement(a: Vertex, b: Vertex): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

function normalOf([a, b, c, d]: readonly [Vertex, Vertex, Vertex, Vertex]): Vertex {
  const [px, py, pz] = [c[0] - a[0], c[1] - a[1], c[2] - a[2]];
  const [qx, qy, qz] = [d[0] - b[0], d[1] - b[1], d[2] - b[2]];
  const [x, y, z] = [py * qz - pz * qy, pz * qx - px * qz, px * qy - py * qx];
  const length = Math.hypot(x, y, z) || 1;
  return [x / length, y / length, z / length];
}

function shaded(colour: string, normal: Vertex, shine: number): string {
  const light = agreement(normal, TO_THE_LIGHT) - PLAIN_LIGHT;
  const matt = light > 0 ? lit(colour, light * 0.7) : darken(colour, -light * 0.27);
  return lighten(matt, shine * Math.max(0, agreement(normal, MIRRORING)) ** 26);
}

/** The value at a share of a smooth curve through evenly spaced ones. */
export function through(values: readonly number[], share: number): number {
  const position = share * (values.length - 1);
  const value = (offset: number): number =>
    values[clamp(Math.floor(position) + offset, 0, values.length - 1)] ?? 0;
  const [a, b, c, d, t] = [value(-1), value(0), value(1), value(2), position % 1];
  return b + (t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)))) / 2;
}

/** Smooth patches between -1 and 1, about 60 across: no oven browns evenly. */
export function mottle([x, y]: Point, variant = 0): number {
  const phase = variant * 83;
  return (
    (sin(x * 3.1 + y * 1.7 + phase) +
      sin(y * 4.3 - x * 2.2 + phase * 2) +
      sin(x * 7.9 + phase) * sin(y * 8.7 - phase)) /
    3
  );
}

type Props = {
  skin: Skin;
  facets: readonly [columns: number, rows: number];
  attitude?: Attitude;
  /** From matt at 0 to lacquered at 1. */
  shine?: number;
};

/** A ribbed, twisted or bent thing, lit facet by facet. It is long to write, so keep it in a `stamp`. */
export function Sculpted({
  skin,
  facets: [columns, rows],
  attitude = {},
  shine = 0,
}: Props): VNode {
  const grid = sample(rows + 1, (v) =>
    sample(columns + 1, (u) => oriented(skin(u, v).at, attitude)),
  );
  const facets = times(columns * rows, (index) => {
    const [column, row] = [index % columns, Math.floor(index / columns)];
    const corner = (right: number, up: number): Vertex =>
      grid[row + up]?.[column + right] ?? [0, 0, 0];
    const corners = [corner(0, 0), corner(1, 0), corner(1, 1), corner(0, 1)] as const;
    const nearness = Math.round(
      agreement(corners[0], TO_THE_VIEWER) + agreement(corners[2], TO_THE_VIEWER),
    );
    return {
      corners,
      nearness,
      normal: normalOf(corners),
      u: (column + 0.5) / columns,
      v: (row + 0.5) / rows,
    };
  });
  // The stroke closes the hairline between facets.
  return (
    <g filter={SMOOTHED} stroke-width={0.9} stroke-linejoin="bevel">
      {facets
        .filter(({ normal }) => agreement(normal, TO_THE_VIEWER) > 0.001)
        .toSorted((a, b) => a.nearness - b.nearness)
        .map(({ corners, normal, u, v }) => {
          const colour = shaded(skin(u, v).colour, normal, shine);
          const outline = corners.map(([x, y, z]) => project([x, y], z));
          return <path d={polygon(outline)} fill={colour} stroke={colour} />;
        })}
    </g>
  );
}

/** What a knife leaves of a round thing. */
export function farHalfOf(skin: Skin): Skin {
  return (u, v) => skin((1 + u) / 2, v);
}

/** The outline of the face that the same cut lays open. */
export function cutFaceOf(skin: Skin, attitude: Attitude): Point[] {
  const side = (u: number): Point[] => sample(24, (v) => seen(skin(u, v).at, attitude));
  return [...side(0.5), ...side(1).toReversed()];
}
