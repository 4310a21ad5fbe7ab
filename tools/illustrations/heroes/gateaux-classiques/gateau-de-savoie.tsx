import type { VNode } from "preact";
import { SugarVeil } from "../../forms/cakes/baked";
import { type CakeSize, cakeTop } from "../../forms/cakes/round-cake";
import { At } from "../../kit/at";
import { browning } from "../../kit/colour";
import { polar, sample, times } from "../../kit/maths";
import { taper, wobble } from "../../kit/paths";
import { CakeStand } from "../../kit/plate";
import { seeded } from "../../kit/random";
import { pointOn } from "../../kit/surface";
import { COLOURS } from "../../vocabulary/colours";
import { CutCake } from "./parts/cut-cake";
import { LooseCrumbs } from "./parts/loose-crumbs";

const SIZE: CakeSize = { radius: 252, topRadius: 280, height: 185, dome: 40 };
const CRUST = "#e8b868";

/** The fine cracks of its sugar crust. */
function Cracks(): VNode {
  const top = cakeTop(SIZE);
  const random = seeded("cracks");
  const cracks = times(11, (index) => {
    const reach = random.between(0.55, 0.9);
    return taper(
      wobble(
        sample(6, (share) => pointOn(top, polar(reach, index * 33 + share * 34))),
        3,
        index,
      ),
      4,
    );
  });
  return <path d={cracks.join("")} fill={browning(0.42)} fill-opacity={0.7} />;
}

export default function GateauDeSavoie({ palette }: HeroProps): VNode {
  return (
    <At at={[535, 445]}>
      <CakeStand radius={350} colour={palette.enamel} />
      <CutCake size={SIZE} colour={CRUST} texture="crust" crumb="#fff0b6" gap={[42, 114]}>
        <SugarVeil at={[-6, -SIZE.height - 6]} rx={275} ry={134} thickness={0.95} />
        <Cracks />
      </CutCake>
      <LooseCrumbs at={[50, 110]} colour={COLOURS.biscuit} scale={0.8} />
    </At>
  );
}
