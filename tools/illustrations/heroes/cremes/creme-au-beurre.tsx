import type { VNode } from "preact";
import beurre from "../../ingredients/dairy/beurre";
import { At } from "../../kit/at";
import { add, type Point, rotated, times } from "../../kit/maths";
import { project } from "../../kit/projection";
import { Piping } from "../../utensils/piping-bag";
import type { HeroProps } from "../hero";
import { Slate } from "../parts/platter";
import { PipedShell } from "./parts/piped";

const BUTTERCREAM = "#fae7ac";
const FACING = -14;
const SHELL_STEP = 165;
/** The nearest row is still being piped. */
const ROWS = [
  { depth: -160, shells: 4 },
  { depth: 5, shells: 4 },
  { depth: 170, shells: 3 },
];

function spotOf(shell: number, depth: number): Point {
  return project(rotated([shell * SHELL_STEP - 270, depth], FACING));
}

export default function CremeAuBeurre({ palette }: HeroProps): VNode {
  return (
    <g>
      <beurre.Portion at={[200, 235]} palette={palette} scale={1.25} />
      <At at={[530, 500]} scale={1.08}>
        <Slate facing={FACING} />
        {ROWS.map(({ depth, shells }) =>
          times(shells, (shell) => (
            <PipedShell at={spotOf(shell, depth)} colour={BUTTERCREAM} facing={FACING} />
          )),
        )}
        <Piping on={add(spotOf(2.6, 170), [0, -14])} lean={42} colour={BUTTERCREAM} nozzle="star" />
      </At>
    </g>
  );
}
