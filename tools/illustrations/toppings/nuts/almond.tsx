import { stamp } from "../../kit/at";
import { browning, SHADOW } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { lerp, type Point, sample, sin } from "../../kit/maths";
import { turned } from "../../kit/outlines";
import { radial } from "../../kit/paint";
import { blob, taper, wobble } from "../../kit/paths";
import { project } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { evenly, plump, type Tones } from "../../kit/shading";

const SKIN: Tones = ["#dc9e5e", "#b8703a", "#8a4a22", "#663216"];
const BLANCHED: Tones = ["#fff8e4", "#f5e4bc", "#dfc28a", "#c49e62"];
const OUTLINE = "M-33 0C-33-13-20-20-6-19 10-18 26-9 35 0 26 10 10 18-6 19-21 19-33 13-33 0Z";
const GROOVES = 9;

/** Centred on the origin with its point to the right: 68 long and 38 wide. */
export const Almond = stamp(
  ({ shape, blanched = false }: { shape: number; blanched?: boolean }) => {
    const random = seeded(shape);
    const tones = blanched ? BLANCHED : SKIN;
    const grooves = sample(GROOVES, (row) => {
      const [from, to] = [random.between(0.02, 0.2), random.between(0.7, 0.97)];
      const groove = sample(6, (step): Point => {
        const share = lerp(from, to, step);
        return [
          lerp(-33, 35, share),
          lerp(-16, 16, row) * sin(180 * share ** 0.68) + random.around(0.7),
        ];
      });
      return taper(groove, 1.3);
    }).join("");
    return (
      <g>
        <path d={OUTLINE} fill={plump(tones)} />
        <g fill-opacity={blanched ? 0.14 : 0.48}>
          <path d={grooves} fill={tones[3]} />
          <path d={grooves} transform="translate(0 1.3)" fill={tones[0]} />
        </g>
        <Glow at={[-10, -8]} rx={18} ry={7} turn={-6} opacity={blanched ? 0.8 : 0.3} />
      </g>
    );
  },
);

const FLAKE: Point[] = [
  [-28, 0],
  [-21, -14],
  [-3, -17],
  [17, -10],
  [31, 0],
  [17, 10],
  [-3, 17],
  [-21, 14],
];

/** A thin slice lying on the origin, 58 long. Each shape lies its own way. */
export const AlmondFlake = stamp(
  ({ shape, toasted = false }: { shape: number; toasted?: boolean }) => {
    const random = seeded(shape);
    const slope = random.around(0.3);
    const outline = blob(
      turned(wobble(FLAKE, 1.4, shape), shape * 67).map(([x, y]) =>
        project([x, y * 1.2], 3 + x * slope),
      ),
    );
    const heat = toasted ? random.between(0.2, 0.42) : random.between(0, 0.08);
    return (
      <g>
        <path d={outline} transform="translate(2 4)" fill={SHADOW} fill-opacity={0.2} />
        <path d={outline} transform="translate(0.3 1.8)" fill={browning(heat + 0.36)} />
        <path
          d={outline}
          fill={radial(evenly("#fef6e0", browning(heat * 0.3), browning(heat)), [0.42, 0.42], 0.6)}
          stroke={browning(heat + 0.26)}
          stroke-width={0.8}
        />
      </g>
    );
  },
);
