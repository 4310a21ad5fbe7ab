import type { VNode } from "preact";
import { At } from "../../kit/at";
import { mix } from "../../kit/colour";
import { lerp, type Point, sample } from "../../kit/maths";
import { onEllipse } from "../../kit/projection";
import { Steam } from "../../kit/steam";
import { clipAbove, round } from "../../kit/surface";
import { Probe } from "../../utensils/thermometer";
import type { FrameProps, Gesture } from "../gesture";
import { BEATEN_EGG, WATER } from "../shared/colours";
import { Beating } from "../shared/hands/beating";
import { loadedWhisk, WHISK } from "../shared/hands/loaded-tools";
import { raised, Working } from "../shared/hands/working";
import { Froth } from "../shared/mixtures/marks";
import { Pool } from "../shared/mixtures/pool";
import { Folds, Ribbon, Trail } from "../shared/mixtures/ribbon";
import { circuit, figureOfEight, route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { during, phase, steady } from "../shared/motion/timing";
import { AtTheBowl, BOWL } from "../shared/sets/at-the-bowl";
import { AtTheHob, PAN } from "../shared/sets/at-the-hob";
import { Holding, surfaceIn } from "../shared/sets/station";
import { Cue, Orbit } from "../shared/signs/arrows";
import { Tick } from "../shared/signs/badges";

const WARMED = "#f7c552";
const FOAM = "#f9e8b2";
const MIDDLE: Point = [-10, 25];
/** The eight is laid in lengths, so that the later ones cross over the earlier. */
const LOOPS = [
  [-90, 90],
  [80, 280],
] as const;

function Warming({ time, palette }: FrameProps): VNode {
  const angle = time * 1.5 * 360;
  const stirred = {
    surface: surfaceIn(BOWL, 0.45),
    colour: mix(BEATEN_EGG, WARMED, time),
    swirl: angle / 3,
  };
  const eggs = (
    <Pool {...stirred} body={0.25}>
      <Froth {...stirred} amount={time} />
    </Pool>
  );
  return (
    <AtTheHob
      palette={palette}
      contents={<Pool surface={surfaceIn(PAN, 0.6)} colour={WATER} />}
      isHeld={false}
    >
      <g clip-path={clipAbove(surfaceIn(PAN, 1))}>
        <At at={[0, -78]} scale={0.86}>
          <Holding vessel={BOWL} palette={palette} contents={eggs} />
        </At>
      </g>
      <Steam over={round(600, { at: [0, 90] })} time={time} opacity={0.55} />
      <Probe celsius={lerp(25, 45, steady(time, 0, 0.7))} tip={[-190, 15]} length={210} />
      <Working tool={WHISK} at={onEllipse(70, angle, [40, 0])} colour={stirred.colour} />
      <Orbit path={circuit(180, [40, -15])} angle={angle} />
    </AtTheHob>
  );
}

function Tripling({ time, palette }: FrameProps): VNode {
  const angle = time * 1.5 * 360;
  const risen = phase(time, 0, 0.9);
  const colour = mix(WARMED, FOAM, risen);
  const stirred = { surface: surfaceIn(BOWL, lerp(0.45, 0.92, risen)), colour, swirl: angle / 3 };
  const contents = (
    <Pool {...stirred} body={lerp(0.25, 0.8, risen)}>
      <Froth {...stirred} amount={1 - phase(time, 0.6, 1)} size={lerp(18, 6, risen)} />
    </Pool>
  );
  return (
    <AtTheBowl palette={palette} contents={contents}>
      <Beating
        at={onEllipse(90, angle, [0, lerp(85, 35, risen)])}
        colour={colour}
        enamel={palette.enamel}
        swirl={angle}
      />
      <Orbit path={circuit(260, [0, 25])} angle={angle} />
      <Cue time={time} from={0.05} to={1.1} path={route([440, 200], [440, 10])} />
    </AtTheBowl>
  );
}

function DrawingAnEight({ time, palette }: FrameProps): VNode {
  const lift = phase(time, -0.05, 0.12);
  const eight = figureOfEight(-205, MIDDLE);
  const angle = lerp(-90, 275, steady(time, 0.1, 0.76));
  const landing = eight(angle);
  const contents = <Pool surface={surfaceIn(BOWL, 0.92)} colour={FOAM} body={0.12} />;
  return (
    <AtTheBowl palette={palette} contents={contents}>
      {LOOPS.map(
        ([start, end]) =>
          angle > start && (
            <Trail
              along={sample(24, (share) => eight(lerp(start, Math.min(angle, end), share)))}
              width={34}
              colour={FOAM}
            />
          ),
      )}
      <Ribbon from={raised(landing, lift)} to={landing} width={46} colour={FOAM} time={time / 2} />
      <Folds at={landing} colour={FOAM} count={2 * steady(time, 0.76, 1)} />
      <Working tool={loadedWhisk(FOAM)} at={landing} colour={FOAM} lift={lift} />
      <Orbit path={eight} angle={angle + 100} opacity={during(time, 0.05, 0.55, 0.08)} />
      <Tick shown={phase(time, 0.76, 0.85)} />
    </AtTheBowl>
  );
}

export default {
  seconds: 6,
  posterTime: 0.89,
  isBusy: true,
  Frame: inShots({ 0: Warming, 0.25: Tripling, 0.55: DrawingAnEight }),
} satisfies Gesture;
