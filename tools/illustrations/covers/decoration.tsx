import type { VNode } from "preact";
import { type CakeSize, cakeTop } from "../forms/cakes/round-cake";
import { NougatineSail } from "../forms/decorations/brittle";
import { ChocolateFan } from "../forms/decorations/chocolate-fan";
import { MarzipanLeaf } from "../forms/decorations/marzipan-leaf";
import { MarzipanRose } from "../forms/decorations/marzipan-rose";
import { Mushroom } from "../forms/decorations/mushroom";
import { LyingPansy } from "../forms/decorations/pansy";
import { IcedCake } from "../heroes/decoration/parts/iced-cake";
import { PouredOver } from "../heroes/parts/poured-over";
import { At } from "../kit/at";
import { lighten } from "../kit/colour";
import { Plate } from "../kit/plate";
import { COLOURS } from "../vocabulary/colours";

const CAKE: CakeSize = { radius: 300, topRadius: 300, height: 175, dome: 0 };
const CHOCOLATE = "#43231a";
const CARAMEL = "#dc9634";
const PINK = "#f0a6ae";

export default function DecorationCover(): VNode {
  return (
    <At at={[540, 540]}>
      <Plate radius={440} />
      <IcedCake size={CAKE} colour={COLOURS.ivoire} />
      <PouredOver size={CAKE} colour={CHOCOLATE} fall={0.75} />
      <At at={cakeTop(CAKE).at}>
        <ChocolateFan
          at={[-130, -60]}
          colour={COLOURS.cacao}
          lean={-20}
          facing={-20}
          scale={1.15}
        />
        <NougatineSail at={[150, -50]} colour={CARAMEL} turn={14} scale={0.8} />
        <NougatineSail at={[55, -50]} colour={CARAMEL} turn={3} scale={0.96} />
        <MarzipanLeaf at={[-120, 30]} colour={COLOURS.vert} mirror scale={0.9} />
        <MarzipanLeaf at={[130, 0]} colour={COLOURS.vert} turn={-6} scale={0.9} />
        <MarzipanRose
          at={[95, 30]}
          colour={lighten(PINK, 0.3)}
          lean={24}
          facing={-30}
          scale={0.95}
        />
        <MarzipanRose at={[-60, 55]} colour={PINK} lean={28} facing={22} scale={1.2} />
        <LyingPansy at={[70, 80]} variant={1} scale={0.7} />
      </At>
      <Mushroom at={[-350, 60]} shape={1} scale={0.72} />
      <Mushroom at={[-280, 122]} shape={2} scale={0.52} />
      <LyingPansy at={[330, 80]} variant={0} scale={0.66} />
      <LyingPansy at={[240, 140]} variant={3} scale={0.56} />
    </At>
  );
}
