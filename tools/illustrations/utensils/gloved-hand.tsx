import type { ComponentProps, VNode } from "preact";
import { At } from "../kit/at";
import { dim, lighten } from "../kit/colour";
import { anatomyOf } from "../kit/finger";
import { Hand } from "../kit/hand";
import { type HandPose, POSES } from "../kit/hand-poses";
import { Volume } from "../kit/light";
import { times } from "../kit/maths";
import { url } from "../kit/paint";

const CLOTH = "#b0564a";
const QUILTING = times(18, (index) => `M${index * 36 - 400} -110l220 220m0-220l-220 220`).join("");

/** A hand in a thick oven glove. */
export function GlovedHand({ pose, children, ...placement }: ComponentProps<typeof Hand>): VNode {
  const { palm, far, near, wrist, arm }: HandPose = POSES[pose];
  const parts = [palm, ...[...far, ...near].map(({ joints }) => anatomyOf(joints).shape)].map(
    (d) => <path d={d} />,
  );
  return (
    <At {...placement}>
      <Hand pose={pose}>{children}</Hand>
      <Volume depth={14} shade={dim(CLOTH, 0.6)} lightOpacity={0.3}>
        <g fill={CLOTH} stroke={CLOTH} stroke-width={20}>
          {parts}
        </g>
        <path
          d={QUILTING}
          clip-path={url(<clipPath>{parts}</clipPath>)}
          stroke={dim(CLOTH, 0.22)}
          stroke-width={2.5}
        />
        <At at={wrist} turn={arm}>
          <rect x={-6} y={-60} width={56} height={120} rx={18} fill={lighten(CLOTH, 0.35)} />
        </At>
      </Volume>
    </At>
  );
}
