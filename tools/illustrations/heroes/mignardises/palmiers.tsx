import type { VNode } from "preact";
import { Palmier } from "../../forms/petits-fours/palmiers";
import { Rack } from "../../kit/boards";

export default function Palmiers(): VNode {
  return (
    <g>
      <Rack at={[540, 460]} halfWidth={450} halfDepth={450} />
      <Palmier at={[300, 335]} facing={-14} tip={6} scale={1.45} variant={1} />
      <Palmier at={[750, 345]} facing={18} tip={8} scale={1.5} variant={2} />
      <Palmier at={[795, 570]} facing={-14} tip={8} scale={1.5} variant={3} />
      <Palmier at={[405, 540]} facing={-6} tip={20} scale={1.85} />
    </g>
  );
}
