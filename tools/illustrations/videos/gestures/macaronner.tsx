import type { VNode } from "preact";
import { mix } from "../../kit/colour";
import { add, lerp, type Point, towards } from "../../kit/maths";
import { round } from "../../kit/surface";
import { maryse } from "../../utensils/stirrers";
import { Wielding } from "../../utensils/tool";
import type { FrameProps, Gesture } from "../gesture";
import { coated } from "../shared/hands/loaded-tools";
import { Scraping } from "../shared/hands/scraping";
import { raised, Working } from "../shared/hands/working";
import { Grains } from "../shared/mixtures/marks";
import { Mass } from "../shared/mixtures/mass";
import { Pool } from "../shared/mixtures/pool";
import { Folds, Ribbon } from "../shared/mixtures/ribbon";
import { upTheWall, WallSmears } from "../shared/mixtures/smears";
import { placeAt } from "../shared/motion/keyframes";
import { route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { phase, repeating, steady } from "../shared/motion/timing";
import { AtTheBowl, BOWL } from "../shared/sets/at-the-bowl";
import { surfaceIn } from "../shared/sets/station";
import { Cue } from "../shared/signs/arrows";
import { Tag, Tick } from "../shared/signs/badges";

const STIFF = "#eeb0bb";
const SUPPLE = "#e88ba0";
const STROKE_ANGLES = [208, 248, 288, 326];
const SMEARS = { angles: STROKE_ANGLES, width: 150 };
const LANDING: Point = [-20, 85];

/** Ragged and matt at first, it slackens as it is `worked`, from 0 to 1. */
function Batter({ worked }: { worked: number }): VNode {
  const swirl = worked * 260;
  return (
    <Mass
      at={[0, 105]}
      radius={lerp(215, 265, worked)}
      height={lerp(60, 10, worked)}
      colour={mix(STIFF, SUPPLE, worked)}
      swirl={swirl}
      roughness={1 - worked}
    >
      <Grains
        surface={round(250, { at: [0, 70] })}
        colour="#fbe9d6"
        swirl={swirl}
        amount={1 - worked}
        size={5}
      />
    </Mass>
  );
}

function Spreading({ time, palette }: FrameProps): VNode {
  const { done, beat } = repeating(time, STROKE_ANGLES.length);
  const [angle = 0, next = angle] = STROKE_ANGLES.slice(done);
  const tip = placeAt(beat, {
    0: upTheWall(angle, 0),
    0.65: upTheWall(angle, 0.85),
    1: upTheWall(next, 0),
  });
  const colour = mix(STIFF, SUPPLE, time * 0.6);
  const contents = (
    <g>
      <WallSmears
        {...SMEARS}
        colour={colour}
        reach={(_, index) => phase(done + beat - index, 0, 0.65)}
      />
      <Batter worked={time * 0.6} />
    </g>
  );
  return (
    <AtTheBowl palette={palette} contents={contents}>
      <Wielding tool={coated(maryse(palette.enamel), colour)} on={tip} slant={-27 - tip[1] / 10} />
      <Cue
        time={beat}
        from={-0.1}
        to={0.9}
        path={route(
          add(upTheWall(angle, 0), [-80, 35]),
          add(upTheWall(angle, 0.9), [-80, 35]),
          -12,
        )}
      />
    </AtTheBowl>
  );
}

function Gathering(props: FrameProps): VNode {
  const worked = lerp(0.6, 1, props.time);
  return (
    <Scraping {...props} {...SMEARS} colour={mix(STIFF, SUPPLE, worked)}>
      <Batter worked={worked} />
    </Scraping>
  );
}

function RibbonTest({ time, palette }: FrameProps): VNode {
  const lift = 1.15 * phase(time, 0, 0.25);
  const folds = 4 * steady(time, 0.15, 0.6) - 3 * phase(time, 0.62, 0.95);
  const runOut = phase(time, 0.58, 0.76);
  const top = raised(LANDING, lift);
  const contents = (
    <Pool
      surface={surfaceIn(BOWL, 0.62)}
      colour={SUPPLE}
      body={lerp(0.5, 0.12, time)}
      shine={0.9}
    />
  );
  return (
    <AtTheBowl palette={palette} contents={contents}>
      <Ribbon
        from={top}
        to={towards(LANDING, top, 0.5 * runOut ** 3)}
        width={lerp(70, 3, runOut)}
        colour={SUPPLE}
        time={time / 3}
      />
      <g opacity={1 - 0.8 * phase(time, 0.78, 1)}>
        <Folds at={LANDING} colour={SUPPLE} count={folds} />
      </g>
      <Working
        tool={coated(maryse(palette.enamel), SUPPLE)}
        at={LANDING}
        colour={SUPPLE}
        lift={lift}
      />
      <Cue time={time} from={0} to={0.35} path={route([-150, 20], [-150, -210])} />
      <Tag
        text={`${Math.round(15 * steady(time, 0.55, 0.86))} s`}
        at={[-220, -280]}
        shown={phase(time, 0.55, 0.62)}
      />
      <Tick at={[-390, -280]} shown={phase(time, 0.78, 0.86)} />
    </AtTheBowl>
  );
}

export default {
  seconds: 6,
  posterTime: 0.81,
  isBusy: true,
  Frame: inShots({ 0: Spreading, 0.42: Gathering, 0.58: RibbonTest }),
} satisfies Gesture;
