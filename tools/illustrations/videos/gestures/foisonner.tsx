import type { VNode } from "preact";
import { BUTTER } from "../../ingredients/dairy/butter";
import { ARROW_RED } from "../../kit/arrow";
import { At } from "../../kit/at";
import { mix } from "../../kit/colour";
import { Dollop } from "../../kit/dollop";
import { lerp, towards } from "../../kit/maths";
import { lit } from "../../kit/paint";
import { heapedSpoon } from "../../utensils/heaped-spoon";
import { MIXER_BOWL } from "../../utensils/stand-mixer";
import { TABLESPOON } from "../../utensils/stirrers";
import { Probe } from "../../utensils/thermometer";
import { Wielding } from "../../utensils/tool";
import type { FrameProps, Gesture } from "../gesture";
import { RunningMixer } from "../props/running-mixer";
import { Streaks, WireMarks } from "../shared/mixtures/marks";
import { Mass } from "../shared/mixtures/mass";
import { Peaks } from "../shared/mixtures/peaks";
import { Pool } from "../shared/mixtures/pool";
import { placeAt } from "../shared/motion/keyframes";
import { route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { during, phase, repeating, steady } from "../shared/motion/timing";
import { BOWL } from "../shared/sets/at-the-bowl";
import { Holding, Station, surfaceIn } from "../shared/sets/station";
import { Cue } from "../shared/signs/arrows";
import { Tag } from "../shared/signs/badges";
import { closingIn } from "../shared/signs/endings";

const CUSTARD = "#f2c85e";
const MIXED = "#f6d988";
const MOUSSELINE = "#fbefc6";
const SPOONFULS = 2;
/** Within each spoonful. The whisk only turns once the spoon is clear of it. */
const SPOON_CLEAR = 0.52;

function SameTemperature({ time, palette }: FrameProps): VNode {
  const settled = phase(time, 0, 0.55);
  const custard = <Pool surface={surfaceIn(BOWL, 0.8)} colour={CUSTARD} body={0.7} />;
  const butter = (
    <Mass at={[0, 80]} radius={240} height={90} colour={BUTTER} swirl={0} roughness={0.4} />
  );
  return (
    <Station palette={palette}>
      <At at={[-225, 50]} scale={0.66}>
        <Holding vessel={BOWL} palette={palette} contents={custard} />
      </At>
      <At at={[285, 50]} scale={0.66}>
        <Holding vessel={BOWL} palette={palette} contents={butter} />
      </At>
      <Probe celsius={lerp(12, 20, settled)} tip={[-250, 70]} length={270} />
      <Probe celsius={lerp(16, 20, settled)} tip={[240, 70]} length={270} />
      <path
        d="M30-206H90M30-176H90"
        stroke={ARROW_RED}
        stroke-width={13}
        stroke-opacity={phase(time, 0.45, 0.6)}
      />
    </Station>
  );
}

function AddingButter({ time, palette }: FrameProps): VNode {
  const { done, beat } = repeating(time, SPOONFULS);
  const beaten = steady(beat, SPOON_CLEAR, 1);
  const mixed = (done + beaten) / SPOONFULS;
  const stirred = {
    surface: surfaceIn(MIXER_BOWL, lerp(0.7, 0.78, mixed)),
    colour: mix(CUSTARD, MIXED, mixed),
    swirl: mixed * 360,
  };
  const spoon = placeAt(beat, {
    0: [430, -90],
    0.18: [250, -70],
    0.34: [250, -70],
    [SPOON_CLEAR]: [430, -90],
  });
  const fallen = steady(beat, 0.2, 0.38);
  return (
    <Station palette={palette}>
      <RunningMixer palette={palette} stirred={stirred} isStopped={beaten === 0}>
        <Streaks {...stirred} colour={lit(BUTTER, 0.6)} amount={during(beaten, 0, 1, 0.4)} />
      </RunningMixer>
      {fallen > 0 && beaten < 0.4 && (
        <Dollop
          colour={lit(BUTTER, 0.3)}
          at={towards([250, -70], [215, 80], fallen ** 2)}
          scale={0.55 * (1 - phase(beaten, 0, 0.5))}
        />
      )}
      <Wielding
        tool={fallen > 0 ? { ...TABLESPOON, tip: heapedSpoon(BUTTER).tip } : heapedSpoon(BUTTER)}
        on={spoon}
        slant={-12 - 26 * during(beat, 0.1, SPOON_CLEAR, 0.14)}
        scale={0.8}
      />
      <Tag text={String(done + 1)} at={[450, 120]} />
    </Station>
  );
}

function Aerating({ time, palette }: FrameProps): VNode {
  const risen = phase(time, 0, 0.55);
  const tilt = phase(time, 0.58, 0.76);
  const stirred = {
    surface: surfaceIn(MIXER_BOWL, lerp(0.78, 0.96, risen)),
    colour: mix(MIXED, MOUSSELINE, risen),
    swirl: steady(time, 0, 0.58) * 900,
  };
  return (
    <Station palette={palette}>
      <RunningMixer palette={palette} stirred={stirred} tilt={tilt}>
        <WireMarks {...stirred} amount={risen} />
        <Peaks {...stirred} amount={0.9 * tilt} />
      </RunningMixer>
      <Cue time={time} from={0} to={0.6} path={route([440, 200], [440, 10])} />
      <Tag text="5 min" at={[400, -200]} shown={1 - phase(time, 0.55, 0.62)} />
    </Station>
  );
}

export default {
  seconds: 6,
  posterTime: 0.5,
  isBusy: true,
  Frame: closingIn(
    inShots({ 0: SameTemperature, 0.17: AddingButter, 0.55: Aerating }),
    0.79,
    [760, 400],
  ),
} satisfies Gesture;
