import type { VNode } from "preact";
import { At } from "../../kit/at";
import { darken, mix } from "../../kit/colour";
import { Volume } from "../../kit/light";
import { add, lerp, ORIGIN, type Point, sin } from "../../kit/maths";
import { wobble } from "../../kit/paths";
import { arc, onEllipse } from "../../kit/projection";
import { clipAbove, round } from "../../kit/surface";
import { bowlOf } from "../../places/bowl";
import { HandMixer } from "../../utensils/hand-mixers";
import type { FrameProps, Gesture } from "../gesture";
import { Beating } from "../shared/hands/beating";
import { Froth, WireMarks } from "../shared/mixtures/marks";
import { Peak, Peaks } from "../shared/mixtures/peaks";
import { Pool } from "../shared/mixtures/pool";
import { circuit, points, route } from "../shared/motion/lines";
import { during, phase, steady } from "../shared/motion/timing";
import { BOWL } from "../shared/sets/at-the-bowl";
import { IceCube } from "../shared/sets/ice-cube";
import { Holding, Station, surfaceIn } from "../shared/sets/station";
import { Cue, Orbit } from "../shared/signs/arrows";
import { Tag } from "../shared/signs/badges";
import { closingIn } from "../shared/signs/endings";

const LIQUID = "#f4e8c8";
const WHIPPED = "#fdf7e9";
const TURNS = 3;
const ICE_BATH = bowlOf({ radius: 455, height: 110, inside: "#b7d5e3", outside: "#aeb6be" });
const BATH_AT: Point = [0, 95];
const BEATERS = points("-30 -46, 36 -22");

function Ice({ from, to }: { from: number; to: number }): VNode {
  return (
    <g>
      {wobble(arc(398, from, to, BATH_AT), 11).map((at, index) => (
        <IceCube at={at} turn={28 * sin(index * 130)} scale={1.1 + 0.15 * sin(index * 200)} />
      ))}
    </g>
  );
}

/** The stopped beaters, each with the point of cream that clings to it. */
function LiftedBeaters({ at, enamel }: { at: Point; enamel: string }): VNode {
  return (
    <At at={at}>
      <HandMixer on={ORIGIN} enamel={enamel} />
      {BEATERS.map((beater) => (
        <Volume depth={7} shade={darken(WHIPPED, 0.4)}>
          <At at={beater} turn={195}>
            <ellipse rx={36} ry={32} fill={WHIPPED} />
            <Peak colour={WHIPPED} height={105} width={80} curl={45} />
          </At>
        </Volume>
      ))}
    </At>
  );
}

function Frame({ time, palette }: FrameProps): VNode {
  const { enamel } = palette;
  const angle = steady(time, 0, 0.72) * TURNS * 360;
  const thick = phase(time, 0.12, 0.5);
  const firm = phase(time, 0.46, 0.7);
  const lift = phase(time, 0.73, 0.84);
  const colour = mix(LIQUID, WHIPPED, thick);
  const stirred = {
    surface: surfaceIn(BOWL, 0.48 + 0.28 * thick + 0.12 * firm),
    colour,
    swirl: angle / 4,
  };
  const tip = onEllipse(120 * (1 - phase(time, 0.64, 0.72)), angle, [0, lerp(80, 45, thick)]);
  const cream = (
    <g>
      <Pool {...stirred} body={0.12 + 1.1 * thick} shine={1 - thick * 0.8}>
        <Froth {...stirred} amount={during(time, -0.04, 0.36, 0.12)} size={lerp(17, 8, thick)} />
        <WireMarks {...stirred} amount={firm} />
      </Pool>
      <Peaks {...stirred} amount={0.85 * lift} />
    </g>
  );
  return (
    <Station palette={palette}>
      <At at={BATH_AT}>
        <Holding vessel={ICE_BATH} palette={palette} contents={null} />
      </At>
      <Ice from={190} to={350} />
      <g clip-path={clipAbove(round(430, { at: BATH_AT }))}>
        <Holding vessel={BOWL} palette={palette} contents={cream} />
      </g>
      <Ice from={0} to={180} />
      {lift > 0 ? (
        <LiftedBeaters at={add(tip, [-8 + 70 * lift, 36 - 235 * lift])} enamel={enamel} />
      ) : (
        <Beating at={tip} colour={colour} enamel={enamel} swirl={angle} />
      )}
      <Orbit path={circuit(275, [0, 25])} angle={angle} opacity={1 - phase(time, 0.66, 0.72)} />
      <Cue time={time} from={0.72} to={0.88} path={route([-120, -80], [-90, -260])} />
      <Tag text="4 °C" shown={1 - phase(time, 0.3, 0.34)} />
    </Station>
  );
}

export default {
  seconds: 6,
  posterTime: 0.645,
  isBusy: true,
  Frame: closingIn(Frame, 0.73, [560, 360]),
} satisfies Gesture;
