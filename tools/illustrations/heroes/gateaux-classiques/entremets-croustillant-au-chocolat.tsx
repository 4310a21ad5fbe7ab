import type { VNode } from "preact";
import { PressedOn } from "../../forms/cakes/pressed-on";
import { At } from "../../kit/at";
import { darken, LIGHT, lighten } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { linear } from "../../kit/paint";
import { type Band, heightOf } from "../../kit/prism";
import type { Wall } from "../../kit/walls";
import { MirrorShine } from "../../toppings/finishes/miroir";
import { COLOURS } from "../../vocabulary/colours";
import { LooseCrumbs } from "../parts/loose-crumbs";
import { beltOf, LayerCake } from "./parts/layer-cake";

const RADIUS = 345;
const CARD_RADIUS = 425;
const GOLD_CARD = "#d9b560";
const GLAZE = "#341a12";
const BANDS: Band[] = [
  { colour: "#e2bc80", height: 36, texture: "sponge" },
  { colour: "#bd8040", height: 26, texture: "craggy" },
  { colour: "#80503a", height: 104, texture: "powder" },
  { colour: GLAZE, height: 10 },
];

function side(wall: Wall): VNode {
  const sheen = linear([
    [0.08, LIGHT, 0],
    [0.3, LIGHT, 0.3],
    [0.36, LIGHT, 0.08],
    [0.44, LIGHT, 0.2],
    [0.7, LIGHT, 0],
  ]);
  return (
    <g>
      <path d={beltOf(wall, 0, heightOf(BANDS) - 6)} fill={sheen} />
      <PressedOn coating="miettes" wall={wall} height={36} />
    </g>
  );
}

export default function EntremetsCroustillant(): VNode {
  return (
    <At at={[535, 500]}>
      <Shadow at={[0, 8]} rx={CARD_RADIUS * 0.9} />
      <Disc at={[0, 7]} radius={CARD_RADIUS} fill={darken(GOLD_CARD, 0.35)} />
      <Disc
        radius={CARD_RADIUS}
        fill={linear(
          [
            [0, GOLD_CARD],
            [0.35, lighten(GOLD_CARD, 0.3)],
            [0.7, lighten(GOLD_CARD, 0.6)],
            [1, darken(GOLD_CARD, 0.12)],
          ],
          50,
        )}
      />
      <LayerCake
        radius={RADIUS}
        bands={BANDS}
        mask={GLAZE}
        onSide={side}
        finish={<MirrorShine radius={RADIUS} />}
      />
      <LooseCrumbs at={[70, 128]} colour={COLOURS.doré} />
    </At>
  );
}
