import type { VNode } from "preact";
import { Resting } from "../../forms/macarons/resting";
import { FruitLeaf } from "../../ingredients/fruit/leaf";
import { CitrusHalf, WholeCitrus } from "../../ingredients/fruit/whole-citrus";
import type { Point } from "../../kit/maths";
import { round, scatterOn } from "../../kit/surface";
import { leanOf } from "../../kit/variants";
import { Zest } from "../../toppings/fruit/zest";
import type { HeroProps } from "../hero";
import { EnamelPlate } from "../parts/enamel-plate";
import { FLAVOURS } from "./parts/flavours";

const MACARON = { flavour: FLAVOURS.lemon, scale: 1.28 };
/** Each leans on the next, like fallen dominoes. */
const ROW: Point[] = [
  [770, 486],
  [620, 480],
  [466, 490],
  [310, 514],
];
const ZESTS = scatterOn(round(80, { at: [770, 590] }), 6);

export default function MacaronsAuCitron({ palette }: HeroProps): VNode {
  return (
    <g>
      <FruitLeaf at={[310, 196]} turn={-24} scale={1.7} />
      <WholeCitrus at={[214, 286]} fruit="lemon" scale={1.7} />
      <EnamelPlate at={[545, 506]} radius={425} colour={palette.enamel} />
      {ROW.map((at, index) => (
        <Resting {...MACARON} at={at} tilt={0.36 + index * 0.02} lean={-76 + index * 5} />
      ))}
      <Resting {...MACARON} at={[560, 632]} />
      {ZESTS.map(({ at }, index) => (
        <Zest at={at} fruit="lemon" shape={index} turn={leanOf(index)} scale={1.2} />
      ))}
      <CitrusHalf at={[160, 700]} fruit="lemon" scale={1.6} />
    </g>
  );
}
