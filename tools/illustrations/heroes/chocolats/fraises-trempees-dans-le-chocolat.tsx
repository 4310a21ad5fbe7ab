import type { VNode } from "preact";
import { DippedStrawberry } from "../../forms/sweets/dipped-fruit";
import { Wrapper } from "../../ingredients/containers/wrapper";
import type { Placement } from "../../kit/at";
import { STRAWBERRY_SHAPES } from "../../toppings/fruit/strawberry";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";
import { EnamelPlate } from "../parts/enamel-plate";

const BERRIES: Placement[] = [
  { at: [420, 410], turn: -4 },
  { at: [720, 420], turn: 4 },
  { at: [280, 570], turn: -6 },
  { at: [790, 585], mirror: true },
  { at: [520, 645], turn: 2 },
];

export default function FraisesTrempees({ palette }: HeroProps): VNode {
  return (
    <g>
      <EnamelPlate at={[540, 510]} radius={475} colour={palette.enamel} />
      <Wrapper at={[540, 500]} halfWidth={172} halfDepth={160} facing={-14} scale={2} />
      {BERRIES.map((berry, index) => (
        <DippedStrawberry
          {...berry}
          colour={COLOURS["chocolat noir"]}
          shape={index % STRAWBERRY_SHAPES}
          scale={2.1}
        />
      ))}
    </g>
  );
}
