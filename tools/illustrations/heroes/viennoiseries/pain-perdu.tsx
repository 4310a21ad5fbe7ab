import type { VNode } from "preact";
import { DEEP_GOLDEN, glazed } from "../../forms/viennoiseries/bake";
import { BriocheSlice } from "../../forms/viennoiseries/tranches";
import { At } from "../../kit/at";
import { Gloss } from "../../kit/light";
import { circle } from "../../kit/outlines";
import { topFill } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { arc, projectAll } from "../../kit/projection";
import { VanillaPod } from "../../toppings/vanilla";
import { COLOURS } from "../../vocabulary/colours";

const CARAMELISED = glazed(DEEP_GOLDEN);

export default function PainPerdu(): VNode {
  return (
    <g>
      <Plate at={[535, 490]} radius={460} />
      <At at={[540, 520]}>
        <path
          d={blob(projectAll(wobble(circle(290, 13), 34)))}
          fill={topFill(COLOURS["caramel clair"])}
          fill-opacity={0.85}
        />
        <Gloss along={arc(262, 70, 115)} width={4} />
      </At>
      <BriocheSlice at={[410, 490]} scale={1.42} facing={-32} bake={CARAMELISED} />
      <BriocheSlice at={[645, 475]} turn={11} scale={1.46} facing={14} bake={CARAMELISED} />
      <VanillaPod at={[215, 700]} turn={12} scale={0.8} mirror />
    </g>
  );
}
