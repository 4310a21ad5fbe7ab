import type { VNode } from "preact";
import { At } from "../../kit/at";
import { darken, mix } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { add, cos, lerp, type Point, sin } from "../../kit/maths";
import { ballFill, lit } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { arc } from "../../kit/projection";
import { Steam } from "../../kit/steam";
import { round } from "../../kit/surface";
import type { FrameProps, Gesture } from "../gesture";
import { loadedWhisk, WHISK } from "../shared/hands/loaded-tools";
import { raised, Working } from "../shared/hands/working";
import { Froth } from "../shared/mixtures/marks";
import { Pool } from "../shared/mixtures/pool";
import { Folds, Ribbon, Trail } from "../shared/mixtures/ribbon";
import { circuit, points } from "../shared/motion/lines";
import { during, phase, steady } from "../shared/motion/timing";
import { AtTheHob, PAN } from "../shared/sets/at-the-hob";
import { surfaceIn } from "../shared/sets/station";
import { Orbit } from "../shared/signs/arrows";
import { Tag } from "../shared/signs/badges";
import { closingIn } from "../shared/signs/endings";

const THIN = "#faeab8";
const COOKED = "#f6d884";
const TURNS = 4;
const BUBBLES = points("-170 30, 120 -30, -60 -45, 190 60, -90 105, 50 110");

/** Swells as `life` runs to 0.7, then bursts into a ring. */
function Plop({ at, life }: { at: Point; life: number }): VNode {
  if (life < 0.7) {
    return (
      <At at={at} scale={lerp(0.2, 1.2, phase(life, 0, 0.6))}>
        <Glow at={[8, 8]} rx={72} colour={darken(COOKED, 0.4)} />
        <path d="M-48 0A48 44 0 0 1 48 0 48 20 0 0 1-48 0Z" fill={ballFill(lit(COOKED, 0.25))} />
        <Gloss along={points("-33 -12, -22 -29, -2 -35")} width={5} />
      </At>
    );
  }
  const burst = steady(life, 0.7, 1);
  return (
    <g opacity={1 - burst ** 2}>
      <path d={dot(at, 40, 19)} fill={darken(COOKED, 0.28)} />
      <Trail along={arc(lerp(42, 60, burst), 0, 360, at)} width={11} colour={COOKED} />
    </g>
  );
}

function Frame({ time, palette }: FrameProps): VNode {
  const angle = steady(time, 0, 0.76) * TURNS * 360;
  const thick = phase(time, 0.16, 0.42);
  const lift = 0.85 * phase(time, 0.77, 0.85);
  const colour = mix(THIN, COOKED, thick);
  const stirred = {
    surface: surfaceIn(PAN, lerp(0.5, 0.72, phase(time, 0, 0.14))),
    colour,
    swirl: angle / 6,
  };
  // Wide turns reach the angles of the pan, and narrow ones its middle.
  const reach = (140 + 55 * sin(angle / 2)) * (1 - phase(time, 0.7, 0.78));
  const tip = add([0, 35], [reach * cos(angle), reach * 0.36 * sin(angle) + 30 * lift]);
  const contents = (
    <Pool
      {...stirred}
      body={0.12 + 0.7 * thick - 0.35 * phase(time, 0.5, 0.7)}
      shine={phase(time, 0.5, 0.75)}
    >
      <Froth {...stirred} amount={1 - thick} size={11} />
      {BUBBLES.map((at, index) => {
        const age = (time - 0.37 - index * 0.02) / 0.125;
        return age > 0 && age < 2 && <Plop at={at} life={age % 1} />;
      })}
    </Pool>
  );
  return (
    <AtTheHob palette={palette} contents={contents} offTheHeat={phase(time, 0.68, 0.77)}>
      <Ribbon from={raised(tip, lift)} to={tip} width={80} colour={colour} time={time} />
      <Folds at={tip} colour={colour} count={2 * steady(time, 0.8, 0.95)} />
      <Working
        tool={thick > 0.5 ? loadedWhisk(colour) : WHISK}
        at={tip}
        colour={colour}
        lift={lift}
      />
      <Orbit path={circuit(295, [0, 10])} angle={angle} opacity={1 - phase(time, 0.7, 0.76)} />
      <Tag text="1-2 min" at={[-300, -215]} shown={during(time, 0.4, 0.72)} />
      <Steam
        over={round(300, { at: [20, -40] })}
        time={time * 3}
        opacity={0.6 * during(time, 0.2, 0.82, 0.1)}
      />
    </AtTheHob>
  );
}

export default {
  seconds: 6,
  posterTime: 0.62,
  isBusy: true,
  Frame: closingIn(Frame, 0.76, [540, 200]),
} satisfies Gesture;
