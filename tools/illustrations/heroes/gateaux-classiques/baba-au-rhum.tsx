import type { VNode } from "preact";
import { SavarinRing } from "../../forms/cakes/savarin-ring";
import { At } from "../../kit/at";
import { Gloss, Shadow } from "../../kit/light";
import { circle } from "../../kit/outlines";
import { blob, wobble } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { arc, projectAll } from "../../kit/projection";
import { LooseCitrusSlice } from "../parts/loose-fruit";

const SYRUP = "#e6a93f";
const CRUST = "#cf7f2a";

export default function BabaAuRhum(): VNode {
  const pool = blob(wobble(projectAll(circle(372, 14)), 7));
  return (
    <g>
      <At at={[550, 490]}>
        <Plate radius={455} />
        <path d={pool} fill={SYRUP} fill-opacity={0.6} stroke={SYRUP} stroke-width={3} />
        <Shadow rx={295} opacity={0.45} />
        <Gloss along={arc(354, 96, 140)} width={4} />
        <At scale={1.08}>
          <SavarinRing colour={CRUST} texture="crust" isGlazed cream={1} />
        </At>
      </At>
      <LooseCitrusSlice at={[130, 672]} fruit="orange" scale={1.18} />
    </g>
  );
}
