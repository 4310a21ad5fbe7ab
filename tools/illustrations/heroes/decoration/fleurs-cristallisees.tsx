import type { VNode } from "preact";
import { SugarVeil } from "../../forms/cakes/sugar-veil";
import { LyingPansy } from "../../forms/decorations/pansy";
import type { Placement } from "../../kit/at";
import { lighten } from "../../kit/colour";
import type { HeroProps } from "../hero";
import { EnamelPlate } from "../parts/enamel-plate";

const FLOWERS: Placement[] = [
  { at: [540, 335], scale: 1.15 },
  { at: [315, 400], scale: 1.25 },
  { at: [760, 410], scale: 1.25 },
  { at: [320, 570], scale: 1.15 },
  { at: [740, 580], scale: 1.15 },
  { at: [530, 505], scale: 1.7 },
];

export default function FleursCristallisees({ palette }: HeroProps): VNode {
  return (
    <g>
      <EnamelPlate at={[535, 480]} radius={465} colour={lighten(palette.enamel, 0.45)} />
      <SugarVeil at={[535, 475]} rx={410} ry={200} thickness={0.9} />
      {FLOWERS.map((placement, variant) => (
        <LyingPansy {...placement} variant={variant} />
      ))}
      <LyingPansy at={[130, 660]} variant={2} scale={0.8} />
    </g>
  );
}
