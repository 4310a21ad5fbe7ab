import type { ComponentChildren, VNode } from "preact";
import { CrumbHoles } from "../../../forms/cakes/baked";
import {
  type CakeSize,
  RoundCake,
  type RoundCakeProps,
  SHOULDER,
} from "../../../forms/cakes/round-cake";
import { ORIGIN, type Point, sample } from "../../../kit/maths";
import { line, polygon, wobble } from "../../../kit/paths";
import { Texture } from "../../../kit/texture";
import { type Cuts, Helping, Opened, type Sliceable } from "../../parts/cutaway";

type CutProps = RoundCakeProps & {
  crumb: string;
  /** Drawn upright on each cut face, with the cake's axis at the origin. */
  filling?: VNode;
  /** Drawn on the whole cake, and cut with it. */
  children?: ComponentChildren;
};

/** The edge of a cut face, from the middle of the top, over the shoulder, to the foot. */
function cutEdgeOf({ radius, topRadius, height, dome }: CakeSize): Point[] {
  const top = sample(
    12,
    (share): Point => [(topRadius - SHOULDER / 2) * share, -height - dome * (1 - share ** 2)],
  );
  return [...top, [topRadius, SHOULDER / 2 - height], [radius, 0]];
}

function Section({ size, colour, crumb, filling }: CutProps): VNode {
  const edge = [...wobble(cutEdgeOf(size), 0.9), ORIGIN];
  return (
    <Texture of="crust">
      <path d={polygon(edge)} fill={crumb} />
      <CrumbHoles width={size.topRadius} height={size.height + size.dome} colour={crumb} />
      <path d={line(edge)} fill="none" stroke={colour} stroke-width={22} stroke-opacity={0.25} />
      <path d={line(edge)} fill="none" stroke={colour} stroke-width={9} />
      {filling}
    </Texture>
  );
}

function sliceableOf(cake: CutProps): Sliceable {
  const whole = (
    <g>
      <RoundCake {...cake} />
      {cake.children}
    </g>
  );
  return { whole, profile: cutEdgeOf(cake.size), section: <Section {...cake} /> };
}

/** A round cake on the origin, with its shadow, that lacks a wedge at the front. */
export function CutCake({ gap, ...cake }: CutProps & { gap: Cuts }): VNode {
  return <Opened pastry={sliceableOf(cake)} cuts={gap} />;
}

/** A wedge of the same cake, with its tip on the origin and its crust to the right. */
export function Wedge({ cuts, ...cake }: CutProps & { cuts: Cuts }): VNode {
  return <Helping pastry={sliceableOf(cake)} cuts={cuts} />;
}
