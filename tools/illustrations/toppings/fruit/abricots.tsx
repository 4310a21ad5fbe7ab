import type { VNode } from "preact";
import type { Point } from "../../kit/maths";
import { spotsAt } from "../../kit/surface";
import { leanOf, shapeOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";
import { arranged } from "../laying";
import { changedByBaking, type OverProps, Pieces } from "../topping";
import { ApricotDome, ApricotHalf } from "./stone-fruit";

const RADIUS = 52;
/** Under this half width, a surface is a pastry for one. */
const SMALL = 170;
const SIDE_BY_SIDE: Point[] = [
  [-0.5, 0],
  [0.5, 0],
];

function Pair({ surface, progress, baked }: OverProps & { baked: boolean }): VNode {
  const scale = Math.min(surface.scale, surface.halfWidth / (2 * RADIUS));
  return (
    <Pieces
      spots={spotsAt(surface, SIDE_BY_SIDE)}
      progress={progress}
      scale={scale}
      Piece={({ variant }) => <ApricotDome shape={variant} roasted={baked} />}
    />
  );
}

/** A tart is covered with halves that show their hollow. A small pastry gets two, skin up. */
export default changedByBaking((baked) => {
  const inRings = arranged({
    colour: COLOURS.abricot,
    height: 80,
    radius: RADIUS,
    spacing: 88,
    stain: "#8e421a",
    Piece: ({ variant }) => (
      <ApricotHalf
        at={[0, 14]}
        shape={shapeOf(variant)}
        turn={leanOf(variant) / 3}
        scale={0.92}
        roasted={baked}
      />
    ),
  });
  return {
    ...inRings,
    Over: (props) =>
      props.surface.halfWidth > SMALL * props.surface.scale ? (
        <inRings.Over {...props} />
      ) : (
        <Pair {...props} baked={baked} />
      ),
  };
});
