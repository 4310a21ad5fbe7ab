import type { VNode } from "preact";
import { fallOf } from "../../forms/mixtures/falling";
import { Level } from "../../forms/mixtures/mixture";
import { Clear, Sheen } from "../../forms/mixtures/wet";
import { Arrow } from "../../kit/arrow";
import { At } from "../../kit/at";
import { lighten, mix } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { lerp, type Point, sin } from "../../kit/maths";
import { xy } from "../../kit/paths";
import { arc, onEllipse } from "../../kit/projection";
import { Steam } from "../../kit/steam";
import { inset, pointOn, scatterOn } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import casserole from "../../places/casserole";
import { Burner } from "../../scenes/heat/burner";
import { GlovedHand } from "../../utensils/gloved-hand";
import { degreesText } from "../../utensils/thermometer";
import { COLOURS } from "../../vocabulary/colours";
import type { FrameProps, Gesture } from "../gesture";
import { Pouring } from "../shared/hands/pouring";
import { Stirring } from "../shared/hands/stirring";
import { Boil } from "../shared/mixtures/boil";
import { Glossy } from "../shared/mixtures/pool";
import { puddle } from "../shared/mixtures/puddle";
import { points } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { during, phase, repeating, steady } from "../shared/motion/timing";
import { InVessel, levelIn, type Standing } from "../shared/sets/vessels";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";
import { Tag } from "../shared/signs/badges";
import { endingWell } from "../shared/signs/endings";

const MELTED = "#f3e6bd";
const BLOND = "#e6ad48";
const AMBER = "#b25a16";
const SAUCE = "#c9853c";
const PAN: Standing = { vessel: casserole, at: [590, 570], scale: 0.92 };
/** From the foot of the pan to the middle of its handle. */
const HANDLE: Point = [-466, -276];

function Melting({ time, palette }: FrameProps): VNode {
  const colour = mix(mix(MELTED, BLOND, phase(time, 0.1, 0.5)), AMBER, phase(time, 0.58, 0.9));
  const surface = levelIn(PAN, 0.52);
  const tilt = sin(360 * steady(time, 0.3, 0.9));
  const unmelted = 1 - phase(time, 0, 0.5);
  const sugar = scatterOn(inset(surface, 70), 16).map(({ at, order }) => {
    const radius = 110 * Math.max(0, unmelted - order * 0.4);
    return puddle({ at, radius, lobes: 10, unevenness: radius * 0.2, seed: order });
  });
  return (
    <Worktop palette={palette}>
      <Burner under={levelIn(PAN, 0)} />
      <g
        transform={`translate(0 ${-24 * during(time, 0.26, 0.94)})rotate(${7 * tilt} ${xy(PAN.at)})`}
      >
        <InVessel {...PAN} palette={palette}>
          <g transform={`rotate(${-7 * tilt} ${xy(surface.at)})`}>
            <Clear surface={surface} colour={colour} />
            <Glow
              at={pointOn(surface, [0.4 * tilt, -0.4])}
              rx={150}
              ry={56}
              colour={AMBER}
              opacity={0.7 * during(time, 0.15, 0.8, 0.2)}
            />
            <Sheen surface={surface} colour={colour} />
            <Boil
              surface={{ ...surface, hole: 0.7 }}
              colour={colour}
              cycle={time * 2}
              count={40}
              size={14 * (1 - unmelted)}
            />
            {unmelted > 0.05 && (
              <Texture of="powder">
                <path d={sugar.join("")} fill={COLOURS.blanc} />
              </Texture>
            )}
          </g>
        </InVessel>
        <At at={PAN.at} scale={PAN.scale}>
          <GlovedHand pose="grip" at={HANDLE} turn={27} scale={0.9} mirror />
        </At>
      </g>
      <Arrow
        along={points("930 310, 954 410, 930 510")}
        bothWays
        opacity={during(time, 0.26, 0.9)}
      />
      {time > 0.42 && (
        <Tag at={[620, 170]} text={degreesText(lerp(160, 175, phase(time, 0.58, 0.88)))} />
      )}
    </Worktop>
  );
}

function Stopping({ time, palette }: FrameProps): VNode {
  const { done, beat } = repeating(time, 2);
  const surge = during(beat, 0.15, 1.1, 0.3);
  const surface = levelIn(PAN, lerp(0.52, 0.68, time) + 0.2 * surge);
  const colour = mix(AMBER, SAUCE, (done + phase(beat, 0.2, 0.8)) / 2);
  return (
    <Worktop palette={palette}>
      <InVessel {...PAN} palette={palette}>
        <Level surface={surface} colour={colour} />
        <Glow at={surface.at} rx={190} colour={COLOURS.lait} opacity={0.8 * surge} />
        <Boil
          surface={surface}
          colour={lighten(colour, 0.25)}
          cycle={time * 2}
          count={60}
          size={lerp(12, 38, surge)}
        />
      </InVessel>
      <Steam over={surface} time={time * 2} opacity={lerp(0.3, 0.9, surge)} />
      <Pouring
        pourer="saucepan"
        isGloved
        enamel={palette.enamel}
        colour={COLOURS.lait}
        lip={[670, 250]}
        to={surface.at}
        width={30}
        flow={during(beat, 0, 0.7, 0.2)}
      />
      <Cue time={beat} from={0} to={0.7} path={fallOf([590, 170], [510, 330])} />
    </Worktop>
  );
}

function Smoothing({ time, palette }: FrameProps): VNode {
  const surface = levelIn(PAN, 0.74);
  const angle = 450 * phase(time, -0.1, 0.62);
  const lift = phase(time, 0.54, 0.8);
  return (
    <Worktop palette={palette}>
      <Burner under={levelIn(PAN, 0)} />
      <InVessel {...PAN} palette={palette}>
        <Glossy surface={surface} colour={SAUCE} swirl={angle} />
        <Boil
          surface={surface}
          colour={SAUCE}
          cycle={time * 3}
          count={30}
          size={22 * (1 - phase(time, 0, 0.5))}
        />
      </InVessel>
      <Stirring
        at={onEllipse(100 * (1 - lift), angle, surface.at)}
        colour={SAUCE}
        enamel={palette.enamel}
        lift={lift}
      />
      <Cue time={time} from={0} to={0.56} path={arc(200, 130, 260, surface.at)} />
    </Worktop>
  );
}

export default {
  seconds: 6,
  isBusy: true,
  posterTime: 0.32,
  Frame: endingWell(inShots({ 0: Melting, 0.44: Stopping, 0.72: Smoothing })),
} satisfies Gesture;
