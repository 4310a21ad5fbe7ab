import type { ComponentChildren, VNode } from "preact";
import { darken } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import { lerp, polar, rotated, sample, sin } from "../../kit/maths";
import { lit } from "../../kit/paint";
import { curve, wobble, xy } from "../../kit/paths";
import { arc, project, TILT } from "../../kit/projection";
import { seeded } from "../../kit/random";

const WEAVES = [28, 118];
const THREADS = 12;
const TALLNESS = 1.02;

type ThreadsProps = { d: string; colour: string; width: number };

function Threads({ d, colour, width }: ThreadsProps): VNode {
  return (
    <g fill="none">
      <path d={d} stroke={darken(colour, 0.3)} stroke-width={width} />
      <path
        d={d}
        transform={`translate(${-width / 9} ${-width / 7})`}
        stroke={colour}
        stroke-width={width * 0.68}
      />
      <path
        d={d}
        transform={`translate(${-width / 6} ${-width / 5})`}
        stroke="#fff4d0"
        stroke-width={width * 0.26}
        stroke-dasharray="34 46 8 30"
      />
    </g>
  );
}

/** The threads over a dome, each as the stretches that are on its near side or on its far side. */
function weaveOf(radius: number, turn: number, side: "near" | "far"): string[] {
  const random = seeded(turn);
  return sample(THREADS, (row) => {
    const [sway, drift] = [random.between(0, 360), random.around(9)];
    const points = sample(33, (share) => {
      const offset = lerp(-0.92, 0.92, row) + 0.028 * sin(share * 620 + sway);
      const [depth, height] = polar(radius * Math.sqrt(1 - offset ** 2), share * 180);
      const spot = rotated([offset * radius, depth], turn + drift);
      return {
        at: project(spot, height * TALLNESS),
        side: spot[1] + height * TILT > 0 ? "near" : "far",
      };
    });
    return points
      .map((point, index) => (index > 0 && point.side === side ? "L" : "M") + xy(point.at))
      .join("");
  });
}

type CageProps = {
  radius: number;
  colour: string;
  /** How many of its two weaves are done. The hoop comes third. */
  passes?: number;
  children?: ComponentChildren;
};

/** A dome of crossed caramel threads on the origin, over its children. */
export function CaramelCage({ radius, colour, passes = 3, children }: CageProps): VNode {
  const woven = (side: "near" | "far"): string =>
    WEAVES.flatMap((turn) => weaveOf(radius, turn, side))
      .slice(0, Math.ceil(passes * THREADS))
      .join("");
  const hoop = (from: number): string =>
    passes > WEAVES.length ? curve(wobble(arc(radius, from, from + 180), 1.6)) : "";
  return (
    <g>
      <Shadow rx={radius * 0.95} opacity={0.16} />
      <Threads d={woven("far")} colour={lit(colour, 0.2)} width={radius * 0.012} />
      <Threads d={hoop(180)} colour={colour} width={radius * 0.034} />
      {children}
      <Threads d={woven("near")} colour={colour} width={radius * 0.022} />
      <Threads d={hoop(0)} colour={colour} width={radius * 0.044} />
    </g>
  );
}
