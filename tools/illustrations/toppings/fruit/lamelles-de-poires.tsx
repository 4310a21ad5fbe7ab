import type { VNode } from "preact";
import { At, Flat, stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { times } from "../../kit/maths";
import { linear } from "../../kit/paint";
import { narrowerHalf } from "../../kit/surface";
import { leanOf } from "../../kit/variants";
import type { OverProps, PieceProps, Topping } from "../topping";

type Ring = { count: number; scale: number; height: number };

const ROSE_RADIUS = 249;
const RINGS: Ring[] = [
  { count: 22, scale: 1.24, height: 14 },
  { count: 13, scale: 0.76, height: 30 },
  { count: 7, scale: 0.3, height: 42 },
];
const PEAR = "#f1d684";

const PearSlice = stamp(() => {
  const shape = "M0 0C50-8 90-46 150-42 200-38 214 0 196 16 150 30 60 14 0 0Z";
  return (
    <g>
      <path
        d={shape}
        fill={linear(
          [
            [0, darken(PEAR, 0.1)],
            [0.3, PEAR],
            [1, "#fdf6d2"],
          ],
          90,
        )}
        stroke="#d0a94e"
        stroke-width={2}
      />
      <Gloss
        along={[
          [84, -22],
          [140, -33],
          [186, -20],
        ]}
        width={4}
      />
    </g>
  );
});

function Overlapping({ count, scale, height }: Ring): VNode {
  return (
    <g>
      <Glow at={[4, 10 - height]} rx={235 * scale} colour={darken(PEAR, 0.4)} opacity={0.9} />
      {times(count, (index) => (
        <Flat at={[0, -height]} turn={270 - (index * 360) / count} scale={scale}>
          <PearSlice at={[8, 0]} />
        </Flat>
      ))}
    </g>
  );
}

/** A rose, with the tips of the slices towards its centre. */
function Over({ surface, progress }: OverProps): VNode {
  return (
    <At at={surface.at} scale={narrowerHalf(surface) / ROSE_RADIUS}>
      {RINGS.slice(0, Math.round(RINGS.length * progress)).map(Overlapping)}
    </At>
  );
}

function Piece({ variant }: PieceProps): VNode {
  return (
    <Flat at={[0, -20]} turn={leanOf(variant)}>
      <PearSlice at={[-150, 0]} />
    </Flat>
  );
}

export default { colour: PEAR, height: 42, Over, Piece } satisfies Topping;
