import { stamp } from "../kit/at";
import { SHADOW } from "../kit/colour";
import { Glow } from "../kit/light";
import { type Point, sample, sin, times } from "../kit/maths";
import { linear } from "../kit/paint";
import { polygon, taper } from "../kit/paths";

const LENGTH = 76;
const TEETH = 8;

function widthAt(share: number): number {
  return 24 * sin(180 * share ** 0.75);
}

const Leaf = stamp(() => (
  <g>
    {[-1, 1].map((side) => {
      const edge = times(TEETH * 2 + 1, (index): Point => {
        const share = index / (TEETH * 2);
        const tooth = index % 2;
        return [share * LENGTH + tooth * 3, side * (widthAt(share) + tooth * 2)];
      });
      const veins = sample(4, (step) => {
        const share = 0.08 + step * 0.55;
        const reach = side * widthAt(share + 0.2);
        return taper(
          [
            [share * LENGTH, 0],
            [share * LENGTH + 6, reach * 0.5],
            [share * LENGTH + 17, reach * 0.9],
          ],
          1.8,
        );
      });
      return (
        <g>
          <path
            d={polygon(edge)}
            fill={linear(
              side < 0
                ? [
                    [0, "#96c267"],
                    [1, "#55903f"],
                  ]
                : [
                    [0, "#6aa549"],
                    [1, "#3b7033"],
                  ],
              90,
            )}
          />
          <path d={veins.join("")} fill="#2f5f2a" fill-opacity={0.5} />
        </g>
      );
    })}
    <path
      d={taper(
        [
          [0, 0],
          [LENGTH / 3, 0],
          [LENGTH, 0],
        ],
        2.4,
      )}
      fill="#c3de98"
    />
  </g>
));

/** The tip of a sprig, 150 wide, to garnish a hero. */
export const Mint = stamp(() => (
  <g>
    <Glow at={[8, 18]} rx={78} ry={36} colour={SHADOW} opacity={0.4} />
    <Leaf turn={-68} scale={0.8} />
    <Leaf turn={12} mirror />
    <Leaf turn={-4} />
    <Leaf turn={-58} mirror scale={0.66} />
    <Leaf turn={55} mirror scale={0.45} />
    <Leaf turn={42} scale={0.42} />
  </g>
));
