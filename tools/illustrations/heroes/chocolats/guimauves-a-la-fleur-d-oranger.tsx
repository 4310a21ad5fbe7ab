import type { VNode } from "preact";
import { Block } from "../../forms/sweets/block";
import { FruitLeaf } from "../../ingredients/fruit/leaf";
import { OrangeBlossom } from "../../ingredients/fruit/orange-blossom";
import type { Point } from "../../kit/maths";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";
import { EnamelPlate } from "../parts/enamel-plate";

const CUBES: { at: Point; facing: number }[] = [
  { at: [560, 440], facing: 40 },
  { at: [330, 510], facing: 30 },
  { at: [780, 515], facing: 58 },
  { at: [450, 385], facing: 56 },
  { at: [670, 385], facing: 28 },
  { at: [555, 620], facing: 38 },
  { at: [560, 295], facing: 44 },
];

export default function Guimauves({ palette }: HeroProps): VNode {
  return (
    <g>
      <EnamelPlate at={[550, 520]} radius={440} colour={palette.enamel} />
      {CUBES.map((cube) => (
        <Block {...cube} colour={COLOURS.blanc} finish="powdered" height={104} scale={1.25} />
      ))}
      <FruitLeaf at={[190, 650]} turn={-150} scale={1.7} />
      <FruitLeaf at={[220, 670]} turn={10} scale={1.9} />
      <OrangeBlossom at={[165, 655]} scale={1.1} />
      <OrangeBlossom at={[265, 680]} turn={30} scale={0.8} />
    </g>
  );
}
