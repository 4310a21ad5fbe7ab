import type { VNode } from "preact";
import { type ShellSize, TartTin } from "../../forms/tarts/tart-shell";
import { FLUTED_TART } from "../../forms/tarts/tarte";
import beurre from "../../ingredients/dairy/beurre";
import { At } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { RollingPin } from "../../utensils/rolling-pin";
import type { HeroProps } from "../hero";
import { BlindBaked } from "./parts/blind-baked";

const SIZE: ShellSize = { ...FLUTED_TART, height: 88 };

export default function PateBrisee({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[400, 215]} turn={-12} scale={0.85}>
        <Shadow at={[-20, 34]} rx={370} ry={26} />
        <RollingPin />
      </At>
      <At at={[560, 500]} scale={1.16}>
        <BlindBaked size={SIZE} crust="#e8b45e" />
        <TartTin {...SIZE} height={SIZE.height - 14} />
      </At>
      <beurre.Portion at={[150, 684]} palette={palette} />
    </g>
  );
}
