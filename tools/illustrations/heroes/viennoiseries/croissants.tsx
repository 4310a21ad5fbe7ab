import type { VNode } from "preact";
import { DEEP_GOLDEN } from "../../forms/viennoiseries/bake";
import { Croissant, HalfCroissant } from "../../forms/viennoiseries/croissant";
import { Flakes } from "../../forms/viennoiseries/flakes";
import { Plate } from "../../kit/plate";

export default function Croissants(): VNode {
  return (
    <g>
      <Plate at={[535, 500]} radius={470} />
      <Croissant at={[525, 428]} facing={-9} bake={DEEP_GOLDEN} />
      <Flakes at={[340, 590]} radius={100} />
      <HalfCroissant at={[620, 662]} scale={0.72} bake={DEEP_GOLDEN} />
    </g>
  );
}
