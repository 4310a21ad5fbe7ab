import type { VNode } from "preact";
import { ChestnutThreads, DOME, DomeBase } from "../../forms/cakes/cream-dome";
import { SugarVeil } from "../../forms/cakes/sugar-veil";
import { Chestnut } from "../../ingredients/other/chestnut";
import { At, type Placement } from "../../kit/at";
import { Plate } from "../../kit/plate";
import { COLOURS } from "../../vocabulary/colours";

const PEAKS: Placement[] = [
  { at: [725, 450], scale: 1.65 },
  { at: [420, 540], scale: 2.15 },
];

export default function MontBlanc(): VNode {
  return (
    <g>
      <Plate at={[535, 510]} radius={455} />
      {PEAKS.map((placement, shape) => (
        <At {...placement}>
          <DomeBase colour={COLOURS.lait} />
          <ChestnutThreads shape={shape} />
          <SugarVeil at={[-2, 13 - DOME.height]} scale={0.45} rx={100} ry={60} thickness={0.92} />
        </At>
      ))}
      <Chestnut at={[800, 610]} turn={14} scale={1.5} />
      <Chestnut at={[700, 650]} turn={-10} scale={1.5} />
    </g>
  );
}
