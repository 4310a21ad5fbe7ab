import type { ComponentChildren, VNode } from "preact";
import { At } from "../../../kit/at";
import { add, type Point, scaled } from "../../../kit/maths";
import type { Palette } from "../../../kit/palette";
import { movedSurface, type Surface } from "../../../kit/surface";
import { Table } from "../../../kit/table";
import { Filled } from "../../../places/filled";
import type { Vessel } from "../../../places/place";
import { Dipped } from "../../../scenes/dipped";

// These gestures are drawn around the middle of the vessel's opening. The vessels are shallower
// than those of the steps, so that what happens at the bottom shows.

export const OPENING: Point = [510, 460];

export function footOf(vessel: Vessel): Point {
  return scaled(vessel.rim.at, -1);
}

export function surfaceIn(vessel: Vessel, level: number): Surface {
  return movedSurface(vessel.surfaceAt(level), footOf(vessel), 1);
}

export type Props = { palette: Palette; contents: ComponentChildren; children?: ComponentChildren };

export function Holding({ vessel, palette, contents }: Props & { vessel: Vessel }): VNode {
  return (
    <At at={footOf(vessel)}>
      <Filled vessel={vessel} palette={palette}>
        <At at={vessel.rim.at}>{contents}</At>
      </Filled>
    </At>
  );
}

export function Station({ palette, children }: Omit<Props, "contents">): VNode {
  return (
    <g>
      <Table palette={palette} linen={false} />
      <At at={OPENING}>{children}</At>
    </g>
  );
}

type SunkProps = { at: Point; colour: string; radius?: number; children: ComponentChildren };

/** `Dipped` works in the picture's coordinates, and these gestures in the opening's. */
export function Plunged({ at, colour, radius = 72, children }: SunkProps): VNode {
  return (
    <At at={scaled(OPENING, -1)}>
      <Dipped at={add(at, OPENING)} radius={radius} colour={colour}>
        <At at={OPENING}>{children}</At>
      </Dipped>
    </At>
  );
}
