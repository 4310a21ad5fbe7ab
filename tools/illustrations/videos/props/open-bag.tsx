import type { VNode } from "preact";
import { At } from "../../kit/at";
import { SHADOW } from "../../kit/colour";
import { Cylinder, Disc, roundWall } from "../../kit/cylinder";
import { Gloss } from "../../kit/light";
import { add, along, lerp, type Point, sample, sin, times } from "../../kit/maths";
import { clip, linear, metalFill, wallFill } from "../../kit/paint";
import type { Palette } from "../../kit/palette";
import { dot, line, patch } from "../../kit/paths";
import { arc, onEllipse } from "../../kit/projection";
import { Filled } from "../../places/filled";
import { glasswareOf } from "../../places/glassware";
import { morph } from "../shared/motion/keyframes";
import { points } from "../shared/motion/lines";

const PLASTIC = { fill: "#f4f7f8", "fill-opacity": 0.7, stroke: "#9aa6ad", "stroke-width": 3 };
const NOZZLE = "M-12 0H12L26-62H-26Z";
const JUG = { radius: 150, footRadius: 130, height: 380 };
const TALL_JUG = glasswareOf({ ...JUG, markings: <g /> });
const CUFF = 64;

/** The top of the bag, turned down over the rim in soft pleats. */
function Cuff(): VNode {
  const mouth: Point = [0, -JUG.height];
  const hem = sample(37, (share) =>
    onEllipse(JUG.radius + 18, share * 180, add(mouth, [0, CUFF + 8 * sin(share * 2520)])),
  );
  const outerPleats = sample(8, (share) =>
    line([onEllipse(JUG.radius, lerp(12, 168, share), mouth), along(hem, lerp(0.05, 0.95, share))]),
  );
  const innerPleats = sample(7, (share) =>
    line([
      onEllipse(JUG.radius, lerp(200, 340, share), mouth),
      add(mouth, [lerp(-84, 84, share), 54]),
    ]),
  );
  return (
    <g>
      <path d={patch(hem, arc(JUG.radius + 4, 180, 0, mouth))} {...PLASTIC} />
      <Disc
        at={mouth}
        radius={JUG.radius + 4}
        {...PLASTIC}
        fill={linear(
          [
            [0, "#f4f7f8"],
            [1, "#a9b4ba"],
          ],
          90,
        )}
        fill-opacity={0.92}
      />
      <path d={[...outerPleats, ...innerPleats].join("")} {...PLASTIC} stroke-opacity={0.45} />
    </g>
  );
}

type StandingProps = { palette: Palette; colour: string; level: number };

/** Standing in a jug on the origin, with its top turned down over the rim. */
export function BagInJug({ palette, colour, level }: StandingProps): VNode {
  const [depth, radius] = [(JUG.height - 56) * level, lerp(26, JUG.radius, level)];
  return (
    <g>
      <Filled vessel={TALL_JUG} palette={palette}>
        <path d={NOZZLE} fill={metalFill()} />
        <At at={[0, -56]}>
          <path d={roundWall(26, JUG.height - 56, JUG.radius)} {...PLASTIC} />
          <Cylinder radius={24} height={depth} topRadius={radius} colour={colour} />
        </At>
      </Filled>
      <Cuff />
    </g>
  );
}

/** From the nozzle to where the bag is twisted shut. */
export const NECK = 510;
const FLAT_EDGE = points("56 26, 190 62, 320 96, 430 124, 490 140, 530 150, 590 166, 700 194");
const TWISTED_EDGE = points("56 26, 190 72, 320 108, 430 88, 490 24, 530 15, 590 22, 700 70");
const AIR_POCKETS = points("130 4, 220 -22, 300 36, 370 -40, 440 30");

type LyingProps = {
  colour: string;
  /** How far from the nozzle the cream reaches. */
  reach: number;
  /** How much air is left in it, and how far it is twisted, from 0 to 1. */
  air: number;
  twist: number;
};

/** Lying on the table, with its nozzle on the origin and its mouth to the right. */
export function LyingBag({ colour, reach, air, twist }: LyingProps): VNode {
  const near = morph(FLAT_EDGE, TWISTED_EDGE, twist);
  const far = near.map(([x, y]): Point => [x, -y]);
  const shape = patch(near, far.toReversed());
  const front = sample(
    12,
    (share): Point => [reach + 22 * air * sin(share * 1100), lerp(-170, 170, share)],
  );
  const pleats = times(
    7,
    (index) => `M${NECK - 70 + (index + ((twist * 5) % 1)) * 24} -90q-10 90 -60 180`,
  );
  return (
    <g>
      <path d={shape} transform="translate(8 14)" fill={SHADOW} fill-opacity={0.14} />
      <path d={NOZZLE} transform="rotate(90)" fill={metalFill()} />
      <path d={shape} {...PLASTIC} />
      <g clip-path={clip(shape)}>
        <path d={patch(front, points("0 170, 0 -170"))} fill={wallFill(colour, 90)} />
        <path
          d={AIR_POCKETS.map((at) => dot(at, 30 * air, 17 * air)).join("")}
          {...PLASTIC}
          stroke="none"
        />
        <path
          d={pleats.join("")}
          fill="none"
          stroke={SHADOW}
          stroke-opacity={0.3 * twist}
          stroke-width={4}
        />
      </g>
      <Gloss
        along={far.slice(0, 4).map(([x, y]): Point => [x, y * 0.62])}
        width={8}
        opacity={0.6}
      />
    </g>
  );
}
