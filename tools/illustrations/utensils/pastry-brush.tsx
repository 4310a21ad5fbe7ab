import { WOOD } from "../kit/boards";
import { darken } from "../kit/colour";
import { lerp, sample } from "../kit/maths";
import { linear, metalFill, STEEL, wallFill } from "../kit/paint";
import { BLADE_EDGE, type Tool } from "./tool";

const BRISTLE = "#e6d2a4";

function hairs(count: number): string {
  return sample(count, (share) => {
    const y = lerp(-26, 26, share);
    return `M-214 ${y}Q-270 ${y * 1.2} ${lerp(-300, -326, share)} ${y * 1.35 - 16}`;
  }).join("");
}

/** Its bristles bend against the work, wet with this colour. */
export function pastryBrush(colour: string = BRISTLE): Tool {
  const art = (
    <g>
      <path
        d="M-212-29Q-268-34-300-57L-308-46-306-38-316-28-315-18-324-8-323 3-331 12-329 24Q-272 38-212 29Z"
        fill={linear([
          [0, darken(colour, 0.1)],
          [0.45, colour],
          [0.72, BRISTLE],
          [1, darken(BRISTLE, 0.16)],
        ])}
      />
      <path
        d={hairs(12)}
        fill="none"
        stroke={darken(BRISTLE, 0.5)}
        stroke-opacity={0.35}
        stroke-width={1.3}
      />
      <path d={hairs(5)} fill="none" stroke="#ffffff" stroke-opacity={0.35} stroke-width={1.6} />
      <path
        d="M-176-29C-140-29-140-12-104-12L74-17A17 17 0 0 1 74 17L-104 12C-140 12-140 29-176 29Z"
        fill={wallFill(darken(WOOD, 0.1), 90)}
      />
      <rect x={-218} y={-31} width={46} height={62} rx={4} fill={metalFill(STEEL, 90)} />
      <path
        d="M-206-30V30M-184-30V30"
        stroke={BLADE_EDGE}
        stroke-opacity={0.6}
        stroke-width={1.6}
      />
    </g>
  );
  return { art, tip: [-308, -14] };
}
