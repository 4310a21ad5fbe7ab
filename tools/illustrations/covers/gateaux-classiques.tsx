import type { VNode } from "preact";
import { ForetNoireCake } from "../heroes/gateaux-classiques/foret-noire";
import { FraisierCake } from "../heroes/gateaux-classiques/fraisier";
import { MillefeuillePortion } from "../heroes/gateaux-classiques/millefeuille";
import type { HeroProps } from "../heroes/hero";
import { At } from "../kit/at";
import { CakeStand, Plate } from "../kit/plate";

export default function GateauxClassiquesCover({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[540, 340]} scale={0.58}>
        <CakeStand radius={410} colour={palette.enamel} />
        <FraisierCake />
      </At>
      <At at={[268, 580]} scale={0.53}>
        <Plate radius={430} />
        <ForetNoireCake />
      </At>
      <At at={[812, 585]} scale={0.66}>
        <Plate radius={345} />
        <MillefeuillePortion />
      </At>
    </g>
  );
}
