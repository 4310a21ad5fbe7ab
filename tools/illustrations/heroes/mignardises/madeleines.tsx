import type { VNode } from "preact";
import { Madeleine, MadeleineShell } from "../../forms/petits-fours/madeleines";
import citron from "../../ingredients/fruit/citron";
import { Plate } from "../../kit/plate";
import type { HeroProps } from "../hero";

export default function Madeleines({ palette }: HeroProps): VNode {
  return (
    <g>
      <Plate at={[550, 470]} radius={460} />
      <Madeleine at={[450, 345]} facing={190} tip={-10} scale={1.6} />
      <Madeleine at={[760, 410]} facing={-16} tip={10} scale={1.6} />
      <MadeleineShell at={[315, 450]} facing={-128} rise={30} scale={1.6} />
      <MadeleineShell at={[545, 465]} facing={-78} rise={34} scale={1.65} />
      <Madeleine at={[750, 575]} facing={-24} tip={8} scale={1.6} />
      <citron.Portion palette={palette} at={[175, 690]} />
    </g>
  );
}
