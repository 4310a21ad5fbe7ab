import type { VNode } from "preact";
import { LaceTuile } from "../../forms/petits-fours/tuiles";
import orange from "../../ingredients/fruit/orange";
import { Plate } from "../../kit/plate";
import type { HeroProps } from "../hero";

export default function TuilesDentelle({ palette }: HeroProps): VNode {
  return (
    <g>
      <Plate at={[555, 480]} radius={450} />
      <LaceTuile at={[350, 430]} facing={-108} rise={-1} scale={2.05} variant={1} />
      <LaceTuile at={[760, 440]} facing={-70} rise={-1} scale={2.05} variant={2} />
      <LaceTuile at={[560, 595]} facing={-76} rise={-1} scale={2.2} />
      <orange.Portion palette={palette} at={[185, 680]} scale={1.1} />
    </g>
  );
}
