import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { add, backToFront, distance, ORIGIN, type Point, times } from "../../kit/maths";
import { linear, lit, radial } from "../../kit/paint";
import { patch, taper } from "../../kit/paths";
import { project } from "../../kit/projection";

const COLUMN = 80;
const ROW = 104;
const MOUND = 34;

// From the tail at the upper right to the round end at the lower left.
const CREST: Point[] = [
  [52, -62],
  [24, -60],
  [-8, -48],
  [-32, -24],
  [-38, 4],
];
const LIT_EDGE: Point[] = [
  [-38, 4],
  [-51, -8],
  [-50, -34],
  [-24, -58],
  [16, -66],
  [52, -62],
];
const SHADED_EDGE: Point[] = [
  [-38, 4],
  [-18, 14],
  [10, 8],
  [32, -16],
  [42, -42],
  [52, -62],
];

/** What a saint-honoré nozzle leaves: two plump flanks that meet in a sharp crest. */
const Teardrop = stamp(({ colour }: { colour: string }) => (
  <g>
    <Glow at={[0, -6]} rx={72} ry={42} colour={darken(colour, 0.36)} opacity={0.75} />
    <path
      d={patch(CREST, LIT_EDGE)}
      fill={linear(
        [
          [0.1, darken(colour, 0.04)],
          [0.45, lit(colour, 0.85)],
        ],
        50,
      )}
    />
    <path
      d={patch(CREST, SHADED_EDGE)}
      fill={radial(
        [
          [0, lit(colour, 0.6)],
          [0.55, colour],
          [1, darken(colour, 0.19)],
        ],
        [0.36, 0.5],
        0.56,
      )}
    />
    <path
      d={taper(CREST, 6)}
      transform="translate(2 3)"
      fill={darken(colour, 0.14)}
      fill-opacity={0.55}
    />
    <path d={taper(CREST, 3)} fill="#ffffff" />
  </g>
));

type Props = { colour: string; at: Point; radius: number; progress: number };

/** A round of teardrops, in rows that slant now left and now right. */
export function ChiboustWaves({ colour, at, radius, progress }: Props): VNode {
  const rows = Math.round((2 * radius) / ROW) + 1;
  const columns = Math.round((2 * radius) / COLUMN) + 1;
  const drops = times(rows * columns, (index) => {
    const row = Math.floor(index / columns);
    const isLeftward = row % 2 === 0;
    const column = ((index % columns) - (columns - 1) / 2 + (row % 2) / 2) * (isLeftward ? 1 : -1);
    const spot: Point = [column * COLUMN, (row - (rows - 1) / 2) * ROW];
    return { at: spot, mirror: !isLeftward };
  }).filter((drop) => distance(ORIGIN, drop.at) <= radius);
  return (
    <g>
      {backToFront(drops.slice(0, Math.ceil(drops.length * progress))).map((drop) => (
        <Teardrop
          at={add(at, project(drop.at, MOUND * (1 - (distance(ORIGIN, drop.at) / radius) ** 2)))}
          colour={colour}
          mirror={drop.mirror}
        />
      ))}
    </g>
  );
}
