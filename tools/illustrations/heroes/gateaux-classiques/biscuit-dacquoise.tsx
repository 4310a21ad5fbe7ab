import type { VNode } from "preact";
import { OvenPatches } from "../../forms/cakes/baked";
import { SpiralDisc } from "../../forms/cakes/spiral-disc";
import { SugarVeil } from "../../forms/cakes/sugar-veil";
import { At } from "../../kit/at";
import { Tray } from "../../kit/boards";
import { round } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { COLOURS } from "../../vocabulary/colours";
import { LooseAlmonds, LooseHazelnuts } from "../parts/loose-nuts";

const RADIUS = 250;

function Dacquoise(): VNode {
  return (
    <g>
      <Texture of="crust">
        <SpiralDisc radius={RADIUS} colour="#e6b468" />
        <OvenPatches
          surface={round(RADIUS - 20, { at: [0, -20] })}
          colour={COLOURS.doré}
          opacity={0.22}
        />
      </Texture>
      <SugarVeil at={[-20, -26]} rx={RADIUS - 30} ry={RADIUS * 0.42} thickness={0.3} />
    </g>
  );
}

export default function BiscuitDacquoise(): VNode {
  return (
    <g>
      <Tray at={[540, 410]} halfWidth={490} halfDepth={490} />
      <At at={[690, 335]} scale={1.15}>
        <Dacquoise />
      </At>
      <At at={[440, 458]} scale={1.28} turn={-3}>
        <Dacquoise />
      </At>
      <LooseHazelnuts at={[810, 560]} />
      <LooseAlmonds at={[170, 690]} />
    </g>
  );
}
