import type { ComponentChildren, VNode } from "preact";
import { darken } from "../kit/colour";
import { Glow } from "../kit/light";
import { add, type Point } from "../kit/maths";
import { clip, lit } from "../kit/paint";
import { polygon, taper } from "../kit/paths";
import { arc } from "../kit/projection";
import { HEIGHT, WIDTH } from "../kit/svg";

type Props = { at: Point; radius: number; colour: string; children: ComponentChildren };

/** Sinks the end of a tool into a mixture of this colour, in a hollow with a wave in front. */
export function Dipped({ at, radius, colour, children }: Props): VNode {
  const [x, y] = at;
  const above = polygon([
    [0, 0],
    [WIDTH, 0],
    [WIDTH, HEIGHT],
    [x + radius * 2, y],
    ...arc(radius, 0, 180, at),
    [0, y],
  ]);
  const wave = (drop: number, width: number): string =>
    taper(arc(radius, -15, 200, add(at, [0, drop])), radius * width);
  return (
    <g>
      <Glow
        at={add(at, [radius * 0.15, 4])}
        rx={radius * 1.35}
        colour={darken(colour, 0.3)}
        opacity={0.6}
      />
      <g clip-path={clip(above)}>{children}</g>
      <path d={wave(7, 0.26)} fill={darken(colour, 0.2)} fill-opacity={0.45} />
      <path d={wave(0, 0.24)} fill={colour} />
      <path d={wave(-4, 0.08)} fill={lit(colour, 0.55)} />
    </g>
  );
}
