import type { VNode } from "preact";
import { SmallLog } from "../../forms/sweets/small-log";
import { CitrusHalf } from "../../ingredients/fruit/whole-citrus";
import { At, type Placement } from "../../kit/at";
import { darken, LIGHT } from "../../kit/colour";
import { topFill, warmed } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { specks } from "../../kit/shading";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";
import { EnamelPlate } from "../parts/enamel-plate";

const CHOCOLATE = COLOURS["chocolat noir"];
const LOGS: Placement[] = [
  { at: [470, 400], turn: -14 },
  { at: [740, 450], turn: 24 },
  { at: [320, 490], turn: -18 },
  { at: [570, 480], turn: -12 },
  { at: [530, 385], turn: 8 },
  { at: [735, 585], turn: -18 },
];

function CutLog(): VNode {
  const filling = COLOURS["chocolat au lait"];
  return (
    <g>
      <g transform="scale(0.72 1)">
        <SmallLog colour={CHOCOLATE} shape={5} finish="bark" />
      </g>
      <path d={dot([-50, -30], 29, 35)} fill={CHOCOLATE} stroke={LIGHT} stroke-width={1.5} />
      <path d={dot([-50, -30], 24, 30)} fill={topFill(warmed(filling, 0.2))} />
      <path d={specks({ at: [-50, -30], rx: 21, ry: 27 }, 40, 0.6)} fill={darken(filling, 0.2)} />
    </g>
  );
}

export default function Muscadines({ palette }: HeroProps): VNode {
  return (
    <g>
      <EnamelPlate at={[545, 480]} radius={460} colour={palette.enamel} />
      {LOGS.map((log, shape) => (
        <SmallLog {...log} colour={CHOCOLATE} shape={shape} finish="bark" scale={1.6} />
      ))}
      <At at={[430, 630]} turn={-14} scale={1.85}>
        <CutLog />
      </At>
      <CitrusHalf at={[140, 700]} fruit="orange" scale={1.4} />
    </g>
  );
}
