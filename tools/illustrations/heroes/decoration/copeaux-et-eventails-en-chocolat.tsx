import type { VNode } from "preact";
import { type CakeSize, cakeTop } from "../../forms/cakes/round-cake";
import { ChocolateFan } from "../../forms/decorations/chocolate-fan";
import { At } from "../../kit/at";
import { Glow, Shadow } from "../../kit/light";
import { add, backToFront, type Point, sin } from "../../kit/maths";
import { lit } from "../../kit/paint";
import { Plate } from "../../kit/plate";
import { raised, round, scatterOn } from "../../kit/surface";
import { leanOf, shapeOf } from "../../kit/variants";
import { spotsAround } from "../../toppings/laying";
import { ChocolateCurl } from "../../toppings/sweets/chocolate";
import { COLOURS } from "../../vocabulary/colours";
import { IcedCake } from "./parts/iced-cake";

const CAKE: CakeSize = { radius: 320, topRadius: 320, height: 135, dome: 0 };
const CHOCOLATE = "#4e2a1c";
const TOP = cakeTop(CAKE);
const CROWN = backToFront(spotsAround(TOP, 0.46, 7));

/** Those at the back stand up, and those in front lie open so as not to hide the curls. */
function Fan({ at, angle }: { at: Point; angle: number }): VNode {
  return (
    <ChocolateFan
      at={add(at, [0, -24 - 24 * sin(angle)])}
      colour={CHOCOLATE}
      lean={-74 - 36 * sin(angle)}
      facing={angle - 270}
      scale={1.16}
    />
  );
}

export default function CopeauxEtEventails(): VNode {
  return (
    <g>
      <At at={[545, 505]}>
        <Plate radius={430} />
        <IcedCake size={CAKE} colour={COLOURS.ivoire} pearls={CHOCOLATE} />
        <Shadow at={TOP.at} rx={245} opacity={0.4} />
        <Glow at={TOP.at} rx={230} colour={CHOCOLATE} opacity={1} />
        {CROWN.map(Fan)}
        {scatterOn(raised(round(115, { at: TOP.at, dome: 46 }), 26), 12).map(({ at }, index) => (
          <ChocolateCurl
            at={at}
            shape={shapeOf(index)}
            colour={lit(COLOURS.cacao, (index % 3) * 0.14)}
            turn={leanOf(index) * 1.3}
            scale={1.7}
            mirror={index % 3 === 0}
          />
        ))}
      </At>
      <Shadow at={[150, 690]} rx={80} ry={20} />
      <ChocolateCurl at={[130, 660]} shape={1} turn={-14} scale={1.5} />
      <ChocolateCurl at={[176, 690]} shape={4} turn={10} scale={1.5} />
    </g>
  );
}
