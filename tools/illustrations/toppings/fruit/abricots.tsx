import type { VNode } from "preact";
import { backToFront } from "../../kit/maths";
import { pointOn, type Spot } from "../../kit/surface";
import { leanOf, shapeOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";
import { arranged } from "../laying";
import { changedByBaking, type OverProps, Pieces } from "../topping";
import { ApricotDome, ApricotHalf } from "./stone-fruit";

const RADIUS = 52;
/** Under this half width, a surface is a pastry for one. */
const SMALL = 170;

function Pair({ surface, progress, baked }: OverProps & { baked: boolean }): VNode {
  const spots = [-0.5, 0.5].map(
    (u, index): Spot => ({ at: pointOn(surface, [u, 0]), local: [u, 0], order: index / 2 }),
  );
  const scale = Math.min(surface.scale, surface.halfWidth / (2 * RADIUS));
  return (
    <Pieces
      spots={backToFront(spots)}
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
