import type { ComponentChildren, VNode } from "preact";
import { CutBiscuit } from "../../../forms/biscuits/cut/cut-biscuit";
import { At } from "../../../kit/at";
import { browning, darken, SHADOW } from "../../../kit/colour";
import { Disc, roundWall } from "../../../kit/cylinder";
import { Gloss, Glow, Shadow } from "../../../kit/light";
import { lerp, polar, sample, times } from "../../../kit/maths";
import { circle } from "../../../kit/outlines";
import { metalFill, wallFill } from "../../../kit/paint";
import { curve, dot, polygon } from "../../../kit/paths";
import { OnWall } from "../../../kit/prism";
import { arc } from "../../../kit/projection";
import { clipAbove, round, scatterOn } from "../../../kit/surface";
import { wallsOf } from "../../../kit/walls";

const RADIUS = 360;
const HEIGHT = 135;
const GOLD = "#d6b062";
const CREAM = "#f3e6c8";
const STAR = polygon(times(16, (index) => polar(index % 2 === 0 ? 27 : 12, index * 22.5)));
const LOWER_LAYER = scatterOn(round(RADIUS - 85, { at: [0, 66] }), 13, "tin", 0);

type Props = { colour: string; children: ComponentChildren };

/** An open Christmas tin, 720 wide. The origin is the middle of its rim, where its children lie. */
export function ChristmasTin({ colour, children }: Props): VNode {
  return (
    <g>
      <At at={[0, HEIGHT]}>
        <Shadow rx={RADIUS * 0.96} opacity={0.5} />
        <path d={roundWall(RADIUS, HEIGHT)} fill={wallFill(colour)} />
        <Glow at={[-225, 72]} rx={50} ry={64} opacity={0.25} />
        <path d={roundWall(RADIUS + 2, 9)} fill={metalFill(GOLD)} />
        {[26, 114].map((height) => (
          <path
            d={curve(arc(RADIUS, 0, 180, [0, -height]))}
            fill="none"
            stroke={GOLD}
            stroke-width={2.5}
          />
        ))}
        {wallsOf(circle(RADIUS)).map((wall) =>
          sample(10, (share) => (
            <OnWall wall={wall} share={lerp(0.08, 0.9, share)} height={70}>
              <path d={STAR + dot([52, 0], 4.5)} fill={darken(CREAM, share * 0.2)} />
            </OnWall>
          )),
        )}
      </At>
      <Disc radius={RADIUS} fill={metalFill(GOLD, 180)} />
      <g clip-path={clipAbove(round(RADIUS))}>
        <Disc at={[0, 52]} radius={RADIUS} fill={browning(0.95)} />
        {LOWER_LAYER.map(({ at }) => (
          <CutBiscuit at={at} shape="fluted" colour={browning(0.45)} scale={0.95} />
        ))}
        <Disc at={[0, 52]} radius={RADIUS} fill={SHADOW} fill-opacity={0.42} />
      </g>
      <Disc radius={RADIUS} stroke={GOLD} stroke-width={9} />
      <g clip-path={clipAbove(round(RADIUS - 7))}>{children}</g>
      <Gloss along={arc(RADIUS, 95, 165)} width={3} />
    </g>
  );
}
