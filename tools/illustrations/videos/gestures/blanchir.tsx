import type { VNode } from "preact";
import { Yolk } from "../../ingredients/dairy/egg";
import { mix } from "../../kit/colour";
import { add, lerp, type Point } from "../../kit/maths";
import { arc, onEllipse } from "../../kit/projection";
import type { FrameProps, Gesture } from "../gesture";
import { SUGAR } from "../shared/colours";
import { loadedWhisk, WHISK } from "../shared/hands/loaded-tools";
import { Adding } from "../shared/hands/pouring";
import { raised, Working } from "../shared/hands/working";
import { Grains, Streaks } from "../shared/mixtures/marks";
import { Pool } from "../shared/mixtures/pool";
import { Ribbon, Trail } from "../shared/mixtures/ribbon";
import { circuit, points } from "../shared/motion/lines";
import { during, phase, steady } from "../shared/motion/timing";
import { AtTheBowl, BOWL } from "../shared/sets/at-the-bowl";
import { surfaceIn } from "../shared/sets/station";
import { Orbit } from "../shared/signs/arrows";
import { Tag } from "../shared/signs/badges";
import { closingIn } from "../shared/signs/endings";

const YOLK = "#f5a31f";
const STRAW = "#f8e6a6";
const TURNS = 5;
const MIDDLE: Point = [0, 52];
const YOLKS = points("-50 30, -170 70, 70 60, -50 112, 180 96, 70 150");

/** Each slumps in turn as the whisk breaks it. */
function Yolks({ time }: { time: number }): VNode {
  return (
    <g>
      {YOLKS.map((at, index) => {
        const broken = phase(time, 0.04 + index * 0.015, 0.1 + index * 0.015);
        return (
          broken < 1 && (
            <g opacity={1 - broken}>
              <Yolk at={at} scale={1.6 + broken * 0.6} />
            </g>
          )
        );
      })}
    </g>
  );
}

function Frame({ time, palette }: FrameProps): VNode {
  const angle = steady(time, 0.02, 0.72) ** 1.25 * TURNS * 360;
  const paleness = phase(time, 0.26, 0.7);
  const lift = phase(time, 0.73, 0.82);
  const colour = mix(YOLK, STRAW, paleness);
  const stirred = { surface: surfaceIn(BOWL, lerp(0.46, 0.7, paleness)), colour, swirl: angle / 6 };
  const tip = onEllipse(140 * (1 - phase(time, 0.66, 0.74)), angle, MIDDLE);
  const contents = (
    <g>
      <g opacity={phase(time, 0.03, 0.14)}>
        <Pool {...stirred} body={lerp(0.15, 0.6, paleness)}>
          <Streaks
            {...stirred}
            colour={mix(YOLK, colour, 0.4)}
            amount={during(time, 0.25, 0.66, 0.2) * 0.5}
          />
          <Grains {...stirred} colour={SUGAR} amount={during(time, 0.12, 0.56, 0.14)} />
        </Pool>
      </g>
      <Yolks time={time} />
    </g>
  );
  return (
    <AtTheBowl palette={palette} contents={contents} steadied={phase(time, 0.38, 0.45)}>
      {lift > 0.5 && (
        <Trail
          along={arc(44, 0, 360 * steady(time, 0.76, 0.9), add(tip, [0, 8]))}
          width={20}
          colour={colour}
        />
      )}
      <Ribbon
        from={raised(tip, lift)}
        to={add(tip, [0, 10])}
        width={22}
        colour={colour}
        time={time}
      />
      <Working
        tool={time < 0.1 ? WHISK : loadedWhisk(colour)}
        at={tip}
        colour={colour}
        lift={lift}
      />
      <Orbit path={circuit(275, [0, 25])} angle={angle} opacity={during(time, 0.02, 0.72)} />
      <Adding
        to={[-130, 50]}
        colour={SUGAR}
        enamel={palette.enamel}
        presence={during(time, 0.05, 0.42, 0.07)}
        flow={during(time, 0.11, 0.36)}
        isPowder
      />
      <Tag text="1-2 min" at={[-330, -280]} shown={during(time, 0.42, 0.74)} />
    </AtTheBowl>
  );
}

export default {
  seconds: 6,
  posterTime: 0.24,
  isBusy: true,
  Frame: closingIn(Frame, 0.73, [560, 380]),
} satisfies Gesture;
