import type { VNode } from "preact";
import { type CakeSize, RoundCake } from "../../forms/cakes/round-cake";
import { SugarVeil } from "../../forms/cakes/sugar-veil";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Gloss, Shadow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { linear } from "../../kit/paint";
import { taper } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { LooseCrumbs } from "../parts/loose-crumbs";
import { CutCake } from "./parts/cut-cake";

const SIZE: CakeSize = { radius: 225, topRadius: 200, height: 205, dome: -10 };
const CRUST = "#683c27";
const MOLTEN = "#3a180d";
const FLOW =
  "M-52-84C-48-128-16-152 2-156 40-150 104-104 108-52 110-10 122 40 160 74 214 92 232 128 186 152 150 172 110 166 66 182 10 200-40 186-84 176-140 166-160 132-116 110-70 88-56 20-52-84Z";
const FOLDS: Point[][] = [
  [
    [-14, -124],
    [-26, -60],
    [-28, 20],
    [-52, 84],
  ],
  [
    [44, -104],
    [58, -40],
    [66, 20],
    [98, 74],
  ],
  [
    [-112, 134],
    [-70, 158],
    [0, 168],
  ],
  [
    [-20, 104],
    [40, 124],
    [120, 108],
  ],
];

function MoltenHeart(): VNode {
  return (
    <g>
      <path d={FLOW} transform="translate(3 6)" fill={darken(MOLTEN, 0.4)} />
      <path
        d={FLOW}
        fill={linear(
          [
            [0, darken(MOLTEN, 0.55)],
            [0.35, MOLTEN],
            [0.7, "#5a2a15"],
            [1, MOLTEN],
          ],
          90,
        )}
      />
      {FOLDS.map((fold) => (
        <g>
          <path
            d={taper(fold, 20)}
            transform="translate(14 6)"
            fill={darken(MOLTEN, 0.4)}
            fill-opacity={0.55}
          />
          <Gloss along={fold} width={5} opacity={0.65} />
        </g>
      ))}
    </g>
  );
}

export default function MiCuits(): VNode {
  const sugar = <SugarVeil at={[-14, -SIZE.height - 8]} rx={170} ry={80} thickness={0.55} />;
  return (
    <g>
      <At at={[250, 290]} scale={0.55}>
        <Plate radius={390} />
        <Shadow rx={SIZE.radius} />
        <RoundCake size={SIZE} colour={CRUST} texture="sponge" />
        {sugar}
      </At>
      <Plate at={[590, 520]} radius={410} />
      <At at={[590, 470]}>
        <CutCake size={SIZE} colour={CRUST} texture="sponge" crumb="#7d4a2e" gap={[40, 122]}>
          {sugar}
        </CutCake>
        <MoltenHeart />
      </At>
      <LooseCrumbs at={[360, 600]} colour={CRUST} scale={0.7} />
    </g>
  );
}
