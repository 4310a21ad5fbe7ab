import type { VNode } from "preact";
import type { BiscuitProps } from "../../forms/petits-fours/biscuit";
import { AlmondTuile } from "../../forms/petits-fours/tuiles";
import type { Placement } from "../../kit/at";
import type { HeroProps } from "../hero";
import { EnamelPlate } from "../parts/enamel-plate";
import { LooseAlmonds } from "../parts/loose-nuts";

const ROOF: (BiscuitProps & Placement)[] = [
  { at: [450, 365], facing: -104 },
  { at: [735, 390], facing: -70 },
  { at: [275, 520], facing: -108 },
  { at: [810, 540], facing: -72 },
  { at: [535, 605], facing: -76 },
];

export default function TuilesAuxAmandes({ palette }: HeroProps): VNode {
  return (
    <g>
      <EnamelPlate at={[545, 480]} radius={475} colour={palette.enamel} />
      {ROOF.map((lying, variant) => (
        <AlmondTuile {...lying} rise={-3} scale={1.8} variant={variant} />
      ))}
      <LooseAlmonds at={[150, 690]} scale={1.15} />
    </g>
  );
}
