import type { VNode } from "preact";
import type { Figure } from "../../../figure";
import { stamp } from "../../../kit/at";
import { SHADOW } from "../../../kit/colour";
import { Glow } from "../../../kit/light";
import { add, distance, lerp, type Point, polar, sample, times, towards } from "../../../kit/maths";
import { dot, xy } from "../../../kit/paths";
import { seeded } from "../../../kit/random";
import { rectangular } from "../../../kit/surface";
import { Almond } from "../../../toppings/nuts/almond";
import { PinkPraline } from "../../../toppings/sweets/sugar";
import type { SolidForm } from "../../form";
import { coloursOf, type DrawnLayer, hasLayer } from "../../layers";
import { SNOW } from "../cut/coatings";
import { GABLE, ROOF, WALL } from "./house-panels";
import { HouseWalls, houseFigure, houseLookOf } from "./house-walls";
import {
  EAVES_HEIGHT,
  FACING,
  gablePlane,
  inHouse,
  type Plane,
  RIDGE_HEIGHT,
  Seam,
  StandingPanel,
} from "./standing-panel";

const ROOF_DEPTH = 20;
const PITCH = RIDGE_HEIGHT - EAVES_HEIGHT;
const RAFTER = Math.hypot(GABLE.halfWidth, PITCH);

function roofPlane(side: number): Plane {
  return ([x, y]) => {
    const descent = (y + ROOF.halfHeight) / RAFTER;
    return inHouse(
      [side * descent * GABLE.halfWidth, -x],
      RIDGE_HEIGHT + ROOF_DEPTH - descent * PITCH,
    );
  };
}

const NEAR_SLOPE = roofPlane(1);
const PEAK = NEAR_SLOPE([-ROOF.halfWidth, -ROOF.halfHeight]);
const FAR_PEAK = NEAR_SLOPE([ROOF.halfWidth, -ROOF.halfHeight]);
const LEFT_EAVE = roofPlane(-1)([-ROOF.halfWidth, ROOF.halfHeight]);
const NEAR_EAVE = NEAR_SLOPE([-ROOF.halfWidth, ROOF.halfHeight]);
const FAR_EAVE = NEAR_SLOPE([ROOF.halfWidth, ROOF.halfHeight]);

const ALMOND_SPOTS = [
  ...[-160, -116, 116, 160].map((x) => inHouse([x, WALL.halfWidth + 14], 26)),
  ...sample(7, (share) => inHouse([GABLE.halfWidth + 14, lerp(-180, 180, share)], 26)),
];

function doorAjar([x, y]: Point): Point {
  const hinge: Point = [-50, WALL.halfWidth];
  return inHouse(add(hinge, polar(x - hinge[0], 22)), GABLE.halfHeight - y);
}

function Icicles({ from, to }: { from: Point; to: Point }): VNode {
  const random = seeded(Math.round(to[0]));
  const drips = sample(Math.round(distance(from, to) / 26), (share) => {
    const length = Math.round(random.between(26, 54));
    return `M${xy(add(towards(from, to, share), [-10, 0]))}q7 ${length / 2} 8 ${length}q2 4 4 0q1 ${-length / 2} 8 ${-length}Z`;
  }).join("");
  return (
    <g>
      <path d={drips} transform="translate(4 4)" fill={SHADOW} fill-opacity={0.22} />
      <path d={drips} fill={SNOW} />
      <Seam from={from} to={to} radius={13} />
    </g>
  );
}

function Sweets(): VNode {
  return (
    <g>
      {ALMOND_SPOTS.map((at) => (
        <Almond at={at} shape={0} turn={-90} scale={0.72} blanched />
      ))}
      {times(7, (index) => (
        <PinkPraline
          at={add(towards(FAR_PEAK, PEAK, index / 6), [0, -18])}
          shape={index % 3}
          scale={0.78}
          turn={-70}
        />
      ))}
      <PinkPraline at={gablePlane(1)([0, -54])} shape={1} scale={0.6} turn={80} />
    </g>
  );
}

function Snowfall(): VNode {
  const random = seeded("snow");
  const flakes = times(900, () =>
    dot(
      NEAR_SLOPE([
        random.around(ROOF.halfWidth),
        lerp(-1, 1, random.between(0, 1) ** 2) * ROOF.halfHeight,
      ]),
      random.between(0.6, 1.7),
    ),
  );
  return (
    <g>
      {sample(6, (share) => (
        <Glow
          at={NEAR_SLOPE([lerp(-190, 190, share), -110])}
          rx={90}
          ry={52}
          turn={-34}
          colour={SNOW}
          opacity={0.3}
        />
      ))}
      <path d={flakes.join("")} fill={SNOW} fill-opacity={0.85} />
    </g>
  );
}

function Eaves(): VNode {
  return (
    <g>
      <Seam from={FAR_PEAK} to={FAR_EAVE} />
      <Icicles from={FAR_EAVE} to={NEAR_EAVE} />
      <Icicles from={PEAK} to={LEFT_EAVE} />
      <Icicles from={PEAK} to={NEAR_EAVE} />
    </g>
  );
}

type HouseProps = { colour: string } & Record<
  "piped" | "ridge" | "icicles" | "sweets" | "snow",
  boolean
>;

/** Standing around the origin with its shadow, 680 wide and 620 high. */
export const GingerbreadHouse = stamp(
  ({ colour, piped, ridge, icicles, sweets, snow }: HouseProps) => {
    const roof = { panel: "roof", depth: [0, ROOF_DEPTH], colour, piped } as const;
    return (
      <g>
        <HouseWalls colour={colour} piped={piped} stage="roofed" />
        {sweets && (
          <StandingPanel panel="door" plane={doorAjar} depth={[9, -3]} colour={colour} piped />
        )}
        <StandingPanel {...roof} plane={roofPlane(-1)} />
        <StandingPanel {...roof} plane={NEAR_SLOPE} />
        {icicles && <Eaves />}
        {ridge && <Seam from={FAR_PEAK} to={PEAK} radius={19} />}
        {snow && <Snowfall />}
        {sweets && <Sweets />}
      </g>
    );
  },
);

const NEAR_ROOF = rectangular(GABLE.halfWidth / 2, ROOF.halfWidth, {
  at: NEAR_SLOPE([0, -60]),
  turn: FACING,
});

export function drawHouse(
  layers: readonly DrawnLayer[],
  { icicles }: { icicles: boolean },
): Figure {
  const sweets = hasLayer(layers, "amandes");
  const art = (
    <GingerbreadHouse
      {...houseLookOf(layers)}
      ridge={icicles || coloursOf(layers).length > 1}
      icicles={icicles}
      sweets={sweets}
      snow={hasLayer(layers, "sucre glace")}
    />
  );
  const lastTouch = icicles && !sweets ? add(FAR_EAVE, [-10, 56]) : towards(PEAK, FAR_PEAK, 0.5);
  return { ...houseFigure(art, lastTouch), top: NEAR_ROOF };
}

export default {
  kind: "solid",
  usualPlace: "assiette",
  draw: ({ layers }) => drawHouse(layers, { icicles: false }),
} satisfies SolidForm;
