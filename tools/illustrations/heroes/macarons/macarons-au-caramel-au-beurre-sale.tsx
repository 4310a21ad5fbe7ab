import type { VNode } from "preact";
import { Resting } from "../../forms/macarons/resting";
import { Glassware } from "../../ingredients/containers/glassware";
import { JAR } from "../../ingredients/containers/jar";
import { Spill } from "../../ingredients/heap";
import fleurDeSel from "../../ingredients/other/fleur-de-sel";
import { At, stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Gloss } from "../../kit/light";
import { lerp, type Point, sample } from "../../kit/maths";
import { linear } from "../../kit/paint";
import { taper } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";
import { FLAVOURS } from "./parts/flavours";
import { Slate } from "./parts/stoneware";

const MACARON = { flavour: FLAVOURS.caramel, scale: 1.36, tilt: 0.46 };

/** One sweep of a brush dipped in caramel, which runs dry towards its end. */
const BrushStroke = stamp(() => {
  const random = seeded("bristles");
  const bristles = sample(13, (across) => {
    const [start, end] = [random.between(-76, -68), random.between(34, 84)];
    const spine = sample(5, (share): Point => {
      const x = lerp(start, end, share);
      return [x + across * 8, lerp(-10, 12, across) - x * 0.2 + x ** 2 * 0.0014];
    });
    return taper(spine, random.between(1.4, 3.4), 0.6);
  });
  return (
    <g>
      <path
        d={bristles.join("")}
        fill={linear([
          [0, darken(COLOURS.caramel, 0.1)],
          [1, COLOURS["caramel clair"]],
        ])}
      />
      <Gloss
        along={[
          [-58, 11],
          [-34, 3],
          [-6, -3],
        ]}
        width={1.6}
        opacity={0.6}
      />
    </g>
  );
});

export default function MacaronsAuCaramel({ palette }: HeroProps): VNode {
  const stroke = <BrushStroke />;
  return (
    <g>
      <At at={[232, 372]} scale={1.6}>
        <Glassware profile={JAR} contents={{ colour: COLOURS.caramel, level: 104 }} />
      </At>
      <Slate at={[560, 540]} facing={-12} />
      <Resting {...MACARON} at={[716, 486]} />
      <Resting {...MACARON} at={[706, 364]} lean={-3}>
        {stroke}
      </Resting>
      <Resting {...MACARON} at={[478, 500]} lean={-58}>
        {stroke}
      </Resting>
      <Resting {...MACARON} at={[366, 628]}>
        {stroke}
      </Resting>
      <Resting {...MACARON} at={[666, 634]} cut={-14} />
      <Spill at={[880, 580]} colour={COLOURS.blanc} radius={34} grain="coarse" />
      <fleurDeSel.Portion at={[118, 560]} scale={0.85} palette={palette} />
    </g>
  );
}
