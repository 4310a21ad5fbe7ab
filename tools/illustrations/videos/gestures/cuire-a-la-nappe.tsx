import type { VNode } from "preact";
import { ARROW_RED } from "../../kit/arrow";
import { At } from "../../kit/at";
import { WOOD } from "../../kit/boards";
import { darken, mix } from "../../kit/colour";
import { Hand } from "../../kit/hand";
import { Gloss, Volume } from "../../kit/light";
import { add, lerp, type Point, sample, sin, towards } from "../../kit/maths";
import { lit, topFill } from "../../kit/paint";
import { curve, line } from "../../kit/paths";
import { round } from "../../kit/surface";
import { WOODEN_SPATULA } from "../../utensils/stirrers";
import { Probe } from "../../utensils/thermometer";
import type { FrameProps, Gesture } from "../gesture";
import { Working } from "../shared/hands/working";
import { Froth, Grains } from "../shared/mixtures/marks";
import { Pool } from "../shared/mixtures/pool";
import { figureOfEight, points, route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { phase, steady } from "../shared/motion/timing";
import { AtTheHob, PAN } from "../shared/sets/at-the-hob";
import { CloseUp } from "../shared/sets/close-up";
import { surfaceIn } from "../shared/sets/station";
import { Cue, Orbit } from "../shared/signs/arrows";
import { Tick } from "../shared/signs/badges";

const THIN = "#faedc2";
const COOKED = "#f8df98";
const VANILLA = "#4a2c1a";
const MIDDLE: Point = [30, 42];
const VEIL =
  "M-262-34C-285-46-305-50-330-51L-384-53Q-411-53-415-29L-423 20Q-423 52-392 54C-376 54-376 68-366 68S-358 54-330 52C-305 51-285 46-262 34-270 14-256-12-262-34Z";
/** On the spatula, where the finger starts and ends. */
const TRACE: [Point, Point] = [
  [-280, 0],
  [-402, 0],
];

const eight = figureOfEight(190, MIDDLE);

function Stirring({ time, palette }: FrameProps): VNode {
  const angle = time * 2 * 360;
  const cooked = phase(time, 0.1, 0.7);
  const stirred = {
    surface: surfaceIn(PAN, 0.7),
    colour: mix(THIN, COOKED, cooked),
    swirl: 40 * sin(angle),
  };
  const contents = (
    <Pool {...stirred} body={lerp(0.08, 0.35, cooked)} shine={cooked}>
      <Grains {...stirred} colour={VANILLA} amount={0.5} size={1.8} />
      <Froth {...stirred} colour={lit(THIN, 0.5)} amount={1 - cooked} size={lerp(18, 7, cooked)} />
      <path
        d={curve(sample(41, (share) => eight(share * 360)))}
        fill="none"
        stroke={ARROW_RED}
        stroke-opacity={0.55}
        stroke-width={6}
        stroke-dasharray="2 16"
      />
    </Pool>
  );
  return (
    <AtTheHob palette={palette} contents={contents} offTheHeat={phase(time, 0.72, 0.88)}>
      <Probe celsius={lerp(65, 83, steady(time, 0, 0.72))} tip={[-235, 10]} length={205} />
      <Working tool={WOODEN_SPATULA} at={eight(angle)} colour={stirred.colour} />
      <Orbit path={eight} angle={angle + 105} />
    </AtTheHob>
  );
}

function TraceTest({ time, palette }: FrameProps): VNode {
  const traced = phase(time, 0.15, 0.6);
  const end = towards(...TRACE, traced);
  const away = 1 - phase(time, -0.1, 0.15) + phase(time, 0.62, 0.85);
  const trace = line([TRACE[0], end]);
  return (
    <CloseUp palette={palette}>
      <At at={[1040, -90]} turn={-8} scale={3.1}>
        {WOODEN_SPATULA.art}
        <Volume depth={4} shade={darken(COOKED, 0.35)}>
          <path d={VEIL} fill={topFill(COOKED)} />
        </Volume>
        <Grains surface={round(76, { at: [-342, 0] })} colour={VANILLA} amount={0.5} size={0.7} />
        <Gloss along={points("-404 -24, -392 -41, -345 -42, -300 -36")} width={2.4} />
        {traced > 0 && (
          <g fill="none">
            <path d={trace} stroke={lit(COOKED, 0.35)} stroke-width={25} />
            <path d={trace} stroke={darken(WOOD, 0.4)} stroke-width={21} />
            <path
              d={trace}
              transform="translate(0 1.3)"
              stroke={darken(WOOD, 0.14)}
              stroke-width={18}
            />
          </g>
        )}
        <Hand pose="point" at={add(end, [-34 * away, -26 * away])} scale={0.56} turn={-4} mirror />
      </At>
      <Cue time={time} from={0.05} to={0.68} path={route([190, 235], [-170, 285])} />
      <Tick at={[300, -190]} shown={phase(time, 0.68, 0.78)} />
    </CloseUp>
  );
}

export default {
  seconds: 6,
  posterTime: 0.81,
  isBusy: true,
  Frame: inShots({ 0: Stirring, 0.6: TraceTest }),
} satisfies Gesture;
