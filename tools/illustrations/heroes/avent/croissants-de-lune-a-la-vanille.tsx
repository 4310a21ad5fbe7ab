import type { VNode } from "preact";
import { SNOW } from "../../forms/biscuits/cut/coatings";
import { Crescent } from "../../forms/biscuits/shaped/lunes";
import { VanillaFlower, VanillaPod } from "../../ingredients/vanilla";
import { At } from "../../kit/at";
import { Glow } from "../../kit/light";
import { backToFront } from "../../kit/maths";
import { specks } from "../../toppings/shading";
import { COLOURS } from "../../vocabulary/colours";
import { EnamelPlate } from "../macarons/parts/stoneware";
import { HOLLY_RED } from "./biscuit-props/festive-colours";
import { PLATEFUL } from "./biscuit-props/plateful";

export default function CroissantsDeLuneALaVanille(): VNode {
  return (
    <g>
      <At at={[535, 455]}>
        <EnamelPlate radius={470} colour={HOLLY_RED} />
        <Glow rx={400} colour={SNOW} opacity={0.3} />
        <path d={specks({ rx: 380, ry: 185 }, 1100, 1, 0)} fill={SNOW} fill-opacity={0.7} />
      </At>
      {backToFront(PLATEFUL).map((pose) => (
        <Crescent {...pose} tilt={0.68} colour={COLOURS.biscuit} sugared />
      ))}
      <VanillaPod at={[200, 690]} turn={16} scale={0.8} />
      <VanillaFlower at={[110, 640]} scale={0.8} />
    </g>
  );
}
