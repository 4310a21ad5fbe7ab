import type { VNode } from "preact";
import { GOLDEN } from "../../forms/viennoiseries/bake";
import { Bugne } from "../../forms/viennoiseries/bugnes";
import { At } from "../../kit/at";
import type { HeroProps } from "../hero";
import { BreadBasket } from "./parts/bread-basket";

const BUGNE = { bake: GOLDEN, dusted: true };

export default function Bugnes({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[535, 528]} scale={1.05}>
        <BreadBasket napkin={palette.enamel}>
          <Bugne {...BUGNE} at={[-150, -190]} facing={-24} scale={0.95} />
          <Bugne {...BUGNE} at={[200, -150]} facing={38} scale={0.92} />
          <Bugne {...BUGNE} at={[-40, 6]} facing={0} scale={1.1} />
        </BreadBasket>
      </At>
    </g>
  );
}
