import type { VNode } from "preact";
import { Crock, Pleats } from "../../forms/dishes/crock";
import { Level } from "../../forms/mixtures/mixture";
import { Sheen } from "../../forms/mixtures/wet";
import petitBeurre from "../../ingredients/other/petit-beurre";
import { At, stamp } from "../../kit/at";
import { polar, sample } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { polygon, taper, wobble } from "../../kit/paths";
import { PORCELAIN } from "../../kit/plate";
import { profileOf } from "../../kit/profile";
import { pointOn, round, scatterOn } from "../../kit/surface";
import { Relief } from "../../kit/texture";
import type { HeroProps } from "../hero";
import { LoadedSpoon } from "../parts/loaded-spoon";
import { Quenelle } from "./parts/spooned";

const CHOCOLATE = "#5c3320";
const LITTLE_POT = profileOf({ 0: 76, 6: 83, 40: 86, 78: 88 });
const LEVEL = round(200, { at: [0, 22] });

const SaltFlakes = stamp(() => (
  <g fill="#ffffff" fill-opacity={0.92}>
    {scatterOn(round(70), 15, "salt", 1.2).map(({ at }, index) => (
      <At at={at}>
        <path d={polygon(wobble(circle(2.5 + (index % 3) * 1.5, 4), 1.8, index))} />
      </At>
    ))}
  </g>
));

const LittlePot = stamp(() => (
  <Crock
    profile={LITTLE_POT}
    zoom={2.35}
    colour={PORCELAIN}
    pattern={<Pleats profile={LITTLE_POT} count={22} />}
  >
    <Level colour={CHOCOLATE} surface={LEVEL} />
    <Relief colour={CHOCOLATE} softness={6} shine={0.4}>
      <path
        d={taper(
          sample(30, (share) => pointOn(LEVEL, polar(0.08 + share * 0.7, share * 800))),
          18,
        )}
        fill-opacity={0.8}
      />
    </Relief>
    <Sheen colour={CHOCOLATE} surface={LEVEL} />
    <SaltFlakes at={LEVEL.at} />
  </Crock>
));

export default function CremeuxAuChocolat({ palette }: HeroProps): VNode {
  return (
    <g>
      <LittlePot at={[330, 375]} scale={0.88} />
      <LittlePot at={[690, 490]} scale={1.08} />
      <petitBeurre.Portion at={[190, 560]} palette={palette} scale={1.25} />
      <LoadedSpoon at={[440, 660]} turn={2} scale={1.2}>
        <Quenelle at={[0, 20]} colour={CHOCOLATE} facing={-8} shine={0.42} scale={0.52} />
        <SaltFlakes at={[0, -30]} scale={0.5} />
      </LoadedSpoon>
    </g>
  );
}
