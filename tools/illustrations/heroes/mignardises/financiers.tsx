import type { VNode } from "preact";
import { Financier } from "../../forms/petits-fours/lingots";
import type { HeroProps } from "../hero";
import { LooseAlmonds } from "../parts/loose-nuts";
import { Platter } from "../parts/platter";

export default function Financiers({ palette }: HeroProps): VNode {
  return (
    <g>
      <Platter
        at={[545, 480]}
        halfWidth={430}
        halfDepth={350}
        facing={-10}
        colour={palette.enamel}
      />
      <Financier at={[590, 410]} facing={28} scale={1.8} variant={1} />
      <Financier at={[400, 490]} facing={28} scale={1.8} variant={1} />
      <Financier at={[490, 365]} facing={-30} tip={6} scale={1.8} variant={2} />
      <Financier at={[770, 535]} facing={-42} scale={1.7} variant={3} />
      <Financier at={[520, 635]} facing={22} scale={1.8} cut />
      <LooseAlmonds at={[170, 680]} scale={1.2} />
    </g>
  );
}
