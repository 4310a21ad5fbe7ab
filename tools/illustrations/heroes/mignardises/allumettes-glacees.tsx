import type { VNode } from "preact";
import type { BiscuitProps } from "../../forms/petits-fours/biscuit";
import { At, type Placement, stamp } from "../../kit/at";
import { OnTop } from "../../kit/attitude";
import { browning } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { along, sample, times } from "../../kit/maths";
import { rectangle, turned } from "../../kit/outlines";
import { taper } from "../../kit/paths";
import { Prism } from "../../kit/prism";
import { project } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { Shadowed } from "../../kit/shadowed";
import type { Wall } from "../../kit/walls";
import type { HeroProps } from "../hero";
import { EnamelPlate } from "../parts/enamel-plate";
import { LooseCrumbs } from "../parts/loose-crumbs";

const HALF_LENGTH = 112;
const HALF_WIDTH = 36;
const HEIGHT = 50;
const LEAVES = 7;
const ICING = "#f6e6c4";

function Leaves({ wall }: { wall: Wall }): VNode {
  const random = seeded(Math.round(wall.length));
  const gaps = times(LEAVES * 3, (index) => {
    const height = (((index % LEAVES) + 0.7) * HEIGHT) / LEAVES;
    const start = Math.floor(index / LEAVES) * 0.33 + random.around(0.12) - 0.06;
    const spine = sample(6, (share) =>
      project(along(wall.points, start + share * 0.46), height + random.around(1.5)),
    );
    return taper(spine, random.between(0.8, 4));
  }).join("");
  return (
    <g>
      <path d={gaps} transform="translate(0 -1.6)" fill={browning(0.03)} />
      <path d={gaps} fill={browning(0.7)} fill-opacity={0.85} />
    </g>
  );
}

function Crazing({ variant }: { variant: number }): VNode {
  const random = seeded(variant);
  const cracks = times(3, (index) => {
    const [x, slant] = [index * 66 - 66 + random.around(22), random.around(24)];
    return taper(
      sample(6, (share) => [x + slant * share + random.around(3), HALF_WIDTH - share * 56]),
      1.5,
    );
  });
  return (
    <g>
      {[-74, 70].map((x) => (
        <Glow at={[x, 0]} rx={42} ry={HALF_WIDTH} colour={browning(0.36)} opacity={0.4} />
      ))}
      <Glow at={[-8, -6]} rx={84} ry={20} opacity={0.7} />
      <path d={cracks.join("")} fill={browning(0.5)} fill-opacity={0.6} />
    </g>
  );
}

const Allumette = stamp(({ facing = 0, variant = 0 }: BiscuitProps) => (
  <Shadowed>
    <Prism
      outline={turned(rectangle(HALF_LENGTH, HALF_WIDTH), facing)}
      bands={[
        { colour: browning(0.55), height: 7 },
        { colour: browning(0.36), height: HEIGHT - 7, texture: "crust" },
      ]}
      decorate={(wall) => <Leaves wall={wall} />}
    />
    <At at={[0, -HEIGHT]}>
      <Prism
        outline={turned(rectangle(HALF_LENGTH + 3, HALF_WIDTH + 3, 6), facing)}
        bands={[{ colour: ICING, height: 5, texture: "dough" }]}
      />
    </At>
    <OnTop attitude={{ facing }} height={HEIGHT + 5}>
      <Crazing variant={variant} />
    </OnTop>
  </Shadowed>
));

const CRISS_CROSS: (BiscuitProps & Placement)[] = [
  { at: [540, 450], facing: 32 },
  { at: [380, 535], facing: 32 },
  { at: [395, 370], facing: -42 },
  { at: [540, 420], facing: -42 },
  { at: [730, 600], facing: -32 },
];

export default function AllumettesGlacees({ palette }: HeroProps): VNode {
  return (
    <g>
      <EnamelPlate at={[540, 500]} radius={455} colour={palette.enamel} />
      <LooseCrumbs at={[430, 660]} colour={browning(0.3)} />
      {CRISS_CROSS.map((lying, variant) => (
        <Allumette {...lying} variant={variant} scale={1.7} />
      ))}
    </g>
  );
}
