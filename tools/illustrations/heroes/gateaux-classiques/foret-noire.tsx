import type { VNode } from "preact";
import { PressedOn } from "../../forms/cakes/pressed-on";
import { CherryRow } from "../../forms/cakes/set-fruit";
import { At } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { add, backToFront, lerp, type Point, sample } from "../../kit/maths";
import { Plate } from "../../kit/plate";
import { type Band, heightOf } from "../../kit/prism";
import { onEllipse } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { Rosette } from "../../kit/rosette";
import { round, scatterOn } from "../../kit/surface";
import type { Wall } from "../../kit/walls";
import { Cherry } from "../../toppings/fruit/cherry";
import { ChocolateCurl } from "../../toppings/sweets/chocolate";
import { COLOURS } from "../../vocabulary/colours";
import { LooseCrumbs } from "../parts/loose-crumbs";
import { KEPT, LayerCake } from "./parts/layer-cake";

const RADIUS = 325;
const SPONGE: Band = { colour: "#57301f", height: 38, texture: "sponge" };
const CREAM: Band = { colour: COLOURS.blanc, height: 38 };
const BANDS: Band[] = [SPONGE, CREAM, SPONGE, CREAM, SPONGE, { ...CREAM, height: 14 }];
const TOP: Point = [0, -heightOf(BANDS)];
const BORDER = sample(9, (share) => ({
  at: onEllipse(RADIUS - 58, lerp(KEPT.from + 16, KEPT.to - 16, share), TOP),
}));

function cherries(wall: Wall): VNode[] {
  return [1, 3].map((tier) => (
    <CherryRow wall={wall} height={heightOf(BANDS.slice(0, tier)) + CREAM.height / 2} />
  ));
}

function shavings(wall: Wall): VNode {
  return <PressedOn coating="copeaux de chocolat" wall={wall} height={heightOf(BANDS) - 12} />;
}

export function ForetNoireCake(): VNode {
  const random = seeded("curls");
  const heap = round(125, { at: add(TOP, [-12, -52]), halfDepth: 70, dome: 26 });
  return (
    <g>
      <LayerCake
        radius={RADIUS}
        bands={BANDS}
        mask={COLOURS.blanc}
        onCut={cherries}
        onSide={shavings}
        finish={<Shadow at={[-14, -40]} rx={140} ry={42} />}
      />
      {backToFront(BORDER).map(({ at }) => (
        <At at={at}>
          <Rosette colour={COLOURS.blanc} scale={1.15} />
          <Cherry at={[0, -32]} scale={0.85} />
        </At>
      ))}
      {scatterOn(heap, 24).map(({ at }, index) => (
        <ChocolateCurl at={at} shape={index % 8} turn={random.around(50)} scale={0.9} />
      ))}
    </g>
  );
}

export default function ForetNoire(): VNode {
  return (
    <At at={[535, 528]}>
      <Plate radius={435} />
      <ForetNoireCake />
      <LooseCrumbs at={[50, 125]} colour={SPONGE.colour} />
      <Shadow at={[150, 158]} rx={28} />
      <Cherry at={[150, 162]} stalk />
    </At>
  );
}
