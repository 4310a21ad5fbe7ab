import type { VNode } from "preact";
import { GOLDEN } from "../../forms/viennoiseries/bake";
import { FlatLoaf } from "../../forms/viennoiseries/pompe";
import orange from "../../ingredients/fruit/orange";
import { At } from "../../kit/at";
import { Plate } from "../../kit/plate";
import type { HeroProps } from "../hero";

export default function PompeALHuile({ palette }: HeroProps): VNode {
  return (
    <g>
      <Plate at={[545, 440]} radius={480} />
      <At at={[545, 440]} scale={1.08}>
        <FlatLoaf bake={GOLDEN} slit />
      </At>
      <orange.Portion at={[150, 680]} scale={1.05} palette={palette} />
    </g>
  );
}
