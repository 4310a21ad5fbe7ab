import type { VNode } from "preact";
import { ChouxRing } from "../../forms/choux/paste-cord";
import {
  backOf,
  LID_LEVEL,
  LID_THICKNESS,
  Volutes,
  WHEEL_RADIUS,
  WheelBase,
  WheelShadow,
} from "../../forms/choux/wheel";
import { At } from "../../kit/at";
import { Plate } from "../../kit/plate";
import { scatterOn } from "../../kit/surface";
import { within } from "../../toppings/laying";
import { AlmondFlake } from "../../toppings/nuts/almond";
import sucreGlace from "../../toppings/sweets/sucre-glace";
import { LooseHazelnuts } from "../parts/loose-nuts";

const CRUST = "#d68f40";
const MOUSSELINE = "#dfbb88";
const BACK = backOf(LID_LEVEL);

export default function ParisBrest(): VNode {
  return (
    <g>
      <Plate at={[535, 520]} radius={450} />
      <At at={[535, 524]} scale={1.12}>
        <WheelShadow />
        <WheelBase colour={CRUST} />
        <Volutes colour={MOUSSELINE} />
        <ChouxRing
          at={[0, -LID_LEVEL]}
          colour={CRUST}
          radius={WHEEL_RADIUS}
          thickness={LID_THICKNESS}
        />
        {scatterOn(within(BACK, 12), 64, "almonds", 0.25).map(({ at }, index) => (
          <AlmondFlake at={at} shape={index % 11} toasted scale={0.76} />
        ))}
        <sucreGlace.Over surface={BACK} progress={0.8} variant={0} />
      </At>
      <LooseHazelnuts at={[130, 690]} scale={1.1} />
    </g>
  );
}
