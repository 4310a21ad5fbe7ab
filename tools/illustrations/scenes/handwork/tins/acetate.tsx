import type { VNode } from "preact";
import { Hand } from "../../../kit/hand";
import type { Point } from "../../../kit/maths";
import { add } from "../../../kit/maths";
import { curve, patch } from "../../../kit/paths";
import { arc, onEllipse } from "../../../kit/projection";
import type { Surface } from "../../../kit/surface";

/** A clear ribbon going round the inside of a ring. */
export function Acetate({ rim }: { rim: Surface }): VNode {
  const edge = (lift: number): Point[] => arc(rim.halfWidth - 8, 165, 345, add(rim.at, [0, -lift]));
  return (
    <g>
      <path d={patch(edge(30), edge(-70).toReversed())} fill="#ffffff" fill-opacity={0.42} />
      <path
        d={curve(arc(rim.halfWidth - 8, 30, 345, add(rim.at, [0, -30])))}
        fill="none"
        stroke="#ffffff"
        stroke-width={3}
      />
      <path
        d={curve(arc(rim.halfWidth - 8, 30, 170, add(rim.at, [0, -15])))}
        fill="none"
        stroke="#ffffff"
        stroke-opacity={0.35}
        stroke-width={26}
        stroke-linecap="butt"
      />
      <Hand
        pose="pinch"
        at={onEllipse(rim.halfWidth - 8, 345, add(rim.at, [0, -14]))}
        turn={10}
        scale={0.9}
      />
    </g>
  );
}
