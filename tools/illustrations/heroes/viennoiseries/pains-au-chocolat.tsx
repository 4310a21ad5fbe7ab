import type { VNode } from "preact";
import { DEEP_GOLDEN } from "../../forms/viennoiseries/bake";
import { Flakes } from "../../forms/viennoiseries/flakes";
import { PainAuChocolat } from "../../forms/viennoiseries/pains-au-chocolat";
import { Plate } from "../../kit/plate";

export default function PainsAuChocolat(): VNode {
  return (
    <g>
      <Plate at={[535, 480]} radius={475} />
      <PainAuChocolat at={[400, 385]} scale={0.95} bake={DEEP_GOLDEN} />
      <PainAuChocolat at={[655, 530]} scale={1.02} bake={DEEP_GOLDEN} />
      <Flakes at={[275, 560]} radius={85} />
    </g>
  );
}
