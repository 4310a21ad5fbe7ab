import type { VNode } from "preact";
import type { ShellSize } from "../../forms/tarts/tart-shell";
import { Egg } from "../../ingredients/dairy/egg";
import { At } from "../../kit/at";
import { browning } from "../../kit/colour";
import { CakeStand } from "../../kit/plate";
import type { HeroProps } from "../hero";
import { LooseAlmonds } from "../parts/loose-nuts";
import { BlindBaked } from "./parts/blind-baked";

const SIZE: ShellSize = { radius: 330, height: 72, thickness: 14 };

export default function PateSucree({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[555, 392]} scale={1.12}>
        <CakeStand radius={378} colour={palette.enamel} />
        <BlindBaked size={SIZE} crust={browning(0.45)} />
      </At>
      <Egg at={[140, 650]} lean={70} scale={1.2} />
      <LooseAlmonds at={[262, 680]} />
    </g>
  );
}
