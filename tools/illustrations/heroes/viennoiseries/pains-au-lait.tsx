import type { VNode } from "preact";
import { DEEP_GOLDEN } from "../../forms/viennoiseries/bake";
import { MilkRoll } from "../../forms/viennoiseries/pains-au-lait";
import { At } from "../../kit/at";
import { COLOURS } from "../../vocabulary/colours";
import { BreadBasket } from "./parts/bread-basket";

export default function PainsAuLait(): VNode {
  return (
    <g>
      <At at={[535, 535]}>
        <BreadBasket napkin={COLOURS.farine}>
          <MilkRoll at={[-110, -170]} turn={-16} scale={1.05} bake={DEEP_GOLDEN} scored />
          <MilkRoll at={[150, -150]} turn={46} scale={1.05} bake={DEEP_GOLDEN} scored />
          <MilkRoll at={[-50, 0]} turn={8} scale={1.16} bake={DEEP_GOLDEN} scored />
        </BreadBasket>
      </At>
    </g>
  );
}
