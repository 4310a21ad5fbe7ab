import type { VNode } from "preact";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { PosedHand } from "../../kit/hand";
import { Glow } from "../../kit/light";
import { add, lerp, type Point, pointAt, sample, sin, times } from "../../kit/maths";
import type { FrameProps, Gesture } from "../gesture";
import { BUTTER, DOUGH } from "../shared/colours";
import { lettingGo } from "../shared/hands/blend-poses";
import { FoldingHand } from "../shared/hands/folding-hand";
import { PinInHands } from "../shared/hands/pin-in-hands";
import { morph, valueAt } from "../shared/motion/keyframes";
import { route } from "../shared/motion/lines";
import { phase, repeating, steady } from "../shared/motion/timing";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";
import { foldedHalf, joined } from "../shared/solids/folded";
import { Creases } from "../shared/solids/lump";
import { LaidStrip, onStrip, type Strip } from "../shared/solids/strip";

const THICKNESS = 24;
const BUTTER_HALF = 193;
const SHEET = { thickness: THICKNESS, turn: -10 };
const TOP: Point = [0, THICKNESS * 3];
const PINCHES = 5;
const PRESSES = 3;

type Moment = { time: number };

function butterAt(time: number): Strip {
  const height = THICKNESS * 1.5 + 190 * (1 - phase(time, 0.01, 0.13));
  return {
    ...SHEET,
    spine: sample(80, (share): Point => [lerp(-BUTTER_HALF, BUTTER_HALF, share), height]),
    layers: [BUTTER],
    halfWidth: () => 196,
  };
}

function doughAt(time: number): Strip {
  const from = BUTTER_HALF - 12;
  const half = (progress: number): Point[] =>
    foldedHalf(2 * from + Math.PI * THICKNESS, THICKNESS, [{ from, radius: THICKNESS, progress }]);
  return {
    ...SHEET,
    spine: joined(half(phase(time, 0.3, 0.46)), half(phase(time, 0.21, 0.37))),
    layers: [DOUGH],
    halfWidth: () => 200,
  };
}

/** From the far end of the seam at 0, to its near end at 1. */
function onSeam(share: number): Point {
  return onStrip(SHEET, TOP, lerp(-160, 160, share));
}

function Pinching({ time }: Moment): VNode {
  const progress = steady(time, 0.52, 0.72);
  const { done, beat } = repeating(progress, PINCHES);
  const place = Math.min(1, (done + phase(beat, 0.6, 1)) / (PINCHES - 1));
  const away = valueAt(time, { 0.46: 1, 0.52: 0, 0.72: 0, 0.77: 1 });
  const crimps = times(Math.round(progress * PINCHES), (index) => onSeam(index / (PINCHES - 1)));
  return (
    <g>
      <Creases
        lines={crimps.map((at) => route(add(at, [-26, 2]), add(at, [26, -2]), 9))}
        width={8}
      />
      <PosedHand
        pose={lettingGo(0.7 * (1 - sin(beat * 180)))}
        at={add(onSeam(place), [700 * away, -120 * away])}
        scale={0.95}
      />
      <Cue time={time} from={0.5} to={0.74} path={route([-130, -140], [-80, 10])} />
    </g>
  );
}

function Pressing({ time }: Moment): VNode {
  const progress = steady(time, 0.78, 0.96);
  const { beat } = repeating(progress, PRESSES);
  const lift = 50 * (1 - sin(beat * 180)) + valueAt(time, { 0.73: 520, 0.79: 0, 0.95: 0, 1: 230 });
  return (
    <g>
      {times(Math.round(progress * PRESSES), (index) => (
        <At at={onSeam((index + 0.5) / PRESSES)} turn={-5}>
          <Glow rx={225} ry={17} colour={darken(DOUGH, 0.3)} opacity={0.6} />
          <Glow at={[0, 18]} rx={215} ry={12} opacity={0.6} />
        </At>
      ))}
      <PinInHands on={onSeam(progress)} lift={lift} />
      <Cue time={beat} from={0} to={0.9} path={route([-10, -360], [-10, -260])} />
    </g>
  );
}

function Frame({ time, palette }: FrameProps): VNode {
  const [dough, butter] = [doughAt(time), butterAt(time)];
  const ends = ({ spine }: Strip): Point[] => [pointAt(spine, 0), pointAt(spine, spine.length)];
  const held = { ...dough, spine: morph(ends(butter), ends(dough), phase(time, 0.14, 0.21)) };
  const changingHold = { 0.13: 0, 0.17: 0.2, 0.21: 0 };
  return (
    <Worktop palette={palette} at={[540, 520]} scale={1.08} floured>
      <LaidStrip strip={dough} among={[butter]} />
      <FoldingHand
        strip={held}
        end="right"
        away={valueAt(time, { ...changingHold, 0.37: 0, 0.45: 1 })}
      />
      <FoldingHand
        strip={held}
        end="left"
        away={valueAt(time, { ...changingHold, 0.46: 0, 0.54: 1 })}
      />
      <Cue time={time} from={0} to={0.15} path={route([0, -380], [0, -270])} />
      <Cue time={time} from={0.19} to={0.38} path={route([380, 96], [80, 126], -22)} />
      <Cue time={time} from={0.29} to={0.48} path={route([-320, 150], [-10, 134], -22)} />
      <Pinching time={time} />
      {time > 0.73 && <Pressing time={time} />}
    </Worktop>
  );
}

export default { seconds: 6, posterTime: 0.33, Frame } satisfies Gesture;
