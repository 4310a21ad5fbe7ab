import { At, stamp } from "../../kit/at";
import { darken, mix } from "../../kit/colour";
import { Gloss } from "../../kit/light";
import { add, lerp, ORIGIN, polar, rotated, sample, times } from "../../kit/maths";
import { sector } from "../../kit/outlines";
import { linear, lit } from "../../kit/paint";
import { dot, polygon, taper } from "../../kit/paths";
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

type SliceProps = { fruit: CitrusName; half?: boolean; candied?: boolean };

/** A wheel that faces the viewer, 140 wide, centred on the origin. `Flat` lays it down. */
export const CitrusSlice = stamp(({ fruit, half = false, candied = false }: SliceProps) => {
  const { peel, pith, flesh } = CITRUS[fruit];
  const random = seeded(fruit);
  const disc = (radius: number): string =>
    half ? polygon(sector(radius, 180, 360)) : dot(ORIGIN, radius);
  const middles = times(half ? SEGMENTS / 2 : SEGMENTS, (index) => 180 + (index + 0.5) * SEGMENT);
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
        d={disc(RADIUS)}
        fill={linear(evenly(lit(peel, 0.15), darken(peel, candied ? 0.28 : 0.14)), 50)}
      />
      <path
        d={disc(RADIUS - 5)}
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

/** A curled thread from a zester, about 44 long, centred on the origin. */
export const Zest = stamp(({ fruit, shape }: { fruit: CitrusName; shape: number }) => {
  const { peel, pith } = CITRUS[fruit];
  const random = seeded(shape);
  const [start, sweep, turn] = [
    random.between(150, 200),
    random.between(260, 460),
    random.around(50),
  ];
  const thread = sample(13, (share) =>
    rotated(
      add([lerp(-9, 9, share), 0], polar(lerp(13, 6, share), start + share * sweep)),
      turn + shape * 180,
    ),
  );
  return (
    <g>
      <path d={taper(thread, 4.8, 1.4)} transform="translate(0.6 1.5)" fill={darken(peel, 0.28)} />
      <path d={taper(thread, 4.6, 1.2)} fill={peel} />
      <path
        d={taper(thread.slice(1, 6), 1.3)}
        transform="translate(-0.3 -0.8)"
        fill={pith}
        fill-opacity={0.75}
      />
    </g>
  );
});
