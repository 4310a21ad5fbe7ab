import type { VNode } from "preact";
import { DEEP_GOLDEN } from "../../forms/viennoiseries/bake";
import { Scrolls } from "../../forms/viennoiseries/brioche-feuilletee";
import { LoafShadow, TIN_FOOTPRINT } from "../../forms/viennoiseries/loaf-tin";
import { TinLoaf } from "../../forms/viennoiseries/tin-loaf";
import { At } from "../../kit/at";
import type { HeroProps } from "../hero";
import { Platter } from "../parts/platter";

export default function BriocheFeuilletee({ palette }: HeroProps): VNode {
  return (
    <g>
      <Platter
        at={[535, 495]}
        halfWidth={460}
        halfDepth={270}
        facing={TIN_FOOTPRINT.turn}
        colour={palette.enamel}
      />
      <At at={[535, 510]} scale={1.06}>
        <LoafShadow />
        <TinLoaf Top={Scrolls} bake={DEEP_GOLDEN} />
      </At>
    </g>
  );
}
