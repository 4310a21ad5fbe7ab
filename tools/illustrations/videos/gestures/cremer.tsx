import type { VNode } from "preact";
import { BUTTER } from "../../ingredients/dairy/butter";
import { darken, mix } from "../../kit/colour";
import { lerp, type Point } from "../../kit/maths";
import { onEllipse } from "../../kit/projection";
import { round } from "../../kit/surface";
import { maryse } from "../../utensils/stirrers";
import type { FrameProps, Gesture } from "../gesture";
import { BEATEN_EGG, SUGAR } from "../shared/colours";
import { coated } from "../shared/hands/loaded-tools";
import { Adding } from "../shared/hands/pouring";
import { Scraping } from "../shared/hands/scraping";
import { Working } from "../shared/hands/working";
import { Grains, Streaks } from "../shared/mixtures/marks";
import { Mass } from "../shared/mixtures/mass";
import { Pool } from "../shared/mixtures/pool";
import { WallSmears } from "../shared/mixtures/smears";
import { circuit } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { during, phase, repeating, steady } from "../shared/motion/timing";
import { AtTheBowl, BOWL } from "../shared/sets/at-the-bowl";
import { surfaceIn } from "../shared/sets/station";
import { Orbit } from "../shared/signs/arrows";
import { Tag } from "../shared/signs/badges";
import { closingIn } from "../shared/signs/endings";

const CREAMED = "#fbefc4";
const BOUND = "#f9e3a0";
const MIDDLE: Point = [0, 78];
const SPLASH_ANGLES = [200, 222, 246, 270, 294, 318];

const around = circuit(290, [0, 15]);

function WithSugar({ time, palette }: FrameProps): VNode {
  const angle = time * 2 * 360;
  const creamed = phase(time, 0.3, 0.95);
  const colour = mix(darken(BUTTER, 0.05), CREAMED, creamed);
  const sugar = {
    surface: round(230, { at: [0, 45] }),
    colour: SUGAR,
    swirl: angle / 4,
    amount: phase(time, -0.1, 0.2) - creamed,
  };
  const contents = (
    <g>
      <WallSmears angles={SPLASH_ANGLES} colour={colour} reach={() => creamed} width={64} />
      <Mass
        at={MIDDLE}
        radius={lerp(195, 245, creamed)}
        height={65}
        colour={colour}
        swirl={angle / 4}
        roughness={1 - creamed * 0.6}
      >
        <Streaks {...sugar} />
        <Grains {...sugar} />
      </Mass>
    </g>
  );
  return (
    <AtTheBowl palette={palette} contents={contents} steadied={phase(time, 0.4, 0.55)}>
      <Working tool={maryse(palette.enamel)} at={onEllipse(105, angle, [0, 45])} colour={colour} />
      <Orbit path={around} angle={angle} />
      <Adding
        to={[-90, 20]}
        colour={SUGAR}
        enamel={palette.enamel}
        presence={1 - phase(time, 0.3, 0.48)}
        flow={1 - phase(time, 0.22, 0.32)}
        isPowder
      />
    </AtTheBowl>
  );
}

function ScrapingDown(props: FrameProps): VNode {
  return (
    <Scraping {...props} angles={SPLASH_ANGLES} width={64} colour={CREAMED}>
      <Mass at={MIDDLE} radius={245} height={65} colour={CREAMED} swirl={0} roughness={0.4} />
    </Scraping>
  );
}

function WithEgg({ time, palette }: FrameProps): VNode {
  const { done, beat } = repeating(steady(time, 0, 0.66), 2);
  const angle = steady(time, 0, 0.68) * 2 * 360;
  const colour = mix(CREAMED, BOUND, time);
  const stirred = {
    surface: surfaceIn(BOWL, lerp(0.58, 0.74, phase(time, 0, 0.75))),
    colour,
    swirl: angle / 4,
  };
  const lift = 0.9 * phase(time, 0.68, 0.82);
  const contents = (
    <Pool {...stirred} body={0.9} shine={time}>
      <Streaks
        {...stirred}
        colour={BEATEN_EGG}
        amount={0.8 * (phase(beat, 0.05, 0.35) - phase(beat, 0.45, 0.95))}
      />
    </Pool>
  );
  return (
    <AtTheBowl palette={palette} contents={contents} steadied={0}>
      <Working
        tool={coated(maryse(palette.enamel), colour)}
        at={onEllipse(110, angle, [30, 55])}
        colour={colour}
        lift={lift}
      />
      <Orbit path={around} angle={angle} opacity={1 - phase(time, 0.6, 0.66)} />
      <Adding
        to={[-130, 55]}
        colour={BEATEN_EGG}
        enamel={palette.enamel}
        presence={1 - phase(time, 0.52, 0.66)}
        flow={0.7 * during(beat, 0, 0.5, 0.15)}
      />
      <Tag text={String(done + 1)} at={[-50, -270]} shown={1 - phase(time, 0.6, 0.66)} />
    </AtTheBowl>
  );
}

export default {
  seconds: 6,
  posterTime: 0.715,
  isBusy: true,
  Frame: closingIn(inShots({ 0: WithSugar, 0.34: ScrapingDown, 0.5: WithEgg }), 0.81, [560, 440]),
} satisfies Gesture;
