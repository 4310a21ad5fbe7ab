import type { VNode } from "preact";
import { At, stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Gloss, Shadow } from "../../kit/light";
import { clamp, cos, type Point, sample, sin, times } from "../../kit/maths";
import { ballFill, clip, linear } from "../../kit/paint";
import { curve, patch, taper } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { Texture } from "../../kit/texture";
import { CITRUS, CitrusSlice } from "../../toppings/fruit/citrus";
import { route } from "../shared/motion/lines";

const ORANGE_RADIUS = 150;
export const SEGMENT_ANGLE = 36;

const GRATED = "#fbc660";
const { peel: PEEL, pith: PITH, flesh: FLESH } = CITRUS.orange;

/** From the top of the fruit to its bottom. -90° is its left edge, and 90° its right. */
export function meridian(longitude: number, radius = ORANGE_RADIUS): Point[] {
  const side = sin(clamp(longitude, -90, 90));
  return sample(19, (share) => [radius * side * sin(share * 180), -radius * cos(share * 180)]);
}

/** What lies between two meridians, as path data. */
function wedge(from: number, to: number, radius = ORANGE_RADIUS): string {
  return patch(meridian(from, radius), meridian(to, radius).toReversed());
}

/** The skin, from the left edge to a meridian. Once grated, it is paler but not white. */
export function Peel({ to = 90, isGrated = false }: { to?: number; isGrated?: boolean }): VNode {
  return (
    <g clip-path={clip(wedge(-90, to, ORANGE_RADIUS + 12))}>
      <Texture of="crust">
        <circle r={ORANGE_RADIUS + 12} fill={ballFill(isGrated ? GRATED : PEEL)} />
      </Texture>
    </g>
  );
}

/** The bare fruit, with a membrane between its segments. */
export const PeeledOrange = stamp(() => {
  const random = seeded("sacs");
  const sacs = times(110, () => {
    const start = Math.round(random.between(1, 15));
    return taper(meridian(random.around(80)).slice(start, start + 3), 3.5);
  });
  const membranes = [-1.5, -0.5, 0.5, 1.5].map((index) => curve(meridian(index * SEGMENT_ANGLE)));
  return (
    <g>
      <circle r={ORANGE_RADIUS} fill={ballFill(FLESH)} />
      <path d={sacs.join("")} fill={PITH} fill-opacity={0.35} />
      <path d={membranes.join("")} fill="none" stroke={PITH} stroke-width={4} />
      <Gloss along={meridian(-38).slice(3, 9)} />
    </g>
  );
});

/** A segment without its membrane, upright and seen from the side. */
export const Supreme = stamp(() => (
  <At at={[-40, 0]} scale={0.86}>
    <path d={wedge(-4, 42)} fill={ballFill(FLESH)} />
    <path
      d={meridian(38)
        .slice(2, -2)
        .map((edge) => taper(route([0, edge[1] * 0.6], edge), 4))
        .join("")}
      fill={PITH}
      fill-opacity={0.45}
    />
    <Gloss along={meridian(26).slice(3, 10)} width={5} />
  </At>
));

/** A strip of peel seen edge on, with its pith to the left. */
export function Rind({ spine }: { spine: readonly Point[] }): VNode {
  return (
    <g fill="none">
      <path d={curve(spine)} transform="translate(10 0)" stroke={PEEL} stroke-width={22} />
      <path d={curve(spine)} stroke={PITH} stroke-width={14} />
    </g>
  );
}

const HOLLOW = linear([
  [0, darken(FLESH, 0.3)],
  [0.5, darken(FLESH, 0.55)],
  [0.52, darken(PITH, 0.2)],
  [1, PITH],
]);

/** The two membranes left standing where the nearest segment was. */
export function EmptySegment(): VNode {
  return <path d={wedge(-SEGMENT_ANGLE / 2, SEGMENT_ANGLE / 2)} fill={HOLLOW} />;
}

/** How far from the centre its two ends are sliced off. */
export const SLICED_AT = ORANGE_RADIUS * 0.88;

/** Standing on a sliced end, and still in its peel on the left. */
export function HalfPeeledOrange(): VNode {
  const foot = `M-200 ${-SLICED_AT}H200V${SLICED_AT - 70}Q0 ${SLICED_AT + 90}-200 ${SLICED_AT - 70}Z`;
  return (
    <g>
      <Shadow at={[0, SLICED_AT - 10]} rx={120} ry={34} />
      <g clip-path={clip(foot)}>
        <PeeledOrange />
        <Peel to={-24} />
        <path d={taper(meridian(-24), 14, 6)} fill={PITH} />
      </g>
      <g transform={`translate(0 ${-SLICED_AT})scale(1.25 0.36)`}>
        <CitrusSlice fruit="orange" />
      </g>
    </g>
  );
}
