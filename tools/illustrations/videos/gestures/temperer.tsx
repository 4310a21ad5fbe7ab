import type { VNode } from "preact";
import { fallOf } from "../../forms/mixtures/falling";
import { Clear } from "../../forms/mixtures/wet";
import { At } from "../../kit/at";
import { Paper } from "../../kit/boards";
import { Hand } from "../../kit/hand";
import { Gloss } from "../../kit/light";
import { add, cos, lerp, rotated, scaled } from "../../kit/maths";
import { arc, onEllipse } from "../../kit/projection";
import { clipAbove, inset, pointOn, round, scatterOn } from "../../kit/surface";
import { bowlOf } from "../../places/bowl";
import casserole from "../../places/casserole";
import culDePoule from "../../places/cul-de-poule";
import { Snowflake } from "../../scenes/cold/snowflake";
import { Dipped } from "../../scenes/dipped";
import { Burner } from "../../scenes/heat/burner";
import { Chunk } from "../../toppings/chunk";
import { GlovedHand } from "../../utensils/gloved-hand";
import { Probe } from "../../utensils/thermometer";
import { COLOURS } from "../../vocabulary/colours";
import type { FrameProps, Gesture } from "../gesture";
import { TEMPER, TemperCurve } from "../props/temper-curve";
import { testBlade } from "../props/test-blade";
import { MELTED_CHOCOLATE } from "../shared/colours";
import { Stirring } from "../shared/hands/stirring";
import { Glossy } from "../shared/mixtures/pool";
import { placeAt, valueAt } from "../shared/motion/keyframes";
import { inShots } from "../shared/motion/shots";
import { phase } from "../shared/motion/timing";
import { InVessel, levelIn, type Standing } from "../shared/sets/vessels";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";
import { Tag } from "../shared/signs/badges";
import { endingWell } from "../shared/signs/endings";

const BOWL: Standing = { vessel: culDePoule, at: [650, 610], scale: 0.8 };
const HOT_BATH: Standing = { vessel: casserole, at: [650, 650], scale: 0.76 };
const COLD_BATH: Standing = {
  vessel: bowlOf({ radius: 380, height: 190, inside: "#e6edf0", outside: "#7ea6c6" }),
  at: [650, 700],
  scale: 1,
};
/** The radius of the bowl where it enters the water. */
const WATERLINE = 226;
const { melted, cooled, ready } = TEMPER;

type StageProps = FrameProps & {
  bath: Standing;
  celsius: number;
  reached: number;
  raisedBy?: number;
  unmelted?: number;
};

function Stage({
  time,
  palette,
  bath,
  celsius,
  reached,
  raisedBy = 0,
  unmelted = 0,
}: StageProps): VNode {
  const bowl = { ...BOWL, at: add(BOWL.at, [0, -raisedBy]) };
  const surface = levelIn(bowl, 0.82);
  const water = levelIn(bath, 0.88);
  const angle = time * 400;
  return (
    <Worktop palette={palette}>
      {bath === HOT_BATH && <Burner under={levelIn(bath, 0)} />}
      <InVessel {...bath} palette={palette}>
        <Clear surface={water} colour={COLOURS.eau} />
        <g clip-path={clipAbove(round(WATERLINE, { at: water.at }))}>
          <InVessel {...bowl} palette={palette}>
            <Glossy surface={surface} colour={MELTED_CHOCOLATE} swirl={angle} />
            {unmelted > 0 &&
              scatterOn(surface, 26).map(({ local }, shape) => (
                <Chunk
                  at={pointOn(inset(surface, 24), rotated(local, angle / 6))}
                  colour={COLOURS.cacao}
                  shape={shape % 6}
                  scale={1.5 * unmelted}
                />
              ))}
          </InVessel>
        </g>
        {bath === COLD_BATH && <Gloss along={arc(WATERLINE, 10, 170, water.at)} />}
      </InVessel>
      <GlovedHand pose="fist" at={add(bowl.at, [-262, -104])} scale={0.72} turn={-14} mirror />
      {bath === COLD_BATH && <Snowflake at={[950, 520]} colour={cooled.colour} />}
      <Probe celsius={celsius} tip={pointOn(surface, [-0.7, 0])} length={240} />
      <Stirring
        at={onEllipse(64, angle, pointOn(surface, [0.2, 0]))}
        colour={MELTED_CHOCOLATE}
        enamel={palette.enamel}
      />
      <Cue time={time} from={-0.1} to={1} path={arc(170, 20, 130, surface.at)} />
      <At at={[36, 110]}>
        <TemperCurve reached={reached} />
      </At>
    </Worktop>
  );
}

function Melting(frame: FrameProps): VNode {
  const share = phase(frame.time, 0, 0.75);
  return (
    <Stage
      {...frame}
      bath={HOT_BATH}
      celsius={lerp(30, melted.celsius, share)}
      reached={share}
      unmelted={1 - share}
    />
  );
}

function Cooling(frame: FrameProps): VNode {
  const share = phase(frame.time, 0, 0.75);
  return (
    <Stage
      {...frame}
      bath={COLD_BATH}
      celsius={lerp(melted.celsius, cooled.celsius, share)}
      reached={1 + share}
      raisedBy={-30 * phase(frame.time, 0, 0.2)}
    />
  );
}

function Rewarming(frame: FrameProps): VNode {
  const share = phase(frame.time, 0, 0.7);
  return (
    <Stage
      {...frame}
      bath={HOT_BATH}
      celsius={lerp(cooled.celsius, ready.celsius, share)}
      reached={2 + share}
      raisedBy={20 + 20 * cos(frame.time * 360)}
    />
  );
}

const TEST_BOWL: Standing = { ...BOWL, at: [420, 420], scale: 0.66 };

function Testing({ time, palette }: FrameProps): VNode {
  const surface = levelIn(TEST_BOWL, 0.82);
  const set = phase(time, 0.45, 0.82);
  const tip = placeAt(time, {
    0.06: add(surface.at, [0, 10]),
    0.24: add(surface.at, [60, -90]),
    0.46: [360, 620],
  });
  const tool = testBlade(set);
  const slant = valueAt(time, { 0.2: -30, 0.46: -4 });
  const scale = valueAt(time, { 0.24: 0.9, 0.46: 1.3 });
  const withdrawn = 420 * phase(time, 0.48, 0.66);
  const blade = (
    <At at={tip} turn={slant} scale={scale}>
      <Hand pose="grip" at={add(scaled(tool.tip, -1), [withdrawn, 0])}>
        <At at={[-withdrawn, 0]}>{tool.art}</At>
      </Hand>
    </At>
  );
  return (
    <Worktop palette={palette}>
      <InVessel {...TEST_BOWL} palette={palette}>
        <Glossy surface={surface} colour={MELTED_CHOCOLATE} />
      </InVessel>
      <Paper at={[600, 610]} halfWidth={420} halfDepth={190} />
      {time < 0.14 ? (
        <Dipped at={surface.at} radius={56} colour={MELTED_CHOCOLATE}>
          {blade}
        </Dipped>
      ) : (
        blade
      )}
      {time > 0.45 && <Tag at={[800, 400]} text={`${Math.round(lerp(1, 5, set))} min`} />}
      <Cue time={time} from={0.1} to={0.48} path={fallOf([220, 390], [180, 560])} />
    </Worktop>
  );
}

export default {
  seconds: 6,
  isBusy: true,
  posterTime: 0.6,
  Frame: endingWell(inShots({ 0: Melting, 0.25: Cooling, 0.5: Rewarming, 0.7: Testing })),
} satisfies Gesture;
