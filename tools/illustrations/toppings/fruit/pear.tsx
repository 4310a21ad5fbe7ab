import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { add, along, cos, lerp, type Point, pointAt, rotated, sample, sin } from "../../kit/maths";
import { turned } from "../../kit/outlines";
import { clip } from "../../kit/paint";
import { taper } from "../../kit/paths";
import { project, TILT } from "../../kit/projection";
import { humped, ovalArc, plump, type Tones } from "../../kit/shading";

const POACHED: Tones = ["#fdf7da", "#f3e5ac", "#dfc77e", "#c4a45a"];
const BAKED: Tones = ["#fdf0bc", "#f3d788", "#dea850", "#b8742c"];

/** Distance along it and half its width there, from the base to the stalk end. */
const PROFILE: Point[] = [
  [-84, 22],
  [-68, 47],
  [-42, 60],
  [-14, 57],
  [12, 43],
  [38, 29],
  [62, 23],
  [80, 13],
];
const OUTLINE: Point[] = [...PROFILE.map(([x, y]): Point => [x, -y]), ...PROFILE.toReversed()];
const CUTS = 11;
/** Its height, as a share of its half width. */
const ROUNDNESS = 0.66;

type Props = {
  /** The direction on the table in which its stalk end points. */
  facing: number;
  /** Cut across into thin slices, as on a Bourdaloue. */
  sliced?: boolean;
  baked?: boolean;
};

/** The part of a cut across the pear that the viewer can see. */
function cutAt(share: number, facing: number): Point[] {
  const [x, radius] = along(PROFILE, share);
  return sample(13, (step) => step * 180)
    .filter((angle) => cos(angle) * cos(facing) * ROUNDNESS + sin(angle) * TILT > -0.05)
    .map((angle) =>
      project(rotated([x, radius * cos(angle)], facing), radius * ROUNDNESS * sin(angle)),
    );
}

/** Peeled, lying on its cut side on the origin: 170 long, 120 wide and 42 high. */
export const PearHalf = stamp(({ facing, sliced = false, baked = false }: Props) => {
  const tones = baked ? BAKED : POACHED;
  const outline = humped(
    turned(OUTLINE, facing),
    (index) => 8 + Math.abs(pointAt(OUTLINE, index)[1]) * 0.24,
  );
  const belly = project(rotated([-36, 0], facing), 14);
  const cuts = sliced ? sample(CUTS, (share) => cutAt(lerp(0.14, 0.86, share), facing)) : [];
  const strokes = (width: number): string =>
    cuts.map((cut) => taper(cut, width, width / 3)).join("");
  return (
    <g>
      <path d={outline} fill={plump(tones)} />
      <g clip-path={clip(outline)}>
        <Glow at={add(belly, [-12, -14])} rx={42} ry={22} opacity={0.55} />
        {baked && <path d={strokes(8)} fill={tones[3]} fill-opacity={0.22} />}
        <path d={strokes(2.4)} transform="translate(1.8 1)" fill={tones[0]} />
        <path d={strokes(2.2)} fill={darken(tones[3], baked ? 0.2 : 0)} />
        {baked && (
          <Glow
            at={project(rotated([78, 0], facing), 8)}
            rx={30}
            ry={22}
            colour="#8e421a"
            opacity={0.6}
          />
        )}
        <Gloss along={ovalArc({ at: belly, rx: 38, ry: 25 }, 190, 262)} width={3.2} />
      </g>
    </g>
  );
});
