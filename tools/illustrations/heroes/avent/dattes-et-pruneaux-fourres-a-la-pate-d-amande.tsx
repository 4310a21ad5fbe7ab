import type { VNode } from "preact";
import { StuffedFruit } from "../../forms/sweets/stuffed-fruit";
import { At } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { Plate } from "../../kit/plate";
import { shapeOf } from "../../kit/variants";

const DATE = { fruit: "date", paste: "#aec47a" } as const;
const PRUNE = { fruit: "prune", paste: "#f0a4b0" } as const;

const FRUITS = [
  { ...DATE, at: [420, 325], turn: -14 },
  { ...PRUNE, at: [690, 330], turn: 12 },
  { ...PRUNE, at: [250, 450], turn: -18 },
  { ...DATE, at: [820, 460], turn: 18 },
  { ...PRUNE, at: [535, 445], turn: -4 },
  { ...DATE, at: [390, 580], turn: 12 },
  { ...PRUNE, at: [680, 585], turn: -14 },
] as const;

export default function DattesEtPruneaux(): VNode {
  return (
    <g>
      <Plate at={[540, 480]} radius={475} />
      {FRUITS.map(({ at, turn, ...look }, index) => (
        <At at={at} turn={turn} scale={2.45}>
          <Shadow at={[0, 16]} rx={46} ry={16} opacity={0.5} />
          <StuffedFruit {...look} shape={shapeOf(index)} scored sugared />
        </At>
      ))}
    </g>
  );
}
