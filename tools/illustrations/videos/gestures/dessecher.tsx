import type { VNode } from "preact";
import { darken, mix } from "../../kit/colour";
import { Soft } from "../../kit/light";
import { add, cos, lerp, type Point, sin, towards } from "../../kit/maths";
import { taper } from "../../kit/paths";
import { onEllipse } from "../../kit/projection";
import { Steam } from "../../kit/steam";
import { inset, pathOf, round } from "../../kit/surface";
import { Relief } from "../../kit/texture";
import { WOODEN_SPATULA } from "../../utensils/stirrers";
import { Wielding } from "../../utensils/tool";
import type { FrameProps, Gesture } from "../gesture";
import { BEATEN_EGG } from "../shared/colours";
import { coated } from "../shared/hands/loaded-tools";
import { Adding } from "../shared/hands/pouring";
import { Working } from "../shared/hands/working";
import { Grains, Streaks } from "../shared/mixtures/marks";
import { Mass } from "../shared/mixtures/mass";
import { Pool } from "../shared/mixtures/pool";
import { circuit, route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { during, phase, repeating } from "../shared/motion/timing";
import { AtTheBowl, BOWL } from "../shared/sets/at-the-bowl";
import { AtTheHob, PAN } from "../shared/sets/at-the-hob";
import { surfaceIn } from "../shared/sets/station";
import { Cue, Orbit } from "../shared/signs/arrows";
import { Tag, Tick } from "../shared/signs/badges";

const WET = "#f3e3b8";
const DRIED = "#f2d68a";
const PASTE = "#f4d27c";
const FLOUR = "#fffcf4";
const FURROW: [Point, Point] = [
  [-215, 112],
  [190, -10],
];

function Drying({ time, palette }: FrameProps): VNode {
  const dried = phase(time, 0.15, 0.8);
  const angle = time * 2.5 * 360;
  const ball = onEllipse(lerp(20, 85, dried), angle, [-25, 62]);
  const radius = lerp(265, 150, dried);
  const colour = mix(WET, DRIED, dried);
  const floor = inset(surfaceIn(PAN, 0.08), 10);
  const film = phase(time, 0.6, 0.9);
  const flour = {
    surface: round(radius, { at: ball }),
    colour: FLOUR,
    swirl: angle / 3,
    amount: 1 - phase(time, 0.05, 0.32),
  };
  const contents = (
    <g>
      <path d={pathOf(floor)} fill={WET} fill-opacity={film * 0.6} />
      <Grains surface={floor} colour={darken(DRIED, 0.14)} amount={film * 0.7} size={7} />
      <Mass
        at={ball}
        radius={radius}
        height={lerp(15, 115, dried)}
        colour={colour}
        swirl={angle / 3}
        roughness={1 - dried}
      >
        <Streaks {...flour} />
        <Grains {...flour} size={9} />
      </Mass>
    </g>
  );
  return (
    <AtTheHob palette={palette} contents={contents} offTheHeat={1 - phase(time, 0.3, 0.48)}>
      <Wielding
        tool={WOODEN_SPATULA}
        on={add(ball, [95 + 30 * cos(angle), -28 + 30 * sin(angle)])}
        slant={-40 - 8 * cos(angle)}
      />
      <Steam over={round(260, { at: [-30, -30] })} time={time * 3} opacity={0.7 * dried} />
      <Orbit path={circuit(280, [0, 15])} angle={angle} />
      <Tag text="1-2 min" at={[-300, -215]} shown={phase(time, 0.46, 0.52)} />
    </AtTheHob>
  );
}

function WithEggs({ time, palette }: FrameProps): VNode {
  const { beat } = repeating(time, 2);
  const angle = time * 1.5 * 360;
  const colour = mix(DRIED, PASTE, time);
  const contents = (
    <Mass
      at={[0, 85]}
      radius={lerp(180, 285, time)}
      height={lerp(100, 15, time)}
      colour={colour}
      swirl={angle / 3}
      roughness={sin(beat * 180)}
    >
      <Streaks
        surface={round(220, { at: [0, 50] })}
        colour={BEATEN_EGG}
        swirl={angle / 3}
        amount={0.8 * sin(beat * 180)}
      />
    </Mass>
  );
  return (
    <AtTheBowl palette={palette} contents={contents} steadied={0}>
      <Working tool={WOODEN_SPATULA} at={onEllipse(80, angle, [30, 55])} colour={colour} />
      <Orbit path={circuit(290, [0, 15])} angle={angle} />
      <Adding
        to={[-100, 40]}
        colour={BEATEN_EGG}
        enamel={palette.enamel}
        presence={1}
        flow={0.7 * during(beat, 0, 0.55, 0.15)}
      />
    </AtTheBowl>
  );
}

function FurrowTest({ time, palette }: FrameProps): VNode {
  const tip = towards(...FURROW, lerp(0.05, 1, phase(time, 0, 0.4)));
  const width = lerp(64, 9, phase(time, 0.45, 1));
  const furrow = taper(route(FURROW[0], tip, -14), width, width * 0.35);
  const contents = (
    <Pool surface={surfaceIn(BOWL, 0.7)} colour={PASTE} body={0.2} shine={0.8}>
      <Soft blur={7}>
        <path d={furrow} fill={darken(PASTE, 0.13)} />
      </Soft>
      <Relief colour={PASTE} softness={8} height={30} shine={0.4}>
        <path d={pathOf(inset(surfaceIn(BOWL, 0.7), -40)) + furrow} fill-rule="evenodd" />
      </Relief>
    </Pool>
  );
  return (
    <AtTheBowl palette={palette} contents={contents}>
      <Working
        tool={coated(WOODEN_SPATULA, PASTE)}
        at={tip}
        colour={PASTE}
        lift={0.6 * phase(time, 0.4, 0.6)}
      />
      <Cue time={time} from={-0.05} to={0.42} path={route([-200, -30], [90, -50])} />
      <Cue time={time} from={0.48} to={1.2} path={route([-45, -100], [-22, -14])} />
      <Cue time={time} from={0.48} to={1.2} path={route([40, 200], [18, 118])} />
      <Tick shown={phase(time, 0.65, 0.77)} />
    </AtTheBowl>
  );
}

export default {
  seconds: 6,
  posterTime: 0.415,
  isBusy: true,
  Frame: inShots({ 0: Drying, 0.49: WithEggs, 0.72: FurrowTest }),
} satisfies Gesture;
