import type { VNode } from "preact";
import { CutBiscuit } from "../../forms/biscuits/cut/cut-biscuit";
import { At } from "../../kit/at";
import { CakeStand } from "../../kit/plate";
import { FirSprig } from "./parts/fir-sprig";
import { PLATEFUL } from "./parts/plateful";

export const BRUN = {
  shape: "heart",
  colour: "#573222",
  finish: "crystals",
  thickness: 32,
} as const;

export default function BrunsDeBale(): VNode {
  return (
    <g>
      <FirSprig at={[200, 680]} turn={186} />
      <CakeStand at={[535, 385]} radius={430} />
      <At at={[58, -32]} scale={0.89}>
        {PLATEFUL.map((pose) => (
          <CutBiscuit {...BRUN} {...pose} />
        ))}
      </At>
    </g>
  );
}
