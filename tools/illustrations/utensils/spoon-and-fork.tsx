import type { VNode } from "preact";
import { WOOD } from "../kit/boards";
import { darken, dim, lighten } from "../kit/colour";
import { Gloss } from "../kit/light";
import { ballFill, radial, STEEL, wallFill } from "../kit/paint";
import type { Tool } from "./tool";
import { BLADE, BLADE_EDGE } from "./tool";

const STEM = "C-170-6-40-12 70-18 100-20 100 20 70 18-40 12-170 6-220 7";

function Steel({ d }: { d: string }): VNode {
  return <path d={d} fill={BLADE} stroke={BLADE_EDGE} stroke-width={1.6} />;
}

/** A kitchen spoon, empty or heaped with something of this colour. */
export function spoon(load?: string): Tool {
  const art = (
    <g>
      <Steel
        d={`M-220-7${STEM}C-244 8-256 42-304 42-350 42-374 18-374 0S-350-36-304-36C-256-36-244-8-220-7Z`}
      />
      <ellipse
        cx={-308}
        rx={60}
        ry={30}
        fill={radial(
          [
            [0, lighten(STEEL, 0.9)],
            [0.5, STEEL],
            [1, dim(STEEL, 0.4)],
          ],
          [0.6, 0.7],
          0.7,
        )}
      />
      {load && (
        <path
          d="M-376 6C-372-24-340-34-322-46-296-58-256-38-246-4-252 24-300 32-336 28-346 44-372 38-376 6Z"
          fill={ballFill(load)}
        />
      )}
      {load && (
        <Gloss
          along={[
            [-360, -4],
            [-344, -22],
            [-314, -36],
          ]}
          width={3.5}
          opacity={0.6}
        />
      )}
    </g>
  );
  return { art, tip: [-318, 0] };
}

export const FORK: Tool = {
  art: (
    <Steel
      d={`M-220-7${STEM}C-238 8-242 32-272 32L-360 28V25L-284 20V13L-363 10V7L-284 3V-3L-363-7V-10L-284-13V-20L-360-25V-28L-272-32C-242-32-238-8-220-7Z`}
    />
  ),
  tip: [-358, 0],
};

export const SKEWER: Tool = {
  art: <path d="M-320 0-280-4.5H70V4.5H-280Z" fill={wallFill(darken(WOOD, 0.1), 90)} />,
  tip: [-318, 0],
};
