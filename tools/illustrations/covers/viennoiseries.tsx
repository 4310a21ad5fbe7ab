import type { VNode } from "preact";
import { DEEP_GOLDEN } from "../forms/viennoiseries/bake";
import { BriocheATete } from "../forms/viennoiseries/brioches-a-tete";
import { Croissant } from "../forms/viennoiseries/croissant";
import { Flakes } from "../forms/viennoiseries/flakes";
import { PainAuChocolat } from "../forms/viennoiseries/pains-au-chocolat";
import { Board } from "../kit/boards";

export default function Viennoiseries(): VNode {
  return (
    <g>
      <Board at={[540, 500]} halfWidth={490} halfDepth={370} />
      <BriocheATete at={[270, 440]} bake={DEEP_GOLDEN} />
      <PainAuChocolat at={[750, 375]} scale={0.88} bake={DEEP_GOLDEN} />
      <Croissant at={[510, 625]} scale={0.9} facing={4} bake={DEEP_GOLDEN} />
      <Flakes at={[920, 590]} radius={70} />
    </g>
  );
}
