import type { VNode } from "preact";
import { CatsTongue } from "../../forms/petits-fours/langues";
import { add, type Point } from "../../kit/maths";
import { onEllipse } from "../../kit/projection";
import type { HeroProps } from "../hero";
import { EnamelPlate } from "../parts/enamel-plate";

const FAN_CENTRE: Point = [540, 610];

export default function LanguesDeChat({ palette }: HeroProps): VNode {
  return (
    <g>
      <EnamelPlate at={[540, 460]} radius={465} colour={palette.enamel} />
      {[-152, -28, -128, -52, -103, -78].map((facing, variant) => (
        <CatsTongue
          at={add(onEllipse(255, facing, FAN_CENTRE), [0, -95])}
          facing={facing}
          rise={14}
          scale={1.65}
          variant={variant}
        />
      ))}
      <CatsTongue at={[510, 590]} facing={8} tip={12} scale={1.75} />
      <CatsTongue at={[600, 570]} facing={-20} tip={18} scale={1.75} variant={1} />
    </g>
  );
}
