import type { VNode } from "preact";
import { DEEP_GOLDEN, GOLDEN } from "../../forms/viennoiseries/bake";
import { LoafShadow, TIN_FOOTPRINT } from "../../forms/viennoiseries/loaf-tin";
import { Balls } from "../../forms/viennoiseries/nanterre";
import { TinLoaf } from "../../forms/viennoiseries/tin-loaf";
import { BRIOCHE_SECTION } from "../../forms/viennoiseries/tranches";
import { At } from "../../kit/at";
import { turned } from "../../kit/outlines";
import { PORCELAIN } from "../../kit/plate";
import { BreadSlice } from "../parts/bread-slice";
import { Platter } from "../parts/platter";

export default function BriocheNanterre(): VNode {
  return (
    <g>
      <Platter
        at={[535, 480]}
        halfWidth={430}
        halfDepth={370}
        facing={TIN_FOOTPRINT.turn}
        colour={PORCELAIN}
      />
      <At at={[480, 440]}>
        <LoafShadow />
        <TinLoaf Top={Balls} bake={DEEP_GOLDEN} />
      </At>
      <At at={[690, 552]} scale={0.86}>
        <BreadSlice section={turned(BRIOCHE_SECTION, -18)} thickness={28} bake={GOLDEN} />
      </At>
    </g>
  );
}
