import type { VNode } from "preact";
import { At } from "../../kit/at";
import { CLEAR_PLASTIC } from "../../kit/clear-plastic";
import { Gloss } from "../../kit/light";
import { lerp, sample } from "../../kit/maths";
import { inset, pathOf, pointOn, rectangular, type Surface } from "../../kit/surface";
import { COLOURS } from "../../vocabulary/colours";
import type { Topping } from "../topping";

const OVERHANG = 22;

/** Clear, stiff plastic that covers a surface. */
export function GuitarSheet({ surface }: { surface: Surface }): VNode {
  const glint = sample(3, (share) =>
    pointOn(surface, [lerp(-0.6, -0.3, share), lerp(0.8, -0.8, share)]),
  );
  return (
    <g>
      <path
        d={pathOf(surface)}
        fill={CLEAR_PLASTIC}
        stroke="#ffffff"
        stroke-opacity={0.9}
        stroke-width={3}
      />
      <Gloss along={glint} width={4} opacity={0.6} />
    </g>
  );
}

export default {
  colour: COLOURS.eau,
  height: 0,
  Over: ({ surface }) => <GuitarSheet surface={inset(surface, -OVERHANG)} />,
  Piece: () => (
    <At at={[-50, -16]} turn={-16}>
      <GuitarSheet surface={rectangular(110, 76)} />
    </At>
  ),
} satisfies Topping;
