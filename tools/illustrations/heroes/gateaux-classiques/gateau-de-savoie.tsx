import type { VNode } from "preact";
import { type CakeSize, cakeTop } from "../../forms/cakes/round-cake";
import { SugarVeil } from "../../forms/cakes/sugar-veil";
import { At } from "../../kit/at";
import { CakeStand } from "../../kit/plate";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";
import { LooseCrumbs } from "../parts/loose-crumbs";
import { CrustCracks } from "./parts/crust-cracks";
import { CutCake } from "./parts/cut-cake";

const SIZE: CakeSize = { radius: 252, topRadius: 280, height: 185, dome: 40 };
const CRUST = "#e8b868";

export default function GateauDeSavoie({ palette }: HeroProps): VNode {
  return (
    <At at={[535, 445]}>
      <CakeStand radius={350} colour={palette.enamel} />
      <CutCake size={SIZE} colour={CRUST} texture="crust" crumb="#fff0b6" gap={[42, 114]}>
        <SugarVeil at={[-6, -SIZE.height - 6]} rx={275} ry={134} thickness={0.95} />
        <CrustCracks top={cakeTop(SIZE)} reach={0.88} width={4} colour={COLOURS.biscuit} />
      </CutCake>
      <LooseCrumbs at={[50, 110]} colour={COLOURS.biscuit} scale={0.8} />
    </At>
  );
}
