import { stamp } from "../../kit/at";
import { browning, darken, LIGHT } from "../../kit/colour";
import { Volume } from "../../kit/light";
import { cos, lerp, type Point, sample, sin, times } from "../../kit/maths";
import { Mottle } from "../../kit/mottle";
import { clip, linear } from "../../kit/paint";
import { dot, taper } from "../../kit/paths";
import { onEllipse, TILT } from "../../kit/projection";
import { round, type Spot, scatterOn } from "../../kit/surface";
import { Relief } from "../../kit/texture";

const MERINGUE = "#fdf6e6";
export const MERINGUE_DEPTH = 58;

const PEAK =
  "M-62 16C-40 0-18-16-9-38-4-52 8-62 24-56 13-52 12-42 18-29 26-10 44 4 62 16Q0 40-62 16Z";
const LEE = "M24-56C13-52 12-42 18-29 26-10 44 4 62 16Q30 30-4 28C12 4 0-20 3-38 5-50 12-57 24-56Z";
const RIDGES: Point[][] = [
  [
    [-44, 16],
    [-16, -12],
    [-1, -46],
  ],
  [
    [-16, 24],
    [-2, -4],
    [2, -36],
  ],
  [
    [34, 18],
    [17, -8],
    [9, -36],
  ],
];

/** Lifted with a spatula. Its foot fades into the meringue around it. */
export const MeringuePeak = stamp(({ baked }: { baked: boolean }) => {
  const tip = baked ? browning(0.62) : LIGHT;
  const shade = baked ? browning(0.66) : darken(MERINGUE, 0.3);
  return (
    <g>
      <path
        d={PEAK}
        fill={linear(
          [
            [0, tip],
            [0.3, baked ? browning(0.24) : LIGHT],
            [0.62, MERINGUE],
            [0.95, MERINGUE, 0],
          ],
          90,
        )}
      />
      <path
        d={LEE}
        fill={linear(
          [
            [0, shade, 0.6],
            [0.6, shade, 0.3],
            [0.92, shade, 0],
          ],
          90,
        )}
      />
      <path
        d={RIDGES.map((ridge) => taper(ridge, 4.5)).join("")}
        fill={shade}
        fill-opacity={0.24}
      />
    </g>
  );
});

/** Half the section of the meringue, from its axis to where it meets the crust. */
export function meringueProfile(radius: number): Point[] {
  return sample(
    16,
    (share): Point => [
      radius * sin(share * 90) ** 0.7,
      -MERINGUE_DEPTH * Math.abs(cos(share * 90)) ** 0.55,
    ],
  );
}

/** A thick blanket of meringue on the origin, before its peaks. */
export const MeringueBlanket = stamp(({ radius, baked }: { radius: number; baked: boolean }) => {
  const mound = meringueProfile(radius)
    .map(([reach, y]) => dot([0, y], reach, reach * TILT))
    .join("");
  const strokes = times(16, (index) =>
    taper(
      sample(5, (share) =>
        onEllipse(radius * lerp(0.98, 0.8, share ** 2), index * 22.5 + share * 26, [
          0,
          -share * 48,
        ]),
      ),
      20,
    ),
  );
  return (
    <Volume depth={22} shadeOpacity={0.3}>
      <path d={mound} fill={MERINGUE} />
      {baked && <Mottle d={mound} colour={browning(0.34)} size={90} cover={0.6} opacity={0.8} />}
      <g clip-path={clip(mound)}>
        <Relief colour={browning(0.1)} softness={5} shine={0}>
          <path d={strokes.join("")} />
        </Relief>
      </g>
    </Volume>
  );
});

export function peakSpots(radius: number): Spot[] {
  return scatterOn(
    round(radius * 0.9, { at: [0, 18 - MERINGUE_DEPTH], dome: 22 }),
    38,
    "peaks",
    0.25,
  );
}
