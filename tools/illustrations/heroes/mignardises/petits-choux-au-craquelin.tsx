import type { VNode } from "preact";
import { CROWN, HalfPuff, Puff } from "../../forms/choux/puff";
import { At } from "../../kit/at";
import type { Point } from "../../kit/maths";
import sucreGlace from "../../toppings/sweets/sucre-glace";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";
import { EnamelPlate } from "../parts/enamel-plate";

const CHOUX: Point[] = [
  [416, 390],
  [690, 400],
  [270, 556],
  [806, 566],
];
const DIPLOMATE = { colour: "#fbedc2", seeds: COLOURS["café noir"] };

export default function PetitsChouxAuCraquelin({ palette }: HeroProps): VNode {
  return (
    <g>
      <EnamelPlate at={[535, 510]} radius={445} colour={palette.enamel} />
      {CHOUX.map((at, variant) => (
        <At at={at} scale={1.32}>
          <Puff variant={variant} craquelin />
          <sucreGlace.Over surface={{ ...CROWN, scale: 0.7 }} progress={0.8} variant={variant} />
        </At>
      ))}
      <HalfPuff at={[540, 640]} variant={0} scale={1.45} craquelin cream={DIPLOMATE} />
    </g>
  );
}
