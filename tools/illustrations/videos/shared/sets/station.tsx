import type { ComponentChildren, VNode } from "preact";
import { At } from "../../../kit/at";
import { add, type Point, scaled } from "../../../kit/maths";
import type { Palette } from "../../../kit/palette";
import type { Surface } from "../../../kit/surface";
import { Table } from "../../../kit/table";
import type { Vessel } from "../../../places/place";
import { Dipped } from "../../../scenes/dipped";
import { InVessel, levelIn, type Standing } from "./vessels";

// Work at a station is drawn around the middle of the vessel's opening. The vessels are shallower
// than those of the steps, so that what happens at the bottom shows.

const OPENING: Point = [510, 460];

export function footOf(vessel: Vessel): Point {
  return scaled(vessel.rim.at, -1);
}

function centred(vessel: Vessel): Standing {
  return { vessel, at: footOf(vessel), scale: 1 };
}

export function surfaceIn(vessel: Vessel, level: number): Surface {
  return levelIn(centred(vessel), level);
}

export type StationProps = {
  palette: Palette;
  contents: ComponentChildren;
  children?: ComponentChildren;
};

export function Holding({ vessel, palette, contents }: StationProps & { vessel: Vessel }): VNode {
  return (
    <InVessel {...centred(vessel)} palette={palette}>
      {contents}
    </InVessel>
  );
}

export function Station({ palette, children }: Omit<StationProps, "contents">): VNode {
  return (
    <g>
      <Table palette={palette} linen={false} />
      <At at={OPENING}>{children}</At>
    </g>
  );
}

type PlungedProps = { at: Point; colour: string; radius?: number; children: ComponentChildren };

/** `Dipped` works in the picture's coordinates, and a station in the opening's. */
export function Plunged({ at, colour, radius = 72, children }: PlungedProps): VNode {
  return (
    <At at={scaled(OPENING, -1)}>
      <Dipped at={add(at, OPENING)} radius={radius} colour={colour}>
        <At at={OPENING}>{children}</At>
      </Dipped>
    </At>
  );
}
