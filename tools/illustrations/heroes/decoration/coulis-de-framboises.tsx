import type { VNode } from "preact";
import { type CakeSize, RoundCake } from "../../forms/cakes/round-cake";
import { Puddle } from "../../forms/decorations/puddle";
import { At } from "../../kit/at";
import { lighten } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import { Plate } from "../../kit/plate";
import { Mint } from "../../toppings/mint";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";
import { LooseRaspberry } from "../parts/loose-fruit";
import { PouredOver } from "../parts/poured-over";
import { SauceJar } from "./parts/sauce-jar";

const COULIS = "#c4183a";
const BLANC_MANGER: CakeSize = { radius: 185, topRadius: 140, height: 165, dome: 0 };

export default function CoulisDeFramboises({ palette }: HeroProps): VNode {
  return (
    <g>
      <SauceJar at={[850, 425]} colour={COULIS} ribbon={lighten(palette.thread, 0.75)} />
      <At at={[460, 530]}>
        <Plate radius={385} />
        <At at={[0, 18]}>
          <Puddle radius={295} colour={COULIS}>
            <Shadow rx={BLANC_MANGER.radius} />
          </Puddle>
        </At>
        <RoundCake size={BLANC_MANGER} colour={COLOURS.lait} />
        <PouredOver size={BLANC_MANGER} colour={COULIS} fall={1.05} />
        <Mint at={[30, -205]} scale={0.95} />
        <LooseRaspberry at={[-36, -160]} shape={0} scale={1.3} />
        <LooseRaspberry at={[38, -144]} shape={1} scale={1.25} open />
      </At>
      <LooseRaspberry at={[925, 590]} shape={2} scale={1.3} />
      <LooseRaspberry at={[868, 664]} shape={3} scale={1.35} open />
    </g>
  );
}
