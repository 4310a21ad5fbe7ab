import type { VNode } from "preact";
import { BurntSugar } from "../../forms/dishes/burnt-sugar";
import { Crock, Pleats } from "../../forms/dishes/crock";
import { At, type Placement, stamp } from "../../kit/at";
import { browning, darken, LIGHT } from "../../kit/colour";
import type { Point } from "../../kit/maths";
import { clip, linear, lit } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { PORCELAIN } from "../../kit/plate";
import { profileOf } from "../../kit/profile";
import { VanillaFlower, VanillaPod } from "../../toppings/vanilla";
import type { HeroProps } from "../hero";
import { LoadedSpoon } from "../parts/loaded-spoon";
import { Quenelle } from "./parts/spooned";
import { VanillaSeeds } from "./parts/vanilla-seeds";

const CUSTARD = "#fbe3a0";
const LOW_DISH = profileOf({ 0: 134, 6: 142, 22: 147, 42: 150 });
const SUGAR_RADIUS = 362;
/** Where the spoon has gone through the caramel. */
const BREAK: Point[] = [
  [-70, 40],
  [-22, 18],
  [-8, -14],
  [52, -6],
  [104, -30],
  [142, -2],
  [214, 8],
  [196, 48],
  [214, 82],
  [140, 96],
  [96, 126],
  [40, 102],
  [-34, 104],
  [-30, 70],
];
const CRACKS =
  "M-70 40l-52-10-40 14-56-12M-8-14l-34-30 8-28M104-30l12-34-22-28M-34 104l-58 14-30 24M214 8l44-22 42 4M-122 30l-22-30";
const SHARD = "M-46 6-14-26 44-16 30 14-8 22Z";
const SHARDS: Placement[] = [
  { at: [-14, 62], turn: 24 },
  { at: [52, 8], turn: -18, scale: 0.8 },
  { at: [70, 104], turn: 6, scale: 0.7 },
];

const Shard = stamp(() => (
  <g>
    <path d={SHARD} transform="translate(5 11)" fill={darken(CUSTARD, 0.4)} fill-opacity={0.45} />
    <path d={SHARD} transform="translate(0 4)" fill={browning(0.85)} />
    <path
      d={SHARD}
      fill={linear(
        [
          [0, "#f2b850"],
          [0.5, "#cf7a20"],
          [1, "#8a3a0e"],
        ],
        30,
      )}
    />
    <path d="M-44 5-14-24 40-15" fill="none" stroke={LIGHT} stroke-opacity={0.8} stroke-width={2} />
  </g>
));

function BrokenCaramel(): VNode {
  const hole = polygon(BREAK);
  return (
    <g>
      <path d={CRACKS} fill="none" stroke={browning(0.95)} stroke-width={3} />
      <path d={CRACKS} transform="translate(0 2.5)" fill="none" stroke={CUSTARD} stroke-width={2} />
      <path d={hole} fill={browning(0.85)} stroke={browning(0.25)} stroke-width={2} />
      <g clip-path={clip(hole)}>
        <path
          d={hole}
          transform="translate(1 7)"
          fill={linear(
            [
              [0, darken(CUSTARD, 0.22)],
              [0.45, CUSTARD],
              [1, lit(CUSTARD, 0.4)],
            ],
            75,
          )}
        />
        <VanillaSeeds at={[70, 54]} rx={140} ry={64} />
      </g>
      {SHARDS.map((placement) => (
        <Shard {...placement} />
      ))}
      <LoadedSpoon at={[140, 30]} turn={-50}>
        <Quenelle at={[-4, 22]} colour={CUSTARD} facing={-44} shine={0.7} scale={0.52} />
        <Shard at={[2, -20]} turn={-14} scale={0.9} />
      </LoadedSpoon>
    </g>
  );
}

export function CremeBruleeDish({ colour }: { colour: string }): VNode {
  return (
    <Crock
      profile={LOW_DISH}
      zoom={2.5}
      colour={colour}
      inside={PORCELAIN}
      pattern={<Pleats profile={LOW_DISH} count={30} />}
    >
      <BurntSugar at={[0, 16]} radius={SUGAR_RADIUS} />
      <BrokenCaramel />
    </Crock>
  );
}

export default function CremeBrulee({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[540, 485]} scale={1.08}>
        <CremeBruleeDish colour={palette.enamel} />
      </At>
      <VanillaPod at={[215, 660]} turn={24} mirror scale={0.8} />
      <VanillaFlower at={[130, 640]} />
    </g>
  );
}
