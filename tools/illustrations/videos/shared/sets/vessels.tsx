import type { ComponentChildren, VNode } from "preact";
import { At } from "../../../kit/at";
import type { Point } from "../../../kit/maths";
import type { Palette } from "../../../kit/palette";
import { clipAbove, movedSurface, type Surface } from "../../../kit/surface";
import type { Vessel } from "../../../places/place";

/** A vessel, and where it stands in the picture. */
export type Standing = { vessel: Vessel; at: Point; scale: number };

export function levelIn({ vessel, at, scale }: Standing, level: number): Surface {
  return movedSurface(vessel.surfaceAt(level), at, scale);
}

type Props = Standing & { palette: Palette; children: ComponentChildren };

/** Its contents are placed in the picture, like the hands and tools that work on them. */
export function InVessel({ vessel, at, scale, palette, children }: Props): VNode {
  return (
    <g>
      <At at={at} scale={scale}>
        <vessel.Back palette={palette} />
      </At>
      <g clip-path={clipAbove(movedSurface(vessel.rim, at, scale))}>{children}</g>
      <At at={at} scale={scale}>
        <vessel.Front palette={palette} />
      </At>
    </g>
  );
}
