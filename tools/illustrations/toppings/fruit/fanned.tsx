import type { VNode } from "preact";
import type { Placement } from "../../kit/at";
import { backToFront, times } from "../../kit/maths";
import { narrowerHalf } from "../../kit/surface";
import { nearestFacing } from "../../kit/variants";
import { fittingScale, spotsAround, within } from "../laying";
import type { Topping } from "../topping";

type Fan = {
  /** Half the length of a piece, which lies across its ring. */
  radius: number;
  /** The distance from one piece to the next along a ring. */
  spacing: number;
  /** Thin pieces each rest on the one before. Thick ones only touch. */
  overlapping: boolean;
  Piece(props: Placement & { facing: number }): VNode;
};

/** Each ring covers the inner tips of the one around it. */
const RING_STEP = 1.5;
const SWIRL = 25;

/** Draws long pieces in a rose, ring by ring from the edge to the centre. */
export function fanned({ radius, spacing, overlapping, Piece }: Fan): Topping["Over"] {
  return ({ surface, progress }) => {
    const scale = fittingScale(surface, radius * 1.5);
    const bed = within(surface, radius * scale * 0.95);
    const size = narrowerHalf(bed);
    const rings = Math.max(1, Math.round(size / (radius * scale * RING_STEP) + 0.6));
    const spots = times(rings, (ring) => {
      const reach = 1 - ring / (rings - 0.6);
      return spotsAround(
        bed,
        reach,
        Math.ceil((Math.PI * (bed.halfWidth + bed.halfDepth) * reach) / (spacing * scale)),
      );
    }).flat();
    const reached = spots.slice(0, Math.ceil(spots.length * progress));
    return (
      <g>
        {(overlapping ? reached : backToFront(reached)).map(({ at, angle }) => (
          <Piece at={at} scale={scale} facing={nearestFacing(angle + SWIRL)} />
        ))}
      </g>
    );
  };
}
