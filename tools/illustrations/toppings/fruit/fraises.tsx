import type { VNode } from "preact";
import { At } from "../../kit/at";
import { Glow } from "../../kit/light";
import { distance, ORIGIN } from "../../kit/maths";
import { seeded } from "../../kit/random";
import { arrangeOn, inset, type Spot } from "../../kit/surface";
import { COLOURS } from "../../vocabulary/colours";
import type { OverProps, PieceProps, Topping } from "../topping";
import { STRAWBERRY_SHAPES, Strawberry, StrawberryHalf } from "./strawberry";

const SPACING = 78;
const JUICE = "#6e0d14";

function Piece({ variant }: PieceProps): VNode {
  return <Strawberry shape={variant % STRAWBERRY_SHAPES} />;
}

function isOnEdge({ local }: Spot): boolean {
  return distance(ORIGIN, local) > 0.99;
}

/** Whole berries inside a border of halves. */
function Over({ surface, progress, variant }: OverProps): VNode {
  const scale = Math.min(surface.scale, surface.halfWidth / 50);
  const random = seeded(variant);
  const spots = arrangeOn(inset(surface, 48 * scale), SPACING * scale);
  const berries = spots.map((spot, index) => ({
    ...spot,
    shape: index % STRAWBERRY_SHAPES,
    lean: spot.local[0] * 17 + random.around(7),
    size: random.between(0.94, 1.08),
    Berry: isOnEdge(spot) ? StrawberryHalf : Strawberry,
  }));
  return (
    <g>
      {berries
        .filter(({ order }) => order < progress)
        .map(({ at, shape, lean, size, Berry }) => (
          <At at={at} scale={scale * size}>
            <Glow at={[6, 0]} rx={54} ry={28} colour={JUICE} opacity={0.62} />
            <Berry at={[0, 10]} turn={lean} shape={shape} />
          </At>
        ))}
    </g>
  );
}

export default { colour: COLOURS.fraise, height: 96, Over, Piece } satisfies Topping;
