import type { VNode } from "preact";
import { type CakeSize, cakeTop, RoundCake } from "../../forms/cakes/round-cake";
import { Spread } from "../../forms/spread";
import { At } from "../../kit/at";
import { Rack } from "../../kit/boards";
import { browning } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import { times } from "../../kit/maths";
import { taper } from "../../kit/paths";
import { PORCELAIN } from "../../kit/plate";
import { arc } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { bowlOf } from "../../places/bowl";
import { Filled } from "../../places/filled";
import { pastryBrush } from "../../utensils/pastry-brush";
import { Wielding } from "../../utensils/tool";
import type { HeroProps } from "../hero";
import { LooseCitrusSlice } from "../parts/loose-fruit";
import { PouredOver } from "../parts/poured-over";

const CAKE: CakeSize = { radius: 305, topRadius: 295, height: 135, dome: 10 };
const TOP = cakeTop(CAKE);
const ICING = "#fdffff";

/** Where one pass of the brush overlaps another, the sugar dries whiter. */
function BrushMarks(): VNode {
  const random = seeded("brush");
  const marks = times(16, (index) => {
    const start = random.between(0, 360);
    return taper(arc(50 + index * 15, start, start + 130, TOP.at), random.between(3, 11));
  });
  return <path d={marks.join("")} fill="#ffffff" fill-opacity={0.4} />;
}

export default function GlaceALEau({ palette }: HeroProps): VNode {
  const bowl = bowlOf({ radius: 125, height: 80, inside: PORCELAIN });
  return (
    <g>
      <At at={[560, 490]}>
        <Rack halfWidth={410} halfDepth={370} />
        <Shadow rx={CAKE.radius * 0.95} />
        <RoundCake size={CAKE} colour={browning(0.47)} texture="crust" />
        <g opacity={0.82}>
          <PouredOver size={CAKE} colour={ICING} skirt={0.16} fall={0.85} />
        </g>
        <BrushMarks />
      </At>
      <Wielding tool={pastryBrush(ICING)} on={[570, 350]} slant={-26} scale={1} />
      <At at={[170, 690]}>
        <Filled vessel={bowl} palette={palette}>
          <Spread colour={ICING} surface={bowl.surfaceAt(0.75)} />
        </Filled>
      </At>
      <LooseCitrusSlice at={[900, 672]} fruit="lemon" scale={1.25} />
    </g>
  );
}
