import { stamp } from "../kit/at";
import { WOOD } from "../kit/boards";
import { darken, lighten } from "../kit/colour";
import { lerp, type Point, sample, sin } from "../kit/maths";
import { wallFill } from "../kit/paint";
import { taper } from "../kit/paths";
import { seeded } from "../kit/random";

export const PIN_HALF_LENGTH = 400;
export const PIN_RADIUS = 38;

/** A plain beech pin with no handles, lying across its origin. */
export const RollingPin = stamp(() => {
  const random = seeded("beech");
  const grain = sample(16, (row) => {
    const start = random.between(-0.96, 0.2);
    const spine = sample(6, (share): Point => {
      const x = (start + share * 0.76) * PIN_HALF_LENGTH;
      return [x, lerp(-0.85, 0.85, row) * PIN_RADIUS + 2 * sin(x + row * 500)];
    });
    return taper(spine, random.between(1, 2.6));
  });
  return (
    <g>
      <rect
        x={-PIN_HALF_LENGTH}
        y={-PIN_RADIUS}
        width={2 * PIN_HALF_LENGTH}
        height={2 * PIN_RADIUS}
        rx={14}
        ry={PIN_RADIUS}
        fill={wallFill(darken(WOOD, 0.05), 90)}
      />
      <path d={grain.join("")} fill={darken(WOOD, 0.4)} fill-opacity={0.3} />
      <ellipse cx={13 - PIN_HALF_LENGTH} rx={13} ry={PIN_RADIUS - 1} fill={lighten(WOOD, 0.25)} />
      <ellipse
        cx={13 - PIN_HALF_LENGTH}
        rx={6}
        ry={PIN_RADIUS / 2}
        fill="none"
        stroke={WOOD}
        stroke-width={2}
      />
    </g>
  );
});
