import type { VNode } from "preact";
import feve from "../../ingredients/other/feve";
import { At } from "../../kit/at";
import { WOOD } from "../../kit/boards";
import { browning, mix, SHADOW } from "../../kit/colour";
import { Cylinder } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { specks } from "../../kit/shading";
import { Texture } from "../../kit/texture";
import { Piping } from "../../utensils/piping-bag";
import type { HeroProps } from "../hero";
import { LooseAlmonds } from "../parts/loose-nuts";
import { PipedSpiral } from "./parts/piped";

const FRANGIPANE = "#f6d88c";
const PASTRY = { radius: 355, height: 12, colour: "#f5e6c4" };
const SPIRAL_RADIUS = 270;

export default function CremeFrangipane({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[510, 505]}>
        <Shadow rx={405} />
        <Cylinder radius={415} height={24} colour={mix(WOOD, SHADOW, 0.3)} />
        <At at={[0, -26]}>
          <Shadow rx={PASTRY.radius * 0.88} />
          <Texture of="dough">
            <Cylinder {...PASTRY} />
          </Texture>
          <Shadow at={[-8, -20]} rx={SPIRAL_RADIUS * 0.92} opacity={0.3} />
          <PipedSpiral at={[0, -6]} colour={FRANGIPANE} radius={SPIRAL_RADIUS} turns={4} />
          <path
            d={specks({ at: [0, -40], rx: 250, ry: 120 }, 420, 1.1)}
            fill={browning(0.55)}
            fill-opacity={0.4}
          />
          <Piping on={[SPIRAL_RADIUS, -44]} lean={28} colour={FRANGIPANE} nozzle="plain" />
        </At>
      </At>
      <feve.Portion at={[150, 670]} palette={palette} />
      <LooseAlmonds at={[160, 250]} scale={1.1} />
    </g>
  );
}
