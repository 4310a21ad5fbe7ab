import type { VNode } from "preact";
import { rolledRectangle } from "../../forms/doughs/dough-slab";
import { FlourDust } from "../../forms/doughs/flour-dust";
import tourSimple from "../../forms/doughs/tour-simple";
import { colourLayer } from "../../forms/layers";
import { Flakes } from "../../forms/viennoiseries/flakes";
import { At } from "../../kit/at";
import { browning } from "../../kit/colour";
import { lerp, sample } from "../../kit/maths";
import { turned } from "../../kit/outlines";
import { taper } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { round } from "../../kit/surface";
import type { HeroProps } from "../hero";
import { RisenPuff } from "./parts/risen-puff";
import { RoundBoard } from "./parts/round-board";

const FACING = -22;
const RISE = 118;
const BAKED_PIECE = turned(rolledRectangle(180, 112), FACING);

export default function PateFeuilletee({ palette }: HeroProps): VNode {
  const folded = tourSimple.draw({
    layers: [colourLayer("pâte crue")],
    place: "planche",
    room: round(400),
    palette,
  });
  const scores = sample(5, (share) => {
    const x = lerp(-120, 120, share);
    return taper(
      projectAll(
        turned(
          [
            [x + 34, -84],
            [x + 6, 0],
            [x - 34, 84],
          ],
          FACING,
        ),
        RISE,
      ),
      7,
    );
  });
  return (
    <g>
      <RoundBoard at={[540, 468]} radius={505} wood="#86593a" />
      <FlourDust at={[650, 480]} radius={330} opacity={0.7} />
      <At at={[680, 400]}>{folded.art}</At>
      <At at={[345, 566]} scale={1.05}>
        <RisenPuff outline={BAKED_PIECE} height={RISE} ripple={3} />
        <path d={scores.join("")} fill={browning(0.14)} />
      </At>
      <Flakes at={[650, 630]} radius={90} />
    </g>
  );
}
