import type { VNode } from "preact";
import { darken, SHADOW } from "../../kit/colour";
import { add, cos, lerp, type Point, polar, sample, sin, times } from "../../kit/maths";
import { lit } from "../../kit/paint";
import { curve, xy } from "../../kit/paths";
import { type Seed, seeded } from "../../kit/random";
import { pointOn, type Surface } from "../../kit/surface";
import type { OverProps } from "../topping";

const STEPS = 16;

/** A line drawn on a surface, in the units of `pointOn`. */
export type Stroke = Point[];

export function traced(surface: Surface, stroke: Stroke): Point[] {
  return stroke.map((point) => pointOn(surface, point));
}

/** The strokes that the cook has made so far, in the picture. */
export function tracedSoFar({ surface, progress }: OverProps, strokes: Stroke[]): Point[][] {
  return strokes
    .slice(0, Math.ceil(strokes.length * progress))
    .map((stroke) => traced(surface, stroke));
}

/** How far a line may go from a point inside a surface before it meets the edge. */
function reachFrom({ shape }: Surface, [u, v]: Point, angle: number): number {
  if (shape === "round") return Math.sqrt(1 - u * u - v * v);
  const toSide = (from: number, speed: number): number =>
    (1 - from * Math.sign(speed)) / Math.abs(speed);
  return Math.min(toSide(u, cos(angle)), toSide(v, sin(angle)));
}

/** Parallel strokes from edge to edge. */
export function parallels(surface: Surface, count: number, angle: number): Stroke[] {
  const span = surface.shape === "round" ? 1 : Math.abs(cos(angle)) + Math.abs(sin(angle));
  return times(count, (index) => {
    const middle = polar(lerp(-span, span, (index + 0.5) / count), angle + 90);
    const [back, forth] = [
      reachFrom(surface, middle, angle + 180),
      reachFrom(surface, middle, angle),
    ];
    return sample(STEPS, (share) => add(middle, polar(lerp(-back, forth, share), angle)));
  });
}

/** One stroke that swings from back to front as it crosses the surface. */
export function zigzag({ shape }: Surface, swings: number, seed: Seed): Stroke {
  const phase = seeded(seed).between(0, 360);
  return sample(swings * 10, (share): Point => {
    const swing = sin(share * swings * 360) * (0.86 + 0.08 * sin(phase + share * 900));
    const u = lerp(-0.8, 0.8, share) - swing * 0.14;
    return [u, swing * (shape === "round" ? Math.sqrt(1 - u * u) : 1)];
  });
}

type ThreadsProps = { lines: Point[][]; colour: string; width: number };

/** Round threads of icing, chocolate or cream. */
export function Threads({ lines, colour, width }: ThreadsProps): VNode {
  const d = lines.map(curve).join("");
  const shifted = (share: number): string =>
    `translate(${xy([width * share * 0.6, width * share])})`;
  return (
    <g fill="none">
      <path
        d={d}
        transform={shifted(0.4)}
        stroke={SHADOW}
        stroke-opacity={0.25}
        stroke-width={width * 1.1}
      />
      <path d={d} stroke={darken(colour, 0.08)} stroke-width={width} />
      <path
        d={d}
        transform={shifted(-0.18)}
        stroke={lit(colour, 0.4)}
        stroke-width={width * 0.38}
      />
    </g>
  );
}
