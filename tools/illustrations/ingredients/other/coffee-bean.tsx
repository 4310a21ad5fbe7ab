import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Gloss } from "../../kit/light";
import { ballFill } from "../../kit/paint";
import { ovalArc } from "../../kit/shading";
import { Pile } from "../pile";

const ROAST = "#64381e";

/** Lying on the origin, 36 long. */
export const CoffeeBean = stamp(() => (
  <g>
    <ellipse cy={-10} rx={18} ry={13} fill={ballFill(ROAST)} />
    <path d="M-17-9C-6-15 4-5 17-11" fill="none" stroke={darken(ROAST, 0.65)} stroke-width={2.6} />
    <Gloss along={ovalArc({ at: [0, -10], rx: 13, ry: 9 }, 205, 280)} width={1.6} opacity={0.45} />
  </g>
));

export function CoffeeBeans(): VNode {
  return <Pile Piece={() => <CoffeeBean />} count={5} radius={34} size={0.8} lean={50} />;
}
