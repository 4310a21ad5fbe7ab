import type { ComponentChildren, VNode } from "preact";
import { At } from "../../../kit/at";
import { browning, SHADOW } from "../../../kit/colour";
import { Disc, roundWall } from "../../../kit/cylinder";
import { Glow, Shadow } from "../../../kit/light";
import { lerp, sample } from "../../../kit/maths";
import { clip, metalFill, wallFill } from "../../../kit/paint";
import { curve, xy } from "../../../kit/paths";
import { PORCELAIN } from "../../../kit/plate";
import { arc, onEllipse } from "../../../kit/projection";
import { clipAbove, pathOf, round } from "../../../kit/surface";
import { enamelFill } from "../../../places/enamel";

const RADIUS = 330;
const HEIGHT = 130;
const BRASS = "#d8b868";

type Props = { colour: string; children: ComponentChildren };

/** An open biscuit tin lined with pleated paper. Its children's origin is the middle of its mouth. */
export function KeepsakeTin({ colour, children }: Props): VNode {
  const band = (height: number): string => curve(arc(RADIUS, 0, 180, [0, -height]));
  const pleats = sample(
    56,
    (share) => `M${xy(onEllipse(RADIUS - 12, lerp(180, 360, share)))}v130`,
  ).join("");
  return (
    <g>
      <Shadow rx={RADIUS} />
      <path d={roundWall(RADIUS, HEIGHT)} fill={enamelFill(colour)} />
      <g fill="none" stroke={BRASS} stroke-linecap="butt">
        <path d={band(3) + band(HEIGHT - 14)} stroke={metalFill(BRASS)} stroke-width={9} />
        <path d={band(36) + band(84)} stroke-width={2} />
        <path
          d={curve(arc(RADIUS, 12, 168, [0, -60]))}
          stroke-width={11}
          stroke-linecap="round"
          stroke-dasharray="0 30"
        />
      </g>
      <At at={[0, -HEIGHT]}>
        <Disc radius={RADIUS} fill={wallFill(PORCELAIN, 180)} />
        <path
          d={pleats}
          clip-path={clip(pathOf(round(RADIUS)))}
          stroke={SHADOW}
          stroke-opacity={0.14}
          stroke-width={5}
        />
        <Disc radius={RADIUS - 3} stroke={metalFill(BRASS)} stroke-width={10} />
        <g clip-path={clipAbove(round(RADIUS - 12))}>
          <Glow at={[0, 50]} rx={RADIUS} ry={190} colour={browning(0.9)} opacity={1} />
          {children}
        </g>
      </At>
    </g>
  );
}
