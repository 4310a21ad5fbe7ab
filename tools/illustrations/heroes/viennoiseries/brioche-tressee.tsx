import type { VNode } from "preact";
import { DEEP_GOLDEN } from "../../forms/viennoiseries/bake";
import { Plait } from "../../forms/viennoiseries/tresse";
import { Platter, SLATE } from "./platter";

export default function BriocheTressee(): VNode {
  return (
    <g>
      <Platter at={[535, 450]} halfWidth={455} halfDepth={300} facing={-24} colour={SLATE} />
      <Plait at={[548, 480]} scale={1.04} bake={DEEP_GOLDEN} sugared={1} />
    </g>
  );
}
