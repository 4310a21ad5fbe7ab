import type { VNode } from "preact";
import { SugarVeil } from "../../forms/cakes/sugar-veil";
import { RaspberryDome, TARTLET } from "../../forms/tarts/tartlet-tops";
import { stamp } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { Plate } from "../../kit/plate";
import { COLOURS } from "../../vocabulary/colours";
import { LooseRaspberry } from "../parts/loose-fruit";
import { SableBreton } from "./parts/sable-breton";

const PALET_HEIGHT = 40;

const RaspberryTartlet = stamp(() => (
  <g>
    <Shadow rx={TARTLET.radius} opacity={0.5} />
    <SableBreton radius={TARTLET.radius * 2 + 8} height={PALET_HEIGHT * 2} scale={0.5} />
    <RaspberryDome at={[0, -PALET_HEIGHT]} cream={COLOURS.ivoire} />
    <SugarVeil at={[0, -136]} rx={90} ry={36} thickness={0.35} scale={0.45} />
  </g>
));

export default function TartelettesBretonnes(): VNode {
  return (
    <g>
      <Plate at={[535, 490]} radius={505} />
      <RaspberryTartlet at={[272, 440]} scale={1.42} />
      <RaspberryTartlet at={[770, 410]} scale={1.42} />
      <RaspberryTartlet at={[548, 604]} scale={1.75} />
      <LooseRaspberry at={[220, 614]} shape={1} scale={1.3} open />
    </g>
  );
}
