import type { VNode } from "preact";
import chocolatBlanc from "../../ingredients/chocolate/chocolat-blanc";
import { At } from "../../kit/at";
import { dim, SHADOW } from "../../kit/colour";
import { Glow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { VanillaFlower, VanillaPod } from "../../toppings/vanilla";
import type { HeroProps } from "../hero";
import { EnamelPlate } from "../parts/enamel-plate";
import { Quenelle } from "./parts/spooned";
import { VanillaSeeds } from "./parts/vanilla-seeds";

const GANACHE = "#fff6de";
const QUENELLES: Point[] = [
  [-110, -70],
  [200, -10],
  [-40, 120],
];

export default function GanacheMonteeALaVanille({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[555, 440]}>
        <EnamelPlate radius={430} colour={dim(palette.enamel, 0.12)} />
        {QUENELLES.map((at) => (
          <At at={at} scale={1.04}>
            <Glow at={[18, 2]} rx={185} ry={62} turn={-10} colour={SHADOW} opacity={0.7} />
            <Quenelle colour={GANACHE} facing={-24} shine={0.35} />
            <VanillaSeeds at={[0, -58]} rx={125} ry={62} turn={-12} />
          </At>
        ))}
        <VanillaPod at={[215, 105]} turn={-24} scale={0.7} />
        <VanillaFlower at={[-275, 50]} scale={0.9} />
      </At>
      <chocolatBlanc.Portion at={[160, 685]} palette={palette} scale={1.15} />
    </g>
  );
}
