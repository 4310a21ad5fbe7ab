import type { VNode } from "preact";
import { BUBBLE_RADIUS, Bubble } from "../../forms/mixtures/bubbles";
import { Sheen } from "../../forms/mixtures/wet";
import { seeded } from "../../kit/random";
import { inset, type Surface, scatterOn } from "../../kit/surface";
import { Pool, type Stirred } from "../bowls/pool";

/** Lighter than set chocolate, so that its swirls show. */
export const MELTED_CHOCOLATE = "#55301f";

/** A thick, shiny liquid. `swirl` is how far its tool has gone round, in degrees. */
export function Glossy({ swirl = 0, ...liquid }: Stirred): VNode {
  return (
    <Pool {...liquid} swirl={swirl * 0.4} body={0.5} shine={0.3}>
      <Sheen {...liquid} />
    </Pool>
  );
}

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
