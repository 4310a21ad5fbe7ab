import type { ComponentChildren, VNode } from "preact";
import { At, type Placement, stamp } from "./at";
import { anatomyOf, Digit, SKIN, SKIN_SHADE } from "./finger";
import { type HandPose, POSES, type PoseName } from "./hand-poses";
import { Glow, Volume } from "./light";
import { linear, url } from "./paint";

const COTTON = linear(
  [
    [0, "#f4f1ec"],
    [0.25, "#ffffff"],
    [0.6, "#f3f0ea"],
    [1, "#cfc7bc"],
  ],
  90,
);
const SEAM = "#b9afa2";

const Flesh = stamp(({ pose }: { pose: HandPose }) => {
  const { far, palm, near, creases, wrist, arm } = pose;
  return (
    <Volume depth={12} shade={SKIN_SHADE} shadeOpacity={0.5} lightOpacity={0.3}>
      {far.map(Digit)}
      <At at={wrist} turn={arm}>
        <path d="M-6-41C20-41 40-42 70-44V44C40 42 20 41-6 41Z" fill={SKIN} />
      </At>
      <path d={palm} fill={SKIN} />
      {near.map(Digit)}
      <path d={creases} fill="none" stroke={SKIN_SHADE} stroke-opacity={0.14} stroke-width={2.4} />
    </Volume>
  );
});

/** Long enough to leave the picture from anywhere. */
const Sleeve = stamp(() => (
  <g>
    <Glow at={[26, 0]} rx={18} ry={46} colour={SKIN_SHADE} />
    <path
      d="M100-52C130-66 170-66 230-70L1100-104V104L230 72C170 72 130 68 100 52Z"
      fill={COTTON}
    />
    <path
      d="M112-28Q170-44 250-36 170-36 112-28M112 22Q190 44 300 34 190 54 112 22M116 0Q160-2 200 6 160 4 116 0"
      fill={SEAM}
      fill-opacity={0.35}
    />
    <path
      d="M38-50 110-56Q100 0 110 56L38 50Q20 0 38-50Z"
      fill={COTTON}
      stroke={SEAM}
      stroke-opacity={0.55}
      stroke-width={1.5}
    />
    <path d="M47-47Q31 0 47 47" fill="none" stroke={SEAM} stroke-dasharray="4 4" />
    <circle cx={72} cy={26} r={6} fill="#3f5068" />
    <circle cx={70.5} cy={24} r={1.8} fill="#ffffff" fill-opacity={0.6} />
  </g>
));

function partsInFront({ near, palm, palmInFront }: HandPose): string {
  return url(
    <clipPath>
      {palmInFront && <path d={palm} />}
      {near.map(({ joints }) => (
        <path d={anatomyOf(joints).shape} />
      ))}
    </clipPath>,
  );
}

const Grasp = stamp(({ pose }: { pose: HandPose }) => (
  <g clip-path={partsInFront(pose)}>
    <Flesh pose={pose} />
  </g>
));

type Props = Placement & { children?: ComponentChildren };

/** A hand in a pose of its own, such as one on its way between two others. */
export function PosedHand({ pose, children, ...placement }: Props & { pose: HandPose }): VNode {
  const { wrist, arm } = pose;
  return (
    <At {...placement}>
      <Flesh pose={pose} />
      {children}
      {children && <Grasp pose={pose} />}
      <Sleeve at={wrist} turn={arm} />
    </At>
  );
}

/** The children are what it holds, drawn around its origin. `mirror` gives the other hand. */
export function Hand({ pose, ...props }: Props & { pose: PoseName }): VNode {
  return <PosedHand pose={POSES[pose]} {...props} />;
}
