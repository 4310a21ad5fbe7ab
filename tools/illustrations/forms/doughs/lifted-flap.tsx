import type { VNode } from "preact";
import { darken } from "../../kit/colour";
import { linear, lit } from "../../kit/paint";
import { Texture } from "../../kit/texture";

/** Dough on its way over a fold, seen from its shaded side. */
export function LiftedFlap({ d, colour }: { d: string; colour: string }): VNode {
  const paint = linear(
    [
      [0, lit(colour, 0.3)],
      [1, darken(colour, 0.2)],
    ],
    90,
  );
  return (
    <Texture of="dough">
      <path d={d} fill={paint} stroke={darken(colour, 0.12)} stroke-width={12} />
    </Texture>
  );
}
