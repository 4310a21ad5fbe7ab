import type { VNode } from "preact";
import { At } from "../../../kit/at";
import { Disc } from "../../../kit/cylinder";
import type { Point } from "../../../kit/maths";
import { pointAt } from "../../../kit/maths";
import { circle } from "../../../kit/outlines";
import { onEllipse } from "../../../kit/projection";
import { pointOn } from "../../../kit/surface";
import { MetalWall } from "../../../utensils/metal-wall";
import { GRAPHITE, PENCIL } from "../../../utensils/pencil";
import type { SceneProps } from "../../scene";
import { onBench, uses } from "../bench";
import { Working } from "../hands";

export function Tracing(props: SceneProps): VNode {
  const { art, top } = onBench(props);
  const isSmall = uses(props, "emporte-piece");
  const centres: Point[] = isSmall
    ? [
        [-0.6, -0.5],
        [0, -0.5],
        [0.6, -0.5],
        [-0.6, 0.4],
        [0, 0.4],
      ]
    : [
        [-0.5, 0],
        [0.48, 0],
      ];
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
