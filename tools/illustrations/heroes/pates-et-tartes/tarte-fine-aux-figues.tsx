import type { VNode } from "preact";
import { PuffPastry } from "../../forms/tarts/puff-pastry";
import { GOLDEN } from "../../forms/viennoiseries/bake";
import figue from "../../ingredients/fruit/figue";
import { At, Flat, stamp } from "../../kit/at";
import { browning } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Gloss, Shadow } from "../../kit/light";
import { add, backToFront, type Point, polar, times } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { radial } from "../../kit/paint";
import { dot, taper, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { round } from "../../kit/surface";
import { ringOn, shapeOf } from "../../toppings/laying";
import type { HeroProps } from "../hero";
import { RoundBoard } from "./parts/round-board";

const BASE_HEIGHT = 22;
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

export default function TarteFineAuxFigues({ palette }: HeroProps): VNode {
  const slices = RINGS.flatMap(({ reach, slices: count }, ring) =>
    backToFront(ringOn(round(reach, { at: [0, -BASE_HEIGHT - 7 - ring * 6] }), 1, count)),
  );
  return (
    <g>
      <At at={[545, 440]} scale={1.16}>
        <RoundBoard radius={398} wood="#6f4c36" />
        <Shadow rx={325} opacity={0.5} />
        <PuffPastry outline={wobble(circle(350, 48), 3)} height={BASE_HEIGHT} bake={GOLDEN} />
        <Disc
          at={[0, -BASE_HEIGHT]}
          radius={326}
          fill={radial([
            [0.85, "#7a2a1c"],
            [1, browning(0.7), 0],
          ])}
        />
        {slices.map(({ at, angle }, index) => (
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
      </At>
      <figue.Portion at={[160, 682]} palette={palette} scale={1.05} />
    </g>
  );
}
