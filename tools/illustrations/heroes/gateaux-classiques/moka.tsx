import type { VNode } from "preact";
import { PressedOn } from "../../forms/cakes/pressed-on";
import { CoffeeBean } from "../../ingredients/other/coffee-bean";
import { At, type Placement } from "../../kit/at";
import { backToFront, lerp, type Point, sample } from "../../kit/maths";
import { CakeStand } from "../../kit/plate";
import { type Band, heightOf } from "../../kit/prism";
import { onEllipse } from "../../kit/projection";
import { Rosette } from "../../kit/rosette";
import { round } from "../../kit/surface";
import vagues from "../../toppings/finishes/vagues";
import type { HeroProps } from "../hero";
import { KEPT, LayerCake } from "./parts/layer-cake";

const RADIUS = 335;
const BUTTERCREAM = vagues.colour;
const GENOISE: Band = { colour: "#e6bd78", height: 42, texture: "sponge" };
const CREAM: Band = { colour: "#a87445", height: 22 };
const BANDS: Band[] = [
  GENOISE,
  CREAM,
  GENOISE,
  CREAM,
  GENOISE,
  { colour: BUTTERCREAM, height: 16 },
];
const TOP: Point = [0, -heightOf(BANDS)];
const BORDER = sample(22, (share) => ({
  at: onEllipse(RADIUS - 34, lerp(KEPT.from + 7, KEPT.to - 7, share), TOP),
}));
const BEANS: Placement[] = [
  { at: [40, 140], turn: -20 },
  { at: [104, 158], turn: 24 },
  { at: [112, 120], turn: -4 },
];

export default function Moka({ palette }: HeroProps): VNode {
  return (
    <At at={[535, 452]} scale={0.9}>
      <CakeStand radius={395} colour={palette.enamel} />
      <LayerCake
        radius={RADIUS}
        bands={BANDS}
        mask={BUTTERCREAM}
        finish={<vagues.Over surface={round(RADIUS)} progress={1} variant={0} />}
        onSide={(wall) => (
          <PressedOn coating="amandes effilées" wall={wall} height={heightOf(BANDS) - 10} />
        )}
      />
      {backToFront(BORDER).map(({ at }) => (
        <Rosette at={at} scale={0.8} colour={BUTTERCREAM} />
      ))}
      {BEANS.map((placement) => (
        <CoffeeBean {...placement} scale={1.4} />
      ))}
    </At>
  );
}
