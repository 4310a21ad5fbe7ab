import type { VNode } from "preact";
import { type CakeSize, cakeTop, RoundCake } from "../../forms/cakes/round-cake";
import { Puddle } from "../../forms/decorations/puddle";
import { Stream } from "../../forms/mixtures/falling";
import { At } from "../../kit/at";
import { Rack } from "../../kit/boards";
import type { Point } from "../../kit/maths";
import { clip } from "../../kit/paint";
import { pathOf } from "../../kit/surface";
import { MirrorShine } from "../../toppings/finishes/miroir";
import { Tipped } from "../../utensils/tipped";
import type { HeroProps } from "../hero";
import { PouredOver } from "../parts/poured-over";

const GLAZE = "#32170f";
const ENTREMETS: CakeSize = { radius: 300, topRadius: 300, height: 150, dome: 0 };
const TOP = cakeTop(ENTREMETS);
const LIP: Point = [590, 215];

export default function GlacageMiroir({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[490, 530]}>
        <At at={[0, 36]}>
          <Puddle radius={340} colour={GLAZE} />
        </At>
        <Rack halfWidth={410} halfDepth={370} />
        <RoundCake size={ENTREMETS} colour="#b98a64" />
        <PouredOver size={ENTREMETS} colour={GLAZE} skirt={0.6} fall={1.22} />
        <g clip-path={clip(pathOf(TOP))}>
          <At at={TOP.at}>
            <MirrorShine radius={ENTREMETS.radius} />
          </At>
        </g>
      </At>
      <Tipped pourer="bowl" lip={LIP} enamel={palette.enamel} colour={GLAZE} />
      <Stream from={LIP} to={[535, 385]} colour={GLAZE} width={46} />
    </g>
  );
}
