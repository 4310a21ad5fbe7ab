import { stamp } from "../../kit/at";
import { polar, times } from "../../kit/maths";
import { rectangle, shifted, turned } from "../../kit/outlines";
import { polygon } from "../../kit/paths";
import { seeded } from "../../kit/random";

/** Coarse sugar that clings to an oval around the origin. */
export const Crystals = stamp(({ rx, ry, size }: { rx: number; ry: number; size: number }) => {
  const random = seeded("crystals");
  const crystals = (areaEach: number): string =>
    times(Math.round((rx * ry) / (areaEach * size ** 2)), () => {
      const [u, v] = polar(Math.sqrt(random.between(0, 1)), random.around(180));
      const facet = turned(
        rectangle(size * random.between(0.5, 1.1), size * 0.7),
        random.around(90),
      );
      return polygon(shifted(facet, [u * rx, v * ry]));
    }).join("");
  return (
    <g fill="#ffffff">
      <path d={crystals(6)} fill-opacity={0.24} />
      <path d={crystals(24)} fill-opacity={0.8} />
    </g>
  );
});
