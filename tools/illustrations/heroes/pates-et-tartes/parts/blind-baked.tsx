import type { VNode } from "preact";
import type { ShellSize } from "../../../forms/tarts/tart-shell";
import { browning } from "../../../kit/colour";
import { Glow, Shadow, Soft } from "../../../kit/light";
import { clip } from "../../../kit/paint";
import { taper } from "../../../kit/paths";
import { arc } from "../../../kit/projection";
import { pathOf, round } from "../../../kit/surface";
import trous from "../../../toppings/finishes/trous";
import { BakedShell } from "./filled-tart";

/** An empty shell with its shadow, its floor pricked with a fork. */
export function BlindBaked({ size, crust }: { size: ShellSize; crust: string }): VNode {
  const opening = round(size.radius - size.thickness, { at: [0, -size.height] });
  return (
    <g>
      <Shadow rx={size.radius * 0.95} opacity={0.55} />
      <BakedShell size={size} crust={crust} />
      <g clip-path={clip(pathOf(opening))}>
        <Glow at={[30, 0]} rx={size.radius * 0.85} colour={browning(0.1)} opacity={0.6} />
        <Soft blur={9}>
          <path
            d={taper(arc(opening.halfWidth, 150, 345, [0, -size.thickness]), 34)}
            fill={browning(0.75)}
            fill-opacity={0.36}
          />
        </Soft>
        <trous.Over surface={{ ...opening, at: [0, -size.thickness] }} progress={1} variant={0} />
      </g>
    </g>
  );
}
