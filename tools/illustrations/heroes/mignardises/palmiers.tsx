import type { VNode } from "preact";
import { Palmier } from "../../forms/petits-fours/palmiers";
import { Rack } from "../../kit/boards";

export default function Palmiers(): VNode {
  return (
    <g>
      <Rack at={[540, 460]} halfWidth={450} halfDepth={400} />
      <Palmier at={[330, 370]} facing={-20} tip={8} scale={1.6} variant={1} />
      <Palmier at={[740, 375]} facing={22} tip={8} scale={1.6} variant={2} />
      <Palmier at={[780, 555]} facing={-14} tip={6} scale={1.6} variant={3} />
      <Palmier at={[440, 510]} facing={-6} tip={26} scale={2} />
    </g>
  );
}
