import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { darken, lighten } from "../../kit/colour";
import { Soft, Volume } from "../../kit/light";
import { add, cos, type Point, polar, sample, sin, times } from "../../kit/maths";
import { clip } from "../../kit/paint";
import { dot, line, taper, wobble } from "../../kit/paths";
import { project, TILT, UPRIGHT } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { Relief, Texture } from "../../kit/texture";
import { CRACK } from "./chou";

/** A cut across a cord: where it lies on the table, the way that it runs, and how thick it is. */
type Slice = { at: Point; direction: number; radius: number };
/** The slice at a share of a cord's length. */
export type Course = (share: number) => Slice;

/** The paste settles, so its middle is this share of its radius above the table. */
const SAG = 0.6;
const FLUTES = 15;
const STEPS = 48;

export function middleOf({ at, radius }: Slice): Point {
  return project(at, radius * SAG);
}

/** A point of the skin, from the right-hand flank at 0° over the back at 90°. */
function onCord(slice: Slice, angle: number): Point {
  const { direction, radius } = slice;
  const across = polar(radius * cos(angle), direction + 90);
  return add(middleOf(slice), project(across, radius * sin(angle) * UPRIGHT));
}

function isSeen({ direction }: Slice, angle: number): boolean {
  return cos(angle) * cos(direction) * UPRIGHT + sin(angle) * TILT > 0.05;
}

/** The stretches that can be seen of a line along the skin. */
function seamsOf(slices: readonly Slice[], angle: number): Point[][] {
  const runs: Point[][] = [[]];
  for (const slice of slices) {
    if (isSeen(slice, angle)) runs.at(-1)?.push(onCord(slice, angle));
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 2);
}

function cracksOf(course: Course, count: number): string {
  const random = seeded(count);
  const cracks = times(count, (index) => {
    const length = random.between(3, 8) / count;
    const start = random.between(0, 1 - length);
    const slices = sample(7, (share) => course(start + share * length));
    const width = course(0.5).radius * random.between(0.06, 0.2);
    return seamsOf(slices, (index * 360) / FLUTES).map((seam) =>
      taper(wobble(seam, 1.3, index), width),
    );
  });
  return cracks.flat().join("");
}

function brownedPatch(slice: Slice): string {
  return dot(onCord(slice, 90), slice.radius * (0.75 + 0.2 * sin(slice.at[0] * 2)));
}

type Props = { course: Course; colour: string; raw: boolean; cracks: number };

/** Choux paste from a star nozzle, with no shadow. Baking browns its back and splits its grooves. */
export function PasteCord({ course, colour, raw, cracks }: Props): VNode {
  const { radius } = course(0.5);
  const slices = sample(STEPS, course);
  const body = sample(STEPS * 3, course)
    .map((slice) => dot(middleOf(slice), slice.radius))
    .join("");
  const grooves = times(FLUTES, (index) => seamsOf(slices, (index * 360) / FLUTES))
    .flat()
    .map((seam, index) => line(wobble(seam, raw ? 0 : radius * 0.025, index)))
    .join("");
  return (
    <Volume depth={radius * 0.36} shadeOpacity={raw ? 0.3 : 0.6} lightOpacity={0.3}>
      <g clip-path={clip(body)} fill="none">
        <Texture of={raw ? undefined : "crust"}>
          <path d={body} fill={raw ? colour : lighten(colour, 0.08)} />
          {!raw && (
            <g>
              <Soft blur={radius * 0.25} margin={0.5}>
                <path d={slices.map(brownedPatch).join("")} fill={darken(colour, 0.17)} />
              </Soft>
              <path d={grooves} stroke={CRACK} stroke-opacity={0.3} stroke-width={radius * 0.06} />
              <path d={cracksOf(course, cracks)} fill={CRACK} fill-opacity={0.9} />
            </g>
          )}
        </Texture>
        <Relief
          colour={colour}
          softness={radius * 0.06}
          height={radius * (raw ? 0.1 : 0.062)}
          shine={0}
        >
          <path
            d={grooves}
            transform={`translate(0 ${-radius * 0.17})`}
            stroke="#000000"
            stroke-width={radius * 0.2}
          />
        </Relief>
      </g>
    </Volume>
  );
}

type RingProps = { colour: string; radius: number; thickness: number; raw?: boolean };

/** A closed cord lying around the origin. `radius` is to the middle of the cord. */
export const ChouxRing = stamp(({ colour, radius, thickness, raw = false }: RingProps) => {
  const swell = raw ? 0.005 : 0.034;
  const course: Course = (share) => {
    const angle = 270 + share * 360;
    return {
      at: polar(radius, angle),
      direction: angle + 90,
      radius: (thickness / 2) * (1 + swell * (sin(angle * 7) + sin(angle * 12 + 50))),
    };
  };
  return <PasteCord course={course} colour={colour} raw={raw} cracks={75} />;
});
