import type { VNode } from "preact";
import type { HeroProps } from "../heroes/hero";
import { ChocolateTart } from "../heroes/pates-et-tartes/tarte-au-chocolat";
import { LemonTart } from "../heroes/pates-et-tartes/tarte-au-citron-meringuee";
import { StrawberryTart } from "../heroes/pates-et-tartes/tarte-aux-fraises";
import { At } from "../kit/at";
import { CakeStand, Plate } from "../kit/plate";

export default function PatesEtTartesCover({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[540, 300]} scale={0.72}>
        <CakeStand radius={385} colour={palette.enamel} />
        <StrawberryTart />
      </At>
      <At at={[272, 590]} scale={0.64}>
        <Plate radius={395} />
        <LemonTart />
      </At>
      <At at={[808, 590]} scale={0.64}>
        <Plate radius={395} />
        <ChocolateTart />
      </At>
    </g>
  );
}
