import type { VNode } from "preact";
import { DEEP_GOLDEN, glazed } from "../../forms/viennoiseries/bake";
import { Chausson } from "../../forms/viennoiseries/chaussons";
import { Flakes } from "../../forms/viennoiseries/flakes";
import pomme from "../../ingredients/fruit/pomme";
import { Plate } from "../../kit/plate";
import type { HeroProps } from "../hero";

export default function ChaussonsAuxPommes({ palette }: HeroProps): VNode {
  return (
    <g>
      <pomme.Portion at={[260, 315]} scale={1.5} palette={palette} />
      <Plate at={[545, 495]} radius={450} />
      <Chausson at={[560, 495]} scale={1.26} facing={-22} bake={glazed(DEEP_GOLDEN)} scored />
      <Flakes at={[240, 590]} radius={60} />
    </g>
  );
}
