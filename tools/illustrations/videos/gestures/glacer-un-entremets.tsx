import type { VNode } from "preact";
import { Rack, Tray } from "../../kit/boards";
import { dim } from "../../kit/colour";
import { Cord } from "../../kit/cord";
import { add, along, lerp, ORIGIN, type Point, sample, sin } from "../../kit/maths";
import { lit } from "../../kit/paint";
import { xy } from "../../kit/paths";
import { arc, onEllipse } from "../../kit/projection";
import { Snowflake } from "../../scenes/cold/snowflake";
import { offsetSpatula, paletteKnife } from "../../utensils/palette-knife";
import { Wielding } from "../../utensils/tool";
import type { FrameProps, Gesture } from "../gesture";
import { ENTREMETS, GLAZE, MirrorCake } from "../props/mirror-cake";
import { Pouring } from "../shared/hands/pouring";
import { puddle } from "../shared/mixtures/puddle";
import { placeAt, valueAt } from "../shared/motion/keyframes";
import { route } from "../shared/motion/lines";
import { during, phase, steady } from "../shared/motion/timing";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";
import { Tag } from "../shared/signs/badges";
import { endingWell } from "../shared/signs/endings";

const TOP: Point = [0, -ENTREMETS.height];
const DISH: Point = [0, 96];
/** From the left of the cake's foot to its right. */
const FOOT = arc(ENTREMETS.radius - 4, 172, 8);
const DRIPS = sample(13, (share) => share);

function Drips({ time, trimmed }: { time: number; trimmed: number }): VNode | null {
  const length = valueAt(time, { 0.38: 0, 0.46: 90, 0.6: 70, 0.72: 40 });
  if (length === 0) return null;
  const drips = DRIPS.filter((share) => share >= trimmed * 1.01).map(
    (share) =>
      `M${xy(along(FOOT, share))}v${length * (0.75 + 0.25 * sin(share * 2600 + time * 900))}`,
  );
  return <Cord d={drips.join("")} width={16} colour={lit(GLAZE, 0.2)} />;
}

function Frame({ time, palette }: FrameProps): VNode {
  const poured = steady(time, 0.08, 0.46);
  const landing = onEllipse(236 * phase(poured, 0, 0.6), poured * 720 - 400, TOP);
  const swept = steady(time, 0.54, 0.66);
  const trimmed = steady(time, 0.76, 0.88);
  const sweep = add(
    [lerp(-ENTREMETS.radius, ENTREMETS.radius, swept), -90],
    placeAt(time, { 0.48: [200, -560], 0.54: ORIGIN, 0.66: ORIGIN, 0.71: [420, -120] }),
  );
  const trim = add(
    along(FOOT, trimmed),
    placeAt(time, { 0.71: [300, 400], 0.76: [20, 40], 0.88: [20, 40], 0.93: [460, 120] }),
  );
  return (
    <Worktop palette={palette} at={[520, 490]}>
      <Tray at={DISH} halfWidth={470} halfDepth={380} />
      <path
        d={puddle({ at: DISH, radius: 300 * phase(time, 0.3, 0.56), lobes: 16, unevenness: 12 })}
        fill={dim(GLAZE, 0.5)}
      />
      <Rack halfWidth={420} halfDepth={350} />
      <Drips time={time} trimmed={trimmed} />
      <MirrorCake
        spread={Math.sqrt(steady(time, 0.04, 0.28))}
        fallen={steady(time, 0.27, 0.48)}
        swept={swept}
      />
      {time < 0.27 && <Snowflake at={[0, 76]} colour="#6f9fc8" scale={during(time, -0.1, 0.27)} />}
      <Cue
        time={time}
        from={0.04}
        to={0.34}
        path={sample(24, (share) => onEllipse(lerp(60, 340, share), share * 400 - 200, TOP))}
      />
      <Pouring
        pourer="bowl"
        enamel={palette.enamel}
        colour={GLAZE}
        lip={[landing[0] + 40, landing[1] * 0.5 - 230]}
        to={landing}
        width={46}
        flow={during(time, 0, 0.48, 0.05)}
        away={phase(time, 0.46, 0.54)}
      />
      <Tag at={[-330, -330]} text="30-35 °C" shown={during(time, -0.1, 0.24)} />
      {time > 0.48 && time < 0.71 && (
        <Wielding tool={offsetSpatula(GLAZE)} on={sweep} slant={-44} />
      )}
      {time > 0.71 && time < 0.93 && (
        <Wielding tool={paletteKnife()} on={trim} slant={14} scale={0.8} />
      )}
      <Cue time={time} from={0.51} to={0.69} path={route([-330, -310], [-40, -330])} />
      <Cue time={time} from={0.73} to={0.9} path={arc(390, 175, 120, [0, 20])} />
    </Worktop>
  );
}

export default { seconds: 6, posterTime: 0.325, Frame: endingWell(Frame) } satisfies Gesture;
