import type { VNode } from "preact";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Hand } from "../../kit/hand";
import { add, cos, lerp, ORIGIN, type Point, polar, scaled, sin, towards } from "../../kit/maths";
import { topFill, wallFill } from "../../kit/paint";
import { curve, dot, polygon } from "../../kit/paths";
import { phase } from "../shared/motion/timing";

const PAPER = "#f3e7cd";
const EDGE = { stroke: darken(PAPER, 0.3), "stroke-width": 3 };
/** From the middle of the triangle's long side, which becomes the point, to each corner. */
const REACH = 400;
const APEX = -90;

/** Where a line from the cone's point meets the short sides of the triangle. */
function onEdge(angle: number): Point {
  return polar(REACH / (Math.abs(cos(angle)) + Math.abs(sin(angle))), angle);
}

type Props = {
  /** Each from 0 to 1: the right corner rolled in, the left one wrapped round, the top folded down. */
  rolled: number;
  wrapped: number;
  folded: number;
};

/** Two hands turn a triangle of paper into a cone, whose point is on the origin. */
export function RolledCone({ rolled, wrapped, folded }: Props): VNode {
  const axis = APEX * rolled;
  const mouth = lerp(8, 84, rolled);
  const length = REACH - 80;
  const corner = polar(REACH - 70 * sin(wrapped * 180), lerp(-180, APEX, wrapped));
  const peak = lerp(REACH, length - 60, folded);
  return (
    <g>
      {wrapped < 1 && (
        <path
          d={polygon([ORIGIN, onEdge(axis), onEdge(APEX), corner])}
          fill={topFill(PAPER)}
          {...EDGE}
        />
      )}
      <At turn={axis}>
        <path
          d={polygon([ORIGIN, [length, -mouth], [length, mouth]])}
          fill={wallFill(PAPER, 90)}
          {...EDGE}
        />
        <path d={dot([length, 0], mouth * 0.36, mouth)} fill={darken(PAPER, 0.2)} {...EDGE} />
        <path
          d={curve([ORIGIN, [length * 0.5, mouth * 0.24], [length - 24, -mouth * 0.6]])}
          fill="none"
          {...EDGE}
        />
        <path
          d={polygon([
            [length + 14, -mouth * 0.7],
            [peak, 0],
            [length + 14, mouth * 0.7],
          ])}
          fill={PAPER}
          {...EDGE}
        />
      </At>
      <Hand pose="pinch" at={add(polar(peak - 24, axis), [14, 0])} turn={30} scale={0.9} />
      <Hand
        pose="pinch"
        at={towards(scaled(corner, 0.92), [-36, -150], phase(wrapped + folded, 0.9, 1.4))}
        turn={-30}
        scale={0.9}
        mirror
      />
    </g>
  );
}
