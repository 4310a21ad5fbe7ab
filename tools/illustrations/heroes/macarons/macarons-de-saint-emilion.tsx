import type { VNode } from "preact";
import { CRACKED_SHAPES, CrackedMacaron, crackedTop } from "../../forms/macarons/craqueles";
import { At } from "../../kit/at";
import type { Point } from "../../kit/maths";
import { leanOf } from "../../kit/variants";
import sucreGlace from "../../toppings/sweets/sucre-glace";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";
import { EnamelPlate } from "../parts/enamel-plate";
import { WineGlass } from "./parts/wine-glass";

const DOME = 40;
const SWEET_WINE = "#eebf45";
const HEAP: Point[] = [
  [520, 470],
  [730, 480],
  [400, 556],
  [810, 570],
  [610, 560],
  [510, 452],
  [706, 462],
  [500, 646],
  [706, 652],
  [610, 396],
];

export default function MacaronsDeSaintEmilion({ palette }: HeroProps): VNode {
  return (
    <g>
      <WineGlass at={[176, 500]} scale={1.2} wine={SWEET_WINE} />
      <EnamelPlate at={[600, 556]} radius={370} colour={palette.enamel} />
      {HEAP.map((at, variant) => (
        <At at={at} scale={1.14} turn={leanOf(variant) / 6}>
          <CrackedMacaron
            colour={COLOURS.blond}
            shape={variant % CRACKED_SHAPES}
            dome={DOME}
            islets={44}
          />
          <sucreGlace.Over surface={crackedTop(DOME)} progress={0.5} variant={variant} />
        </At>
      ))}
    </g>
  );
}
