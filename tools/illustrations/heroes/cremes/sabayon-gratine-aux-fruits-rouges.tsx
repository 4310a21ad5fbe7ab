import type { VNode } from "preact";
import { SunkenFruit } from "../../forms/dishes/batter";
import { Crock } from "../../forms/dishes/crock";
import { Pores } from "../../forms/dishes/pores";
import { Level } from "../../forms/mixtures/mixture";
import { BRASS } from "../../ingredients/containers/jar";
import { At } from "../../kit/at";
import { browning, darken, lighten } from "../../kit/colour";
import { Mottle } from "../../kit/mottle";
import { STEEL } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { profileOf } from "../../kit/profile";
import { inset, pathOf, round, scatterOn } from "../../kit/surface";
import { Relief } from "../../kit/texture";
import fruitsRouges from "../../toppings/fruit/fruits-rouges";
import { RedcurrantSprig } from "../../toppings/fruit/redcurrant";
import { COPPER } from "../../utensils/pan-handle";
import { COLOURS } from "../../vocabulary/colours";

const SABAYON = "#fce9ae";
const COPPER_DISH = profileOf({ 0: 140, 6: 148, 20: 154, 36: 158 });
const LEVEL = round(384, { at: [0, 12], scale: 1.35 });
const HANDLES = "M-380-128C-490-140-490-30-380-44M380-128C490-140 490-30 380-44";

export default function SabayonGratineAuxFruitsRouges(): VNode {
  const spoonfuls = scatterOn(inset(LEVEL, 50), 17, "spoonfuls").map(({ at }) => (
    <path d={dot(at, 64, 27)} fill-opacity={0.7} />
  ));
  return (
    <g>
      <At at={[540, 490]}>
        <path d={HANDLES} fill="none" stroke={darken(BRASS, 0.25)} stroke-width={20} />
        <path
          d={HANDLES}
          transform="translate(-2 -4)"
          fill="none"
          stroke={lighten(BRASS, 0.4)}
          stroke-width={7}
        />
        <Crock profile={COPPER_DISH} zoom={2.5} colour={COPPER} inside={STEEL} finish="metal">
          <Level colour={SABAYON} surface={LEVEL} />
          <Relief colour={SABAYON} softness={13} height={36} shine={0}>
            {spoonfuls}
          </Relief>
          <Mottle d={pathOf(LEVEL)} colour={browning(0.38)} size={95} cover={0.5} sharpness={4} />
          <Mottle d={pathOf(LEVEL)} colour={browning(0.62)} size={95} cover={0.18} sharpness={4} />
          <Pores at={LEVEL.at} colour={COLOURS.vanille} rx={370} ry={180} count={260} size={2} />
          <SunkenFruit
            fruit={fruitsRouges}
            surface={inset(LEVEL, 40)}
            count={22}
            batter={SABAYON}
          />
        </Crock>
      </At>
      <RedcurrantSprig at={[170, 685]} scale={1.3} />
    </g>
  );
}
