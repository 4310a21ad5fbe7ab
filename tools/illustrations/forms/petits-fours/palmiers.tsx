import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { OnPlane, stamp } from "../../kit/at";
import { type Attitude, seen } from "../../kit/attitude";
import { browning, LIGHT, mix } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { add, lerp, type Point, sample, sin, through, times } from "../../kit/maths";
import { curve, dot, edgesOf, taper, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { Shadowed } from "../../kit/shadowed";
import { round } from "../../kit/surface";
import type { ColourName } from "../../vocabulary/colours";
import { batchOf } from "../batch";
import { toppedPiece } from "../figures";
import { type DrawnLayer, splitBody } from "../layers";

/** The right-hand scroll from above: from the fold, round the outside, and into its own middle. */
const SCROLL = {
  across: [-2, 30, 70, 92, 86, 56, 25, 17, 24, 45, 54],
  deep: [70, 66, 42, -4, -54, -78, -60, -18, 20, 10, -38],
};
const BAND = 37;
const THICKNESS = 15;
const LEAVES = 7;
/** A slice is this much narrower before the oven opens it. */
const UNRISEN = 0.62;
const HEATS: Partial<Record<ColourName, number>> = { "pâte crue": 0, blond: 0.2, doré: 0.32 };
const CARAMELISED = 0.4;

const SPINE = sample(
  31,
  (share): Point => [through(SCROLL.across, share), through(SCROLL.deep, share)],
);
const SPINES = [SPINE, SPINE.map(([x, y]): Point => [-x, y])];
const SCROLLS = SPINES.map((spine) => curve(spine)).join("");

function leavesOf(variant: number): string {
  const random = seeded(variant);
  return SPINES.flatMap((spine) =>
    sample(LEAVES, (share) => {
      const [leaf] = edgesOf(spine, () => lerp(-0.8, 0.8, share) * BAND);
      const gap = Math.round(random.between(8, 22));
      return [leaf.slice(0, gap + 2), leaf.slice(gap)]
        .map((run) => taper(wobble(run, 0.6, gap), random.between(1, 2.6), 0.4))
        .join("");
    }),
  ).join("");
}

function Caramel({ heat, variant }: { heat: number; variant: number }): VNode {
  const random = seeded(variant);
  const points = SPINES.flat();
  const sugar = points.flatMap((point) =>
    times(3, () =>
      dot(add(point, [random.around(15), random.around(15)]), random.between(0.5, 1.3)),
    ),
  );
  return (
    <g>
      {points
        .filter((_, index) => index % 3 === 0)
        .map((at) => (
          <Glow
            at={at}
            rx={23}
            ry={23}
            colour={browning(heat + 0.3)}
            opacity={random.between(0, 0.65)}
          />
        ))}
      <path d={sugar.join("")} fill={LIGHT} fill-opacity={0.8} />
      {SPINES.map((spine) => (
        <Gloss along={spine.slice(12, 18)} width={2.4} opacity={heat * 1.6} />
      ))}
    </g>
  );
}

/** Lying on the origin, 220 wide, with its fold towards the viewer. */
export const Palmier = stamp(
  ({
    heat = CARAMELISED,
    variant = 0,
    ...attitude
  }: Attitude & { heat?: number; variant?: number }) => {
    const isRaw = heat === 0;
    const level =
      (height: number) =>
      ([x, y]: Point): Point =>
        seen([isRaw ? x * UNRISEN : x, y, height], attitude);
    const leaves = leavesOf(variant);
    const furrow = browning(0.36 + heat * 0.95);
    return (
      <Shadowed texture={isRaw ? "dough" : "crust"}>
        {sample(7, (share) => (
          <OnPlane place={level(share * THICKNESS)}>
            <path
              d={SCROLLS}
              fill="none"
              stroke={mix(furrow, browning(heat + 0.12), sin(share * 170) * 0.7)}
              stroke-width={BAND + 2}
            />
          </OnPlane>
        ))}
        <OnPlane place={level(THICKNESS + 1)}>
          <path d={SCROLLS} fill="none" stroke={browning(heat + 0.05)} stroke-width={BAND - 4} />
          <path d={SCROLLS} fill="none" stroke={browning(heat * 0.7)} stroke-width={BAND - 15} />
          <path
            d={leaves}
            transform="translate(-1 -1.6)"
            fill={browning(heat * 0.2)}
            fill-opacity={0.8}
          />
          <path d={leaves} fill={furrow} fill-opacity={0.7} />
          {!isRaw && <Caramel heat={heat} variant={variant} />}
        </OnPlane>
      </Shadowed>
    );
  },
);

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [{ name }, ...above] = splitBody(layers, "caramel clair");
  const top = round(34, { at: [0, -THICKNESS], halfDepth: 50 });
  return toppedPiece(
    {
      body: <Palmier heat={HEATS[name]} />,
      footprint: round(104, { halfDepth: 88 }),
      height: THICKNESS,
      top,
    },
    above,
    variant,
  );
}

export default batchOf({ drawPiece, columns: 3, rows: 3 });
