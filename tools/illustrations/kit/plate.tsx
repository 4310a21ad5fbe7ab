import type { VNode } from "preact";
import { At, stamp } from "./at";
import { Disc } from "./cylinder";
import { Gloss, Shadow } from "./light";
import { linear, wallFill } from "./paint";
import { arc } from "./projection";

export const PORCELAIN = "#f8f5ef";
const GILT = "#c9a45c";

/** The share of a plate's radius that is flat. */
const WELL = 0.78;

function Rim({ radius, thickness }: { radius: number; thickness: number }): VNode {
  return (
    <g>
      <Disc
        at={[0, thickness]}
        radius={radius - 2}
        fill={linear([
          [0, "#e9e3d8"],
          [0.3, "#e6dfd3"],
          [1, "#c2b6a6"],
        ])}
      />
      <Disc
        radius={radius}
        fill={linear(
          [
            [0, "#ffffff"],
            [0.6, PORCELAIN],
            [1, "#ebe5db"],
          ],
          40,
        )}
      />
      <Disc radius={radius * 0.965} stroke={GILT} stroke-width={2} />
      <Gloss along={arc(radius - 3, 95, 170)} width={3} />
    </g>
  );
}

/** Food stands at its origin. */
export const Plate = stamp(({ radius }: { radius: number }) => (
  <g>
    <Shadow at={[0, 14]} rx={radius * 0.92} opacity={0.42} />
    <At at={[0, -8]}>
      <Rim radius={radius} thickness={9} />
    </At>
    <Disc
      at={[0, -5]}
      radius={radius * (WELL + 0.04)}
      fill={linear(
        [
          [0, "#ddd5c9"],
          [0.5, "#eee9e0"],
          [1, "#ffffff"],
        ],
        55,
      )}
    />
    <Disc
      radius={radius * WELL}
      fill={linear(
        [
          [0, "#f1ede5"],
          [0.4, "#fbf9f4"],
          [1, "#f3efe7"],
        ],
        55,
      )}
    />
  </g>
));

/** The cake stands at its origin, and its foot reaches 0.8 of its radius below. */
export const CakeStand = stamp(
  ({ radius, colour = PORCELAIN }: { radius: number; colour?: string }) => (
    <g>
      <At scale={radius / 400}>
        <Shadow at={[30, 215]} rx={330} ry={125} opacity={0.2} />
        <Shadow at={[0, 255]} rx={145} />
        <path
          d="M-52 100C-40 190-60 212-128 232-150 240-150 250-148 256A148 68 0 0 0 148 256C150 250 150 240 128 232 60 212 40 190 52 100Z"
          fill={wallFill(colour)}
        />
        <Gloss along={arc(132, 100, 165, [0, 246])} width={5} opacity={0.7} />
      </At>
      <Rim radius={radius} thickness={15} />
    </g>
  ),
);
