import type { VNode } from "preact";
import { At } from "../../../kit/at";
import { scaled } from "../../../kit/maths";
import { seeded } from "../../../kit/random";
import { round, scatterOn } from "../../../kit/surface";

type Props = {
  count: number;
  radius: number;
  variant?: number;
  size?: number;
  piece(index: number): VNode;
};

/** Bits baked into a round biscuit, seen from above, each lying its own way. */
export function BakedIn({ count, radius, variant = 0, size = 1, piece }: Props): VNode {
  const random = seeded(variant + count);
  return (
    <g>
      {scatterOn(round(1), count, variant + count, 0.7).map(({ local }, index) => (
        <At
          at={scaled(local, radius)}
          turn={random.between(0, 360)}
          scale={size * random.between(0.8, 1.15)}
        >
          {piece(index)}
        </At>
      ))}
    </g>
  );
}
