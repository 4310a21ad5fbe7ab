import { stamp } from "../../kit/at";
import { polar, times } from "../../kit/maths";
import { radial } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { seeded } from "../../kit/random";

const AREA_PER_GRAIN = 26;
const MOST_GRAINS = 700;

/** Icing sugar from a sieve, thickest in the middle of an oval. */
export const SugarVeil = stamp(
  ({ rx, ry, thickness = 0.8 }: { rx: number; ry: number; thickness?: number }) => {
    const random = seeded(rx);
    const grains = times(
      Math.min(MOST_GRAINS, Math.round((Math.PI * rx * ry) / AREA_PER_GRAIN)),
      () => {
        const [u, v] = polar(random.between(0, 1) ** 0.6, random.between(0, 360));
        return dot([u * rx, v * ry], random.between(0.7, 1.9));
      },
    );
    const veil = radial([
      [0, "#fffdf8"],
      [0.55, "#fffdf8", 0.75],
      [1, "#fffdf8", 0],
    ]);
    return (
      <g>
        <ellipse rx={rx} ry={ry} fill={veil} fill-opacity={thickness} />
        <path d={grains.join("")} fill="#ffffff" fill-opacity={0.85} />
      </g>
    );
  },
);
