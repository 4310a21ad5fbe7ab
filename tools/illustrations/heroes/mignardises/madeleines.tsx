import type { VNode } from "preact";
import { Madeleine, MadeleineShell } from "../../forms/petits-fours/madeleines";
import citron from "../../ingredients/fruit/citron";
import { Plate } from "../../kit/plate";
import type { HeroProps } from "../hero";

export default function Madeleines({ palette }: HeroProps): VNode {
  return (
    <g>
      <Plate at={[550, 470]} radius={460} />
      <Madeleine at={[440, 330]} facing={190} tip={4} scale={1.6} />
      <Madeleine at={[760, 410]} facing={-16} tip={-4} scale={1.6} />
      <MadeleineShell at={[305, 470]} facing={-132} rise={22} scale={1.6} />
      <MadeleineShell at={[540, 495]} facing={-80} rise={27} scale={1.65} />
      <Madeleine at={[765, 590]} facing={-24} tip={-8} scale={1.6} />
      <citron.Portion palette={palette} at={[175, 690]} />
    </g>
  );
}
