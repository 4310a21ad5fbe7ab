import type { VNode } from "preact";
import { Crock, Pleats } from "../../forms/dishes/crock";
import { Level } from "../../forms/mixtures/mixture";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Hand } from "../../kit/hand";
import type { Point } from "../../kit/maths";
import { profileOf } from "../../kit/profile";
import { round } from "../../kit/surface";
import { RedcurrantSprig } from "../../toppings/fruit/redcurrant";
import { Whisk } from "../../utensils/whisk";
import type { HeroProps } from "../hero";
import { Billow, Quenelle } from "./parts/spooned";
import { VanillaSeeds } from "./parts/vanilla-seeds";

const CREAM = "#fff8e4";
const BOWL = profileOf({ 0: 52, 6: 58, 14: 74, 44: 106, 80: 112 });
const WHISK_AT: Point = [800, 235];

/** The cream holds on the wires, and points its beak away from them. */
function LoadedWhisk(): VNode {
  return (
    <g>
      <Quenelle at={[-352, 44]} colour={CREAM} facing={0} shine={0.3} scale={0.78} />
      <Whisk />
      <Billow
        at={[-385, 0]}
        turn={-112}
        mirror
        colour={CREAM}
        radius={150}
        height={310}
        folds={7}
        scale={0.5}
      />
      <VanillaSeeds at={[-385, 0]} rx={70} ry={50} />
    </g>
  );
}

export default function CremeFouetteeAuMascarpone({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[540, 645]}>
        <Crock
          profile={BOWL}
          zoom={2.5}
          colour={palette.enamel}
          pattern={<Pleats profile={BOWL} count={16} />}
        >
          <Level colour={darken(CREAM, 0.08)} surface={round(272, { at: [0, 24] })} />
          <Billow at={[0, 36]} colour={CREAM} radius={274} height={170} folds={11} />
          <VanillaSeeds at={[0, 10]} rx={220} ry={105} />
        </Crock>
      </At>
      <Hand pose="grip" at={WHISK_AT} turn={-2} scale={1.05}>
        <LoadedWhisk />
      </Hand>
      <RedcurrantSprig at={[190, 670]} scale={1.4} />
    </g>
  );
}
