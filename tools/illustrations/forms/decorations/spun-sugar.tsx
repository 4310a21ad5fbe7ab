import type { ComponentChildren, VNode } from "preact";
import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Glow, Shadow } from "../../kit/light";
import { add, lerp, type Point, polar, rotated, sample, sin, times } from "../../kit/maths";
import { lit } from "../../kit/paint";
import { curve, wobble, xy } from "../../kit/paths";
import { arc, onEllipse, project, TILT } from "../../kit/projection";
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

export const NEST_RADIUS = 200;
const HAIRS_PER_TONE = 70;

/** Spun sugar wound loosely around the origin. */
export const SugarNest = stamp(({ colour }: { colour: string }) => {
  const random = seeded("nest");
  const tones = [
    darken(colour, 0.34),
    darken(colour, 0.14),
    colour,
    lit(colour, 0.4),
    lit(colour, 0.9),
  ];
  const hair = (level: number): string => {
    const start = random.between(0, 360);
    const radius = NEST_RADIUS * (0.76 + random.around(0.17) + random.around(0.12));
    const centre: Point = [random.around(16), -random.between(level * 7, 44 + level * 10)];
    const slope = random.around(13);
    return curve(
      sample(5, (share) => add(centre, rotated(onEllipse(radius, start + share * 130), slope))),
    );
  };
  return (
    <g>
      <Shadow rx={NEST_RADIUS * 0.9} opacity={0.25} />
      <Glow at={[0, -30]} rx={NEST_RADIUS * 1.2} ry={140} colour={colour} opacity={0.8} />
      {tones.map((tone, level) => (
        <path
          d={times(HAIRS_PER_TONE - level * 8, () => hair(level)).join("")}
          fill="none"
          stroke={tone}
          stroke-width={1.5 - level * 0.14}
        />
      ))}
    </g>
  );
});
