import { stamp } from "../../kit/at";
import { darken, mix } from "../../kit/colour";
import { backToFront, clamp, cos, type Point, sin, times } from "../../kit/maths";
import { linear } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { evenly, plump } from "../../kit/shading";

/** Each ring of drupelets, from the foot to the tip. */
const RINGS = [
  { radius: 21, height: 8, count: 13 },
  { radius: 23, height: 17, count: 14 },
  { radius: 22.5, height: 26, count: 14 },
  { radius: 20, height: 35, count: 12 },
  { radius: 16, height: 43, count: 10 },
  { radius: 9.5, height: 49, count: 6 },
  { radius: 0, height: 53, count: 1 },
];
/** The rings that are left around the opening when it faces up. */
const OPEN_RINGS = 5;
const RING_TILT = 0.36;
const SHADES = 6;

const Drupelet = stamp(({ shade }: { shade: number }) => {
  const depth = shade / SHADES;
  const red = mix("#ea3c58", "#9a1232", depth);
  return (
    <g>
      <circle
        r={6.7}
        fill={plump([
          mix(red, "#ff9a9c", 0.5 - depth * 0.3),
          red,
          darken(red, 0.22),
          darken(red, 0.45),
        ])}
      />
      <path d={dot([-2, -2.6], 1.5, 1.1)} fill="#ffffff" fill-opacity={0.85 - depth * 0.6} />
    </g>
  );
});

/** Standing on the origin, 60 wide and 60 high, with its tip up or, when `open`, its hollow. */
export const Raspberry = stamp(({ shape, open = false }: { shape: number; open?: boolean }) => {
  const random = seeded(shape);
  const rings = (open ? RINGS.slice(0, OPEN_RINGS) : RINGS).map(
    ({ radius, height, count }, ring) => {
      const drupelets = times(count, (index) => {
        const angle = ((index + ring / 2) * 360) / count + shape * 11 + random.around(4);
        const at: Point = [
          radius * cos(angle),
          radius * sin(angle) * RING_TILT - height + random.around(0.9),
        ];
        const depth = 0.78 + at[0] / 62 + at[1] / 72 + random.around(0.08);
        return {
          at,
          shade: Math.round(clamp(depth, 0, 1) * SHADES),
          scale: random.between(0.92, 1.08),
        };
      });
      return backToFront(drupelets).map((drupelet) => <Drupelet {...drupelet} />);
    },
  );
  return (
    <g>
      <path d={dot([0, -24], 24, 27)} fill="#5e0a1e" />
      {rings}
      {open && <path d={dot([0, -45], 11.5, 5)} fill={linear(evenly("#4c0718", "#a82440"), 40)} />}
    </g>
  );
});
