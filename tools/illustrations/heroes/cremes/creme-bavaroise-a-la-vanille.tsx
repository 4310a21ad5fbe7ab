import type { VNode } from "preact";
import { Glass } from "../../forms/dishes/glass";
import { CreamStratum } from "../../forms/dishes/stratum";
import { type Placement, stamp } from "../../kit/at";
import { Gloss } from "../../kit/light";
import { profileOf } from "../../kit/profile";
import { arc } from "../../kit/projection";
import { VanillaFlower, VanillaPod } from "../../toppings/vanilla";
import type { HeroProps } from "../hero";
import { EnamelPlate } from "../parts/enamel-plate";
import { VanillaSeeds } from "./parts/vanilla-seeds";

const BAVAROISE = "#f9e9bc";
const GOBLET = profileOf({ 0: 50, 4: 47, 9: 9, 30: 6, 52: 8, 60: 44, 92: 68, 130: 70, 158: 66 });
const LEVEL = 142;
const GOBLETS: Placement[] = [
  { at: [255, 505], scale: 1.9 },
  { at: [800, 505], scale: 1.9 },
  { at: [525, 650], scale: 2.4 },
];

const Goblet = stamp(() => (
  <Glass profile={GOBLET}>
    <CreamStratum profile={GOBLET} from={60} to={LEVEL} colour={BAVAROISE} />
    <VanillaSeeds at={[0, -108]} rx={130} ry={125} scale={0.48} />
    <Gloss along={arc(52, 190, 260, [0, -LEVEL])} width={2} />
  </Glass>
));

export default function CremeBavaroiseALaVanille({ palette }: HeroProps): VNode {
  return (
    <g>
      <EnamelPlate at={[530, 530]} radius={440} colour={palette.thread} />
      {GOBLETS.map((placement) => (
        <Goblet {...placement} />
      ))}
      <VanillaPod at={[270, 625]} turn={20} mirror scale={0.8} />
      <VanillaPod at={[262, 640]} turn={10} mirror scale={0.8} />
      <VanillaFlower at={[230, 598]} />
    </g>
  );
}
