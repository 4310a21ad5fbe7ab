import type { VNode } from "preact";
import { Jug } from "../../ingredients/containers/jug";
import { At } from "../../kit/at";
import { darken, SHADOW } from "../../kit/colour";
import { Gloss, Glow, Volume } from "../../kit/light";
import { lit } from "../../kit/paint";
import { WOODEN_SPATULA } from "../../utensils/stirrers";
import type { HeroProps } from "../hero";
import { EnamelPlate } from "../parts/enamel-plate";
import { Sauce } from "./parts/turned-out";
import { VanillaSeeds } from "./parts/vanilla-seeds";

const CUSTARD = "#f9e2a0";
/** On the blade of the spatula: the coat on each side of the track that a finger has drawn. */
const COAT =
  "M-416-6L-413-29Q-409-52-384-52L-330-50C-300-48-282-42-266-35Q-274-16-266 2T-268 37C-284 44-304 49-330 51L-392 54Q-423 52-422 20L-420 11Q-360 10-304 6C-292 4-292-10-304-10Q-360-9-416-6Z";

/** The test of a custard cooked "à la nappe". */
function CoatedSpatula(): VNode {
  return (
    <At at={[345, 0]}>
      {WOODEN_SPATULA.art}
      <path d={COAT} transform="translate(1 2.5)" fill={darken(CUSTARD, 0.4)} fill-opacity={0.6} />
      <Volume depth={4} shade={darken(CUSTARD, 0.3)}>
        <path d={COAT} fill={lit(CUSTARD, 0.15)} />
      </Volume>
      <Gloss
        along={[
          [-402, -30],
          [-380, -42],
          [-310, -39],
        ]}
        width={3}
      />
      <Gloss
        along={[
          [-408, 21],
          [-370, 19],
          [-320, 16],
        ]}
        width={2}
      />
      <VanillaSeeds at={[-340, -28]} rx={90} ry={24} scale={0.7} />
      <VanillaSeeds at={[-345, 30]} rx={95} ry={24} scale={0.7} />
    </At>
  );
}

export default function CremeAnglaise({ palette }: HeroProps): VNode {
  return (
    <g>
      <Jug at={[660, 525]} colour={palette.enamel} sauce={CUSTARD} scale={2.35} />
      <VanillaSeeds at={[660, 206]} rx={125} ry={52} />
      <At at={[320, 575]}>
        <EnamelPlate radius={250} colour={palette.thread} />
        <Sauce colour={CUSTARD} radius={165} />
        <VanillaSeeds rx={150} ry={72} />
        <Glow at={[390, 100]} rx={290} ry={20} turn={10} colour={SHADOW} opacity={0.35} />
        <At at={[0, -26]} turn={10} scale={1.45}>
          <CoatedSpatula />
        </At>
      </At>
    </g>
  );
}
