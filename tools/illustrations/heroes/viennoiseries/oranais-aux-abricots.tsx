import type { VNode } from "preact";
import { DEEP_GOLDEN, glazed } from "../../forms/viennoiseries/bake";
import { Oranais } from "../../forms/viennoiseries/oranais";
import abricot from "../../ingredients/fruit/abricot";
import { Plate } from "../../kit/plate";
import type { HeroProps } from "../hero";

export default function OranaisAuxAbricots({ palette }: HeroProps): VNode {
  return (
    <g>
      <Plate at={[545, 470]} radius={460} />
      <Oranais at={[545, 470]} scale={1.3} bake={glazed(DEEP_GOLDEN)} />
      <abricot.Portion at={[150, 672]} scale={1.1} palette={palette} />
    </g>
  );
}
