import type { VNode } from "preact";
import type { Box } from "../../../figure";
import { At } from "../../../kit/at";
import { mix, SHADOW } from "../../../kit/colour";
import { Glow } from "../../../kit/light";
import type { Point } from "../../../kit/maths";
import { wallFill } from "../../../kit/paint";
import { taper } from "../../../kit/paths";
import { round, scatterOn } from "../../../kit/surface";
import { Bean, PAPER } from "../../../toppings/finishes/billes-de-cuisson";
import { GlovedHand } from "../../../utensils/gloved-hand";
import { stage } from "../../stage";
import { atTheBench } from "../bench";
import { Motion } from "../hands";

const UNDER_THE_PAPER: Box = { centre: [540, 560], width: 720, height: 400 };
const SLING_AT: Point = [540, 210];
const CORNER = 290;
const FAR_SIDE = "M-290 0-170-16-90-52 10-26 110-48 180-12 290 0Q0 260-290 0Z";
const NEAR_SIDE =
  "M-290 0-190 66-100 84-10 110 90 88 190 62 290 0C240 130 150 196 0 196S-240 130-290 0Z";
const HEAP = round(190, { at: [0, 60], halfDepth: 120, dome: 20 });
const CREASES = [-1, 1].flatMap((side) =>
  [0, 1, 2].map((rank) =>
    taper(
      [
        [side * (CORNER - 14), 18],
        [side * (176 + rank * 14), 92 + rank * 12],
        [side * (30 + rank * 40), 134 + rank * 18],
      ],
      7,
    ),
  ),
);

/** The paper hanging by two corners under the weight of its beans. */
function Sling(): VNode {
  return (
    <g>
      <path d={FAR_SIDE} fill={wallFill(mix(PAPER, SHADOW, 0.06), 180)} />
      {scatterOn(HEAP, 110).map(({ at }) => (
        <Bean at={at} />
      ))}
      <path d={NEAR_SIDE} fill={wallFill(PAPER)} />
      <path d={CREASES.join("")} fill={SHADOW} fill-opacity={0.12} />
    </g>
  );
}

export default atTheBench((props) => {
  const { art, top } = stage(props, UNDER_THE_PAPER);
  return (
    <g>
      {art}
      <Glow at={top.at} rx={top.halfWidth * 0.7} colour={SHADOW} opacity={0.25} />
      <At at={SLING_AT}>
        <Sling />
        <GlovedHand pose="pinch" at={[10 - CORNER, 10]} turn={-8} scale={0.85} mirror />
        <GlovedHand pose="pinch" at={[CORNER - 10, 10]} turn={8} scale={0.85} />
      </At>
      <Motion from={[970, 520]} by={[0, -120]} />
    </g>
  );
});
