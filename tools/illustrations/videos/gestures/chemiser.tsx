import type { VNode } from "preact";
import { FlourDust } from "../../forms/doughs/flour-dust";
import { PowderHeap } from "../../forms/mixtures/powder-heap";
import { At } from "../../kit/at";
import { Hand } from "../../kit/hand";
import { Shadow } from "../../kit/light";
import { cos, lerp, type Point, sample, sin } from "../../kit/maths";
import { arc } from "../../kit/projection";
import { pastryBrush } from "../../utensils/pastry-brush";
import { TABLESPOON } from "../../utensils/stirrers";
import { Wielding } from "../../utensils/tool";
import type { FrameProps, Gesture } from "../gesture";
import { CakeTin, inTin, type Tilt } from "../props/cake-tin";
import { ButterCoat, FallingFlour, FlourCoat, onSpiral, onStroke } from "../props/tin-coats";
import { BUTTER, FLOUR } from "../shared/colours";
import { placeAt, valueAt } from "../shared/motion/keyframes";
import { route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { phase, repeating, steady } from "../shared/motion/timing";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";

const CENTRE: Point = [540, 430];
const SHOWN: Tilt = { pitch: 20, roll: 0 };
const BRUSH = pastryBrush(BUTTER);
const STROKES_SHOWN = 4;
/** More than once around, in degrees. */
const FLOUR_RUN = 410;

function Holding({ tilt, side }: { tilt: Tilt; side: "left" | "right" }): VNode {
  const isLeft = side === "left";
  return (
    <Hand
      pose="pinch"
      at={inTin(tilt, 2, isLeft ? 180 : 0)}
      turn={isLeft ? -34 : 34}
      scale={0.85}
      mirror={isLeft}
    />
  );
}

function Buttering({ time, palette }: FrameProps): VNode {
  const spiral = steady(time, 0, 0.36);
  const { done, beat } = repeating(steady(time, 0.36, 1.05), STROKES_SHOWN);
  const [climb, back] = [phase(beat, 0, 0.65), phase(beat, 0.65, 1)];
  const tip = spiral < 1 ? onSpiral(SHOWN, spiral) : onStroke(SHOWN, done + back, climb - back);
  return (
    <Worktop palette={palette} at={CENTRE}>
      <Shadow at={[0, 130]} rx={270} />
      <CakeTin tilt={SHOWN}>
        <ButterCoat tilt={SHOWN} spiral={spiral} strokes={done + climb} />
      </CakeTin>
      <Holding tilt={SHOWN} side="left" />
      <Cue
        time={time}
        from={0}
        to={0.36}
        path={sample(16, (share) => inTin(SHOWN, 0.8, 110 + share * 160))}
      />
      <Cue
        time={beat}
        from={0}
        to={1}
        path={route(onStroke(SHOWN, done - 0.6, -0.4), onStroke(SHOWN, done - 0.6, 1.2))}
      />
      <Wielding tool={BRUSH} on={tip} slant={-24} />
    </Worktop>
  );
}

/** The flour runs to the lowest side, and leaves a veil wherever it has been. */
function Flouring({ time, palette }: FrameProps): VNode {
  const travelled = FLOUR_RUN * steady(time, 0.26, 1);
  const lowest = 90 + travelled;
  const lean = phase(time, 0.2, 0.36);
  const tilt = {
    pitch: SHOWN.pitch + lean * (10 + 14 * sin(lowest)),
    roll: 20 * lean * cos(lowest),
  };
  const spoon = placeAt(time, { 0.18: [0, -170], 0.32: [600, -420] });
  const poured = phase(time, 0, 0.2);
  return (
    <Worktop palette={palette} at={CENTRE}>
      <Shadow at={[0, 130]} rx={270} />
      <CakeTin tilt={tilt}>
        <ButterCoat tilt={tilt} />
        <FlourCoat tilt={tilt} travelled={travelled} />
        <PowderHeap
          at={inTin(tilt, 0.72 * lean, lowest)}
          colour={FLOUR}
          scale={valueAt(time, { 0: 0.1, 0.2: 0.5, 1: 0.3 })}
        />
      </CakeTin>
      <FallingFlour from={[-30, -150]} spread={24} drop={190} time={steady(time, -0.06, 0.24)} />
      <Holding tilt={tilt} side="left" />
      <At at={[400 * (1 - phase(time, 0.26, 0.36)), 0]}>
        <Holding tilt={tilt} side="right" />
      </At>
      <Wielding tool={TABLESPOON} on={spoon} slant={-24} />
      {poured < 1 && (
        <PowderHeap at={spoon} turn={-24} colour={FLOUR} scale={lerp(0.28, 0.1, poured)} />
      )}
      <Cue time={time} from={0.24} to={1.2} path={arc(370, 205, 335, [0, -120])} />
    </Worktop>
  );
}

function Knocking({ time, palette }: FrameProps): VNode {
  const tilt = { pitch: valueAt(time, { 0: 40, 0.26: 176, 0.56: 176, 0.82: 26 }), roll: 0 };
  const drop = valueAt(time, { 0: 0, 0.27: -110, 0.35: 80, 0.48: -110, 0.82: -40 });
  return (
    <Worktop palette={palette} at={CENTRE}>
      <Shadow at={[0, 140]} rx={270} opacity={0.3} />
      {time > 0.35 && <FlourDust at={[0, 190]} radius={260} opacity={0.9} />}
      <FallingFlour from={[0, 20]} spread={150} drop={210} time={steady(time, 0.33, 0.66)} />
      <At at={[0, drop]}>
        <CakeTin tilt={tilt}>
          <ButterCoat tilt={tilt} />
          <FlourCoat tilt={tilt} travelled={FLOUR_RUN} />
        </CakeTin>
        <Holding tilt={tilt} side="left" />
        <Holding tilt={tilt} side="right" />
      </At>
      <Cue time={time} from={0.18} to={0.5} path={route([0, -320], [0, -170])} />
    </Worktop>
  );
}

const Frame = inShots({ 0: Buttering, 0.42: Flouring, 0.74: Knocking });

export default { seconds: 6, posterTime: 0.305, Frame } satisfies Gesture;
