import type { VNode } from "preact";
import { CLEAR_PLASTIC } from "../../kit/clear-plastic";
import { Gloss, Glow } from "../../kit/light";
import {
  add,
  distance,
  lerp,
  ORIGIN,
  type Point,
  pointAt,
  sample,
  scaled,
  times,
  towards,
} from "../../kit/maths";
import { circle, rectangle } from "../../kit/outlines";
import { clip } from "../../kit/paint";
import { polygon, taper, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { inset, pointOn, raised, type Surface } from "../../kit/surface";
import { GLASS_EDGE } from "../../places/glassware";
import type { Staged } from "../stage";

/** How far the film is tucked down the side of a vessel. */
const TUCK = 46;
const CREASE_SPACING = 64;

function outlineOf(surface: Surface, share = 1): Point[] {
  const outline = surface.shape === "round" ? circle(1, 40) : rectangle(1, 1, 0.1);
  return outline.map((point) => pointOn(surface, scaled(point, share)));
}

/** The shape of a film stretched around the points. Whole pixels keep it the same on every machine. */
function hullOf(points: readonly Point[]): Point[] {
  const sorted = points
    .map(([x, y]): Point => [Math.round(x), Math.round(y)])
    .toSorted((a, b) => a[0] - b[0] || a[1] - b[1]);
  const bulges = (a: Point, b: Point, c: Point): boolean =>
    (b[0] - a[0]) * (c[1] - a[1]) > (b[1] - a[1]) * (c[0] - a[0]);
  return [sorted, sorted.toReversed()].flatMap((side) => {
    const chain: Point[] = [];
    for (const point of side) {
      while (
        chain.length > 1 &&
        !bulges(pointAt(chain, chain.length - 2), pointAt(chain, chain.length - 1), point)
      )
        chain.pop();
      chain.push(point);
    }
    return chain.slice(0, -1);
  });
}

function wrapOf({ rim, top, footprint }: Staged): Point[] {
  if (rim)
    return hullOf([...outlineOf(inset(rim, -18)), ...outlineOf(raised(inset(rim, -8), -TUCK))]);
  const crown = inset(top, -22);
  return hullOf([
    ...outlineOf(inset(footprint, -6)),
    ...[1, 0.75, 0.45].flatMap((share) => outlineOf(crown, share)),
  ]);
}

function spacedAround(outline: readonly Point[]): Point[] {
  return outline.flatMap((from, index) => {
    const to = pointAt(outline, (index + 1) % outline.length);
    const count = Math.round(distance(from, to) / CREASE_SPACING);
    return times(count, (step) => towards(from, to, step / count));
  });
}

/** Cling film over a vessel, or around whatever has none. */
export function Film({ over }: { over: Staged }): VNode {
  const wrap = wrapOf(over);
  const shape = polygon(wrap);
  const { top } = over;
  const middle = pointOn(top, ORIGIN);
  const random = seeded("creases");
  const creases = spacedAround(wrap)
    .map((edge, index) => {
      const end = add(towards(edge, middle, random.between(0.14, 0.46)), [
        random.around(34),
        random.around(12),
      ]);
      return taper(
        wobble(
          sample(4, (share) => towards(edge, end, share)),
          3,
          index,
        ),
        random.between(2, 6),
      );
    })
    .join("");
  const streak = (u: number): Point[] =>
    sample(4, (share) =>
      pointOn(top, [u + lerp(-0.2, 0.25, share ** 1.4), lerp(0.45, -0.6, share)]),
    );
  return (
    <g>
      <path d={shape} fill="none" stroke={GLASS_EDGE} stroke-opacity={0.3} stroke-width={6} />
      <path
        d={shape}
        fill={CLEAR_PLASTIC}
        stroke="#ffffff"
        stroke-opacity={0.8}
        stroke-width={2.5}
      />
      <g clip-path={clip(shape)}>
        <path d={creases} transform="translate(2 2)" fill={GLASS_EDGE} fill-opacity={0.25} />
        <path d={creases} fill="#ffffff" fill-opacity={0.6} />
        <Glow at={pointOn(top, [-0.35, -0.1])} rx={150} ry={34} turn={-48} opacity={0.3} />
        <Gloss along={streak(-0.42)} width={7} opacity={0.7} />
        <Gloss along={streak(-0.3)} width={3} opacity={0.6} />
        <Gloss along={streak(0.45)} width={3} opacity={0.4} />
      </g>
    </g>
  );
}
