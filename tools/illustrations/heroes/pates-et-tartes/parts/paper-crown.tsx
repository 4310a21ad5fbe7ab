import type { VNode } from "preact";
import { stamp } from "../../../kit/at";
import { darken } from "../../../kit/colour";
import { Shadow } from "../../../kit/light";
import { cos, lerp, sample, sin, times } from "../../../kit/maths";
import { ballFill, linear, wallFill } from "../../../kit/paint";
import { curve, dot, polygon } from "../../../kit/paths";
import { arc, onEllipse } from "../../../kit/projection";

const RADIUS = 118;
const POINTS = 10;
const BAND = 60;
const TIP = 108;
const GOLD = "#dcae3c";

function Half({ from, fill }: { from: number; fill: string }): VNode {
  const edge = sample(POINTS * 4 + 1, (share) => {
    const rise = 1 - Math.abs(cos(share * POINTS * 90));
    return onEllipse(RADIUS + rise * 10, from + share * 180, [0, -lerp(BAND, TIP, rise)]);
  });
  const pearls = edge.filter((_, index) => index % 8 === 4).map((tip) => dot(tip, 8));
  return (
    <g>
      <path d={polygon([...edge, ...arc(RADIUS, from + 180, from)])} fill={fill} />
      <path d={pearls.join("")} fill={fill} />
    </g>
  );
}

/** The gilt card crown of Epiphany, standing on the origin with its shadow. */
export const PaperCrown = stamp(() => (
  <g>
    <Shadow rx={RADIUS} opacity={0.25} />
    <Half from={180} fill={wallFill(darken(GOLD, 0.24), 180)} />
    <Half
      from={0}
      fill={linear([
        [0, darken(GOLD, 0.15)],
        [0.24, "#fff0ae"],
        [0.5, GOLD],
        [0.82, darken(GOLD, 0.32)],
        [1, GOLD],
      ])}
    />
    {[10, 48].map((height) => (
      <path
        d={curve(arc(RADIUS, 0, 180, [0, -height]))}
        fill="none"
        stroke="#fff3c0"
        stroke-width={2.5}
        stroke-dasharray="1 6"
      />
    ))}
    {times(POINTS / 2, (index) => {
      const angle = ((index + 0.5) * 360) / POINTS;
      return (
        <path
          d={dot(onEllipse(RADIUS, angle, [0, -29]), 9 * sin(angle), 9)}
          fill={ballFill(index % 2 === 0 ? "#b92c48" : "#3f6a9a")}
        />
      );
    })}
  </g>
));
