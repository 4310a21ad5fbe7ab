import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { darken } from "../../kit/colour";
import { CastShadow, Volume } from "../../kit/light";
import {
  add,
  cos,
  heading,
  lerp,
  ORIGIN,
  type Point,
  pointAt,
  polar,
  rotated,
  sample,
  sin,
  times,
} from "../../kit/maths";
import { lit } from "../../kit/paint";
import { edgesOf, line, polygon } from "../../kit/paths";
import { project, TILT } from "../../kit/projection";
import { inset, pathOf, raised, rectangular } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { type DrawnLayer, Toppings } from "../layers";

// A fold is described by its cross-section: x runs across the table and y is the height above it.

/** One sheet, by the line through the middle of its thickness. */
type Ply = { spine: Point[]; colour: string };

export const PLY = 28;
/** From the middle of the folded dough to where it bends. */
export const HALF_WIDTH = 190;

const HALF_DEPTH = 210;
const TURN = 22;
export const BEND_STEPS = 10;
const RUN_STEPS = 16;
/** In the cross-section, the directions of the viewer and of the light. */
const VIEWER = heading(ORIGIN, [sin(TURN), TILT]);
const SUN = 108;

export function run(from: number, to: number, height: number): Point[] {
  return sample(RUN_STEPS, (share): Point => [lerp(from, to, share), height]);
}

type Flap = { from: Point; length: number; rise: number; closed: number };

/** Leaves to the right and bends back over itself: flat at 0, lying `rise` higher at 1. */
export function flap({ from, length, rise, closed }: Flap): Point[] {
  const slack = sin(closed * 180);
  const [bend, droop] = [180 * closed - 6 * slack, 60 * slack];
  const bendLength = (Math.PI * rise) / 2 + 60 * slack;
  const steps = [
    ...times(BEND_STEPS, (step) =>
      polar(bendLength / BEND_STEPS, (bend * (step + 0.5)) / BEND_STEPS),
    ),
    ...sample(RUN_STEPS, (share) => polar((length - 60 * slack) / RUN_STEPS, bend + droop * share)),
  ];
  return steps.map((_, index) => steps.slice(0, index + 1).reduce(add, from));
}

/** `depth` runs from -1 at the back to 1 at the front. */
function inPicture([x, height]: Point, depth: number): Point {
  const wander = 3.5 * sin(x * 1.1 + height * 3);
  return project(rotated([x, depth * HALF_DEPTH + wander], TURN), height);
}

function skinOf(spine: readonly Point[]): Point[] {
  const [under, over] = edgesOf(spine, () => PLY);
  const cap = (end: number, before: number): Point[] => {
    const direction = heading(pointAt(spine, before), pointAt(spine, end));
    return sample(5, (share) =>
      add(pointAt(spine, end), polar(PLY / 2, direction + lerp(-60, 60, share))),
    );
  };
  return [...under, ...cap(spine.length - 1, spine.length - 2), ...over.toReversed(), ...cap(0, 1)];
}

function Faces({ plies }: { plies: readonly Ply[] }): VNode {
  const overhead = plies.flatMap(({ spine }) => spine);
  const strips = plies.flatMap(({ spine, colour }) =>
    skinOf(spine).flatMap((from, index, skin) => {
      const to = pointAt(skin, (index + 1) % skin.length);
      const facing = heading(from, to) - 90;
      if (cos(facing - VIEWER) <= 0) return [];
      const cover = overhead.filter(
        ([x, height]) => height > from[1] + PLY && x < from[0] + PLY,
      ).length;
      const sheltered = overhead.some(([x, height]) => height > from[1] + PLY && x > from[0])
        ? Math.min(0.24, cover * 0.016)
        : 0;
      const shade = (1 - cos(facing - SUN)) * 0.15 + sheltered;
      const corners = [
        inPicture(from, 1),
        inPicture(to, 1),
        inPicture(to, -1),
        inPicture(from, -1),
      ];
      return [
        {
          corners,
          paint: darken(lit(colour, 0.2), shade),
          nearness: Math.round(rotated(add(from, to), -VIEWER)[0]),
        },
      ];
    }),
  );
  return (
    <g stroke-width={1.5}>
      {strips
        .toSorted((a, b) => a.nearness - b.nearness)
        .map(({ corners, paint }) => (
          <path d={polygon(corners)} fill={paint} stroke={paint} />
        ))}
    </g>
  );
}

function Edge({ spine, colour }: Ply): VNode {
  const edge = line(spine.map((point) => inPicture(point, 1)));
  return (
    <g fill="none">
      <path
        d={polygon(skinOf(spine).map((point) => inPicture(point, 1)))}
        fill={darken(colour, 0.15)}
        stroke={darken(colour, 0.36)}
        stroke-opacity={0.55}
        stroke-width={1.6}
      />
      {sample(5, (share) => (
        <path
          d={edge}
          transform={`translate(${-share} ${-1.5 - 4 * share})`}
          stroke={darken(lit(colour, share * 0.25), 0.11 * (1 - share))}
          stroke-width={PLY * lerp(0.88, 0.22, share)}
        />
      ))}
    </g>
  );
}

type Folded = {
  plies: readonly Ply[];
  halfWidth?: number;
  /** How many thicknesses lie on the table. */
  stacked: number;
  /** In the cross-section, the edge that a hand holds. */
  held: Point;
  toppings: readonly DrawnLayer[];
};

export function drawFolded({
  plies,
  halfWidth = HALF_WIDTH,
  stacked,
  held,
  toppings,
}: Folded): Figure {
  const footprint = rectangular(halfWidth + PLY, HALF_DEPTH, { turn: TURN });
  const top = raised(inset(footprint, PLY), stacked * PLY);
  const art = (
    <g>
      <CastShadow d={pathOf(footprint)} height={11} opacity={0.45} />
      <Texture of="dough">
        <Volume depth={9} shadeOpacity={0.16} lightOpacity={0.4}>
          <Faces plies={plies} />
          {plies.map(Edge)}
        </Volume>
      </Texture>
      <Toppings layers={toppings.filter(({ progress }) => progress === 1)} surface={top} />
    </g>
  );
  return {
    art,
    footprint,
    height: lerp(stacked * PLY, held[1], 0.6),
    top,
    workPoint: inPicture(held, 0.25),
  };
}
