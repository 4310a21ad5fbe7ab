import type { VNode } from "preact";
import { At, Flat } from "../../kit/at";
import { Glow } from "../../kit/light";
import { backToFront } from "../../kit/maths";
import { narrowerHalf } from "../../kit/surface";
import { leanOf, nearestFacing } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";
import { spotsAround } from "../laying";
import { changedByBaking, type OverProps } from "../topping";
import { PearHalf } from "./pear";

const HALVES = 6;
/** The radius of the smallest tart that takes them at their full size. */
const STAR_RADIUS = 250;
/** Up to this radius, a surface is the syrup in which they poach, before they are sliced. */
const PAN_RADIUS = 285;
const LARGEST = 1.25;

/** In a star, with their stalk ends towards the centre. */
function Star({ surface, progress, baked }: OverProps & { baked: boolean }): VNode {
  const scale = Math.min(surface.scale * LARGEST, narrowerHalf(surface) / STAR_RADIUS);
  const spots = spotsAround(
    { ...surface, turn: surface.shape === "round" ? 30 : surface.turn },
    0.58,
    HALVES,
  );
  return (
    <g>
      {backToFront(spots.filter(({ order }) => order < progress)).map(({ at, angle }) => (
        <At at={at} scale={scale}>
          <Flat at={[4, 4]} turn={angle}>
            <Glow at={[12, 0]} rx={118} ry={82} colour="#8e5a1a" opacity={0.7} />
          </Flat>
          <PearHalf
            facing={nearestFacing(angle + 180)}
            sliced={narrowerHalf(surface) > PAN_RADIUS * surface.scale}
            baked={baked}
          />
        </At>
      ))}
    </g>
  );
}

export default changedByBaking((baked) => ({
  colour: COLOURS.poire,
  height: 45,
  Over: (props) => <Star {...props} baked={baked} />,
  Piece: ({ variant }) => <PearHalf facing={nearestFacing(leanOf(variant) - 15)} />,
}));
