import type { VNode } from "preact";
import { darken } from "../../kit/colour";
import { lerp, type Point, sample, sin } from "../../kit/maths";
import { clip, lit } from "../../kit/paint";
import { curve } from "../../kit/paths";
import { pathOf } from "../../kit/surface";
import type { OverProps, Topping } from "../topping";
import { tracedSoFar } from "./lines";

const BUTTERCREAM = "#c99c6c";
const WAVES = sample(21, (row) =>
  sample(25, (share): Point => [lerp(-1, 1, share), lerp(-1, 1, row) + 0.07 * sin(share * 1440)]),
);

/** The waves that a serrated knife combs into coffee buttercream. */
function Over(props: OverProps): VNode {
  const { scale } = props.surface;
  const waves = tracedSoFar(props, WAVES).map(curve).join("");
  return (
    <g fill="none" clip-path={clip(pathOf(props.surface))}>
      <path d={waves} stroke={darken(BUTTERCREAM, 0.2)} stroke-width={6 * scale} />
      <path
        d={waves}
        transform="translate(0 -4)"
        stroke={lit(BUTTERCREAM, 0.4)}
        stroke-width={3 * scale}
      />
    </g>
  );
}

export default { colour: BUTTERCREAM, height: 0, Over } satisfies Topping;
