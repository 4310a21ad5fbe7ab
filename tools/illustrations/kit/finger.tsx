import type { VNode } from "preact";
import { At } from "./at";
import type { Finger } from "./hand-poses";
import { Glow } from "./light";
import { heading, type Point, pointAt, towards } from "./maths";
import { url } from "./paint";
import { curve, edgesOf, taper, xy } from "./paths";

export const SKIN = "#edbc9a";
export const SKIN_SHADE = "#b9694a";
const SKIN_LIGHT = "#fbdcc2";
const BLUSH = "#e58f78";
const NAIL = "#f7d9cb";

type Anatomy = { spine: Point[]; left: Point[]; right: Point[]; shape: string; tip: number };

export function anatomyOf(joints: string): Anatomy {
  const measures = joints.split(",").map((joint) => joint.trim().split(" ").map(Number));
  const spine = measures.map(([x = 0, y = 0]): Point => [x, y]);
  const widthAt = (index: number): number => measures[index]?.[2] ?? 0;
  const last = spine.length - 1;
  const [left, right] = edgesOf(spine, (_, index) => widthAt(index));
  const cap = (to: Point): string => `A1 1 0 0 1 ${xy(to)}`;
  const back = curve(right.toReversed()).slice(1);
  const shape = `${curve(left)}${cap(pointAt(right, last))}L${back}${cap(pointAt(left, 0))}`;
  return { spine, left, right, shape, tip: widthAt(last) };
}

/** Paint that starts from nothing at a finger's root, so that the finger grows out of the palm. */
function fadingIn(spine: Point[], colour: string): string {
  const [from, to] = [towards(pointAt(spine, 0), pointAt(spine, 1), 0.15), pointAt(spine, 1)];
  return url(
    <linearGradient gradientUnits="userSpaceOnUse" x1={from[0]} y1={from[1]} x2={to[0]} y2={to[1]}>
      <stop offset={0} stop-color={colour} stop-opacity={0} />
      <stop offset={0.7} stop-color={colour} />
    </linearGradient>,
  );
}

export function Digit({ joints, nail = false }: Finger): VNode {
  const { spine, left, right, shape, tip } = anatomyOf(joints);
  const last = spine.length - 1;
  const isLeftLower =
    pointAt(left, 1)[0] + pointAt(left, 1)[1] > pointAt(right, 1)[0] + pointAt(right, 1)[1];
  const [under, over] = isLeftLower ? [left, right] : [right, left];
  const beside = (edge: Point[], share: number): Point[] =>
    spine.map((joint, index) => towards(joint, pointAt(edge, index), share));
  const direction = (index: number): number =>
    heading(pointAt(spine, index - 1), pointAt(spine, index + 1));
  return (
    <g>
      <path
        d={shape}
        fill="none"
        stroke={fadingIn(spine, SKIN_SHADE)}
        stroke-width={3.4}
        stroke-opacity={0.8}
      />
      <path d={shape} fill={SKIN} />
      {[0.5, 0.34, 0.18].map((width) => (
        <g>
          <path
            d={taper(beside(under, 1 - width * 0.9), tip * width)}
            fill={SKIN_SHADE}
            fill-opacity={0.09}
          />
          <path d={taper(beside(over, 0.35), tip * width)} fill={SKIN_LIGHT} fill-opacity={0.22} />
        </g>
      ))}
      <At at={pointAt(spine, Math.max(1, last - 2))} turn={direction(Math.max(1, last - 2))}>
        <Glow rx={20} ry={14} colour={BLUSH} opacity={0.3} />
        <path
          d="M-2-7Q-5 0-2 7M3-6Q5 0 3 6"
          fill="none"
          stroke={SKIN_SHADE}
          stroke-opacity={0.3}
          stroke-width={1.4}
        />
      </At>
      <At at={pointAt(spine, last)} turn={direction(last)} scale={tip / 30}>
        <Glow at={[-2, 0]} rx={17} ry={14} colour={BLUSH} opacity={0.55} />
        {nail && (
          <path
            d="M-6-8C-13-6-13 6-6 8L5 8.5C14 7 14-7 5-8.5Z"
            fill={NAIL}
            stroke={SKIN_SHADE}
            stroke-opacity={0.4}
            stroke-width={1.1}
          />
        )}
      </At>
    </g>
  );
}
