import type { VNode } from "preact";
import { At, stamp } from "../../kit/at";
import { dim, lighten } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Glow } from "../../kit/light";
import { cos, lerp, type Point, sample } from "../../kit/maths";
import { linear, metalFill, STEEL } from "../../kit/paint";
import { line } from "../../kit/paths";
import { onEllipse } from "../../kit/projection";
import type { Surface } from "../../kit/surface";
import { CAST_IRON } from "../../utensils/pan-handle";

// Drawn for a pan of this radius, whose bottom is on the origin.
const PAN_RADIUS = 300;
const WELL: Point = [0, 66];
const CROWN: Point = [0, 60];
const CROWN_RADIUS = 262;
const GRATE = [0, 52, 128, 180, 232, 308]
  .map((angle) =>
    line([onEllipse(200, angle), onEllipse(352, angle, [0, 6]), onEllipse(362, angle, WELL)]),
  )
  .join("");

const Flame = stamp(() => (
  <g>
    <path
      d="M0 4C-17-4-12-30 0-56 12-30 17-4 0 4Z"
      fill={linear(
        [
          [0, "#ffc46b", 0.7],
          [0.35, "#6fa4f2", 0.85],
          [1, "#2f62d8"],
        ],
        90,
      )}
    />
    <path d="M0 2C-8-3-5-16 0-27 5-16 8-3 0 2Z" fill="#c9f0ff" />
  </g>
));

const Well = stamp(() => (
  <g>
    <Disc at={[0, WELL[1] + 7]} radius={402} fill={dim(STEEL, 0.4)} />
    <Disc at={WELL} radius={400} fill={metalFill(lighten(STEEL, 0.3), 20)} />
    <Disc
      at={WELL}
      radius={380}
      fill={linear(
        [
          [0, "#55545b"],
          [1, "#2d2c32"],
        ],
        20,
      )}
    />
    <Disc at={[0, CROWN[1] + 14]} radius={CROWN_RADIUS} fill={metalFill("#b79a5c")} />
    <Disc at={CROWN} radius={CROWN_RADIUS} fill="#232329" />
  </g>
));

const Fire = stamp(() => (
  <g>
    <Glow at={[0, 150]} rx={330} ry={90} colour="#5b93ff" opacity={0.55} />
    {sample(25, (share) => lerp(8, 172, share)).map((angle) => (
      <Flame at={onEllipse(CROWN_RADIUS, angle, CROWN)} turn={42 * cos(angle)} />
    ))}
    <path d={GRATE} fill="none" stroke={dim(CAST_IRON, 0.55)} stroke-width={22} />
    <path
      d={GRATE}
      transform="translate(-3 -5)"
      fill="none"
      stroke={lighten(CAST_IRON, 0.2)}
      stroke-width={6}
    />
  </g>
));

/** A lit gas ring under a pan's footprint. */
export function Burner({ under }: { under: Surface }): VNode {
  return (
    <At at={under.at} scale={under.halfDepth / PAN_RADIUS}>
      <Well />
      <Fire />
    </At>
  );
}
