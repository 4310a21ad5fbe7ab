import type { VNode } from "preact";
import { Hand } from "../../kit/hand";
import { add, type Point, pointAt, towards } from "../../kit/maths";
import { lit } from "../../kit/paint";
import { arc } from "../../kit/projection";
import type { FrameProps, Gesture } from "../gesture";
import { BUTTER, DOUGH } from "../shared/colours";
import { FoldingHand } from "../shared/hands/folding-hand";
import { valueAt } from "../shared/motion/keyframes";
import { route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { phase } from "../shared/motion/timing";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";
import { foldedHalf, joined } from "../shared/solids/folded";
import { LaidStrip, onStrip, type Strip } from "../shared/solids/strip";

const CENTRE: Point = [540, 530];
const THICKNESS = 28;
const HALF_LENGTH = 470;
const SLANT = -12;
const PATON: Omit<Strip, "spine"> = {
  thickness: THICKNESS - 6,
  layers: [DOUGH, lit(DOUGH, 0.7), BUTTER, lit(DOUGH, 0.7), DOUGH],
  halfWidth: () => 175,
  turn: SLANT,
};

function TurningHands({ strip, away }: { strip: Strip; away: number }): VNode {
  return (
    <g>
      {[-1, 1].map((side) => (
        <Hand
          pose="hold"
          at={add(onStrip(strip, [side * 130, 70], side * 150), [side * 520 * away, -80 * away])}
          turn={side * 14}
          mirror={side < 0}
        />
      ))}
    </g>
  );
}

function InThree({ time, palette }: FrameProps): VNode {
  const first = { from: 146, radius: THICKNESS / 2, progress: phase(time, 0.03, 0.32) };
  const second = { from: 130, radius: THICKNESS, progress: phase(time, 0.35, 0.64) };
  const strip = {
    ...PATON,
    spine: joined(
      foldedHalf(HALF_LENGTH + 40, THICKNESS, [second]),
      foldedHalf(HALF_LENGTH, THICKNESS, [first]),
    ),
    turn: SLANT - 90 * phase(time, 0.78, 0.97),
  };
  return (
    <Worktop palette={palette} at={CENTRE} scale={valueAt(time, { 0.2: 0.92, 0.7: 1.2 })} floured>
      <LaidStrip strip={strip} />
      <FoldingHand strip={strip} end="right" away={phase(time, 0.32, 0.48)} />
      <FoldingHand
        strip={strip}
        end="left"
        away={valueAt(time, { 0.18: 1, 0.35: 0, 0.63: 0, 0.72: 1 })}
      />
      <TurningHands strip={strip} away={1 - phase(time, 0.69, 0.78)} />
      <Cue time={time} from={0} to={0.34} path={route([330, 70], [-90, 130], -30)} />
      <Cue time={time} from={0.33} to={0.66} path={route([-330, 150], [130, 110], -26)} />
      <Cue time={time} from={0.72} to={1.05} path={arc(290, 135, 45)} />
    </Worktop>
  );
}

function InFour({ time, palette }: FrameProps): VNode {
  const quarter = 186;
  const flap = { from: quarter, radius: THICKNESS / 2, progress: phase(time, 0.05, 0.4) };
  const book = { from: 0, radius: THICKNESS * 1.5, progress: phase(time, 0.54, 0.86), sag: 0 };
  const hinge = Math.PI * book.radius;
  const left = 2 * quarter + Math.PI * flap.radius;
  // The right flap first reaches across the hinge, and draws back out of it as the book closes.
  const right = left + hinge * (2 - phase(book.progress, 0, 0.8)) - 6;
  const rightHalf = foldedHalf(right, THICKNESS, [book, { ...flap, from: hinge + quarter }]);
  const strip = { ...PATON, spine: joined(foldedHalf(left, THICKNESS, [flap]), rightHalf) };
  const cover = foldedHalf(hinge + quarter + THICKNESS, THICKNESS * 2, [book]);
  const grasp = towards(
    pointAt(rightHalf, rightHalf.length),
    pointAt(cover, cover.length),
    phase(time, 0.42, 0.54),
  );
  return (
    <Worktop
      palette={palette}
      at={add(CENTRE, [valueAt(time, { 0.05: -110, 0.4: -50, 0.54: -50, 0.86: 80 }), 0])}
      scale={valueAt(time, { 0.05: 0.88, 0.86: 1.25 })}
      floured
    >
      <LaidStrip strip={strip} />
      <FoldingHand strip={strip} end="left" away={phase(time, 0.4, 0.58)} />
      <FoldingHand
        strip={{ ...PATON, spine: [grasp] }}
        end="right"
        away={valueAt(time, { 0.4: 0, 0.47: 0.2, 0.54: 0, 0.86: 0, 1: 1 })}
      />
      <Cue time={time} from={0} to={0.44} path={route([-330, 160], [-10, 130], -24)} />
      <Cue time={time} from={0} to={0.44} path={route([480, 80], [90, 120], -24)} />
      <Cue time={time} from={0.5} to={0.9} path={route([280, 80], [-100, 124], -20)} />
    </Worktop>
  );
}

export default {
  seconds: 6,
  posterTime: 0.28,
  Frame: inShots({ 0: InThree, 0.57: InFour }),
} satisfies Gesture;
