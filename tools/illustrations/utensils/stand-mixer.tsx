import { At, stamp } from "../kit/at";
import { dim, lighten } from "../kit/colour";
import { Gloss, Shadow } from "../kit/light";
import type { Point } from "../kit/maths";
import { clip, metalFill, STEEL } from "../kit/paint";
import { bowlOf } from "../places/bowl";
import { enamelFill } from "../places/enamel";

// Every part is drawn around the foot of the bowl.

export const MIXER_BOWL = bowlOf({
  radius: 290,
  height: 235,
  inside: "#c6ccd1",
  outside: "#aeb6be",
});

/** Where a beater leaves the lowered head. */
export const MIXER_SHAFT: Point = [0, -392];

const HINGE: Point = [-400, -450];
const RAISED = -24;
const FOOT =
  "M-480-10C-480-60-380-66-250-70-120-96 200-100 200 4 200 104-110 104-250 62-380 54-480 44-480-10Z";
const COLUMN =
  "M-474-6C-452-140-462-320-478-450Q-400-490-318-450C-338-320-338-130-262 10Q-380 60-474-6Z";
const HEAD =
  "M-500-500C-500-590-380-612-200-612-30-612 112-596 124-520 128-466 80-440 20-438H-400C-470-438-500-456-500-500Z";

export const MixerStand = stamp(({ enamel }: { enamel: string }) => (
  <g>
    <Shadow at={[-150, 30]} rx={340} ry={92} />
    <path d={FOOT} transform="translate(0 24)" fill={enamelFill(dim(enamel, 0.25))} />
    <path d={FOOT} fill={enamelFill(enamel, 20)} />
    <path d={COLUMN} fill={enamelFill(enamel)} />
    <Gloss
      along={[
        [-440, -410],
        [-430, -240],
        [-436, -50],
      ]}
      width={9}
      opacity={0.45}
    />
  </g>
));

export const MixerHead = stamp(({ enamel, isRaised }: { enamel: string; isRaised: boolean }) => (
  <g transform={`rotate(${isRaised ? RAISED : 0} ${HINGE.join(" ")})`}>
    <rect x={-13} y={-420} width={26} height={44} rx={6} fill={metalFill()} />
    <path d="M-84-446H84V-420Q0-388-84-420Z" fill={metalFill()} />
    <rect x={104} y={-556} width={38} height={76} rx={14} fill={metalFill(STEEL, 90)} />
    <path d={HEAD} fill={enamelFill(enamel, 90)} />
    <path
      d="M-510-496Q-190-474 130-500V-476Q-190-450-510-472Z"
      clip-path={clip(HEAD)}
      fill={metalFill(lighten(STEEL, 0.3))}
    />
    <Gloss
      along={[
        [-460, -548],
        [-350, -582],
        [-170, -590],
        [20, -578],
      ]}
      width={10}
      opacity={0.6}
    />
    <At at={[-250, -520]}>
      <path d="M-50 0H50" stroke={dim(enamel, 0.6)} stroke-width={8} />
      <circle cx={isRaised ? -42 : 26} r={15} fill={enamelFill("#3a393e", 50)} />
    </At>
    <circle cx={HINGE[0]} cy={HINGE[1] + 10} r={21} fill={metalFill(STEEL, 40)} />
  </g>
));
