import { stamp } from "../../kit/at";
import { Glow } from "../../kit/light";
import { add, polar, times } from "../../kit/maths";
import { dot } from "../../kit/paths";
import { project } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { round, scatterOn } from "../../kit/surface";

const FLOUR = "#fffdf7";

/** A veil of flour thrown across a level circle around the origin. */
export const FlourDust = stamp(({ radius, opacity }: { radius: number; opacity: number }) => {
  const random = seeded("flour");
  const drifts = scatterOn(round(radius * 0.86), 18, "drifts");
  const specks = drifts.flatMap(({ at }) =>
    times(26, () => {
      const offset = polar(random.between(0, radius * 0.26), random.between(0, 360));
      return dot(add(at, project(offset)), random.between(0.8, 1.45) ** 2);
    }),
  );
  return (
    <g>
      {drifts.map(({ at }) => (
        <Glow
          at={at}
          rx={radius * random.between(0.24, 0.4)}
          ry={radius * random.between(0.06, 0.12)}
          turn={random.between(-14, 2)}
          colour={FLOUR}
          opacity={opacity * random.between(0.4, 0.9)}
        />
      ))}
      <path d={specks.join("")} fill={FLOUR} fill-opacity={opacity} />
    </g>
  );
});
