import type { VNode } from "preact";
import { Level } from "../../forms/mixtures/mixture";
import { mix } from "../../kit/colour";
import { lerp, type Point, rotated, scaled } from "../../kit/maths";
import { dot } from "../../kit/paths";
import { arc, onEllipse } from "../../kit/projection";
import { inset, pointOn, round, type Surface, scatterOn } from "../../kit/surface";
import culDePoule from "../../places/cul-de-poule";
import { Chunk } from "../../toppings/chunk";
import { COLOURS } from "../../vocabulary/colours";
import type { FrameProps, Gesture } from "../gesture";
import { MELTED_CHOCOLATE } from "../shared/colours";
import { Pouring } from "../shared/hands/pouring";
import { Stirring } from "../shared/hands/stirring";
import { Streaks } from "../shared/mixtures/marks";
import { Glossy } from "../shared/mixtures/pool";
import { puddle } from "../shared/mixtures/puddle";
import { valueAt } from "../shared/motion/keyframes";
import { during, phase, repeating, steady } from "../shared/motion/timing";
import { InVessel, levelIn, type Standing } from "../shared/sets/vessels";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";
import { Tag } from "../shared/signs/badges";
import { endingWell } from "../shared/signs/endings";

const BOWL: Standing = { vessel: culDePoule, at: [560, 710], scale: 1.16 };
const CREAM = COLOURS.lait;
/** Chocolate and cream that have not bound yet. */
const SPLIT = "#93684a";
const THIRDS = 3;
const STIRRED_UNTIL = 0.84;
const TURNS = 7;

/** Chopped chocolate, then the grains of a mixture that looks split. Both turn with the maryse. */
function Unbound({ surface, time }: { surface: Surface; time: number }): VNode {
  const carried = (local: Point): Point =>
    pointOn(surface, rotated(local, 240 * Math.max(0, time - 0.1) * (1.3 - Math.hypot(...local))));
  const chunk = 1.5 * (1 - phase(time, 0.08, 0.28));
  const grain = 7 * phase(time, 0.12, 0.24);
  return (
    <g>
      <path
        d={scatterOn(surface, 130)
          .map(({ local }) => dot(carried(local), grain, grain * 0.55))
          .join("")}
        fill={MELTED_CHOCOLATE}
        fill-opacity={0.7}
      />
      {chunk > 0 &&
        scatterOn(surface, 54).map(({ local }, shape) => (
          <Chunk
            at={carried(scaled(local, 0.92))}
            colour={MELTED_CHOCOLATE}
            shape={shape % 6}
            scale={chunk}
          />
        ))}
    </g>
  );
}

function Frame({ time, palette }: FrameProps): VNode {
  const { done, beat } = repeating(steady(time, 0, STIRRED_UNTIL), THIRDS);
  const surface = levelIn(BOWL, lerp(0.66, 0.86, (done + phase(beat, 0.05, 0.35)) / THIRDS));
  const bound = valueAt(time, { 0.38: 0, 0.52: 0.56, 0.66: 0.56, [STIRRED_UNTIL]: 1 });
  const core = round(surface.halfWidth * bound, { at: surface.at });
  const circling = valueAt(time, { 0.06: 0, 0.12: 44, 0.66: 44, 0.78: 160, 0.88: 0 });
  const angle = 360 * TURNS * steady(time, 0.06, 0.88);
  const landing = pointOn(surface, [-0.54, 0]);
  const poured = phase(beat, 0.04, 0.3) - phase(beat, 0.34, 0.6);

  const loose = mix(MELTED_CHOCOLATE, SPLIT, lerp(0.3, 1, phase(time, 0.05, 0.25)));
  return (
    <Worktop palette={palette}>
      <InVessel {...BOWL} palette={palette}>
        <Level surface={surface} colour={loose} />
        <Unbound surface={surface} time={time} />
        {bound > 0.05 && <Glossy surface={core} colour={MELTED_CHOCOLATE} swirl={angle / 2} />}
        <path
          d={puddle({ at: landing, radius: 110 * poured, lobes: 9, unevenness: 16 * poured })}
          fill={CREAM}
        />
        <Streaks
          surface={inset(surface, 50)}
          colour={CREAM}
          swirl={angle / 4}
          amount={0.6 * during(beat, 0.25, 0.85, 0.25)}
        />
      </InVessel>
      <Stirring
        at={onEllipse(circling, angle, surface.at)}
        colour={mix(loose, MELTED_CHOCOLATE, phase(bound, 0, 0.3))}
        enamel={palette.enamel}
        lift={phase(time, 0.85, 0.94)}
      />
      <Pouring
        pourer="bowl"
        isLeftHanded
        enamel={palette.enamel}
        colour={CREAM}
        lip={[330, 260]}
        to={landing}
        width={30}
        flow={during(beat, -0.04, 0.4, 0.12)}
        away={phase(time, 0.67, 0.8)}
      />
      {time < STIRRED_UNTIL && <Tag at={[470, 160]} text={String(done + 1)} />}
      <Cue time={beat} from={0.34} to={1} path={arc(circling + 60, 50, 240, surface.at)} />
    </Worktop>
  );
}

export default {
  seconds: 6,
  isBusy: true,
  posterTime: 0.505,
  Frame: endingWell(Frame),
} satisfies Gesture;
