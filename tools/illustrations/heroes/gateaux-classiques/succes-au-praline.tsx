import type { VNode } from "preact";
import { PressedOn } from "../../forms/cakes/pressed-on";
import { At } from "../../kit/at";
import { Board } from "../../kit/boards";
import { type Band, heightOf } from "../../kit/prism";
import type { Wall } from "../../kit/walls";
import { LooseAlmonds, LooseHazelnuts } from "../parts/loose-nuts";
import { LayerCake } from "./parts/layer-cake";

const RADIUS = 350;
const MERINGUE: Band = { colour: "#ecce98", height: 42, texture: "sponge" };
const BANDS: Band[] = [
  MERINGUE,
  { colour: "#96592a", height: 8 },
  { colour: "#cfa066", height: 62 },
  MERINGUE,
  { colour: "#fffdf8", height: 5, texture: "powder" },
];

function almonds(wall: Wall): VNode {
  return (
    <At at={[0, -MERINGUE.height / 2]}>
      <PressedOn coating="amandes hachées" wall={wall} height={heightOf(BANDS) - MERINGUE.height} />
    </At>
  );
}

export default function SuccesAuPraline(): VNode {
  return (
    <g>
      <At at={[545, 480]}>
        <Board halfWidth={440} halfDepth={400} />
        <LayerCake radius={RADIUS} bands={BANDS} kept={{ from: 132, to: 424 }} onSide={almonds} />
      </At>
      <LooseAlmonds at={[440, 632]} scale={0.9} />
      <LooseHazelnuts at={[575, 628]} scale={0.9} />
    </g>
  );
}
