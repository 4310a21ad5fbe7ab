import type { VNode } from "preact";
import { RoundCake } from "../../forms/cakes/round-cake";
import { At } from "../../kit/at";
import { lighten, SHADOW } from "../../kit/colour";
import { Cord } from "../../kit/cord";
import { Shadow } from "../../kit/light";
import {
  add,
  along,
  lerp,
  ORIGIN,
  type Point,
  polar,
  sample,
  scaled,
  towards,
} from "../../kit/maths";
import { curve, line } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { Writing } from "../../utensils/paper-cone";
import { SCISSORS } from "../../utensils/scissors";
import { type Tool, Wielding } from "../../utensils/tool";
import { COLOURS } from "../../vocabulary/colours";
import type { FrameProps, Gesture } from "../gesture";
import { RolledCone } from "../props/rolled-cone";
import { MELTED_CHOCOLATE } from "../shared/colours";
import { placeAt, valueAt } from "../shared/motion/keyframes";
import { drawnPart, points, rounded, route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { during, phase, steady } from "../shared/motion/timing";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";
import { Tag } from "../shared/signs/badges";
import { endingWell } from "../shared/signs/endings";

function Rolling({ time, palette }: FrameProps): VNode {
  return (
    <Worktop palette={palette} at={[540, 640]}>
      <RolledCone
        rolled={phase(time, 0.04, 0.42)}
        wrapped={phase(time, 0.42, 0.76)}
        folded={phase(time, 0.78, 0.98)}
      />
      <Cue
        time={time}
        from={-0.05}
        to={0.42}
        path={sample(10, (share) => polar(470, lerp(-25, -75, share)))}
      />
      <Cue
        time={time}
        from={0.4}
        to={0.78}
        path={sample(10, (share) => polar(470, lerp(-155, -105, share)))}
      />
      <Cue time={time} from={0.76} to={1.1} path={route([-130, -450], [-130, -340])} />
    </Worktop>
  );
}

const POINT: Point = [560, 570];

function Snipping({ time, palette }: FrameProps): VNode {
  const closed = during(time, 0.3, 0.8, 0.2);
  const scissors: Tool = {
    ...SCISSORS,
    art: <g transform={`scale(1 ${lerp(1, 0.35, closed)})`}>{SCISSORS.art}</g>,
  };
  return (
    <Worktop palette={palette} at={POINT}>
      {time > 0.55 && (
        <Cord d={`M0 0v${80 * phase(time, 0.55, 1)}`} width={11} colour={MELTED_CHOCOLATE} />
      )}
      <At scale={1.5}>
        <Writing on={ORIGIN} colour={MELTED_CHOCOLATE} />
      </At>
      <At mirror>
        <Wielding
          tool={scissors}
          on={[valueAt(time, { 0: 100, 0.3: -10, 0.6: -10, 1: 150 }), -4]}
          slant={6}
          scale={1.15}
        />
      </At>
      <Tag at={[170, 10]} text="1 mm" />
    </Worktop>
  );
}

/** "Léa" in one stroke, then its accent. */
const NAME = rounded(
  [
    "270 450, 350 470, 430 420, 420 370, 360 400, 350 520, 310 590, 250 580, 270 530, 360 570, 440 590",
    "530 540, 550 480, 490 480, 480 570, 550 590, 600 540",
    "630 486, 700 490, 700 496, 630 480, 596 570, 660 586, 704 490, 704 490, 690 580, 750 580, 800 520",
  ].flatMap((letter) => points(letter)),
  3,
);
const ACCENT = route([526, 450], [566, 416]);
/** From where the thread lands to the point of the raised cone. */
const RAISED: Point = [26, -96];

function Lettering({ time, palette }: FrameProps): VNode {
  const written = steady(time, 0.1, 0.74);
  const accented = steady(time, 0.83, 0.88);
  const landing = along(NAME, written);
  const lift = during(time, 0.07, 0.77, 0.09);
  const overName = add(towards(landing, along(NAME, written + 0.012), lift), scaled(RAISED, lift));
  const tip = placeAt(time, {
    0: add(landing, RAISED),
    0.06: overName,
    0.77: overName,
    0.8: [660, 400],
    0.83: along(ACCENT, accented),
    0.88: along(ACCENT, accented),
    0.96: [860, 300],
  });
  const thread =
    time < 0.77 ? curve([landing, add(towards(landing, tip, 0.4), [5 * lift, 0]), tip]) : "";
  const letters =
    line(drawnPart(NAME, written)) + (accented > 0 ? line(drawnPart(ACCENT, accented)) : "");
  return (
    <Worktop palette={palette}>
      <At at={[530, 590]}>
        <Plate radius={480} />
        <Shadow rx={390} />
        <RoundCake
          size={{ radius: 410, topRadius: 410, height: 100, dome: 0 }}
          colour={lighten(COLOURS.rose, 0.45)}
        />
      </At>
      {time > 0.06 && (
        <g>
          <path
            d={letters}
            transform="translate(2 4)"
            fill="none"
            stroke={SHADOW}
            stroke-opacity={0.2}
            stroke-width={13}
          />
          <Cord d={letters} width={13} colour={MELTED_CHOCOLATE} />
          <Cord d={thread} width={9} colour={MELTED_CHOCOLATE} />
        </g>
      )}
      <Writing on={tip} colour={MELTED_CHOCOLATE} />
      <Cue time={time} from={0.05} to={0.26} path={route([200, 450], [200, 330])} />
      {time > 0.08 && time < 0.7 && <Tag at={[150, 220]} text="1-2 cm" />}
      <Cue time={time} from={0.66} to={0.8} path={route([880, 420], [880, 520])} />
    </Worktop>
  );
}

export default {
  seconds: 6,
  posterTime: 0.872,
  Frame: endingWell(inShots({ 0: Rolling, 0.28: Snipping, 0.43: Lettering })),
} satisfies Gesture;
