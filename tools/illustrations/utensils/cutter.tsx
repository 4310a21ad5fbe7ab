import type { VNode } from "preact";
import { SHADOW } from "../kit/colour";
import type { Point } from "../kit/maths";
import { polygon } from "../kit/paths";
import { projectAll } from "../kit/projection";
import { MetalWall } from "./metal-wall";

/** Pressed into a sheet of dough. */
export function Cutter({ outline, height }: { outline: readonly Point[]; height: number }): VNode {
  return (
    <g>
      <path
        d={polygon(projectAll(outline, -3))}
        fill="none"
        stroke={SHADOW}
        stroke-opacity={0.2}
        stroke-width={9}
      />
      <MetalWall outline={outline} height={height} />
    </g>
  );
}
