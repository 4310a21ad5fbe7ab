import type { VNode } from "preact";
import { colourLayer } from "../../forms/layers";
import { drawTart } from "../../forms/tarts/tart-shell";
import { At } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { CakeStand } from "../../kit/plate";
import { arrangeOn, inset } from "../../kit/surface";
import { leanOf } from "../../kit/variants";
import { Blueberry } from "../../toppings/fruit/blueberry";
import type { HeroProps } from "../hero";
import { LooseRaspberry } from "../parts/loose-fruit";
import { PipedDrop } from "./parts/piped";
import { VanillaSeeds } from "./parts/vanilla-seeds";

const DIPLOMATE = "#fcebb8";
const SHELL = { radius: 330, height: 62, thickness: 18 };

export default function CremeDiplomate({ palette }: HeroProps): VNode {
  const tart = drawTart([colourLayer("doré"), colourLayer("vanille")], SHELL);
  return (
    <g>
      <At at={[545, 425]}>
        <CakeStand radius={375} colour={palette.enamel} />
        {tart.art}
        {arrangeOn(inset(tart.top, 62), 126).map(({ at }, index) => (
          <At at={at} scale={1.1} turn={leanOf(index) / 9}>
            <PipedDrop colour={DIPLOMATE} />
            <VanillaSeeds at={[0, -26]} rx={52} ry={44} turn={index * 50} scale={0.75} />
          </At>
        ))}
      </At>
      <LooseRaspberry at={[170, 672]} shape={0} scale={1.3} />
      <Shadow at={[255, 694]} rx={26} />
      <Blueberry at={[255, 698]} shape={1} scale={1.4} />
    </g>
  );
}
