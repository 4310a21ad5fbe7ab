import type { VNode } from "preact";
import { Resting } from "../../forms/macarons/resting";
import { VanillaFlower, VanillaPod } from "../../toppings/vanilla";
import type { HeroProps } from "../hero";
import { EnamelPlate } from "../parts/enamel-plate";
import { FLAVOURS } from "./parts/flavours";

const MACARON = { flavour: { ...FLAVOURS.vanilla, thickness: 62 }, scale: 1.5 };

export default function MacaronsGlaces({ palette }: HeroProps): VNode {
  return (
    <g>
      <EnamelPlate at={[545, 516]} radius={425} colour={palette.enamel} />
      <Resting {...MACARON} at={[410, 522]} tilt={0.36} />
      <Resting {...MACARON} at={[420, 330]} tilt={0.36} lean={2} />
      <Resting {...MACARON} at={[716, 612]} cut={14} />
      <VanillaPod at={[290, 668]} turn={13} mirror />
      <VanillaPod at={[280, 686]} turn={4} mirror />
      <VanillaFlower at={[176, 630]} />
    </g>
  );
}
