import { stamp } from "../kit/at";
import { Glow } from "../kit/light";
import type { Point } from "../kit/maths";
import { linear, metalFill, STEEL, wallFill } from "../kit/paint";

const PLASTIC = "#3c3c44";

export const FLAME_TIP: Point = [-330, -138];

/** Lit. It stands upright in a fist at its origin, and its flame points left. */
export const Blowtorch = stamp(({ enamel }: { enamel: string }) => (
  <g>
    <Glow at={[-250, -138]} rx={130} ry={48} colour="#8fb8ff" opacity={0.4} />
    <path
      d="M-156-153C-220-170-290-156-350-138-290-120-220-106-156-123Z"
      fill={linear([
        [0, "#ffb04a", 0.7],
        [0.35, "#8c9cf0", 0.65],
        [1, "#3f74e0", 0.9],
      ])}
    />
    <path d="M-156-148Q-210-150-250-138-210-126-156-128Z" fill="#dff4ff" />
    <rect x={-48} y={-100} width={96} height={220} rx={20} fill={metalFill(enamel)} />
    <rect x={-56} y={104} width={112} height={26} rx={10} fill={wallFill(PLASTIC)} />
    <rect x={-160} y={-157} width={120} height={38} rx={5} fill={metalFill(STEEL, 90)} />
    <path d="M-132-148v20M-118-148v20M-104-148v20" stroke={PLASTIC} stroke-width={5} />
    <path d="M-62-168H18Q52-166 50-126L46-92H-46L-50-108H-62Z" fill={wallFill(PLASTIC)} />
    <circle cx={6} cy={-134} r={14} fill={metalFill()} />
  </g>
));
