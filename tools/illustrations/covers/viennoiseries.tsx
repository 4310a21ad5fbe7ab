import type { VNode } from "preact";
import { DEEP_GOLDEN } from "../forms/viennoiseries/bake";
import { BriocheATete } from "../forms/viennoiseries/brioches-a-tete";
import { Croissant } from "../forms/viennoiseries/croissant";
import { PainAuChocolat } from "../forms/viennoiseries/pains-au-chocolat";
import { Plate } from "../kit/plate";

export default function ViennoiseriesCover(): VNode {
  return (
    <g>
      <Plate at={[540, 485]} radius={495} />
      <BriocheATete at={[300, 440]} scale={0.96} bake={DEEP_GOLDEN} />
      <PainAuChocolat at={[735, 370]} scale={0.84} bake={DEEP_GOLDEN} />
      <Croissant at={[530, 615]} scale={0.86} facing={1} bake={DEEP_GOLDEN} />
    </g>
  );
}
