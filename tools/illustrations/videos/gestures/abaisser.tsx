import type { VNode } from "preact";
import { Flat } from "../../kit/at";
import { Glow } from "../../kit/light";
import { add, lerp, type Point, polar, times } from "../../kit/maths";
import { circle, turned } from "../../kit/outlines";
import { wobble } from "../../kit/paths";
import { arc, onEllipse, TILT } from "../../kit/projection";
import { Touching } from "../../scenes/handwork/hands";
import type { FrameProps, Gesture } from "../gesture";
import { PinInHands } from "../shared/hands/pin-in-hands";
import { valueAt } from "../shared/motion/keyframes";
import { route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { phase } from "../shared/motion/timing";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";
import { Slab } from "../shared/solids/slab";

const CENTRE: Point = [540, 470];
const EDGE = wobble(circle(1, 22), 0.018, "disc");
const [SMALL, LARGE] = [230, 410];
const [THICK, HALFWAY, THIN] = [62, 32, 10];
/** The pin stops this far from the edge. */
const MARGIN = 90;

type Sheet = { halfWidth: number; near: number; far: number; thickness: number; turn?: number };

function Dough({ halfWidth, near, far, thickness, turn = 0 }: Sheet): VNode {
  const stretched = ([x, y]: Point): Point => [x * halfWidth, y * (y > 0 ? near : far)];
  return (
    <g>
      <Slab outline={turned(EDGE.map(stretched), turn)} thickness={thickness} />
      <Flat at={[0, -thickness]} turn={turn}>
        {times(7, (index) => (
          <Glow
            at={stretched(polar(0.25 + index * 0.07, index * 137))}
            rx={46}
            ry={near * 0.24}
            opacity={0.55}
          />
        ))}
      </Flat>
    </g>
  );
}

type PassProps = FrameProps & { halfWidth: number; from: number; to: number };

/** From the centre to the near edge, back through the air, then from the centre to the far edge. */
function Pass({ time, palette, halfWidth, from, to }: PassProps): VNode {
  const [forth, back] = [phase(time, 0.06, 0.38), phase(time, 0.56, 0.88)];
  const thickness = lerp(from, to, (forth + back) / 2);
  const travel = forth - phase(time, 0.4, 0.55) - back;
  const lift = valueAt(time, { 0: 40, 0.06: 0, 0.38: 0, 0.47: 70, 0.56: 0, 0.88: 0, 1: 60 });
  return (
    <Worktop palette={palette} at={CENTRE} floured>
      <Dough
        halfWidth={halfWidth}
        near={lerp(SMALL, LARGE, forth)}
        far={lerp(SMALL, LARGE, back)}
        thickness={thickness}
      />
      <PinInHands
        on={[0, travel * (LARGE - MARGIN) * TILT - thickness]}
        lift={lift}
        rolled={travel * 36}
      />
      <Cue time={time} from={0.02} to={0.44} path={route([0, 10], [0, 200])} />
      <Cue time={time} from={0.52} to={0.94} path={route([0, -130], [0, -320])} />
    </Worktop>
  );
}

function FirstPass(props: FrameProps): VNode {
  return <Pass {...props} halfWidth={SMALL} from={THICK} to={HALFWAY} />;
}

function SecondPass(props: FrameProps): VNode {
  return <Pass {...props} halfWidth={LARGE} from={HALFWAY} to={THIN} />;
}

function QuarterTurn({ time, palette }: FrameProps): VNode {
  const turn = 90 * phase(time, 0.05, 0.95);
  const palm = (angle: number): Point => add(onEllipse(230, angle + turn), [0, -HALFWAY - 70]);
  return (
    <Worktop palette={palette} at={CENTRE} floured>
      <Dough halfWidth={SMALL} near={LARGE} far={LARGE} thickness={HALFWAY} turn={turn} />
      <Touching pose="flat" at={palm(135)} turn={turn / 4 - 112} scale={0.82} />
      <Touching pose="flat" at={palm(-45)} turn={turn / 4 + 90} scale={0.82} mirror />
      <Cue time={time} from={-0.1} to={1.1} path={arc(450, 60, 150)} />
    </Worktop>
  );
}

const Frame = inShots({ 0: FirstPass, 0.4: QuarterTurn, 0.61: SecondPass });

export default { seconds: 6, posterTime: 0.72, Frame } satisfies Gesture;
