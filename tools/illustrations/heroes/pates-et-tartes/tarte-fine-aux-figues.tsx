import type { VNode } from "preact";
import { FigRose } from "../../forms/tarts/fig-rose";
import { PuffPastry } from "../../forms/tarts/puff-pastry";
import { GOLDEN } from "../../forms/viennoiseries/bake";
import figue from "../../ingredients/fruit/figue";
import { At } from "../../kit/at";
import { browning } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { circle } from "../../kit/outlines";
import { radial } from "../../kit/paint";
import { wobble } from "../../kit/paths";
import { round } from "../../kit/surface";
import type { HeroProps } from "../hero";
import { RoundBoard } from "./parts/round-board";

const BASE_HEIGHT = 22;

export default function TarteFineAuxFigues({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[545, 440]} scale={1.16}>
        <RoundBoard radius={398} wood="#6f4c36" />
        <Shadow rx={325} opacity={0.5} />
        <PuffPastry outline={wobble(circle(350, 48), 3)} height={BASE_HEIGHT} bake={GOLDEN} />
        <Disc
          at={[0, -BASE_HEIGHT]}
          radius={326}
          fill={radial([
            [0.85, "#7a2a1c"],
            [1, browning(0.7), 0],
          ])}
        />
        <FigRose surface={round(326, { at: [0, -BASE_HEIGHT] })} progress={1} />
      </At>
      <figue.Portion at={[160, 682]} palette={palette} scale={1.05} />
    </g>
  );
}
