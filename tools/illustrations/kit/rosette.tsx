import { stamp } from "./at";
import { darken } from "./colour";
import { Shadow } from "./light";
import { backToFront, cos, type Point, pointAt, times } from "./maths";
import { linear, lit } from "./paint";
import { patch, taper } from "./paths";
import { onEllipse } from "./projection";

const RIDGES = 9;
const TWIST = 75;

/** Radius and height, from the foot to the tip. */
const PROFILE: Point[] = [
  [27, -2],
  [41, 9],
  [38, 23],
  [26, 36],
  [12, 47],
  [1, 60],
];

function seam(angle: number, reach: number): Point[] {
  return PROFILE.map(([radius, height], index) =>
    onEllipse(radius * reach, angle - (TWIST * index) / (PROFILE.length - 1), [0, -height]),
  );
}

/** A swirl from a star nozzle, 80 wide and 60 high, standing on its origin. */
export const Rosette = stamp(({ colour, tipColour }: { colour: string; tipColour?: string }) => {
  const half = 180 / RIDGES;
  const ridges = times(RIDGES, (index) => {
    const angle = 8 + index * 2 * half;
    return { angle, at: pointAt(seam(angle, 1), 2) };
  });
  const flank = (shade: number): string =>
    linear(
      [
        [0, lit(colour, 0.3)],
        [0.5, darken(lit(colour, 0.15), shade)],
        [1, darken(colour, shade + 0.05)],
      ],
      90,
    );
  return (
    <g>
      <Shadow rx={38} opacity={0.3} />
      {backToFront(ridges).map(({ angle }) => {
        const crest = seam(angle, 1);
        const away = (1 + cos(angle - TWIST / 2 - 15)) / 2;
        return (
          <g>
            <path
              d={patch(crest, seam(angle - half * 1.2, 0.72).toReversed())}
              fill={flank(0.12 + away * 0.14)}
            />
            <path
              d={patch(crest, seam(angle + half * 1.2, 0.72).toReversed())}
              fill={flank(away * 0.05)}
            />
            <path
              d={taper(crest, tipColour ? 4.5 : 2.2)}
              fill={tipColour ?? lit(colour, 0.7)}
              fill-opacity={0.85}
            />
          </g>
        );
      })}
    </g>
  );
});
