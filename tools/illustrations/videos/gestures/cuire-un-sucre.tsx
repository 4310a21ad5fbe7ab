import type { VNode } from "preact";
import { arcOn } from "../../forms/mixtures/mixture";
import { Clear } from "../../forms/mixtures/wet";
import { At } from "../../kit/at";
import { mix } from "../../kit/colour";
import { add, along, cos, lerp, type Point, sample, sin, towards } from "../../kit/maths";
import { dot, wobble } from "../../kit/paths";
import { arc } from "../../kit/projection";
import { pointOn } from "../../kit/surface";
import casserole from "../../places/casserole";
import { Dipped } from "../../scenes/dipped";
import { Burner } from "../../scenes/heat/burner";
import { Beater } from "../../utensils/beaters";
import { pastryBrush } from "../../utensils/pastry-brush";
import { MIXER_BOWL, MIXER_SHAFT, MixerHead, MixerStand } from "../../utensils/stand-mixer";
import { Probe } from "../../utensils/thermometer";
import { BLADE_EDGE, Wielding } from "../../utensils/tool";
import { COLOURS } from "../../vocabulary/colours";
import type { FrameProps, Gesture } from "../gesture";
import { WHISK } from "../shared/hands/loaded-tools";
import { PeakTest } from "../shared/hands/peak-test";
import { Pouring } from "../shared/hands/pouring";
import { Boil } from "../shared/mixtures/boil";
import { Pool } from "../shared/mixtures/pool";
import { route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { during, phase, steady } from "../shared/motion/timing";
import { InVessel, levelIn, type Standing } from "../shared/sets/vessels";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";

const SYRUP = "#dfe6e2";
const PAN: Standing = { vessel: casserole, at: [520, 550], scale: 0.98 };
const SYRUP_LEVEL = levelIn(PAN, 0.5);
/** Where the syrup spits on the far wall. */
const SPLASHED = arcOn(levelIn(PAN, 0.76), 1, 262, 328);
const SPLASHES = wobble(
  sample(26, (share) => along(SPLASHED, share)),
  20,
);

function Boiling({ time, palette }: FrameProps): VNode {
  const washed = phase(time, 0.04, 0.46);
  const thickness = phase(time, 0.4, 0.8);
  const brush = add(along(SPLASHED, washed), [0, 16 * sin(washed * 1080)]);
  const crystals = SPLASHES.slice(Math.ceil(washed * SPLASHES.length)).map((at) => dot(at, 6, 7));
  return (
    <Worktop palette={palette}>
      <Burner under={levelIn(PAN, 0)} />
      <InVessel {...PAN} palette={palette}>
        <Clear surface={SYRUP_LEVEL} colour={COLOURS.eau} />
        <Boil
          surface={SYRUP_LEVEL}
          colour={SYRUP}
          cycle={time * 5}
          count={70}
          size={16 * (1 - thickness)}
        />
        <Boil
          surface={SYRUP_LEVEL}
          colour={SYRUP}
          cycle={time * 2.5}
          count={30}
          size={46 * thickness}
        />
        <path d={crystals.join("")} fill="#ffffff" stroke={BLADE_EDGE} stroke-width={2} />
      </InVessel>
      <Probe
        celsius={lerp(104, 118, steady(time, 0, 0.78))}
        tip={pointOn(SYRUP_LEVEL, [-0.7, -0.2])}
        length={290}
      />
      <Wielding
        tool={pastryBrush("#bcd6df")}
        on={towards(brush, [1240, 200], phase(time, 0.48, 0.66))}
        slant={-26}
      />
      <Cue time={time} from={-0.05} to={0.48} path={SPLASHED.map((point) => add(point, [0, 84]))} />
    </Worktop>
  );
}

const MIXER: Standing = { vessel: MIXER_BOWL, at: [440, 720], scale: 1 };
/** On the wall of the bowl, well clear of the whisk. */
const LANDING: Point = [684, 492];

function Streaming({ time, palette }: FrameProps): VNode {
  const { enamel } = palette;
  const swell = phase(time, 0.3, 1);
  const foam = levelIn(MIXER, lerp(0.68, 0.92, swell));
  const colour = mix(COLOURS["blanc cru"], COLOURS.blanc, lerp(0.4, 1, swell));
  const angle = 500 * time + 500 * steady(time, 0.72, 1);
  const sway: Point = [22 * cos(angle), 0];

  return (
    <Worktop palette={palette}>
      <MixerStand at={MIXER.at} enamel={enamel} />
      <InVessel {...MIXER} palette={palette}>
        <Pool
          surface={foam}
          colour={colour}
          swirl={angle / 3}
          body={lerp(0.5, 1, swell)}
          shine={swell}
        />
        <Dipped at={add(foam.at, add(sway, [0, -20]))} radius={92} colour={colour}>
          <At at={add(add(MIXER.at, MIXER_SHAFT), sway)}>
            <Beater name="whisk" />
          </At>
        </Dipped>
      </InVessel>
      <MixerHead at={MIXER.at} enamel={enamel} isRaised={false} />
      <Pouring
        pourer="saucepan"
        isGloved
        enamel={enamel}
        colour={COLOURS.eau}
        lip={[706, 300]}
        to={LANDING}
        width={18}
        flow={during(time, -0.04, 0.78, 0.12)}
        away={phase(time, 0.76, 1)}
      />
      <Cue time={time} from={0} to={0.72} path={route([640, 310], [630, 450])} />
      <Cue time={time} from={0.7} to={1.1} path={arc(220, 20, 160, foam.at)} />
    </Worktop>
  );
}

function Meringue(frame: FrameProps): VNode {
  return <PeakTest {...frame} tool={WHISK} colour={COLOURS.blanc} shine={1} />;
}

export default {
  seconds: 6,
  isBusy: true,
  posterTime: 0.37,
  Frame: inShots({ 0: Boiling, 0.43: Streaming, 0.82: Meringue }),
} satisfies Gesture;
