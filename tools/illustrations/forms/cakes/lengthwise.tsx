import type { ComponentChildren, VNode } from "preact";
import { darken } from "../../kit/colour";
import { cos, heading, ORIGIN, type Point, pointAt, polar, rotated, times } from "../../kit/maths";
import { lit } from "../../kit/paint";
import { polygon, xy } from "../../kit/paths";
import { project } from "../../kit/projection";

/** How a long cake lies. A negative turn sends its right end away and shows its left end. */
export type CakeLie = { halfLength: number; turn: number };

/**
 * From a point of a cross-section (x towards the viewer's side, y down from the table) and a
 * station (-1 at the near end, 1 at the far end), to the picture.
 */
export function alongCake({ halfLength, turn }: CakeLie, station: number, [x, y]: Point): Point {
  return project(rotated([station * halfLength, x], turn), -y);
}

/** Pastes an upright drawing on the near end. */
export function OnEnd({ lie, children }: { lie: CakeLie; children: ComponentChildren }): VNode {
  const across = project(polar(1, lie.turn + 90));
  return (
    <g transform={`matrix(${across.join(" ")} 0 1 ${xy(alongCake(lie, -1, ORIGIN))})`}>
      {children}
    </g>
  );
}

type FlankProps = {
  lie: CakeLie;
  /** Clockwise, from the far side over the top to the near foot. */
  sectionAt(station: number): readonly Point[];
  colourAt(share: number): string;
};

const STATIONS = [-1, -0.85, -0.5, 0, 0.5, 0.7, 0.85, 0.95, 1];
/** The slope of the section that catches most light. */
const BEST_LIT = 10;

/** The long side of a loaf or a log, as narrow strips that each take their own light. */
export function Flank({ lie, sectionAt, colourAt }: FlankProps): VNode {
  const middle = sectionAt(0);
  const ribs = STATIONS.map((station) =>
    sectionAt(station).map((point) => alongCake(lie, station, point)),
  );
  const seam = (index: number): Point[] => ribs.map((rib) => pointAt(rib, index));
  return (
    <g stroke-width={1.5}>
      {times(middle.length - 1, (index) => {
        const light =
          cos(heading(pointAt(middle, index - 1), pointAt(middle, index + 2)) - BEST_LIT) - 0.75;
        const own = colourAt(index / (middle.length - 2));
        const colour = light > 0 ? lit(own, light * 0.6) : darken(own, -light * 0.22);
        return (
          <path
            d={polygon([...seam(index), ...seam(index + 1).toReversed()])}
            fill={colour}
            stroke={colour}
          />
        );
      })}
    </g>
  );
}
