import type { VNode } from "preact";
import { StrawberryRow } from "../../forms/cakes/set-fruit";
import { SugarVeil } from "../../forms/cakes/sugar-veil";
import { At } from "../../kit/at";
import { Plate } from "../../kit/plate";
import { type Band, heightOf } from "../../kit/prism";
import { round } from "../../kit/surface";
import type { Wall } from "../../kit/walls";
import bouquetDeFraises from "../../toppings/fruit/bouquet-de-fraises";
import { LooseStrawberry } from "../../toppings/fruit/strawberry";
import { LayerCake } from "./parts/layer-cake";

const RADIUS = 345;
const MOUSSELINE = "#fbeec6";
const ALMOND_PASTE = "#f0b3b6";
const GENOISE: Band = { colour: "#efc671", height: 34, texture: "sponge" };
const BANDS: Band[] = [
  GENOISE,
  { colour: MOUSSELINE, height: 112 },
  { ...GENOISE, height: 28 },
  { colour: MOUSSELINE, height: 10 },
  { colour: ALMOND_PASTE, height: 9, texture: "powder" },
];

function berriesAlong(wall: Wall): VNode {
  return <StrawberryRow wall={wall} height={GENOISE.height + 5} />;
}

export function FraisierCake(): VNode {
  return (
    <g>
      <LayerCake
        radius={RADIUS}
        bands={BANDS}
        onCut={berriesAlong}
        onSide={berriesAlong}
        finish={<SugarVeil at={[-50, -30]} rx={290} ry={130} thickness={0.25} />}
      />
      <bouquetDeFraises.Over
        surface={round(RADIUS, { at: [0, -heightOf(BANDS)] })}
        progress={1}
        variant={0}
      />
    </g>
  );
}

export default function Fraisier(): VNode {
  return (
    <g>
      <At at={[535, 512]}>
        <Plate radius={450} />
        <FraisierCake />
      </At>
      <LooseStrawberry at={[650, 668]} shape={1} />
    </g>
  );
}
