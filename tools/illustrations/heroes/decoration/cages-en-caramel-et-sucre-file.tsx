import type { VNode } from "preact";
import { type CakeSize, RoundCake } from "../../forms/cakes/round-cake";
import { CaramelCage } from "../../forms/decorations/caramel-cage";
import { SugarNest } from "../../forms/decorations/sugar-nest";
import { At } from "../../kit/at";
import { Shadow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { COLOURS } from "../../vocabulary/colours";
import { EnamelPlate } from "../parts/enamel-plate";
import { LooseRaspberry } from "../parts/loose-fruit";

const CARAMEL = "#e8a53a";
const MIDNIGHT = "#35465c";
const DESSERT: CakeSize = { radius: 150, topRadius: 136, height: 92, dome: 0 };
const BERRIES: Point[] = [
  [0, -108],
  [-46, -76],
  [44, -72],
];

export default function CagesEnCaramel(): VNode {
  return (
    <g>
      <EnamelPlate at={[530, 510]} radius={460} colour={MIDNIGHT} />
      <At at={[610, 482]}>
        <CaramelCage radius={292} colour={CARAMEL}>
          <Shadow rx={DESSERT.radius} />
          <RoundCake size={DESSERT} colour={COLOURS.lait} />
          {BERRIES.map((at, shape) => (
            <LooseRaspberry at={at} shape={shape} scale={1.25} />
          ))}
        </CaramelCage>
      </At>
      <SugarNest at={[290, 612]} colour={CARAMEL} scale={0.76} />
    </g>
  );
}
