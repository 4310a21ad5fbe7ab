import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { CastShadow, Gloss, Soft, Volume } from "../../kit/light";
import { add, lerp, type Point, polar, sample, sin } from "../../kit/maths";
import { rectangle, turned } from "../../kit/outlines";
import { lit } from "../../kit/paint";
import { dot, polygon, taper } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { type Cream, Opening } from "./opening";
import { type Course, middleOf, PasteCord } from "./paste-cord";

export const ECLAIR_RADIUS = 54;
/** From its middle to where an end starts to round off. */
export const ECLAIR_REACH = 165;
const RAW_RADIUS = 36;
const CUT_END: Point[] = [
  [55, 2],
  [52, 27],
  [34, 44],
  [4, 54],
  [-26, 54],
  [-46, 38],
  [-50, 10],
  [-42, -20],
  [-22, -41],
  [4, -48],
  [30, -43],
  [48, -24],
];

type Props = {
  colour: string;
  /** The way that it lies on the table. */
  facing: number;
  raw?: boolean;
  icing?: string;
  /** Leaves one half, with this cream showing at its right-hand end. */
  cutOn?: Cream;
};

function Icing({ course, colour }: { course: Course; colour: string }): VNode {
  const back = (share: number, drop: number): Point => add(middleOf(course(share)), [0, drop]);
  const coat = sample(90, (share) => {
    const run = 1.1 * sin(share * 1300) + 0.9 * sin(share * 760 + 60);
    return dot(back(share, -25 + run), 45, 33 + run);
  }).join("");
  const streak = (from: number, to: number, drop: number): Point[] =>
    sample(7, (share) => back(lerp(from, to, share), drop + 3 * (1 - sin(share * 180))));
  return (
    <g>
      <path d={coat} transform="translate(1 3.5)" fill={darken(colour, 0.3)} fill-opacity={0.4} />
      <Volume depth={11} shade={darken(colour, 0.6)} shadeOpacity={0.8} lightOpacity={0.14}>
        <path d={coat} fill={colour} />
      </Volume>
      <Soft blur={5} margin={0.4}>
        <path
          d={taper(streak(-0.08, 1.06, -36), 20, 6)}
          fill={lit(colour, 0.6)}
          fill-opacity={0.6}
        />
      </Soft>
      <Gloss along={streak(-0.07, 0.56, -41)} width={4} />
      <Gloss along={streak(0.62, 0.86, -42)} width={2.4} opacity={0.6} />
      <Gloss along={streak(0.3, 1.02, -6)} width={1.8} opacity={0.2} />
    </g>
  );
}

function straight(reach: number, radius: number, facing: number): Course {
  return (share) => ({ at: polar(lerp(-reach, reach, share), facing), direction: facing, radius });
}

/** The same, with its flutes drawn together at both ends. */
function pinched(reach: number, radius: number, facing: number): Course {
  return (share) => {
    const offset = lerp(-1, 1, share) * (reach + radius * 0.7);
    const beyond = Math.max(0, Math.abs(offset) - reach);
    return {
      at: polar(offset, facing),
      direction: facing,
      radius: radius - (1.15 * beyond ** 2) / radius,
    };
  };
}

/** Lying across the origin with its shadow, 450 long. */
export const Eclair = stamp(({ colour, facing, raw = false, icing, cutOn }: Props) => {
  const radius = raw ? RAW_RADIUS : ECLAIR_RADIUS;
  const reach = cutOn ? ECLAIR_REACH / 2 : ECLAIR_REACH;
  const spine = straight(reach, radius, facing);
  const footprint = turned(rectangle(reach + radius * (cutOn ? 0.2 : 1), radius, radius), facing);
  const end = spine(1);
  const face = CUT_END.map((point) => add(middleOf(end), point));
  return (
    <g>
      <CastShadow d={polygon(projectAll(footprint))} height={9} opacity={0.55} />
      <PasteCord
        course={cutOn ? spine : pinched(reach, radius, facing)}
        colour={colour}
        raw={raw}
        cracks={30}
      />
      {icing && <Icing course={spine} colour={icing} />}
      {cutOn && <Opening edge={face} centre={middleOf(end)} cream={cutOn} />}
    </g>
  );
});
