import type { ComponentChildren, VNode } from "preact";
import { LIGHT } from "./colour";
import { along, cos, heading, lastPoint, type Point, pointAt, polar, sample } from "./maths";
import { clip, linear, type Stop, topFill } from "./paint";
import { line, polygon, xy } from "./paths";
import { project, projectAll } from "./projection";
import { seeded } from "./random";
import { Texture, type TextureName } from "./texture";
import { type Wall, wallsOf } from "./walls";

export type Band = { colour: string; height: number; texture?: TextureName };

type PrismProps = {
  /** Seen from above, clockwise: see outlines.ts. */
  outline: readonly Point[];
  /** From the bottom up. The last one is also the top. */
  bands: readonly Band[];
  /** How far the joins between bands stray from level. */
  waver?: number;
  /** Draws on each wall, under its shading: fruit, seeds, a coating. */
  decorate?: (wall: Wall) => ComponentChildren;
};

const WALL_SHADE = "#5a2a10";
/** The direction in which the best-lit wall runs. */
const FACING_THE_LIGHT = 48;
const WAVER_STEP = 14;

function faceOf({ points }: Wall, top: readonly Point[]): string {
  return polygon([...top, ...projectAll(points).toReversed()]);
}

function shadingOf({ points }: Wall): string {
  const [left] = pointAt(points, 0);
  const [right] = lastPoint(points);
  return linear(
    points.map(([x], index): Stop => {
      const direction = heading(pointAt(points, index - 1), pointAt(points, index + 1));
      const light = cos(direction - FACING_THE_LIGHT) - 0.92;
      const offset = (x - left) / (right - left);
      return light > 0 ? [offset, LIGHT, light * 0.4] : [offset, WALL_SHADE, -light * 0.3];
    }),
  );
}

function joinOf(wall: Wall, height: number, waver: number): Point[] {
  if (waver === 0) return projectAll(wall.points, height);
  const random = seeded(Math.round(height));
  const count = Math.round(wall.length / WAVER_STEP) + 2;
  const points = wall.isFlat ? sample(count, (share) => along(wall.points, share)) : wall.points;
  return points.map((point) => project(point, height + random.around(waver)));
}

export function heightOf(bands: readonly Band[]): number {
  return bands.reduce((sum, band) => sum + band.height, 0);
}

function Bands({
  wall,
  bands,
  waver,
}: {
  wall: Wall;
  bands: readonly Band[];
  waver: number;
}): VNode {
  const join = (below: number, overlap = 0): Point[] => {
    const isInside = below > 0 && below < bands.length;
    const points = joinOf(wall, heightOf(bands.slice(0, below)), isInside ? waver : 0);
    return points.map(([x, y]) => [x, y - overlap]);
  };
  return (
    <g>
      {bands.map(({ colour, texture }, index) => (
        <Texture of={texture}>
          <path d={polygon([...join(index + 1, 1), ...join(index).toReversed()])} fill={colour} />
        </Texture>
      ))}
    </g>
  );
}

/** Any flat outline raised in layers: a box, a biscuit, a slice, a cake with a wedge cut out. */
export function Prism({ outline, bands, waver = 0, decorate }: PrismProps): VNode | null {
  const top = bands.at(-1);
  if (!top) return null;
  const height = heightOf(bands);
  const walls = wallsOf(outline);
  return (
    <g>
      {walls.map((wall) => {
        const face = faceOf(wall, projectAll(wall.points, height));
        return (
          <g>
            <Bands wall={wall} bands={bands} waver={waver} />
            {decorate && <g clip-path={clip(face)}>{decorate(wall)}</g>}
            <path d={face} fill={shadingOf(wall)} />
          </g>
        );
      })}
      <Texture of={top.texture}>
        <path d={polygon(projectAll(outline, height))} fill={topFill(top.colour)} />
      </Texture>
      <path
        d={walls.map((wall) => line(projectAll(wall.points, height))).join("")}
        fill="none"
        stroke={LIGHT}
        stroke-opacity={0.35}
        stroke-width={2}
      />
    </g>
  );
}

type OnWallProps = { wall: Wall; share: number; height: number; children: ComponentChildren };

/** Pastes an upright drawing on a wall, a share of the way along it. */
export function OnWall({ wall: { points }, share, height, children }: OnWallProps): VNode {
  const direction = heading(along(points, share - 0.02), along(points, share + 0.02));
  const across = project(polar(1, direction));
  const origin = project(along(points, share), height);
  return <g transform={`matrix(${across.join(" ")} 0 1 ${xy(origin)})`}>{children}</g>;
}
