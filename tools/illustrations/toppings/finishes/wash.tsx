import type { VNode } from "preact";
import { At } from "../../kit/at";
import { Gloss, Glow } from "../../kit/light";
import { clamp, lerp } from "../../kit/maths";
import { arc } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { narrowerHalf, type Spot, scatterOn } from "../../kit/surface";
import { countOn, within } from "../laying";
import type { OverProps, Topping } from "../topping";

type Wash = {
  colour: string;
  /** How much it colours what it covers, from 0 to 1. */
  tint: number;
  /** From matt at 0 to lacquered at 1. */
  shine: number;
};

const GLINT_SPACING = 105;

/** A wet film from a brush. It has no edge of its own, so it suits any shape under it. */
export function brushed({ colour, tint, shine }: Wash): Topping {
  function Over({ surface, progress, variant }: OverProps): VNode {
    const random = seeded(variant);
    const size = Math.max(1, narrowerHalf(surface) * (1 - surface.hole));
    const reached = (spots: Spot[]): Spot[] =>
      spots.filter(({ local }) => local[0] < lerp(-1, 1.01, progress));
    const dabs = scatterOn(within(surface, size * 0.16), countOn(surface, size * 0.3), variant, 0);
    const glints = scatterOn(
      within(surface, size * 0.12),
      countOn(surface, GLINT_SPACING * surface.scale, 3),
      colour + variant,
    );
    const reach = Math.min(size * 0.42, 26 * surface.scale);
    return (
      <g>
        {reached(dabs).map(({ at }) => (
          <Glow at={at} rx={size * 0.36} colour={colour} opacity={tint} />
        ))}
        {reached(glints).map(({ at, local: [u, v] }) => {
          const strength = shine * clamp(0.7 - (u + v) * 0.35, 0.2, 1);
          const rx = reach * random.between(0.7, 1.2);
          return (
            <At at={at} turn={u * 14 - 8}>
              <Glow rx={rx * 1.3} ry={rx * 0.4} opacity={strength * 0.5} />
              <Gloss
                along={arc(rx, 225, 305, [0, rx * 0.42])}
                width={reach * 0.075}
                opacity={strength}
              />
            </At>
          );
        })}
      </g>
    );
  }
  return { colour, height: 0, Over };
}
