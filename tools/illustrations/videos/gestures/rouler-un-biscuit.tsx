import type { VNode } from "preact";
import { At } from "../../kit/at";
import { WOOD } from "../../kit/boards";
import { browning } from "../../kit/colour";
import { Hand } from "../../kit/hand";
import { Gloss } from "../../kit/light";
import { add, lerp, type Point, pointAt, polar, sample, towards } from "../../kit/maths";
import { lit } from "../../kit/paint";
import { edgesOf } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { COLOURS } from "../../vocabulary/colours";
import type { FrameProps, Gesture } from "../gesture";
import { valueAt } from "../shared/motion/keyframes";
import { route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { phase } from "../shared/motion/timing";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";
import { type Roll, rolledUp } from "../shared/solids/rolled-up";
import { LaidStrip, onStrip, type Strip } from "../shared/solids/strip";

const [SPONGE, JAM] = [32, 12];
const SHEET = { length: 960, pitch: SPONGE + JAM, core: 22 };
const VIEW = { turn: 14 };
const HALF_WIDTH = 200;
/** In points of the spine, at the far end. */
const LEFT_BARE = 12;

/** With the sheets of paper and the ruler around it, since each hides a part of the others. */
function Sponge({
  roll: { spine, centre },
  among,
}: {
  roll: Roll;
  among: readonly Strip[];
}): VNode {
  const { biscuit, framboise } = COLOURS;
  const crumb = lit(biscuit, 0.35);
  const [, filling] = edgesOf(spine, () => SPONGE + JAM);
  const sponge: Strip = {
    ...VIEW,
    spine,
    thickness: SPONGE,
    layers: [browning(0.33), crumb, crumb, crumb],
    halfWidth: () => HALF_WIDTH,
  };
  const jam: Strip = {
    ...sponge,
    spine: filling.slice(0, -LEFT_BARE),
    thickness: JAM,
    layers: [framboise],
  };
  return (
    <g>
      <LaidStrip strip={sponge} among={[jam, ...among]} />
      <JamGloss beyond={centre[0] + 2 * centre[1]} />
    </g>
  );
}

function JamGloss({ beyond }: { beyond: number }): VNode {
  const random = seeded("jam");
  return (
    <g>
      {sample(16, (share) => {
        const [x, across] = [lerp(90, 760, share), random.around(HALF_WIDTH * 0.8)];
        const streak = [0, 50, 110].map((length) =>
          onStrip(VIEW, [x + length, SHEET.pitch + 6], across + random.around(10)),
        );
        return <Gloss along={streak} width={4} opacity={0.5 * phase(x, beyond, beyond + 30)} />;
      })}
    </g>
  );
}

function paperAlong(spine: readonly Point[]): Strip {
  return { ...VIEW, spine, thickness: 2, layers: ["#fcfaf6"], halfWidth: () => HALF_WIDTH + 8 };
}

function straight(from: Point, to: Point): Point[] {
  return sample(60, (share) => towards(from, to, share));
}

/** Around the roll, from where it touches the table at 0°, up its back, to its top at 180°. */
function hugging({ centre, radius }: Roll, from: number, to: number): Point[] {
  return sample(40, (share) => {
    const angle = lerp(from, to, share);
    return add(centre, polar(radius - (SHEET.pitch * angle) / 360, -90 - angle));
  });
}

function Rolling({ time, palette }: FrameProps): VNode {
  const rolled = valueAt(time, { 0.03: 0, 0.22: 120, 0.32: 120, 0.97: SHEET.length });
  const roll = rolledUp(SHEET, rolled);
  const wrap = valueAt(time, { 0.26: 0, 0.44: 155 });
  const around = hugging(roll, 0, Math.max(1, wrap));
  const leaving = pointAt(around, around.length);
  const held = add(leaving, polar(lerp(110, 200, wrap / 155), 180 - wrap));
  const fingers = towards(add(pointAt(roll.spine, 0), [-10, 24]), held, phase(time, 0.22, 0.29));
  const paper = [
    ...straight([SHEET.length + 200, 0], [rolled + 4, 0]),
    ...around,
    ...straight(leaving, held).slice(1),
  ];
  return (
    <Worktop
      palette={palette}
      at={add([270, 480], onStrip(VIEW, [-rolled * 0.76, -rolled * 0.13]))}
    >
      <Sponge roll={roll} among={[paperAlong(paper)]} />
      {[-170, 110].map((towardsViewer) => (
        <Hand
          pose="pinch"
          at={onStrip(VIEW, fingers, towardsViewer)}
          turn={-22}
          scale={0.85}
          mirror
        />
      ))}
      <Cue time={time} from={0} to={0.24} path={route([70, -170], [230, -140], 60)} />
      <At at={onStrip(VIEW, held)}>
        <Cue time={time} from={0.36} to={1} path={route([130, -10], [330, 14])} />
      </At>
    </Worktop>
  );
}

function Tightening({ time, palette }: FrameProps): VNode {
  const [wedged, pulled] = [phase(time, 0, 0.3), phase(time, 0.35, 0.8)];
  const roll = rolledUp(SHEET, SHEET.length + 60 * pulled);
  const [x] = roll.centre;
  const around = hugging(roll, 0, 305);
  const foot = pointAt(around, around.length);
  const edge = add(foot, polar(lerp(130, 4, wedged), 24));
  const heel = add(edge, polar(120, 24));
  const ruler: Strip = {
    ...VIEW,
    spine: straight(edge, heel),
    thickness: 9,
    layers: [WOOD],
    halfWidth: () => HALF_WIDTH + 60,
  };
  const end: Point = [x + 330 + 90 * pulled, 0];
  const paper = [
    ...straight(end, [x + 4, 0]),
    ...around,
    ...straight(foot, [x + 260 - 60 * pulled, 10]).slice(1),
  ];
  return (
    <Worktop palette={palette} at={[350, 540]} scale={1.1}>
      <At at={onStrip(VIEW, [-x, 0])}>
        <Sponge roll={roll} among={[paperAlong(paper), ruler]} />
        <Hand pose="pinch" at={onStrip(VIEW, heel, -60)} scale={0.85} turn={-10} />
        <Hand pose="pinch" at={onStrip(VIEW, end, 130)} scale={0.85} turn={20} />
      </At>
      <Cue time={time} from={0} to={0.85} path={route([260, -250], [200, -170])} />
      <Cue time={time} from={0.3} to={0.9} path={route([130, 150], [330, 176])} />
    </Worktop>
  );
}

export default {
  seconds: 6,
  posterTime: 0.47,
  Frame: inShots({ 0: Rolling, 0.7: Tightening }),
} satisfies Gesture;
