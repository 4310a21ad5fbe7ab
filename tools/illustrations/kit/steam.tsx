import type { VNode } from "preact";
import { Soft } from "./light";
import { add, lerp, sample, sin } from "./maths";
import { linear } from "./paint";
import { taper } from "./paths";
import { pointOn, type Surface } from "./surface";

const VAPOUR = linear(
  [
    [0, "#ffffff", 0],
    [0.4, "#ffffff"],
    [0.7, "#ffffff", 0.8],
    [1, "#ffffff", 0],
  ],
  90,
);

type Props = {
  over: Surface;
  opacity?: number;
  /** From 0 to 1, for a video. */
  time?: number;
};

export function Steam({ over, opacity = 0.7, time = 0 }: Props): VNode {
  const wisps = sample(4, (across) => {
    const foot = pointOn(over, [lerp(-0.55, 0.55, across), -0.25 + 0.18 * sin(across * 700)]);
    const height = lerp(200, 270, sin(across * 180));
    return sample(10, (share) =>
      add(foot, [
        lerp(10, 30, share) * sin(share * 480 + across * 250 - time * 360),
        -share * height,
      ]),
    );
  });
  return (
    <Soft blur={4.5} margin={0.06}>
      {wisps.map((wisp) => (
        <g fill={VAPOUR}>
          <path d={taper(wisp, 46)} fill-opacity={opacity * 0.35} />
          <path d={taper(wisp, 15)} fill-opacity={opacity} />
        </g>
      ))}
    </Soft>
  );
}
