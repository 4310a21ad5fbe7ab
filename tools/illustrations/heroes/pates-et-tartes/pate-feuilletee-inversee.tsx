import type { VNode } from "preact";
import { FlourDust } from "../../forms/doughs/flour-dust";
import tourDouble from "../../forms/doughs/tour-double";
import { colourLayer } from "../../forms/layers";
import { Flakes } from "../../forms/viennoiseries/flakes";
import { At } from "../../kit/at";
import { browning } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Gloss } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { fluted } from "../../kit/outlines";
import { arc } from "../../kit/projection";
import { round } from "../../kit/surface";
import type { HeroProps } from "../hero";
import { Platter, SLATE } from "../parts/platter";
import { RisenPuff } from "./parts/risen-puff";

const RADIUS = 128;
const SCALLOPED = fluted(RADIUS + 6, 14, 13).filter((_, index) => index % 2 === 0);
/** Rounds baked from the dough, which has risen straight. */
const ROUNDS: { at: Point; height: number }[] = [
  { at: [820, 470], height: 156 },
  { at: [590, 615], height: 144 },
];

export default function PateFeuilleteeInversee({ palette }: HeroProps): VNode {
  const folded = tourDouble.draw({
    layers: [colourLayer("beurre")],
    place: "planche",
    room: round(400),
    palette,
  });
  return (
    <g>
      <Platter at={[540, 462]} halfWidth={480} halfDepth={510} facing={0} colour={SLATE} />
      <FlourDust at={[380, 470]} radius={280} opacity={0.5} />
      <At at={[365, 400]} scale={0.96}>
        {folded.art}
      </At>
      {ROUNDS.map(({ at, height }) => (
        <At at={at}>
          <RisenPuff outline={SCALLOPED} height={height} ripple={0.8} />
          <Disc at={[0, -height]} radius={RADIUS * 0.62} stroke={browning(0.16)} stroke-width={5} />
          <Gloss along={arc(RADIUS * 0.82, 170, 250, [0, -height])} width={4} opacity={0.6} />
        </At>
      ))}
      <Flakes at={[330, 630]} radius={90} />
    </g>
  );
}
