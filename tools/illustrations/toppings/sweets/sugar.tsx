import { stamp } from "../../kit/at";
import { mix } from "../../kit/colour";
import { clamp, ORIGIN, type Point, towards } from "../../kit/maths";
import { circle, shifted } from "../../kit/outlines";
import { linear } from "../../kit/paint";
import { blob, dot, polygon, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { evenly, plump, specks, type Tones } from "../../kit/shading";
import { round, scatterOn } from "../../kit/surface";
import { Chunk } from "../chunk";

const PRALINE: Tones = ["#fb9db0", "#ea5580", "#c93462", "#a0224c"];
const LUMPS = 48;

/** A nib of pearl sugar standing on the origin, 18 wide. */
export const PearlSugar = stamp(({ shape }: { shape: number }) => {
  const lump = wobble(circle(8, 7), 2, shape).map(([x, y]): Point => [x, y * 0.85 - 5]);
  const facet = lump.map((point) => towards(point, [-4, -11], 0.3));
  return (
    <g stroke-width={2}>
      <path d={polygon(lump)} fill="#e9e0d2" stroke={linear(evenly("#ffffff", "#d9cbb8"), 50)} />
      <path d={polygon(facet)} fill="#fffefb" stroke="#fffefb" />
    </g>
  );
});

/** An almond in its knobbly pink sugar, centred on the origin: 66 long and 46 wide. */
export const PinkPraline = stamp(({ shape }: { shape: number }) => {
  const random = seeded(shape);
  const lumps = scatterOn(round(29, { halfDepth: 34 }), LUMPS, shape, 0.3);
  return (
    <g>
      <path d={dot(ORIGIN, 29, 18)} fill={plump(PRALINE)} />
      {lumps.map(({ at, local: [u, v] }, index) => {
        const shade = Math.round(clamp(1.6 + u + v * 1.4, 0, 4)) / 4;
        const [crest, foot] = [
          mix(PRALINE[0], PRALINE[1], shade),
          mix(PRALINE[1], PRALINE[2], shade),
        ];
        return (
          <path
            d={blob(shifted(wobble(circle(random.between(3, 7), 6), 1.8, index), at))}
            fill={linear(evenly(crest, mix(crest, foot, 0.6), foot), 55)}
          />
        );
      })}
      <path
        d={specks({ at: [-5, -5], rx: 23, ry: 14 }, 34, 0.65, shape)}
        fill="#ffe6ea"
        fill-opacity={0.8}
      />
    </g>
  );
});

/** A crushed bit standing on the origin, 30 wide. Some show their almond. */
export const PralineNib = stamp(({ shape }: { shape: number }) => (
  <Chunk
    colour={PRALINE[1]}
    skin={shape % 3 === 0 ? "#f0d6a4" : undefined}
    shape={shape}
    scale={0.75}
    rough
  />
));
