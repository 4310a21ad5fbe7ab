import { stamp } from "../../kit/at";
import { Gloss } from "../../kit/light";
import { add, lerp, type Point, polar, sample, sin, times } from "../../kit/maths";
import { linear, radial } from "../../kit/paint";
import { taper } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { evenly, ovalArc, plump, specks, type Tones } from "../../kit/shading";

const SKIN: Tones = ["#86608e", "#56305c", "#3a1c42", "#26122e"];
const OUTLINE = "M0 0C-24 0-38-15-38-35-38-60-13-70-5-98L4-100C10-70 38-60 38-35 38-15 24 0 0 0Z";
const PULP = "M0-7C-19-7-30-19-30-35-30-54-11-62 0-79 11-62 30-54 30-35 30-19 19-7 0-7Z";
const HEART: Point = [0, -36];
const FIBRES = 34;

/** Standing on the origin with its stalk up and its two cut faces in view: 76 wide and 106 high. */
export const FigQuarter = stamp(({ shape }: { shape: number }) => {
  const random = seeded(shape);
  const fibres = times(FIBRES, (index) => {
    const angle = (index * 360) / FIBRES;
    const reach = 28 + 11 * Math.max(0, -sin(angle)) ** 6;
    const start = random.between(0.3, 0.62);
    return sample(3, (share) =>
      add(HEART, polar(reach * lerp(start, 1, share), angle + random.around(5))),
    );
  });
  return (
    <g>
      <path
        d={OUTLINE}
        transform="translate(2 3)"
        fill={plump(SKIN)}
        stroke={SKIN[2]}
        stroke-width={5}
      />
      <path
        d={OUTLINE}
        fill={linear(evenly("#cfd490", "#f8ecc8", "#f3dfba"), 90)}
        stroke={SKIN[1]}
        stroke-width={3}
      />
      <path d="M0-97 2-105" stroke="#7f8a44" stroke-width={8} />
      <path
        d={PULP}
        fill={radial(evenly("#7d1226", "#b0233a", "#d24a52", "#ee9a84"), [0.5, 0.6], 0.58)}
        stroke="#f3bca0"
        stroke-width={2}
      />
      <path
        d={fibres.map((fibre) => taper(fibre, 1.6)).join("")}
        fill="#f9bfa8"
        fill-opacity={0.6}
      />
      <path d={specks({ at: HEART, rx: 20, ry: 23 }, 52, 1.05, shape)} fill="#f5d488" />
      <path
        d="M4-100C10-70 38-60 38-35 38-15 24 0 0 0 6-30 5-66 0-96Z"
        fill="#5a0f24"
        fill-opacity={0.2}
      />
      <Gloss
        along={sample(4, (share): Point => [1 + 2.6 * sin(share * 180), lerp(-76, -10, share)])}
        width={1.3}
        opacity={0.5}
      />
      <Gloss along={ovalArc({ at: HEART, rx: 23, ry: 24 }, 175, 235)} width={2.2} opacity={0.7} />
    </g>
  );
});
