import type { VNode } from "preact";
import { CrumbHoles } from "../../forms/cakes/baked";
import beurreDemiSel from "../../ingredients/dairy/beurre-demi-sel";
import { At } from "../../kit/at";
import { browning } from "../../kit/colour";
import { linear } from "../../kit/paint";
import { Texture } from "../../kit/texture";
import type { HeroProps } from "../hero";
import { Helping, Opened, type Sliceable } from "../parts/cutaway";
import { LooseCrumbs } from "../parts/loose-crumbs";
import { Platter } from "../parts/platter";
import { SableBreton } from "./parts/sable-breton";

const RADIUS = 310;
const THICKNESS = 64;
const BUTTERY_CRUMB = "#f6d684";

const DISC: Sliceable = {
  whole: <SableBreton radius={RADIUS} height={THICKNESS} />,
  profile: [
    [0, -THICKNESS],
    [RADIUS, -THICKNESS],
    [RADIUS - 2, 0],
  ],
  section: (
    <Texture of="sponge">
      <rect
        y={-THICKNESS}
        width={RADIUS}
        height={THICKNESS}
        fill={linear(
          [
            [0, browning(0.45)],
            [0.14, BUTTERY_CRUMB],
            [0.82, BUTTERY_CRUMB],
            [1, browning(0.52)],
          ],
          90,
        )}
      />
      <CrumbHoles width={RADIUS} height={THICKNESS} colour={BUTTERY_CRUMB} />
    </Texture>
  ),
};

export default function PateASableBreton({ palette }: HeroProps): VNode {
  return (
    <g>
      <Platter at={[545, 455]} halfWidth={480} halfDepth={520} facing={0} colour={palette.enamel} />
      <beurreDemiSel.Portion at={[200, 310]} palette={palette} scale={0.95} />
      <At at={[668, 412]} scale={1.04}>
        <Opened pastry={DISC} cuts={[46, 104]} />
      </At>
      <At at={[118, 650]} scale={1.02}>
        <Helping pastry={DISC} cuts={[-28, 16]} />
      </At>
      <LooseCrumbs at={[680, 610]} colour={BUTTERY_CRUMB} scale={1.3} />
    </g>
  );
}
