import type { VNode } from "preact";
import { At } from "../../kit/at";
import { mix, SHADOW } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import {
  cos,
  distance,
  lerp,
  ORIGIN,
  type Point,
  rotated,
  sample,
  sin,
  times,
  towards,
} from "../../kit/maths";
import { ballFill, clip, metalFill, radial, STEEL } from "../../kit/paint";
import { blob, curve, dot, polygon } from "../../kit/paths";
import { round } from "../../kit/surface";
import { maryse } from "../../utensils/stirrers";
import { Wielding } from "../../utensils/tool";
import type { FrameProps, Gesture } from "../gesture";
import { Froth, Streaks } from "../shared/mixtures/marks";
import { Pool } from "../shared/mixtures/pool";
import { valueAt } from "../shared/motion/keyframes";
import { points, route } from "../shared/motion/lines";
import { during, phase, repeating, steady } from "../shared/motion/timing";
import { SteadyingHand } from "../shared/sets/at-the-bowl";
import { Station } from "../shared/sets/station";
import { Cue, Orbit } from "../shared/signs/arrows";
import { Tick } from "../shared/signs/badges";

// The bowl is cut in half, so that the maryse can be followed under the surface.

const CHOCOLATE = "#6b3a22";
const FOAM = "#fcf5e6";
const MOUSSE = "#b07f5c";
const RADIUS = 345;
const DEPTH = 250;
const FOLDS = 3;
const WALL = `M${-RADIUS - 12}-40C${-RADIUS - 12} 150-210 ${DEPTH + 10} 0 ${DEPTH + 10}S${RADIUS + 12} 150 ${RADIUS + 12}-40`;
const CUT_FACE = `M${-RADIUS - 6} 0C-335 160-200 ${DEPTH + 6} 0 ${DEPTH + 6}S335 160 ${RADIUS + 6} 0Z`;
const LOAD = blob(
  points("-440 10, -436 -50, -396 -80, -340 -72, -290 -44, -306 -6, -340 34, -400 48"),
);

/** Down through the middle, along the bottom, up the wall and over. */
function onStroke(degrees: number): Point {
  return [-115 + 160 * cos(degrees - 50), 35 + 150 * sin(degrees - 50) + 30 * cos(degrees - 50)];
}

/** A level line of the cut face, once the folds have wound it round. */
function wound(depth: number, folded: number): Point[] {
  return sample(90, (share): Point => {
    const start: Point = [lerp(-1, 1, share), depth];
    const twist = folded * 290 * (1 - phase(distance(start, ORIGIN), 0, 1.05));
    const [x, y] = rotated(start, twist);
    return [x * RADIUS * 1.03, (y + 0.85) * DEPTH * 0.54];
  });
}

function Mixture({ folded, turned }: { folded: number; turned: number }): VNode {
  const blended = phase(folded, 0.9, FOLDS);
  const [dark, pale] = [mix(CHOCOLATE, MOUSSE, blended), mix(FOAM, MOUSSE, blended)];
  const top = { surface: round(RADIUS + 4, { halfDepth: RADIUS * 0.8 }), swirl: -turned * 90 };
  const foam = polygon([[-RADIUS - 20, -40], ...wound(0.05, folded), [RADIUS + 20, -40]]);
  return (
    <g>
      <Pool {...top} colour={pale} body={0.8} shine={0.2}>
        <Streaks {...top} colour={dark} amount={phase(folded, 0.4, 1.4) * (1 - blended)} />
      </Pool>
      <g clip-path={clip(CUT_FACE)}>
        <path d={CUT_FACE} fill={dark} />
        <path
          d={foam}
          fill={pale}
          stroke={mix(dark, pale, 0.5)}
          stroke-width={9}
          stroke-opacity={0.7}
        />
        <Froth surface={round(RADIUS, { at: [0, 110] })} colour={MOUSSE} amount={0.35} size={7} />
        <path
          d={CUT_FACE}
          fill={radial(
            [
              [0.4, SHADOW, 0.07],
              [1, SHADOW, 0.32],
            ],
            [0.42, 0.1],
            0.85,
          )}
        />
      </g>
    </g>
  );
}

/** The far half of the bowl. The marks on its rim show it turning. */
function FarWall({ turned, enamel }: { turned: number; enamel: string }): VNode {
  const onRim = (degrees: number): Point => [(RADIUS + 12) * cos(degrees), 160 * sin(degrees) - 40];
  const rim = curve(sample(19, (share) => onRim(180 + share * 180)));
  const marks = times(10, (index) => index * 36 - turned * 90).filter((angle) => sin(angle) < 0);
  return (
    <g>
      <path d={`${rim}V10H${-RADIUS - 12}Z`} fill={metalFill(STEEL, 180)} />
      <path d={rim} fill="none" stroke="#ffffff" stroke-width={16} />
      <path d={marks.map((angle) => dot(onRim(angle), 9, 6)).join("")} fill={enamel} />
    </g>
  );
}

function Frame({ time, palette }: FrameProps): VNode {
  const { done, beat } = repeating(steady(time, 0, 0.88), FOLDS);
  const travelled = steady(beat, 0, 0.84);
  const folded = done + phase(beat, 0.2, 0.84);
  const quarter = phase(beat, 0.72, 1);
  const tip = onStroke(travelled * 360);
  const load = during(travelled, 0.3, 0.94, 0.1);
  const blade = valueAt(travelled, { 0.2: 0.4, 0.4: 1, 0.7: 1, 0.95: 0.4 });
  const spatula = maryse(palette.thread);
  const art = (
    <g>
      <g transform={`scale(1 ${blade})`}>{spatula.art}</g>
      <g clip-path={clip("M-258-30H120V30H-258Z")}>{spatula.art}</g>
      <path d={LOAD} fill={ballFill(mix(CHOCOLATE, MOUSSE, done / FOLDS))} fill-opacity={load} />
    </g>
  );
  return (
    <Station palette={palette}>
      <At at={[20, -30]}>
        <Shadow at={[0, DEPTH + 10]} rx={250} ry={40} />
        <FarWall turned={done + quarter} enamel={palette.enamel} />
        <Mixture folded={folded} turned={done + quarter} />
        <path
          d={`${WALL}M-110 ${DEPTH + 22}H110`}
          fill="none"
          stroke={palette.enamel}
          stroke-width={22}
        />
        <SteadyingHand
          on={towards([-372, -120], [-392, -40], quarter + 1 - phase(beat, 0.1, 0.5))}
        />
        <Wielding
          tool={{ ...spatula, art }}
          on={tip}
          slant={valueAt(travelled, { 0: -38, 0.25: -62, 0.6: -30, 0.8: -14, 1: -38 })}
        />
        <Orbit
          path={onStroke}
          angle={Math.min(travelled * 360 + 95, 300)}
          opacity={during(beat, -0.1, 0.74, 0.08)}
        />
        <Cue time={beat} from={0.66} to={1} path={route([-110, -245], [-390, -150], 34)} />
      </At>
      <Tick at={[-130, -295]} shown={phase(time, 0.88, 0.92)} />
    </Station>
  );
}

export default { seconds: 6, posterTime: 0.38, isBusy: true, Frame } satisfies Gesture;
