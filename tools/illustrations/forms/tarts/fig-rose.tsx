import type { VNode } from "preact";
import { At, Flat, stamp } from "../../kit/at";
import { Gloss } from "../../kit/light";
import { add, backToFront, type Point, polar, times } from "../../kit/maths";
import { radial } from "../../kit/paint";
import { dot, taper } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { raised, round } from "../../kit/surface";
import { shapeOf } from "../../kit/variants";
import { spotsAround } from "../../toppings/laying";
import type { OverProps } from "../../toppings/topping";

/** From the edge to the heart of the rose. */
const RINGS = [
  { reach: 244, slices: 16 },
  { reach: 146, slices: 10 },
  { reach: 56, slices: 5 },
];
const TEARDROP = "M0-72C10-72 12-52 30-38 66-10 62 58 0 58S-66-10-30-38C-12-52-10-72 0-72Z";

/** Cut from stalk to eye, seen from above with its stalk up. */
const FigSlice = stamp(({ shape }: { shape: number }) => {
  const random = seeded(shape);
  const heart: Point = [0, 10];
  const around = (reach: number, angle: number): Point => add(heart, polar(reach, angle));
  const fibres = times(24, (index) =>
    taper(
      [14, 27, 41].map((reach) => around(reach, index * 15 + random.around(6))),
      2.6,
    ),
  );
  const seeds = times(40, () => dot(around(random.between(6, 32), random.between(0, 360)), 1.5));
  return (
    <g>
      <path d={TEARDROP} fill="#efcf9c" stroke="#4c1f3c" stroke-width={6} />
      <path
        d={TEARDROP}
        transform="translate(0 3)scale(0.8)"
        fill={radial(
          [
            [0, "#70122a"],
            [0.5, "#b82a40"],
            [0.85, "#d4524e"],
            [1, "#e48a68"],
          ],
          [0.5, 0.62],
          0.58,
        )}
      />
      <path d={fibres.join("")} fill="#f2a08c" fill-opacity={0.5} />
      <path d={seeds.join("")} fill="#f6d58a" />
    </g>
  );
});

/** Slices laid flat over a whole thin tart, from the edge to the centre. */
export function FigRose({ surface, progress }: Omit<OverProps, "variant">): VNode {
  const spots = RINGS.flatMap(({ reach, slices }, ring) =>
    backToFront(spotsAround(round(reach, { at: raised(surface, 7 + ring * 6).at }), 1, slices)),
  );
  return (
    <g>
      {spots.slice(0, Math.ceil(spots.length * progress)).map(({ at, angle }, index) => (
        <At at={at}>
          <Flat at={[1, 8]} turn={angle - 78} scale={1.04}>
            <path d={TEARDROP} fill="#38142c" />
          </Flat>
          <Flat turn={angle - 78}>
            <FigSlice shape={shapeOf(index)} />
          </Flat>
          <Gloss
            along={[
              [-32, 0],
              [-20, -11],
              [2, -15],
            ]}
            width={2.8}
            opacity={0.75}
          />
        </At>
      ))}
    </g>
  );
}
