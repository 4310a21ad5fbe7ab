import type { VNode } from "preact";
import { Cigarette } from "../../forms/petits-fours/cigarettes";
import { Glassware } from "../../ingredients/containers/glassware";
import { At, type Placement } from "../../kit/at";
import type { Point } from "../../kit/maths";
import { profileOf } from "../../kit/profile";
import { VanillaFlower } from "../../toppings/vanilla";
import type { HeroProps } from "../hero";
import { Platter } from "../parts/platter";

const TUMBLER = profileOf({ 0: 104, 12: 114, 250: 136 });
const STANDING: Placement[] = [
  { at: [-20, -240], turn: 84 },
  { at: [42, -236], turn: 96 },
  { at: [-76, -208], turn: 79 },
  { at: [88, -204], turn: 102 },
  { at: [-22, -180], turn: 87 },
  { at: [34, -176], turn: 95 },
];
const LYING: Point[] = [
  [350, 530],
  [375, 575],
  [362, 508],
  [520, 625],
];

export default function CigarettesALaVanille({ palette }: HeroProps): VNode {
  return (
    <g>
      <Platter
        at={[540, 570]}
        halfWidth={440}
        halfDepth={240}
        facing={-6}
        colour={palette.enamel}
      />
      <At at={[760, 550]}>
        <Glassware profile={TUMBLER}>
          {STANDING.map((placement, variant) => (
            <Cigarette {...placement} variant={variant} scale={1.55} />
          ))}
        </Glassware>
      </At>
      {LYING.map((at, variant) => (
        <Cigarette at={at} turn={-14} variant={variant} scale={1.75} />
      ))}
      <VanillaFlower at={[170, 690]} />
    </g>
  );
}
