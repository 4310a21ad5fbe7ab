import type { VNode } from "preact";
import { SugarVeil } from "../../forms/cakes/baked";
import { StrawberryRow } from "../../forms/cakes/set-fruit";
import { At } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { Plate } from "../../kit/plate";
import { type Band, heightOf } from "../../kit/prism";
import { onEllipse } from "../../kit/projection";
import type { Wall } from "../../kit/walls";
import { LooseStrawberry, Strawberry, StrawberryHalf } from "../../toppings/fruit/strawberry";
import { LayerCake } from "./parts/layer-cake";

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
        radius={345}
        bands={BANDS}
        onCut={berriesAlong}
        onSide={berriesAlong}
        finish={<SugarVeil at={[-50, -30]} rx={290} ry={130} thickness={0.25} />}
      />
      <At at={onEllipse(84, 262, [0, -heightOf(BANDS)])} scale={1.12}>
        <Shadow rx={160} ry={32} />
        <Strawberry at={[-46, -18]} turn={-16} shape={3} />
        <Strawberry at={[22, -22]} turn={6} shape={0} scale={1.08} />
        <Strawberry at={[-84, 2]} turn={-52} shape={2} />
        <StrawberryHalf at={[84, 0]} turn={48} shape={3} />
        <Strawberry at={[42, 12]} turn={20} shape={2} />
        <StrawberryHalf at={[-30, 16]} turn={-18} shape={1} />
      </At>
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
