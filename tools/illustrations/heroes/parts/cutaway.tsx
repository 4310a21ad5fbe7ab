import type { VNode } from "preact";
import { browning } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import { ORIGIN, type Point, pointAt, polar, rotated } from "../../kit/maths";
import { sector } from "../../kit/outlines";
import { clip } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { onEllipse, projectAll } from "../../kit/projection";
import type { Spot } from "../../kit/surface";

/** The angles of two cuts, clockwise. */
export type Cuts = readonly [from: number, to: number];

/** A round pastry on the origin, and what a knife finds in it. */
export type Sliceable = {
  whole: VNode;
  /** The edge of a cut face, from the middle of the top to the foot. */
  profile: readonly Point[];
  /** Drawn upright on each cut face, with the pastry's axis at the origin. */
  section: VNode;
};

type Props = { pastry: Sliceable; cuts: Cuts };

const FAR = 700;

function edgeAt({ profile }: Sliceable, angle: number): Point[] {
  return profile.map(([reach, y]) => onEllipse(reach, angle, [0, y]));
}

function SectorShadow({ pastry: { profile }, cuts: [from, to] }: Props): VNode {
  const [radius] = pointAt(profile, profile.length);
  return (
    <CastShadow d={polygon(projectAll(sector(radius + 6, from, to)))} height={12} opacity={0.5} />
  );
}

function CutFace({ pastry, angle }: { pastry: Sliceable; angle: number }): VNode {
  const face = polygon([...pastry.profile, ORIGIN]);
  return (
    <g transform={`matrix(${onEllipse(1, angle).join(" ")} 0 1 0 0)`} clip-path={clip(face)}>
      {pastry.section}
      {angle > 90 && <path d={face} fill={browning(0.85)} fill-opacity={0.17} />}
    </g>
  );
}

/** What is left, with its shadow, once a wedge has gone from the front. */
export function Opened({ pastry, cuts: [from, to] }: Props): VNode {
  const beyond = [from, 0, 300, 240, 180, to].map((angle) => polar(FAR, angle));
  const kept = polygon([
    ...edgeAt(pastry, from + 0.3),
    ...beyond,
    ...edgeAt(pastry, to - 0.3).toReversed(),
  ]);
  return (
    <g>
      <SectorShadow pastry={pastry} cuts={[to, from + 360]} />
      <g clip-path={clip(kept)}>{pastry.whole}</g>
      <CutFace pastry={pastry} angle={to} />
      <CutFace pastry={pastry} angle={from} />
    </g>
  );
}

/** One helping with its shadow, its tip on the origin and its crust to the right. */
export function Helping({ pastry, cuts }: Props): VNode {
  const [from, to] = cuts;
  const farEdge = edgeAt(pastry, from).slice(0, -1);
  const beyond = [onEllipse(FAR, from, pointAt(farEdge, farEdge.length)), onEllipse(FAR, to)];
  const kept = polygon([...farEdge, ...beyond, ...edgeAt(pastry, to + 0.3).toReversed()]);
  return (
    <g>
      <SectorShadow pastry={pastry} cuts={cuts} />
      <g clip-path={clip(kept)}>{pastry.whole}</g>
      <CutFace pastry={pastry} angle={to} />
    </g>
  );
}

/** The spots that stay clear of a missing wedge, by a margin that is a share of the radius. */
export function clearOf([from, to]: Cuts, spots: readonly Spot[], margin: number): Spot[] {
  return spots.filter(
    ({ local }) => rotated(local, -from)[1] < -margin || rotated(local, -to)[1] > margin,
  );
}
