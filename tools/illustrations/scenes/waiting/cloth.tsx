import type { VNode } from "preact";
import { darken, lighten, SHADOW } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import { add, cos, lerp, type Point, polar, sample, sin, towards } from "../../kit/maths";
import { clip, linear } from "../../kit/paint";
import { curve, patch, taper } from "../../kit/paths";
import { inset, pointOn, raised, type Surface } from "../../kit/surface";
import { LINEN } from "../../kit/table";
import type { Staged } from "../stage";

/** Where the turned-back edge meets the rim, in degrees. */
const [NEAR_END, FAR_END] = [138, 288];
const SKIRT_END = 186;
const ARCH = 34;
const LONGEST_DROP = 120;
const WEAVE = linear(
  [
    [0, lighten(LINEN, 0.8)],
    [0.6, LINEN],
    [1, darken(LINEN, 0.05)],
  ],
  50,
);
const SKIRT = linear([
  [0, darken(LINEN, 0.08)],
  [0.2, LINEN],
  [0.38, darken(LINEN, 0.11)],
  [0.6, lighten(LINEN, 0.5)],
  [0.8, darken(LINEN, 0.1)],
  [1, LINEN],
]);

function onEdge(surface: Surface, angle: number): Point {
  // A high power rounds a tray's corners, as cloth does.
  const power = surface.shape === "round" ? 2 : 14;
  const reach = (Math.abs(cos(angle)) ** power + Math.abs(sin(angle)) ** power) ** (-1 / power);
  return pointOn(surface, polar(reach, angle));
}

/** A tea towel over the far left, turned back to show what it covers. */
export function Cloth({ over, thread }: { over: Staged; thread: string }): VNode {
  const lift = Math.max(over.height * 0.7, over.height - ARCH);
  const cover = inset(over.rim ?? raised(over.footprint, lift), -18);
  const drop = over.rim ? LONGEST_DROP : Math.min(lift + 14, LONGEST_DROP);

  const edge = (from: number, to: number): Point[] =>
    sample(24, (share) => {
      const angle = lerp(from, to, share);
      return add(onEdge(cover, angle), [0, -ARCH * Math.max(0, -sin(angle)) ** 2]);
    });
  const top = edge(NEAR_END, FAR_END);
  const [near, far] = [top[0] ?? cover.at, top.at(-1) ?? cover.at];
  const across = (back: number): Point[] =>
    sample(12, (share) => {
      const bow = ARCH * 0.7 * sin(share * 180) + 5 * sin(share * 720 + back);
      return add(towards(near, far, lerp(-back / 400, 1 + back / 400, share)), [
        -back - bow * 0.6,
        -back * 0.45 - bow,
      ]);
    });
  const hem = sample(16, (share) => {
    const angle = lerp(SKIRT_END, NEAR_END, share);
    return add(onEdge(cover, angle), [22 * cos(angle), drop + 8 * sin(share * 900)]);
  });
  const sheet = patch(top, across(0).toReversed());
  const skirt = patch(edge(NEAR_END, SKIRT_END), hem);
  const roll = taper(across(0), 52, 16);
  return (
    <g>
      <CastShadow d={sheet} height={20} opacity={0.34} />
      <path d={skirt} fill={SKIRT} />
      <path
        d={curve(hem.map((point) => add(point, [2, -Math.min(26, drop / 2)])))}
        clip-path={clip(skirt)}
        fill="none"
        stroke={thread}
        stroke-opacity={0.7}
        stroke-width={9}
      />
      <path d={sheet} fill={WEAVE} />
      <g clip-path={clip(sheet)}>
        {[112, 176].map((back) => (
          <path d={taper(across(back), 26)} fill={SHADOW} fill-opacity={0.055} />
        ))}
        {[3, 14, 3].map((width, index) => (
          <path
            d={curve(across(52 + index * 18))}
            fill="none"
            stroke={thread}
            stroke-opacity={0.75}
            stroke-width={width}
          />
        ))}
        <path d={roll} transform="translate(-7 -5)" fill={SHADOW} fill-opacity={0.1} />
      </g>
      <path d={roll} fill={darken(LINEN, 0.1)} />
      <path d={taper(across(0), 40, 10)} transform="translate(-4 -4)" fill={LINEN} />
      <path d={taper(across(0), 18)} transform="translate(-8 -8)" fill={lighten(LINEN, 0.8)} />
    </g>
  );
}
