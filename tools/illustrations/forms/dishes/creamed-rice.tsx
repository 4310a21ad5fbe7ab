import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { linear } from "../../kit/paint";
import { seeded } from "../../kit/random";
import { round, scatterOn } from "../../kit/surface";
import { Level } from "../mixtures/mixture";

const MILK = "#f8e8bc";
const AREA_PER_GRAIN = 215;

const Grain = stamp(() => (
  <g>
    <Glow at={[2, 4]} rx={19} ry={10} colour={darken(MILK, 0.3)} opacity={0.5} />
    <ellipse
      rx={13}
      ry={6.4}
      fill={linear(
        [
          [0.1, "#fffbec"],
          [0.55, "#fcf2d6"],
          [0.95, MILK, 0.35],
        ],
        90,
      )}
    />
    <path d="M-7-2.4Q-2-4.4 3-3.6" fill="none" stroke="#ffffff" stroke-width={1.8} />
  </g>
));

/** Swollen grains breaking the surface of their milk, centred on the origin. */
export const CreamedRice = stamp(({ radius }: { radius: number }) => {
  const random = seeded("rice");
  const mound = round(radius * 0.97, { dome: radius * 0.2 });
  return (
    <g>
      <Level colour={MILK} surface={round(radius)} />
      {scatterOn(mound, Math.round(radius ** 2 / AREA_PER_GRAIN), "rice", 1).map(({ at }) => (
        <Grain at={at} turn={random.around(48)} scale={random.between(0.75, 1.15)} />
      ))}
      <Glow
        at={[radius * 0.4, radius * 0.18]}
        rx={radius * 0.58}
        ry={radius * 0.22}
        turn={-18}
        colour={darken(MILK, 0.3)}
        opacity={0.22}
      />
    </g>
  );
});
