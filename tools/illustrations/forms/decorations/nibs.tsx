import { stamp } from "../../kit/at";
import { darken, mix } from "../../kit/colour";
import { add, scaled } from "../../kit/maths";
import { circle, turned } from "../../kit/outlines";
import { polygon, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { round, scatterOn } from "../../kit/surface";
import { countOn } from "../../toppings/laying";

const NIB_SPACING = 19;
const MOST_NIBS = 520;
/** How much caramel lies over a nib, from the deepest to those flush with the surface. */
const DEPTHS = [0.72, 0.45, 0.16];
const KERNEL = "#fae6b8";

/** Chopped almonds set in caramel, seen from above over a disc around the origin. */
export const Nibs = stamp(({ radius, caramel }: { radius: number; caramel: string }) => {
  const random = seeded(radius);
  const disc = round(radius);
  const nibs = scatterOn(disc, countOn(disc, NIB_SPACING, 1, MOST_NIBS)).map(({ local }, index) => {
    const nib = turned(wobble(circle(random.between(5, 11), 5), 3.2, index), index * 47);
    return polygon(nib.map((corner) => add(corner, scaled(local, radius))));
  });
  return (
    <g>
      <path
        d={nibs.join("")}
        transform="translate(1.5 3)"
        fill={darken(caramel, 0.36)}
        fill-opacity={0.75}
      />
      {DEPTHS.map((depth, level) => (
        <path
          d={nibs.filter((_, index) => index % DEPTHS.length === level).join("")}
          fill={mix(KERNEL, caramel, depth)}
        />
      ))}
    </g>
  );
});
