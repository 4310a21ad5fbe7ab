import type { VNode } from "preact";
import { Level } from "../../forms/mixtures/mixture";
import { WoodenBowl } from "../../ingredients/containers/dishes";
import poudreDAmandes from "../../ingredients/nuts/poudre-d-amandes";
import { At } from "../../kit/at";
import { browning, darken } from "../../kit/colour";
import { specks } from "../../kit/shading";
import { round } from "../../kit/surface";
import { maryse } from "../../utensils/stirrers";
import type { HeroProps } from "../hero";
import { LooseAlmonds } from "../parts/loose-nuts";
import { Billow } from "./parts/spooned";

const ALMOND_CREAM = "#f9e3a8";
const ZOOM = 3.4;
const CREAM = round(290, { at: [0, 22] });

export default function CremeDAmande({ palette }: HeroProps): VNode {
  return (
    <g>
      <poudreDAmandes.Portion at={[190, 300]} palette={palette} scale={1.2} />
      <At at={[590, 560]}>
        <At scale={ZOOM}>
          <WoodenBowl>
            <At scale={1 / ZOOM}>
              <Level colour={darken(ALMOND_CREAM, 0.08)} surface={CREAM} />
              <At at={[345, -290]} turn={-40} scale={0.85}>
                {maryse(palette.enamel).art}
              </At>
              <Billow at={[-6, 34]} colour={ALMOND_CREAM} radius={285} height={130} folds={7} />
              <path
                d={specks({ at: [0, 20], rx: 255, ry: 118 }, 620, 1.3)}
                fill={browning(0.55)}
                fill-opacity={0.45}
              />
            </At>
          </WoodenBowl>
        </At>
      </At>
      <LooseAlmonds at={[215, 640]} scale={1.55} />
    </g>
  );
}
