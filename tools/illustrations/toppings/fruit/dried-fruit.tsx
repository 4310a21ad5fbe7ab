import type { VNode } from "preact";
import { At, stamp } from "../../kit/at";
import { Gloss } from "../../kit/light";
import { lerp, type Point, sample } from "../../kit/maths";
import { ellipse } from "../../kit/outlines";
import { blob, taper, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { plump, type Tones } from "../../kit/shading";

const RAISIN: Tones = ["#96553c", "#622c22", "#3e1816", "#2a0f10"];
const SULTANA: Tones = ["#eebb5c", "#c98530", "#98561c", "#6e3812"];
const PRUNE: Tones = ["#634052", "#38202e", "#22121c", "#160a12"];
const DATE: Tones = ["#c47a3a", "#8a421e", "#5a2412", "#3c160c"];

type WrinkledProps = { shape: number; rx: number; ry: number; tones: Tones; folds: number };

/** A shrivelled oval. Each fold is a dark furrow under a sticky ridge. */
function Wrinkled({ shape, rx, ry, tones, folds }: WrinkledProps): VNode {
  const random = seeded(shape);
  const outline = blob(wobble(ellipse(rx, ry, 13), 1 + ry * 0.05, shape));
  const furrows = sample(folds, (row) => {
    const [from, to] = [random.between(-0.92, -0.4), random.between(0.35, 0.92)];
    return sample(6, (share): Point => {
      const u = lerp(from, to, share);
      return [
        u * rx,
        (lerp(-0.72, 0.76, row) * Math.sqrt(1 - u * u) + random.around(0.5 / folds)) * ry,
      ];
    });
  });
  const width = (ry / folds) * 0.75;
  const lines = furrows.map((furrow) => taper(furrow, width)).join("");
  return (
    <g>
      <path d={outline} fill={plump(tones)} />
      <path d={lines} fill={tones[3]} fill-opacity={0.7} />
      <At at={[0, width]}>
        <path d={lines} fill={tones[0]} fill-opacity={0.45} />
        {furrows.slice(0, Math.ceil(folds / 2)).map((furrow, row) => (
          <Gloss
            along={furrow.slice(row % 2, 3 + (row % 2))}
            width={width * 0.42}
            opacity={0.7 - row * 0.14}
          />
        ))}
      </At>
    </g>
  );
}

/** Centred on the origin, 34 long. */
export const Raisin = stamp(({ shape, golden = false }: { shape: number; golden?: boolean }) => (
  <Wrinkled shape={shape} rx={17} ry={11} tones={golden ? SULTANA : RAISIN} folds={4} />
));

/** Centred on the origin, 88 long. */
export const Prune = stamp(({ shape }: { shape: number }) => (
  <Wrinkled shape={shape} rx={44} ry={29} tones={PRUNE} folds={6} />
));

/** Centred on the origin, 112 long. */
export const DriedDate = stamp(({ shape }: { shape: number }) => (
  <Wrinkled shape={shape} rx={56} ry={24} tones={DATE} folds={6} />
));
