import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Glow, Shadow } from "../../kit/light";
import { add, type Point, rotated, sample, times } from "../../kit/maths";
import { lit } from "../../kit/paint";
import { curve } from "../../kit/paths";
import { onEllipse } from "../../kit/projection";
import { seeded } from "../../kit/random";

export const NEST_RADIUS = 200;
const HAIRS_PER_TONE = 70;

/** Spun sugar wound loosely around the origin. */
export const SugarNest = stamp(({ colour }: { colour: string }) => {
  const random = seeded("nest");
  const tones = [
    darken(colour, 0.34),
    darken(colour, 0.14),
    colour,
    lit(colour, 0.4),
    lit(colour, 0.9),
  ];
  const hair = (level: number): string => {
    const start = random.between(0, 360);
    const radius = NEST_RADIUS * (0.76 + random.around(0.17) + random.around(0.12));
    const centre: Point = [random.around(16), -random.between(level * 7, 44 + level * 10)];
    const slope = random.around(13);
    return curve(
      sample(5, (share) => add(centre, rotated(onEllipse(radius, start + share * 130), slope))),
    );
  };
  return (
    <g>
      <Shadow rx={NEST_RADIUS * 0.9} opacity={0.25} />
      <Glow at={[0, -30]} rx={NEST_RADIUS * 1.2} ry={140} colour={colour} opacity={0.8} />
      {tones.map((tone, level) => (
        <path
          d={times(HAIRS_PER_TONE - level * 8, () => hair(level)).join("")}
          fill="none"
          stroke={tone}
          stroke-width={1.5 - level * 0.14}
        />
      ))}
    </g>
  );
});
