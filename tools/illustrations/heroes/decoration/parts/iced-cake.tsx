import type { VNode } from "preact";
import { type CakeSize, RoundCake } from "../../../forms/cakes/round-cake";
import { Shadow } from "../../../kit/light";
import { backToFront, sample } from "../../../kit/maths";
import { ballFill } from "../../../kit/paint";
import { dot } from "../../../kit/paths";
import { onEllipse } from "../../../kit/projection";

type Props = { size: CakeSize; colour: string; pearls?: string };

const PEARL = 14;

/** A plain, smooth cake on the origin, with its shadow and a string of piped pearls at its foot. */
export function IcedCake({ size, colour, pearls = colour }: Props): VNode {
  const count = Math.round((Math.PI * size.radius) / (PEARL * 1.9));
  const string = sample(count, (share) => ({
    at: onEllipse(size.radius + 4, share * 180, [0, -8]),
  }));
  return (
    <g>
      <Shadow rx={size.radius * 0.96} />
      <RoundCake size={size} colour={colour} />
      {backToFront(string).map(({ at }) => (
        <path d={dot(at, PEARL)} fill={ballFill(pearls)} />
      ))}
    </g>
  );
}
