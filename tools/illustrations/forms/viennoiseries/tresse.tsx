import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { CastShadow, Soft } from "../../kit/light";
import { add, lerp, type Point, rotated, scaled, sin, times } from "../../kit/maths";
import { bezier } from "../../kit/outlines";
import { seeded } from "../../kit/random";
import { strand } from "../../kit/silhouettes";
import { round, scatterOn } from "../../kit/surface";
import { PearlSugar } from "../../toppings/sweets/sugar";
import type { FormProps, SolidForm } from "../form";
import { progressOf } from "../layers";
import { type BakeProps, bakeOf } from "./bake";
import { Crust, SHELTERED } from "./crust";
import { garnished } from "./garnished";

const SLOPE = -13;
const CROSSINGS = 9;
/** From the near flank to the middle, as a Bézier curve. */
const CROSSING: Point[] = [
  [92, 22],
  [10, 30],
  [-84, -62],
];

/** Each strand comes up from one flank and dives under the next in the middle of the plait. */
const STRANDS = times(CROSSINGS, (index) => {
  const position = lerp(1, -1, index / (CROSSINGS - 1));
  const side = index % 2 ? 1 : -1;
  const size = 1.14 - 0.36 * position ** 2;
  const centre: Point = [400 * sin(position * 56), side * 44 * (1 - position ** 4 * 0.85) * size];
  const spine = CROSSING.map(([x, y]) =>
    add(centre, scaled([x, y * side * (1 - position ** 4 * 0.7)], size)),
  );
  const seen = ([x, y]: Point): Point => rotated([x - 15, y - 62], SLOPE);
  return {
    d: strand(spine.map(seen), (share) => size * lerp(48, 68, sin(share * 180))),
    crest: round(108 * size, {
      halfDepth: 74 * size,
      turn: side * 40,
      at: add(seen(bezier(spine, 0.5)), [0, -8]),
    }),
  };
});

/** Lying on the origin, 860 long. `sugared` is the share of its pearl sugar that is on. */
export const Plait = stamp(({ bake, sugared }: BakeProps & { sugared: number }) => {
  const random = seeded("pearls");
  return (
    <g>
      <CastShadow d={STRANDS.map(({ d }) => d).join("")} height={16} opacity={0.55} />
      {STRANDS.map(({ d, crest }, index) => (
        <g>
          <Crust d={d} bake={bake} depth={24} paleFoot={1.4}>
            <Soft blur={9}>
              <path
                d={STRANDS.slice(index + 1, index + 3)
                  .map((over) => over.d)
                  .join("")}
                stroke={SHELTERED}
                stroke-width={22}
                stroke-opacity={0.85}
              />
            </Soft>
          </Crust>
          {scatterOn(crest, 15, index).map(
            ({ at, order }, pearl) =>
              order < sugared && (
                <PearlSugar at={at} shape={pearl % 5} scale={random.between(0.55, 0.95)} />
              ),
          )}
        </g>
      ))}
    </g>
  );
});

function draw({ layers }: FormProps): Figure {
  const art = <Plait bake={bakeOf(layers)} sugared={progressOf(layers, "sucre en grains")} />;
  const top = round(340, { halfDepth: 130, turn: SLOPE * 2, at: [0, -90], dome: 20 });
  return garnished(
    {
      art,
      footprint: round(440, { halfDepth: 270 }),
      height: 120,
      top,
      scale: 0.95,
      shows: ["sucre en grains"],
    },
    layers,
  );
}

export default { kind: "solid", usualPlace: "plaque", draw } satisfies SolidForm;
