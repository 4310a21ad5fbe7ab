import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { darken, mix } from "../../kit/colour";
import { Cord } from "../../kit/cord";
import { Disc } from "../../kit/cylinder";
import { Dollop } from "../../kit/dollop";
import { Shadow } from "../../kit/light";
import { add, cos, lerp, type Point, sample, sin, times } from "../../kit/maths";
import { lit, radial, topFill } from "../../kit/paint";
import { curve, dot, patch } from "../../kit/paths";
import { arc, onEllipse } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { COLOURS } from "../../vocabulary/colours";

export const DOME = { radius: 100, base: 30, height: 150 };

const STRANDS = 52;
const CHESTNUT = "#a87a50";

/** The radius of the cream at a share of its height. */
function girthAt(share: number): number {
  return (DOME.radius - 12) * (1 - share ** 1.7) ** 0.7;
}

export function DomeBase({ colour }: { colour: string }): VNode {
  return (
    <g>
      <Shadow rx={DOME.radius} />
      <Cord
        d={curve(arc(DOME.radius - 14, 270, 630, [0, -10]))}
        width={DOME.base + 2}
        colour={colour}
        shade={0.17}
      />
      <Disc at={[0, 8 - DOME.base]} radius={DOME.radius - 18} fill={topFill(colour)} />
    </g>
  );
}

export function CreamCone({ colour }: { colour: string }): VNode {
  return (
    <g>
      {[0, 0.28, 0.52].map((share) => (
        <path
          d={dot([0, -DOME.base - 10 - share * 100], girthAt(share) * 0.9, girthAt(share) * 0.52)}
          fill={radial(
            [
              [0.4, lit(colour, 0.5)],
              [1, darken(colour, 0.16)],
            ],
            [0.38, 0.35],
            0.7,
          )}
        />
      ))}
      <Dollop at={[0, -108]} scale={0.5} colour={colour} />
    </g>
  );
}

/** Chestnut threads wound around the cone, from its foot to its tip. */
export const ChestnutThreads = stamp(({ shape }: { shape: number }) => {
  const random = seeded(shape);
  const level = (share: number): Point => [0, -lerp(DOME.base - 2, DOME.height + 6, share)];
  const side = (sign: number): Point[] =>
    sample(9, (share) => add(level(share), [sign * girthAt(share), 0]));
  return (
    <g>
      <path
        d={patch(side(-1), side(1).toReversed(), arc(girthAt(0), 0, 180, level(0)))}
        fill={darken(CHESTNUT, 0.5)}
      />
      {times(STRANDS, (index) => {
        const share = (index / STRANDS) ** 0.85;
        const [tilt, phase] = [random.around(19), random.between(0, 360)];
        const strand = sample(14, (sweep) => {
          const angle = share > 0.85 ? sweep * 380 : lerp(-25, 205, sweep);
          const slack = Math.min(1, 0.3 + share * 4, 0.15 + (1 - share) * 2.2);
          const sag = slack * (tilt * cos(angle) + 4.2 * sin(angle * 4 + phase));
          return onEllipse(girthAt(share) + 2, angle, add(level(share), [0, sag]));
        });
        return (
          <Cord
            d={curve(strand)}
            width={7}
            colour={mix(CHESTNUT, COLOURS.noisette, random.between(0, 0.6))}
            shade={0.34}
          />
        );
      })}
    </g>
  );
});
