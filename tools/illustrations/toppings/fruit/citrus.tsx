import { At, stamp } from "../../kit/at";
import { darken, mix } from "../../kit/colour";
import { Gloss } from "../../kit/light";
import { ORIGIN, polar, sample, times } from "../../kit/maths";
import { linear, lit } from "../../kit/paint";
import { dot, taper } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { evenly, ovalArc } from "../../kit/shading";

export const CITRUS = {
  lemon: { peel: "#f0c92e", pith: "#fdf6d6", flesh: "#f5dc62" },
  orange: { peel: "#ea7f1c", pith: "#fde8bc", flesh: "#f79c28" },
  lime: { peel: "#5f9a32", pith: "#eef3cc", flesh: "#b9d264" },
};

export type CitrusName = keyof typeof CITRUS;

const RADIUS = 70;
const SEGMENTS = 10;
const SEGMENT = 360 / SEGMENTS;

type SliceProps = { fruit: CitrusName; candied?: boolean };

/** A wheel that faces the viewer, 140 wide, centred on the origin. `Flat` lays it down. */
export const CitrusSlice = stamp(({ fruit, candied = false }: SliceProps) => {
  const { peel, pith, flesh } = CITRUS[fruit];
  const random = seeded(fruit);
  const middles = times(SEGMENTS, (index) => 180 + (index + 0.5) * SEGMENT);
  const sacs = (): string =>
    middles
      .flatMap((middle) =>
        times(7, () => {
          const [angle, start] = [middle + random.around(12), random.between(14, 42)];
          return taper(
            sample(3, (share) => polar(start + share * 14, angle)),
            2,
          );
        }),
      )
      .join("");
  return (
    <g>
      <path
        d={dot(ORIGIN, RADIUS)}
        fill={linear(evenly(lit(peel, 0.15), darken(peel, candied ? 0.28 : 0.14)), 50)}
      />
      <path
        d={dot(ORIGIN, RADIUS - 5)}
        fill={candied ? mix(pith, peel, 0.5) : pith}
        stroke={mix(pith, peel, 0.55)}
        stroke-width={2}
      />
      {middles.map((middle) => (
        <At turn={middle}>
          <path
            d="M6 0 49-14Q56-16 57.5-8 59 0 57.5 8 56 16 49 14Z"
            fill={linear(evenly(lit(flesh, 0.3), flesh, darken(flesh, candied ? 0.16 : 0.06)))}
          />
        </At>
      ))}
      <path d={sacs()} fill={darken(flesh, 0.16)} fill-opacity={0.4} />
      <path d={sacs()} fill={pith} fill-opacity={0.55} />
      <Gloss along={ovalArc({ rx: 47 }, 200, 250)} width={3} opacity={0.7} />
    </g>
  );
});
