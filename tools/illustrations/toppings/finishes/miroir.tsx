import type { VNode } from "preact";
import { At } from "../../kit/at";
import { LIGHT } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { scaled } from "../../kit/maths";
import { clip, linear } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { arc } from "../../kit/projection";
import { pathOf } from "../../kit/surface";
import type { OverProps, Topping } from "../topping";

/** The window as a round mirror glaze reflects it, from the centre of the glaze. */
export function MirrorShine({ radius }: { radius: number }): VNode {
  const pane = (from: number, to: number): string =>
    polygon(
      [
        [from + 0.5, -0.5],
        [to + 0.5, -0.5],
        [to - 0.3, 0.5],
        [from - 0.3, 0.5],
      ].map(([x = 0, y = 0]) => scaled([x, y], radius)),
    );
  return (
    <g>
      <Glow at={[-radius * 0.35, -radius * 0.12]} rx={radius * 0.7} opacity={0.12} />
      <path
        d={pane(-0.82, -0.56) + pane(-0.51, -0.42)}
        fill={linear(
          [
            [0, LIGHT, 0.42],
            [0.85, LIGHT, 0],
          ],
          90,
        )}
      />
      <Gloss along={arc(radius - 9, 128, 235)} width={5} />
      <Gloss along={arc(radius - 9, 335, 385)} width={3} opacity={0.45} />
    </g>
  );
}

function Over({ surface }: OverProps): VNode {
  return (
    <g clip-path={clip(pathOf(surface))}>
      <At at={surface.at}>
        <MirrorShine radius={surface.halfWidth} />
      </At>
    </g>
  );
}

export default { colour: LIGHT, height: 0, Over } satisfies Topping;
