import type { VNode } from "preact";
import { CremeBruleeDish } from "../heroes/cremes/creme-brulee";
import { ChantillyCup } from "../heroes/cremes/creme-chantilly";
import { CremeRenverseePlate } from "../heroes/cremes/creme-renversee-au-caramel";
import { RaspberryMousse } from "../heroes/cremes/mousse-a-la-framboise";
import type { HeroProps } from "../heroes/hero";
import { At } from "../kit/at";

export default function CremesCover({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[400, 350]} scale={0.72}>
        <CremeRenverseePlate />
      </At>
      <At at={[850, 470]} scale={0.64}>
        <ChantillyCup />
      </At>
      <RaspberryMousse at={[200, 665]} scale={1.6} />
      <At at={[600, 625]} scale={0.62}>
        <CremeBruleeDish colour={palette.enamel} />
      </At>
    </g>
  );
}
