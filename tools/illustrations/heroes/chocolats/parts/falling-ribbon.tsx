import type { VNode } from "preact";
import { darken } from "../../../kit/colour";
import { Disc } from "../../../kit/cylinder";
import { Gloss, Shadow } from "../../../kit/light";
import { add, lerp, type Point, sample, sin } from "../../../kit/maths";
import { shifted } from "../../../kit/outlines";
import { coatFill, linear, warmed } from "../../../kit/paint";
import { edgesOf, patch } from "../../../kit/paths";
import { arc } from "../../../kit/projection";
import { evenly } from "../../../kit/shading";

type Props = { colour: string; height: number; width: number };

const FOLDS = [
  { at: [2, 6], reach: 1.25 },
  { at: [-6, -8], reach: 0.9 },
  { at: [4, -20], reach: 0.58 },
] as const;

/** Something thick and glossy that runs down to the origin and folds on itself there. */
export function FallingRibbon({ colour, height, width }: Props): VNode {
  const spine = sample(12, (share): Point => [5 * sin(share * 330), lerp(-height, -20, share)]);
  const [right, left] = edgesOf(
    spine,
    (share) => width * (0.3 + 0.9 * (1 - share) ** 3 + 0.2 * share ** 8),
  );
  return (
    <g>
      <Shadow at={[0, 10]} rx={width * 1.2} opacity={0.3} />
      {FOLDS.map(({ at, reach }) => (
        <g>
          <Disc at={at} radius={width * reach} fill={coatFill(warmed(colour, 0.04))} />
          <Gloss
            along={arc(width * reach * 0.84, 110, 185, add(at, [0, -3]))}
            width={2.8}
            opacity={0.6}
          />
        </g>
      ))}
      <path
        d={patch(right, [[0, -14], ...left.toReversed()])}
        fill={linear(evenly(colour, warmed(colour, 0.22), colour, darken(colour, 0.3)))}
      />
      <Gloss along={shifted(left.slice(1, -1), [7, 0])} width={2.8} opacity={0.65} />
    </g>
  );
}
