import type { VNode } from "preact";
import { colourLayer } from "../../forms/layers";
import appareil from "../../forms/mixtures/appareil";
import { ChocolateBar } from "../../ingredients/chocolate/bar";
import { At } from "../../kit/at";
import { Hand } from "../../kit/hand";
import { Gloss, Shadow } from "../../kit/light";
import { coatFill, warmed } from "../../kit/paint";
import { PORCELAIN } from "../../kit/plate";
import { bowlOf } from "../../places/bowl";
import { Filled } from "../../places/filled";
import { maryse } from "../../utensils/stirrers";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";
import { FallingRibbon } from "./parts/falling-ribbon";

const BOWL = bowlOf({ radius: 335, height: 190, inside: PORCELAIN });
const GANACHE = warmed(COLOURS["chocolat noir"], 0.07);
const COATING =
  "M-300-50C-340-60-410-66-434-44-452-20-450 30-428 50-400 70-340 62-306 50-322 20-290-14-300-50Z";

export default function GanacheAuChocolatNoir({ palette }: HeroProps): VNode {
  const surface = BOWL.surfaceAt(0.88);
  return (
    <g>
      <At at={[570, 610]}>
        <Filled vessel={BOWL} palette={palette}>
          <appareil.Fill
            layers={[{ ...colourLayer("chocolat noir"), colour: GANACHE }]}
            surface={surface}
          />
        </Filled>
        <At at={surface.at}>
          <FallingRibbon colour={GANACHE} height={205} width={84} />
        </At>
      </At>
      <Hand pose="grip" at={[205, 146]} turn={10} mirror>
        {maryse(palette.thread).art}
        <path d={COATING} fill={coatFill(GANACHE)} />
        <Gloss
          along={[
            [-430, -10],
            [-412, -40],
            [-350, -44],
          ]}
          width={4}
          opacity={0.7}
        />
      </Hand>
      <Shadow at={[170, 660]} rx={90} ry={36} />
      <ChocolateBar
        at={[165, 660]}
        colour={GANACHE}
        columns={2}
        rows={2}
        facing={-24}
        scale={1.6}
      />
      <ChocolateBar at={[180, 632]} colour={GANACHE} columns={2} rows={1} facing={28} scale={1.6} />
    </g>
  );
}
