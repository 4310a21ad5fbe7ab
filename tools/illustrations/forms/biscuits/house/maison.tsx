import type { VNode } from "preact";
import type { Figure } from "../../../figure";
import { stamp } from "../../../kit/at";
import { SHADOW } from "../../../kit/colour";
import { Glow } from "../../../kit/light";
import { add, distance, lerp, type Point, polar, sample, times, towards } from "../../../kit/maths";
import { dot, xy } from "../../../kit/paths";
import { seeded } from "../../../kit/random";
import { rectangular, round } from "../../../kit/surface";
import { Almond } from "../../../toppings/nuts/almond";
import { PinkPraline } from "../../../toppings/sweets/sugar";
import type { FormProps, SolidForm } from "../../form";
import { splitBody } from "../../layers";
import { SNOW } from "../cut/coatings";
import { hasLayer } from "../cut/cut-piece";
import { GABLE, ROOF, WALL } from "./house-panels";
import {
  EAVES_HEIGHT,
  FACING,
  gablePlane,
  HouseWalls,
  inHouse,
  type Plane,
  RIDGE_HEIGHT,
  Seam,
  StandingPanel,
} from "./house-walls";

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

type HouseProps = { colour: string; piped: boolean; sweets: boolean; snow: boolean };

/** Standing around the origin with its shadow, 680 wide and 620 high. */
export const GingerbreadHouse = stamp(({ colour, piped, sweets, snow }: HouseProps) => {
  const roof = { panel: "roof", depth: [0, ROOF_DEPTH], colour, piped } as const;
  return (
    <g>
      <HouseWalls colour={colour} piped={piped} roofed />
      {sweets && (
        <StandingPanel panel="door" plane={doorAjar} depth={[9, -3]} colour={colour} piped />
      )}
      <StandingPanel {...roof} plane={roofPlane(-1)} />
      <StandingPanel {...roof} plane={NEAR_SLOPE} />
      <Seam from={FAR_PEAK} to={FAR_EAVE} />
      <Icicles from={FAR_EAVE} to={NEAR_EAVE} />
      <Icicles from={PEAK} to={LEFT_EAVE} />
      <Icicles from={PEAK} to={NEAR_EAVE} />
      <Seam from={FAR_PEAK} to={PEAK} radius={19} />
      {snow && <Snowfall />}
      {sweets && <Sweets />}
    </g>
  );
});

function draw({ layers }: FormProps): Figure {
  const [{ colour }, ...above] = splitBody(layers, "brun doré");
  const art = (
    <GingerbreadHouse
      colour={colour}
      piped={hasLayer(above, "filets blancs")}
      sweets={hasLayer(above, "amandes")}
      snow={hasLayer(above, "sucre glace")}
    />
  );
  const ridge = towards(PEAK, FAR_PEAK, 0.5);
  const top = rectangular(GABLE.halfWidth / 2, ROOF.halfWidth, {
    at: NEAR_SLOPE([0, -60]),
    turn: FACING,
  });
  return { art, footprint: round(310), height: RIDGE_HEIGHT + ROOF_DEPTH, top, workPoint: ridge };
}

export default { kind: "solid", usualPlace: "assiette", draw } satisfies SolidForm;
