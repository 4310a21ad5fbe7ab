import type { VNode } from "preact";
import { GOLDEN } from "../../forms/viennoiseries/bake";
import { Bugne } from "../../forms/viennoiseries/bugnes";
import { At } from "../../kit/at";
import { BreadBasket } from "./bread-basket";

const BUGNE = { bake: GOLDEN, dusted: true };

export default function Bugnes(): VNode {
  return (
    <g>
      <At at={[535, 535]}>
        <BreadBasket>
          <Bugne {...BUGNE} at={[-135, -200]} facing={-22} />
          <Bugne {...BUGNE} at={[175, -172]} facing={30} />
          <Bugne {...BUGNE} at={[-50, -18]} facing={5} scale={1.2} />
        </BreadBasket>
      </At>
    </g>
  );
}
