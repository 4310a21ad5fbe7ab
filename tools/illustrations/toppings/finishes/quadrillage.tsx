import type { VNode } from "preact";
import { browning } from "../../kit/colour";
import { lerp, rotated, sample } from "../../kit/maths";
import { curve, wobble } from "../../kit/paths";
import { inset } from "../../kit/surface";
import { COLOURS } from "../../vocabulary/colours";
import type { OverProps, Topping } from "../topping";
import { type Stroke, tracedSoFar } from "./lines";

const TINES = [-0.033, 0, 0.033];
const BARE_BORDER = 24;

function chord(across: number, turn: number): Stroke {
  const reach = Math.sqrt(1 - across ** 2);
  return sample(6, (share) => rotated([across, lerp(-reach, reach, share)], turn));
}

const SCRATCHES = [52, -52].flatMap((turn) =>
  sample(5, (share) => TINES.map((tine) => chord(lerp(-0.76, 0.76, share) + tine, turn))).flat(),
);

/** The diamonds that a fork scratches through egg wash. */
function Over(props: OverProps): VNode {
  const marks = tracedSoFar({ ...props, surface: inset(props.surface, BARE_BORDER) }, SCRATCHES)
    .map((scratch, index) => curve(wobble(scratch, 1.2, Math.floor(index / TINES.length))))
    .join("");
  return (
    <g fill="none" stroke-width={3}>
      <path d={marks} transform="translate(0 -2)" stroke={browning(0.8)} stroke-opacity={0.7} />
      <path d={marks} stroke={browning(0.17)} />
    </g>
  );
}

export default { colour: COLOURS.blond, height: 0, Over } satisfies Topping;
