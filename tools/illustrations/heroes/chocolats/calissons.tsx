import type { VNode } from "preact";
import { Calisson } from "../../forms/sweets/calisson";
import { backToFront, type Point, times } from "../../kit/maths";
import { onEllipse } from "../../kit/projection";
import type { HeroProps } from "../hero";
import { EnamelPlate } from "../parts/enamel-plate";
import { LooseAlmonds } from "../parts/loose-nuts";

const CENTRE: Point = [540, 450];
const PETALS = 9;

export default function Calissons({ palette }: HeroProps): VNode {
  const petals = times(PETALS, (index) => {
    const facing = 20 + (index * 360) / PETALS;
    return { facing, at: onEllipse(262, facing, CENTRE) };
  });
  return (
    <g>
      <EnamelPlate at={CENTRE} radius={470} colour={palette.enamel} />
      {backToFront(petals).map((petal) => (
        <Calisson {...petal} iced scale={1.42} />
      ))}
      <LooseAlmonds at={[160, 675]} scale={1.1} />
    </g>
  );
}
