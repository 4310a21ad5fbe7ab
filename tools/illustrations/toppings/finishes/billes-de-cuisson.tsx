import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { mix, SHADOW } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Glow } from "../../kit/light";
import { add, pointAt, polar, times } from "../../kit/maths";
import { ballFill } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { inset, pointOn, raised, type Surface, scatterOn } from "../../kit/surface";
import type { OverProps, Topping } from "../topping";

export const PAPER = "#f3ebdc";
const CLAY = "#cdbfa8";
const PLEATS = 44;
const BEANS = 340;

export const Bean = stamp(() => (
  <g>
    <Glow at={[4, 8]} rx={24} ry={17} colour={SHADOW} opacity={0.45} />
    <circle r={15} fill={ballFill(CLAY)} />
  </g>
));

/** Crumpled paper that stands up out of the shell. */
export function Frill({ rim, isNear }: { rim: Surface; isNear: boolean }): VNode {
  const random = seeded("frill");
  const foot = times(PLEATS, (index) => pointOn(rim, polar(0.9, (index * 360) / PLEATS)));
  const head = times(PLEATS, (index) =>
    pointOn(
      raised(rim, random.between(34, 58)),
      polar(random.between(0.96, 1.04), (index * 360) / PLEATS),
    ),
  );
  return (
    <g>
      {times(PLEATS / 2, (pleat) => {
        const index = pleat + (isNear ? 0 : PLEATS / 2);
        const next = (index + 1) % PLEATS;
        const paint = mix(PAPER, SHADOW, random.between(0, 0.07) + (index % 2) * 0.06);
        return (
          <path
            d={polygon([
              pointAt(foot, index),
              pointAt(foot, next),
              pointAt(head, next),
              pointAt(head, index),
            ])}
            fill={paint}
            stroke={paint}
          />
        );
      })}
    </g>
  );
}

function Over({ surface }: OverProps): VNode {
  const rim = inset(surface, -22);
  return (
    <g>
      <Frill rim={rim} isNear={false} />
      <Disc at={rim.at} radius={rim.halfWidth * 0.9} fill={mix(PAPER, SHADOW, 0.2)} />
      {scatterOn(inset(rim, rim.halfWidth * 0.11), BEANS).map(({ at }) => (
        <Bean at={add(at, [0, -8])} />
      ))}
      <Frill rim={rim} isNear />
    </g>
  );
}

export default { colour: CLAY, height: 50, Over } satisfies Topping;
