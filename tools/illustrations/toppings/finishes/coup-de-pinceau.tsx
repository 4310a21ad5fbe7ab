import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Gloss } from "../../kit/light";
import { lerp, ORIGIN, type Point, sample } from "../../kit/maths";
import { linear } from "../../kit/paint";
import { taper } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { pointOn } from "../../kit/surface";
import { COLOURS } from "../../vocabulary/colours";
import type { Topping } from "../topping";

const HALF_LENGTH = 84;

/** One sweep of a brush, which runs dry towards its end. */
export const BrushStroke = stamp(() => {
  const random = seeded("bristles");
  const bristles = sample(13, (across) => {
    const [start, end] = [random.between(-76, -68), random.between(34, 84)];
    const spine = sample(5, (share): Point => {
      const x = lerp(start, end, share);
      return [x + across * 8, lerp(-10, 12, across) - x * 0.2 + x ** 2 * 0.0014];
    });
    return taper(spine, random.between(1.4, 3.4), 0.6);
  });
  return (
    <g>
      <path
        d={bristles.join("")}
        fill={linear([
          [0, darken(COLOURS.caramel, 0.1)],
          [1, COLOURS["caramel clair"]],
        ])}
      />
      <Gloss
        along={[
          [-58, 11],
          [-34, 3],
          [-6, -3],
        ]}
        width={1.6}
        opacity={0.6}
      />
    </g>
  );
});

export default {
  colour: COLOURS.caramel,
  height: 0,
  Over: ({ surface }) => (
    <BrushStroke at={pointOn(surface, ORIGIN)} scale={surface.halfWidth / HALF_LENGTH} />
  ),
} satisfies Topping;
