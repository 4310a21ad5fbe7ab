import type { VNode } from "preact";
import { Crock } from "../../forms/dishes/crock";
import { Level } from "../../forms/mixtures/mixture";
import { At } from "../../kit/at";
import { darken, dim, lighten } from "../../kit/colour";
import { Disc, roundWall } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { metalFill, STEEL } from "../../kit/paint";
import { profileOf, silhouetteOf } from "../../kit/profile";
import { round } from "../../kit/surface";
import { Raspberry } from "../../toppings/fruit/raspberry";
import { LooseStrawberry } from "../../toppings/fruit/strawberry";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";
import { EnamelPlate } from "../parts/enamel-plate";
import { PipedWhirl } from "./parts/piped";

const SILVER_CUP = profileOf({ 0: 14, 6: 62, 26: 92, 48: 100 });
const STEM = profileOf({ 0: 44, 14: 22, 60: 17, 130: 34 });
const STEM_HEIGHT = 128;

export function ChantillyCup(): VNode {
  return (
    <g>
      <Shadow rx={118} />
      <path d={roundWall(124, 9)} fill={metalFill(dim(STEEL, 0.25))} />
      <Disc
        at={[0, -8]}
        radius={124}
        fill={metalFill(STEEL, 25)}
        stroke={lighten(STEEL, 0.8)}
        stroke-width={3}
      />
      <At at={[0, -10]}>
        <path d={silhouetteOf(STEM)} fill={metalFill()} />
      </At>
      <At at={[0, -STEM_HEIGHT]}>
        <Crock profile={SILVER_CUP} zoom={2.2} colour={lighten(STEEL, 0.2)} finish="metal">
          <Level colour={darken(COLOURS.lait, 0.1)} surface={round(212, { at: [0, 10] })} />
          <PipedWhirl at={[0, 32]} colour="#fffcf3" scale={1.03} />
        </Crock>
      </At>
    </g>
  );
}

export default function CremeChantilly({ palette }: HeroProps): VNode {
  return (
    <g>
      <EnamelPlate at={[540, 600]} radius={300} colour={palette.enamel} />
      <At at={[550, 628]} scale={0.93}>
        <ChantillyCup />
      </At>
      <LooseStrawberry at={[330, 640]} shape={0} scale={1.3} />
      <LooseStrawberry at={[150, 685]} shape={2} scale={1.2} />
      <Raspberry at={[735, 665]} shape={0} scale={1.2} turn={14} />
    </g>
  );
}
