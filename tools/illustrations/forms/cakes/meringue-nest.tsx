import type { ComponentChildren, VNode } from "preact";
import { stamp } from "../../kit/at";
import { darken, LIGHT, mix } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Dollop } from "../../kit/dollop";
import { Shadow } from "../../kit/light";
import { backToFront, cos, type Point, times } from "../../kit/maths";
import { linear, radial } from "../../kit/paint";
import { patch, taper } from "../../kit/paths";
import { onEllipse } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { arrangeOn, round } from "../../kit/surface";
import { COLOURS } from "../../vocabulary/colours";

export const NEST = { radius: 310, height: 165 };

const SWEEPS = 19;
const TWIST = 20;
/** Radius and height, from the foot to the tip of one stroke of the spatula. */
const PROFILE: Point[] = [
  [284, 0],
  [308, 34],
  [306, 84],
  [284, 130],
  [262, 165],
  [262, 196],
];

function seam(angle: number, points: number, reach = 1): Point[] {
  return PROFILE.slice(0, points).map(([radius, height], index) =>
    onEllipse(radius * reach, angle - TWIST * (index / PROFILE.length) ** 1.5, [0, -height]),
  );
}

function Sweep({ angle, colour }: { angle: number; colour: string }): VNode {
  const half = 190 / SWEEPS;
  const crest = seam(angle + seeded(Math.round(angle)).around(3), PROFILE.length);
  const away = (1 + cos(angle - 20)) / 2;
  const flank = (side: number, shade: number): VNode => (
    <path
      d={patch(crest, seam(angle + side * half, PROFILE.length - 1, 0.94).toReversed())}
      fill={linear(
        [
          [0, darken(colour, shade * 0.5)],
          [0.55, darken(colour, shade)],
          [1, darken(mix(colour, COLOURS.amande, 0.5), shade + 0.04)],
        ],
        90,
      )}
    />
  );
  return (
    <g>
      {flank(-1, 0.06 + away * 0.09)}
      {flank(1, away * 0.04)}
      <path d={taper(crest, 7)} fill={LIGHT} fill-opacity={0.85} />
    </g>
  );
}

/** Meringue swept up into peaks around a hollow, with its shadow. */
export const MeringueNest = stamp(({ colour }: { colour: string }) => {
  const sweeps = times(SWEEPS, (index) => ({
    angle: (index * 360) / SWEEPS,
    at: onEllipse(NEST.radius, (index * 360) / SWEEPS - TWIST / 2),
  }));
  const wall = (isNear: boolean): ComponentChildren =>
    backToFront(sweeps).map(
      ({ at, angle }) => at[1] >= 0 === isNear && <Sweep angle={angle} colour={colour} />,
    );
  return (
    <g>
      <Shadow rx={NEST.radius * 0.93} opacity={0.5} />
      {wall(false)}
      <Disc
        at={[0, 10 - NEST.height]}
        radius={256}
        fill={radial(
          [
            [0, colour],
            [0.6, darken(colour, 0.04)],
            [0.85, darken(colour, 0.13)],
            [1, darken(colour, 0.04)],
          ],
          [0.58, 0.62],
          0.62,
        )}
      />
      {wall(true)}
    </g>
  );
});

/** Big spoonfuls of cream that fill the hollow. */
export function NestCream({ colour, progress = 1 }: { colour: string; progress?: number }): VNode {
  const spots = arrangeOn(round(138, { at: [0, -NEST.height - 12] }), 135);
  return (
    <g>
      {spots.map(
        ({ at, order }) => order < progress && <Dollop at={at} scale={1.08} colour={colour} />,
      )}
    </g>
  );
}
