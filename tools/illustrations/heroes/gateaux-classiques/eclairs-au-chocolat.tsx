import type { VNode } from "preact";
import { Eclair } from "../../forms/choux/eclair";
import { Plate } from "../../kit/plate";

const ECLAIR = { colour: "#d99543", icing: "#47220f", scale: 1.45 };

export default function EclairsAuChocolat(): VNode {
  return (
    <g>
      <Plate at={[535, 500]} radius={465} />
      <Eclair {...ECLAIR} at={[484, 384]} facing={-26} />
      <Eclair {...ECLAIR} at={[560, 520]} facing={-26} />
      <Eclair {...ECLAIR} at={[664, 616]} facing={28} cutOn={{ colour: "#7a4526" }} scale={1.32} />
    </g>
  );
}
