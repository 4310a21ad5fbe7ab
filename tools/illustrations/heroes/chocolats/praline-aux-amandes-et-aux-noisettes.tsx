import type { VNode } from "preact";
import { colourLayer } from "../../forms/layers";
import appareil from "../../forms/mixtures/appareil";
import { Glassware } from "../../ingredients/containers/glassware";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Hand } from "../../kit/hand";
import { Gloss } from "../../kit/light";
import { add } from "../../kit/maths";
import { coatFill } from "../../kit/paint";
import { profileOf } from "../../kit/profile";
import { specks } from "../../kit/shading";
import { round } from "../../kit/surface";
import { TABLESPOON } from "../../utensils/stirrers";
import { LooseAlmonds, LooseHazelnuts } from "../parts/loose-nuts";
import { FallingRibbon } from "./parts/falling-ribbon";

const PRALINE = "#b4752f";
const WIDE_JAR = profileOf({ 0: 68, 5: 77, 20: 78, 76: 78, 86: 77, 93: 70, 104: 71 });
const LEVEL = 84;
const SCALE = 2.7;

export default function Praline(): VNode {
  const surface = round(72 * SCALE, { at: [0, -LEVEL * SCALE] });
  const wall = { at: [0, -40] as const, rx: 190, ry: 110 };
  return (
    <g>
      <At at={[570, 595]}>
        <At scale={SCALE}>
          <Glassware profile={WIDE_JAR} contents={{ colour: PRALINE, level: LEVEL, clear: false }}>
            <At scale={1 / SCALE}>
              <appareil.Fill
                layers={[{ ...colourLayer("praliné"), colour: PRALINE }]}
                surface={surface}
              />
              <path d={specks(wall, 320, 1.3)} fill={darken(PRALINE, 0.5)} fill-opacity={0.5} />
            </At>
          </Glassware>
        </At>
        <At at={add(surface.at, [0, -6])}>
          <FallingRibbon colour={PRALINE} height={185} width={46} />
        </At>
      </At>
      <Hand pose="grip" at={[245, 125]} turn={6} mirror>
        {TABLESPOON.art}
        <path
          d="M-378-4C-376-44-280-48-262-6-262 22-296 28-308 44H-358C-366 28-380 18-378-4Z"
          fill={coatFill(PRALINE)}
        />
        <Gloss
          along={[
            [-364, -4],
            [-346, -23],
            [-312, -26],
          ]}
          width={4}
        />
      </Hand>
      <LooseHazelnuts at={[190, 520]} scale={1.7} />
      <LooseAlmonds at={[270, 675]} scale={1.6} />
    </g>
  );
}
