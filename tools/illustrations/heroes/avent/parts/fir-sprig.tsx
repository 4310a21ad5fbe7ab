import { stamp } from "../../../kit/at";
import { SHADOW } from "../../../kit/colour";
import { add, distance, heading, type Point, polar, sample, towards } from "../../../kit/maths";
import { line } from "../../../kit/paths";
import { seeded } from "../../../kit/random";

const TWIGS: [from: Point, to: Point][] = [
  [
    [-120, 0],
    [120, -4],
  ],
  [
    [-70, 0],
    [24, -52],
  ],
  [
    [-40, 0],
    [52, 42],
  ],
];
const GREENS = ["#2c4a38", "#3d6446", "#5b8358", "#87a672"];

function needles(green: string, spacing: number): string {
  const random = seeded(green);
  return TWIGS.flatMap(([from, to]) =>
    sample(Math.round(distance(from, to) / spacing), (share) => {
      const foot = towards(from, to, share);
      const spread = random.between(14, 56) * (1.1 - share ** 6 * 0.7);
      return [-spread, spread]
        .map((angle) =>
          line([foot, add(foot, polar(random.between(22, 33), heading(from, to) + angle))]),
        )
        .join("");
    }),
  ).join("");
}

/** Lying across the origin with its shadow, 290 long. */
export const FirSprig = stamp(() => (
  <g fill="none">
    <path
      d={needles(SHADOW, 6)}
      transform="translate(6 9)"
      stroke={SHADOW}
      stroke-opacity={0.13}
      stroke-width={8}
    />
    <path d={`${TWIGS.map(line).join("")}M-120 0l-28 3`} stroke="#6d4a2e" stroke-width={6} />
    {GREENS.map((green, layer) => (
      <path d={needles(green, 5 + layer * 2)} stroke={green} stroke-width={3.4 - layer * 0.5} />
    ))}
  </g>
));
