import type { VNode } from "preact";
import { Block } from "../../forms/sweets/block";
import { FruitLeaf } from "../../ingredients/fruit/leaf";
import { At, stamp } from "../../kit/at";
import { LIGHT } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import { ORIGIN, type Point, times } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { linear } from "../../kit/paint";
import { dot, line } from "../../kit/paths";
import { evenly } from "../../kit/shading";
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

/** Five waxy petals around a crown of stamens. */
const OrangeBlossom = stamp(() => {
  const stamens = circle(15, 13);
  return (
    <g>
      <Shadow at={[2, 14]} rx={48} ry={30} opacity={0.25} />
      {times(5, (index) => (
        <At turn={index * 72 - 10}>
          <path
            d="M0-6C20-22 52-17 62 0 52 17 20 22 0 6Z"
            fill={linear(evenly("#e6dfb8", "#fffdf6", "#ffffff"))}
          />
          <path d="M16 0Q34-3 52 0 34 1 16 0Z" fill="#e2dac4" />
        </At>
      ))}
      <path
        d={stamens.map((tip) => line([ORIGIN, tip])).join("")}
        stroke={LIGHT}
        stroke-width={2.4}
      />
      <path d={stamens.map((tip) => dot(tip, 2.8)).join("")} fill="#f0b62e" />
      <path d={dot(ORIGIN, 5)} fill="#b4bb52" />
    </g>
  );
});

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
