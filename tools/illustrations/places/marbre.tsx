import { At, stamp } from "../kit/at";
import { CastShadow, Glow } from "../kit/light";
import { lerp, type Point, sample } from "../kit/maths";
import { rectangle } from "../kit/outlines";
import { clip, linear } from "../kit/paint";
import { polygon, taper, wobble } from "../kit/paths";
import { projectAll } from "../kit/projection";
import { seeded } from "../kit/random";
import { inset, pointOn, rectangular, scatterOn } from "../kit/surface";
import type { Support } from "./place";

const footprint = rectangular(460, 430);
const THICKNESS = 30;
const VEIN = "#7d838c";
const POLISH = linear(
  [
    [0, "#fbfaf8"],
    [0.5, "#efeeec"],
    [1, "#dcdcdd"],
  ],
  40,
);
const EDGE = linear([
  [0, "#d6d5d4"],
  [1, "#aeafb3"],
]);

function veins(): Point[][] {
  const random = seeded("veins");
  return sample(9, (across) => {
    const slant = random.between(0.2, 0.9);
    const spine = sample(12, (share) =>
      pointOn(footprint, [
        lerp(-1.2, 1.2, across) + lerp(slant, -slant, share),
        lerp(-1.3, 1.4, share),
      ]),
    );
    return wobble(spine, 17, across);
  });
}

const Slab = stamp(() => {
  const outline = rectangle(footprint.halfWidth, footprint.halfDepth, 14);
  const top = polygon(projectAll(outline));
  const half = outline.length / 2;
  const whole = polygon([
    ...projectAll(outline.slice(0, half), -THICKNESS),
    ...projectAll(outline.slice(half)),
  ]);
  return (
    <g>
      <At at={[0, THICKNESS]}>
        <CastShadow d={top} />
      </At>
      <path d={whole} fill={EDGE} />
      <path d={top} fill={POLISH} stroke="#ffffff" stroke-width={2} />
      <g clip-path={clip(whole)} fill={VEIN}>
        {scatterOn(footprint, 9).map(({ at }) => (
          <Glow at={at} rx={170} ry={44} turn={-32} colour={VEIN} opacity={0.13} />
        ))}
        {veins().map((vein, index) => (
          <g>
            <path d={taper(vein, 13)} fill-opacity={0.06} />
            <path d={taper(vein, 1.4 + (index % 3))} fill-opacity={0.26} />
          </g>
        ))}
      </g>
    </g>
  );
});

export default {
  kind: "support",
  footprint,
  room: inset(footprint, 36),
  Under: () => <Slab />,
} satisfies Support;
