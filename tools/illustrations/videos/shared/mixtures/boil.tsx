import type { VNode } from "preact";
import { BUBBLE_RADIUS, Bubble } from "../../../forms/mixtures/bubbles";
import { seeded } from "../../../kit/random";
import { inset, type Surface, scatterOn } from "../../../kit/surface";

type BoilProps = {
  surface: Surface;
  colour: string;
  /** Each bubble swells and bursts once while this grows by 1. */
  cycle: number;
  count: number;
  size: number;
};

export function Boil({ surface, colour, cycle, count, size }: BoilProps): VNode {
  const random = seeded(count);
  return (
    <g>
      {scatterOn(inset(surface, size / 2), count, count).map(({ at }) => {
        const age = (cycle + random.between(0, 1)) % 1;
        return (
          <Bubble
            at={at}
            colour={colour}
            scale={(size / BUBBLE_RADIUS) * Math.sqrt(age) * random.between(0.6, 1)}
          />
        );
      })}
    </g>
  );
}
