import type { VNode } from "preact";
import { DEEP_GOLDEN } from "../../forms/viennoiseries/bake";
import { Plait } from "../../forms/viennoiseries/tresse";
import { Platter, SLATE } from "../parts/platter";

export default function BriocheTressee(): VNode {
  return (
    <g>
      <Platter at={[530, 460]} halfWidth={450} halfDepth={330} facing={-24} colour={SLATE} />
      <Plait at={[552, 500]} bake={DEEP_GOLDEN} sugared={1} />
    </g>
  );
}
