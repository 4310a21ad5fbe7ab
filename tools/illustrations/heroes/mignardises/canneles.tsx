import type { VNode } from "preact";
import { Cannele } from "../../forms/petits-fours/canneles";
import { Plate } from "../../kit/plate";

export default function Canneles(): VNode {
  return (
    <g>
      <Plate at={[540, 520]} radius={450} />
      <Cannele at={[535, 430]} scale={1.7} />
      <Cannele at={[285, 545]} scale={1.75} />
      <Cannele at={[795, 540]} scale={1.75} />
      <Cannele at={[540, 670]} scale={1.8} facing={-20} cut />
    </g>
  );
}
