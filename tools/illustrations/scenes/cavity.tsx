import type { VNode } from "preact";
import { dim, lighten } from "../kit/colour";
import { lerp, type Point } from "../kit/maths";
import { linear } from "../kit/paint";
import { polygon } from "../kit/paths";
import { WIDTH } from "../kit/svg";

type Frame = { halfWidth: number; top: number; bottom: number };

/** The inside of an oven or a fridge, seen from the front and from above. */
export type Cavity = { mouth: Frame; back: Frame };

/** `across` runs from -1 to 1, `down` from the ceiling at 0 to the floor at 1. */
export function onFrame({ halfWidth, top, bottom }: Frame, across: number, down: number): Point {
  return [WIDTH / 2 + across * halfWidth, lerp(top, bottom, down)];
}

/** A line from the back wall to the mouth. */
export function runnerOf({ mouth, back }: Cavity, across: number, down: number): Point[] {
  return [onFrame(back, across, down), onFrame(mouth, across, down)];
}

export function shelfOf(cavity: Cavity, down: number): string {
  return polygon([...runnerOf(cavity, -1, down), ...runnerOf(cavity, 1, down).toReversed()]);
}

export function mouthOf({ mouth }: Cavity): string {
  return polygon([
    onFrame(mouth, -1, 0),
    onFrame(mouth, 1, 0),
    onFrame(mouth, 1, 1),
    onFrame(mouth, -1, 1),
  ]);
}

export function Walls({ cavity, colour }: { cavity: Cavity; colour: string }): VNode {
  const side = (across: number): string =>
    polygon([...runnerOf(cavity, across, 0), ...runnerOf(cavity, across, 1).toReversed()]);
  return (
    <g>
      <path
        d={mouthOf(cavity)}
        fill={linear(
          [
            [0, colour],
            [1, dim(colour, 0.14)],
          ],
          60,
        )}
      />
      <path
        d={shelfOf(cavity, 1)}
        fill={linear(
          [
            [0, dim(colour, 0.2)],
            [1, dim(colour, 0.04)],
          ],
          90,
        )}
      />
      <path
        d={side(-1)}
        fill={linear([
          [0, dim(colour, 0.04)],
          [1, dim(colour, 0.18)],
        ])}
      />
      <path
        d={side(1)}
        fill={linear([
          [0, dim(colour, 0.04)],
          [1, lighten(colour, 0.14)],
        ])}
      />
    </g>
  );
}
