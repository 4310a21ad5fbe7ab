import type { VNode } from "preact";
import { SugarVeil } from "../../forms/cakes/sugar-veil";
import { CrumpledVeils } from "../../forms/tarts/crumpled-veils";
import { PuffPastry } from "../../forms/tarts/puff-pastry";
import { GOLDEN } from "../../forms/viennoiseries/bake";
import { Flakes } from "../../forms/viennoiseries/flakes";
import pomme from "../../ingredients/fruit/pomme";
import { At } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { circle } from "../../kit/outlines";
import { wobble } from "../../kit/paths";
import { round } from "../../kit/surface";
import type { HeroProps } from "../hero";
import { RoundBoard } from "./parts/round-board";

export default function CroustadeGasconne({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[560, 478]} scale={1.1}>
        <RoundBoard radius={395} wood="#8f6240" />
        <Shadow rx={320} opacity={0.55} />
        <PuffPastry outline={wobble(circle(322, 40), 6)} height={56} bake={GOLDEN} />
        <CrumpledVeils surface={round(316, { at: [0, -56] })} baked />
        <SugarVeil at={[-10, -140]} rx={260} ry={115} thickness={0.15} />
        <Flakes at={[130, 176]} radius={70} />
      </At>
      <pomme.Portion at={[150, 676]} palette={palette} scale={1.05} />
    </g>
  );
}
