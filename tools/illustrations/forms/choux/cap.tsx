import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { add, cos, lerp, type Point, polar, sample, sin } from "../../kit/maths";
import { ballFill, clip, lit, radial } from "../../kit/paint";
import { dot, polygon, taper } from "../../kit/paths";
import { COLOURS } from "../../vocabulary/colours";
import { LEVEL, type Pose, posedOutline, type Ring } from "../posed";
import { CHOU_CENTRE, CHOU_RADIUS, SQUAT } from "./chou";

export const CARAMEL = COLOURS["caramel clair"];

/** Caramel is clear, so over a brown crust it looks far deeper than in the pan. */
const AMBER = radial(
  [
    [0, "#f0a838"],
    [0.45, "#cd741a"],
    [0.85, "#9a4410"],
    [1, "#86380e"],
  ],
  [0.38, 0.32],
  0.72,
);
const RADIUS = CHOU_RADIUS + 2;
/** How far from the crown the chou was dipped, in degrees. */
const DIP = 62;

function onChou([x, y]: Point): Point {
  return add(CHOU_CENTRE, [x, y * SQUAT]);
}

function curveOn(radius: number, from: number, to: number): Point[] {
  return sample(6, (share) => onChou(polar(radius, lerp(from, to, share))));
}

function Reflections({ colour }: { colour: string }): VNode {
  return (
    <g>
      <Glow at={onChou([-34, -54])} rx={50} ry={26} turn={-30} opacity={0.4} />
      <Gloss along={curveOn(80, 208, 252)} width={7} opacity={0.92} />
      <Gloss
        along={[onChou([-80, -34]), onChou([-66, -21]), onChou([-42, -13])]}
        width={3}
        opacity={0.6}
      />
      <path d={dot(onChou(polar(81, 261)), 4, 2.6)} fill="#ffffff" fill-opacity={0.85} />
      <path d={taper(curveOn(90, 305, 358), 6)} fill={lit(colour, 0.6)} fill-opacity={0.45} />
    </g>
  );
}

/** Fondant or caramel over the crown of a chou that stands on the origin. */
export const Cap = stamp(({ colour, pose = LEVEL }: { colour: string; pose?: Pose }) => {
  const rings = sample(12, (share): Ring => [RADIUS * sin(share * DIP), RADIUS * cos(share * DIP)]);
  const edge = posedOutline(pose, rings).map((point) => {
    const inland = 1 - Math.hypot(...point) / RADIUS;
    const wave = sin(point[0] * 6.5 + point[1] * 4 + 40) * Math.min(1, inland * 4);
    return onChou(add(point, polar(3 * wave, 90 + pose.lean)));
  });
  const shape = polygon(edge);
  return (
    <g>
      <path
        d={shape}
        transform="translate(0.5 3.5)"
        fill={darken(colour, 0.6)}
        fill-opacity={0.5}
      />
      <path d={shape} fill={colour === CARAMEL ? AMBER : ballFill(colour)} />
      <g clip-path={clip(shape)}>
        <Reflections colour={colour} />
      </g>
    </g>
  );
});
