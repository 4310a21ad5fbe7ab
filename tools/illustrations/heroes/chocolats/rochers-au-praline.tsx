import type { VNode } from "preact";
import { NuttyRock } from "../../forms/sweets/rocks";
import { At } from "../../kit/at";
import type { Point } from "../../kit/maths";
import { warmed } from "../../kit/paint";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";
import { EnamelPlate } from "../parts/enamel-plate";
import { LooseAlmonds } from "../parts/loose-nuts";
import { CutBall } from "./parts/cut-ball";
import { GOLD_FOIL, PaperCase } from "./parts/paper-case";

const CHOCOLATE = COLOURS["chocolat noir"];
const IN_CASES: Point[] = [
  [540, 390],
  [290, 480],
  [790, 500],
];

export default function RochersAuPraline({ palette }: HeroProps): VNode {
  return (
    <g>
      <EnamelPlate at={[540, 510]} radius={450} colour={palette.enamel} />
      {IN_CASES.map((at, shape) => (
        <At at={at} scale={1.5}>
          <PaperCase colour={GOLD_FOIL}>
            <NuttyRock at={[0, 2]} colour={warmed(CHOCOLATE, 0.06)} shape={shape} />
          </PaperCase>
        </At>
      ))}
      <At at={[530, 665]} scale={1.7}>
        <CutBall shell={CHOCOLATE} thickness={9} filling={COLOURS.praliné} grains={COLOURS.blond}>
          <NuttyRock colour={CHOCOLATE} shape={3} />
        </CutBall>
      </At>
      <LooseAlmonds at={[160, 680]} />
    </g>
  );
}
