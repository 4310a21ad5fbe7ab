import type { VNode } from "preact";
import { DEEP_GOLDEN } from "../../forms/viennoiseries/bake";
import { Kouglof } from "../../forms/viennoiseries/kouglof";
import { Shadow } from "../../kit/light";
import { Plate } from "../../kit/plate";
import { Almond } from "../../toppings/nuts/almond";

export default function KouglofHero(): VNode {
  return (
    <g>
      <Plate at={[535, 545]} radius={410} />
      <Kouglof at={[535, 540]} bake={DEEP_GOLDEN} almonds dusted />
      <Shadow at={[150, 690]} rx={70} ry={18} opacity={0.25} />
      <Almond at={[120, 672]} turn={-20} shape={0} />
      <Almond at={[188, 692]} turn={14} shape={1} />
    </g>
  );
}
