import type { VNode } from "preact";
import { At } from "../../../kit/at";
import { Disc } from "../../../kit/cylinder";
import { type Point, pointAt, polar } from "../../../kit/maths";
import { circle } from "../../../kit/outlines";
import { Plate } from "../../../kit/plate";
import { onEllipse } from "../../../kit/projection";
import { inset, pathOf, pointOn, round } from "../../../kit/surface";
import { MetalWall } from "../../../utensils/metal-wall";
import { GRAPHITE, PENCIL } from "../../../utensils/pencil";
import type { SceneProps } from "../../scene";
import { uses } from "../../step-facts";
import { atTheBench, onBench } from "../bench";
import { Working } from "../hands";

const MARGIN = 50;
const SMALL_CIRCLES: Point[] = [
  [-0.6, -0.5],
  [0, -0.5],
  [0.6, -0.5],
  [-0.6, 0.4],
  [0, 0.4],
];
const LARGE_CIRCLES: Point[] = [
  [-0.5, 0],
  [0.48, 0],
];

/** A rectangle measured with the frame, or else a circle around a plate. */
function OneOutline(props: SceneProps): VNode {
  const { art, top } = onBench(props);
  const isRectangle = uses(props, "cadre-a-patisserie");
  const outline = isRectangle ? inset(top, MARGIN) : round(top.halfDepth - MARGIN, { at: top.at });
  return (
    <g>
      {art}
      <path d={pathOf(outline)} fill="none" stroke={GRAPHITE} stroke-width={4} />
      {!isRectangle && <Plate at={top.at} radius={outline.halfWidth - 30} />}
      <Working
        tool={PENCIL}
        on={pointOn(outline, isRectangle ? [0.3, 1] : polar(1, 40))}
        slant={-42}
      />
    </g>
  );
}

/** Circles drawn round a cutter or a ring, which stands on the last of them. */
function Circles(props: SceneProps): VNode {
  const { art, top } = onBench(props);
  const isSmall = uses(props, "emporte-piece");
  const centres = isSmall ? SMALL_CIRCLES : LARGE_CIRCLES;
  const radius = top.halfWidth * (isSmall ? 0.22 : 0.45);
  const guide = pointOn(top, pointAt(centres, centres.length));
  return (
    <g>
      {art}
      {centres.map((centre) => (
        <Disc
          at={pointOn(top, centre)}
          radius={radius}
          stroke={GRAPHITE}
          stroke-opacity={0.75}
          stroke-width={3}
        />
      ))}
      <At at={guide}>
        <MetalWall outline={circle(radius - 8)} height={48} />
      </At>
      <Working tool={PENCIL} on={onEllipse(radius, 55, guide)} slant={-42} />
    </g>
  );
}

function Handwork(props: SceneProps): VNode {
  return uses(props, "cercle-a-entremets", "emporte-piece") ? (
    <Circles {...props} />
  ) : (
    <OneOutline {...props} />
  );
}

export default atTheBench(Handwork, { none: "papier" });
