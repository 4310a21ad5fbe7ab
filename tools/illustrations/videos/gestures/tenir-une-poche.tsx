import type { VNode } from "preact";
import { ARROW_RED } from "../../kit/arrow";
import { At } from "../../kit/at";
import { Tray } from "../../kit/boards";
import { mix, SHADOW } from "../../kit/colour";
import { Cord } from "../../kit/cord";
import { Dollop } from "../../kit/dollop";
import { Hand } from "../../kit/hand";
import { add, along, cos, lerp, type Point, sample, sin, towards } from "../../kit/maths";
import { line } from "../../kit/paths";
import { clipAbove, round } from "../../kit/surface";
import { DoughScraper } from "../../utensils/scrapers";
import { maryse } from "../../utensils/stirrers";
import { Wielding } from "../../utensils/tool";
import { COLOURS } from "../../vocabulary/colours";
import type { FrameProps, Gesture } from "../gesture";
import { BagInJug, LyingBag, NECK } from "../props/open-bag";
import { GuidedPiping } from "../shared/hands/guided-piping";
import { placeAt } from "../shared/motion/keyframes";
import { drawnPart, route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { during, phase, repeating, steady } from "../shared/motion/timing";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";
import { endingWell } from "../shared/signs/endings";

const CREAM = mix(COLOURS.rose, COLOURS["rose vif"], 0.45);
const SPOONFULS = 2;
const ABOVE_THE_CUFF = clipAbove(round(150, { at: [440, 300] }));

function Filling({ time, palette }: FrameProps): VNode {
  const { done, beat } = repeating(time, SPOONFULS);
  const blade = placeAt(beat, { 0: [680, 190], 0.45: [450, 250], 0.65: [450, 300], 1: [680, 190] });
  const fall = phase(beat, 0.45, 0.8);
  const spoonful = fall > 0 ? towards([450, 250], [440, 480], fall) : blade;
  return (
    <Worktop palette={palette}>
      <At at={[440, 680]}>
        <BagInJug
          palette={palette}
          colour={CREAM}
          level={lerp(0.16, 0.46, (done + phase(beat, 0.6, 0.9)) / SPOONFULS)}
        />
      </At>
      <Wielding tool={maryse(palette.enamel)} on={blade} slant={-12} />
      <g clip-path={ABOVE_THE_CUFF}>
        <Dollop at={spoonful} colour={CREAM} scale={0.72} />
      </g>
      <path d="M250 475H630" stroke={ARROW_RED} stroke-width={6} stroke-dasharray="14 16" />
      <Cue time={beat} from={0.1} to={0.85} path={route([240, 170], [240, 340])} />
    </Worktop>
  );
}

function Closing({ time, palette }: FrameProps): VNode {
  const pushed = phase(time, 0.04, 0.42);
  const swap = phase(time, 0.42, 0.58);
  const twist = phase(time, 0.54, 0.96);
  const reach = lerp(620, 440, pushed);
  return (
    <Worktop palette={palette} at={[130, 470]} turn={-6}>
      <LyingBag
        colour={CREAM}
        reach={lerp(reach, NECK - 20, twist)}
        air={1 - pushed}
        twist={twist}
      />
      <Hand pose="flat" at={[lerp(130, 230, swap), 110]} turn={-52} scale={0.85} mirror />
      {swap < 1 && (
        <At at={[reach + 300 * swap, -700 * swap]}>
          <DoughScraper colour={palette.enamel} turn={90} scale={1.15} />
          <Hand pose="flat" at={[250, -14]} scale={0.9} />
        </At>
      )}
      {swap > 0 && (
        <Hand
          pose="grip"
          at={[NECK + lerp(640, 180, swap), 0]}
          turn={16 * sin(twist * 720)}
          scale={0.95}
        />
      )}
      <Cue time={time} from={0} to={0.46} path={route([620, -230], [330, -180])} />
      <Cue
        time={time}
        from={0.54}
        to={1.1}
        path={sample(
          14,
          (share): Point => [NECK + 10 - 50 * sin(share * 290 - 50), 120 * cos(share * 290 - 50)],
        )}
      />
    </Worktop>
  );
}

const CORD = sample(70, (share): Point => [lerp(250, 720, share), 600 + 34 * sin(share * 1080)]);

function Pressing({ time, palette }: FrameProps): VNode {
  const piped = steady(time, 0.08, 0.74);
  const nozzle = add(along(CORD, piped), towards([4, -16], [50, -90], phase(time, 0.8, 0.92)));
  return (
    <Worktop palette={palette}>
      <Tray at={[540, 560]} halfWidth={480} halfDepth={320} />
      <path
        d={line(drawnPart(CORD, piped))}
        transform="translate(4 10)"
        fill="none"
        stroke={SHADOW}
        stroke-opacity={0.16}
        stroke-width={44}
      />
      <Cord d={line(drawnPart(CORD, piped))} width={42} colour={CREAM} />
      <GuidedPiping
        on={nozzle}
        lean={24}
        colour={CREAM}
        nozzle="plain"
        squeeze={during(time, 0.02, 0.78)}
      />
    </Worktop>
  );
}

export default {
  seconds: 6,
  posterTime: 0.8,
  Frame: endingWell(inShots({ 0: Filling, 0.27: Closing, 0.62: Pressing })),
} satisfies Gesture;
