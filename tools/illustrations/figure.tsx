import type { VNode } from "preact";
import { At } from "./kit/at";
import { add, cos, type Point, scaled, sin } from "./kit/maths";
import { TILT } from "./kit/projection";
import { movedSurface, type Surface } from "./kit/surface";
import { HEIGHT, WIDTH } from "./kit/svg";

/** A drawing with its shadow, and the landmarks that a scene needs to work on it. */
export type Figure = {
  art: VNode;
  /** What it covers on the table. Until the figure is moved, this is centred on the origin. */
  footprint: Surface;
  height: number;
  /** Where the next layer would go. */
  top: Surface;
  /** Where a tool touches it. */
  workPoint: Point;
};

export type Box = { centre: Point; width: number; height: number };

/** What is left of a picture on a 16:9 card, with a margin. */
export const SAFE_BOX: Box = { centre: [WIDTH / 2, HEIGHT / 2], width: 960, height: 560 };

export function movedFigure(figure: Figure, at: Point, scale = 1): Figure {
  return {
    art: (
      <At at={at} scale={scale}>
        {figure.art}
      </At>
    ),
    footprint: movedSurface(figure.footprint, at, scale),
    height: figure.height * scale,
    top: movedSurface(figure.top, at, scale),
    workPoint: add(at, scaled(figure.workPoint, scale)),
  };
}

function reachOf({ shape, halfWidth, halfDepth, turn }: Surface): Point {
  const [across, deep] = [Math.abs(cos(turn)), Math.abs(sin(turn))];
  const combine = shape === "round" ? Math.hypot : (a: number, b: number): number => a + b;
  return [
    combine(halfWidth * across, halfDepth * deep),
    combine(halfWidth * deep, halfDepth * across),
  ];
}

/** The scale at which a footprint just fits in a room. */
export function scaleToFit(footprint: Surface, room: Surface): number {
  if (footprint.shape === "rectangle" && room.shape === "round") {
    return room.halfWidth / Math.hypot(footprint.halfWidth, footprint.halfDepth);
  }
  const [across, deep] = reachOf(footprint);
  return Math.min(room.halfWidth / across, room.halfDepth / deep);
}

/** Where to put a figure, and how large, so that it fills a box of the picture. */
export function framing({ footprint, height }: Figure, box: Box): { at: Point; scale: number } {
  const [across, deep] = reachOf(footprint);
  const scale = Math.min(box.width / (2 * across), box.height / (2 * deep * TILT + height));
  return { at: add(box.centre, [0, (height * scale) / 2]), scale };
}
