import type { VNode } from "preact";
import { DEEP_GOLDEN } from "../../forms/viennoiseries/bake";
import { BriocheATete } from "../../forms/viennoiseries/brioches-a-tete";
import { Rack } from "../../kit/boards";

export default function BriochesATete(): VNode {
  return (
    <g>
      <Rack at={[535, 515]} halfWidth={460} halfDepth={380} />
      <BriocheATete at={[272, 460]} bake={DEEP_GOLDEN} inTin />
      <BriocheATete at={[790, 480]} bake={DEEP_GOLDEN} />
      <BriocheATete at={[520, 610]} scale={1.27} bake={DEEP_GOLDEN} />
    </g>
  );
}
