import type { ComponentChildren, VNode } from "preact";
import { RAW_CHOU_RADIUS, RawChou } from "../../forms/choux/chou";
import { PasteCord } from "../../forms/choux/paste-cord";
import { Bubble } from "../../forms/mixtures/bubbles";
import { ARROW_RED } from "../../kit/arrow";
import { At, stamp } from "../../kit/at";
import { Tray } from "../../kit/boards";
import { SHADOW } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Hand } from "../../kit/hand";
import { Shadow } from "../../kit/light";
import { add, lerp, type Point, pointAt, sin } from "../../kit/maths";
import { wallFill } from "../../kit/paint";
import type { Palette } from "../../kit/palette";
import { line } from "../../kit/paths";
import { arc } from "../../kit/projection";
import { GRAPHITE } from "../../utensils/pencil";
import { Piping } from "../../utensils/piping-bag";
import type { FrameProps, Gesture } from "../gesture";
import { GuidedPiping } from "../shared/hands/guided-piping";
import { placeAt } from "../shared/motion/keyframes";
import { points, route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { during, phase, repeating, steady } from "../shared/motion/timing";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";
import { Tag } from "../shared/signs/badges";
import { endingWell } from "../shared/signs/endings";

/** Yellower than life, so that it shows against the paper. */
const PASTE = "#f0cf82";
const PENCIL_LINE = { fill: "none", stroke: GRAPHITE, "stroke-opacity": 0.45, "stroke-width": 3 };

const PIPED_BEFORE = points("200 420, 430 420, 660 420, 890 420, 310 610");
const TO_PIPE = points("540 610, 770 610");
const FRONT_ROW = [...PIPED_BEFORE.slice(-1), ...TO_PIPE];

function OnPaper({ palette, children }: { palette: Palette; children: ComponentChildren }): VNode {
  return (
    <Worktop palette={palette}>
      <Tray at={[540, 520]} halfWidth={510} halfDepth={400} />
      {children}
    </Worktop>
  );
}

function Mound({ at, size = 1, peak }: { at: Point; size?: number; peak: number }): VNode {
  return (
    <g>
      <Disc at={at} radius={RAW_CHOU_RADIUS + 6} {...PENCIL_LINE} />
      <At at={at} scale={size}>
        <Shadow rx={RAW_CHOU_RADIUS} opacity={0.3} />
        {size > 0.05 && <RawChou colour={PASTE} />}
        {peak > 0 && (
          <path
            d={`M-18-62Q2-68 12 ${-72 - 44 * peak}Q20-72 30-60Q6-50-18-62`}
            fill={wallFill(PASTE)}
          />
        )}
      </At>
    </g>
  );
}

function Choux({ time, palette }: FrameProps): VNode {
  const { done, beat } = repeating(time, TO_PIPE.length);
  const spot = pointAt(TO_PIPE, done);
  const flick = phase(beat, 0.6, 0.8);
  const nozzle = add(
    spot,
    placeAt(beat, {
      0.2: [0, -46],
      0.55: [0, -62],
      0.62: [0, -62],
      0.69: [-22, -74],
      0.8: [50, -126],
      1: [230, -46],
    }),
  );
  return (
    <OnPaper palette={palette}>
      {PIPED_BEFORE.map((at) => (
        <Mound at={at} peak={FRONT_ROW.includes(at) ? 1 : 0} />
      ))}
      {TO_PIPE.map((at, index) => {
        const age = done + beat - index;
        return (
          <Mound at={at} size={Math.sqrt(steady(age, 0.03, 0.55))} peak={phase(age, 0.66, 0.8)} />
        );
      })}
      {beat > 0.03 && beat < 0.45 && (
        <path d={line([nozzle, add(spot, [0, -16])])} stroke={PASTE} stroke-width={22} />
      )}
      <GuidedPiping
        on={nozzle}
        lean={-10 * sin(flick * 180)}
        colour={PASTE}
        nozzle="plain"
        squeeze={during(beat, 0, 0.58)}
      />
      <Tag at={add(spot, [190, -80])} text="1 cm" shown={during(time, -0.1, 0.28)} />
      <Cue time={beat} from={0.56} to={0.95} path={arc(110, 170, 10, add(spot, [0, -40]))} />
    </OnPaper>
  );
}

function Peaks({ time, palette }: FrameProps): VNode {
  const { done, beat } = repeating(time, FRONT_ROW.length);
  const spot = pointAt(FRONT_ROW, done);
  const fingertip = add(
    spot,
    placeAt(beat, { 0: [8, -130], 0.4: [6, -62], 0.55: [6, -62], 1: [238, -130] }),
  );
  return (
    <OnPaper palette={palette}>
      {PIPED_BEFORE.slice(0, -1).map((at) => (
        <Mound at={at} peak={0} />
      ))}
      {FRONT_ROW.map((at, index) => (
        <Mound at={at} peak={1 - phase(done + beat - index, 0.06, 0.4)} />
      ))}
      <Hand pose="point" at={fingertip} />
      <Bubble at={add(fingertip, [0, -2])} colour="#a9d3e6" scale={1.3} />
      <Cue
        time={beat}
        from={-0.1}
        to={0.65}
        path={route(add(spot, [-70, -200]), add(spot, [-70, -110]))}
      />
    </OnPaper>
  );
}

const ECLAIR = { left: 170, length: 480, radius: 36 };

const RawEclair = stamp(({ length }: { length: number }) => (
  <g>
    <path d={`M16 4H${length - 6}`} stroke={SHADOW} stroke-opacity={0.16} stroke-width={44} />
    <PasteCord
      colour={PASTE}
      raw
      cracks={0}
      course={(share) => {
        const fromAnEnd = Math.min(share, 1 - share) * length;
        const plumpness = lerp(0.5, 1, Math.sqrt(steady(fromAnEnd, 0, 26)));
        return { at: [share * length, 0], direction: 0, radius: ECLAIR.radius * plumpness };
      }}
    />
  </g>
));

function Eclairs({ time, palette }: FrameProps): VNode {
  const length = lerp(50, ECLAIR.length, steady(time, 0.04, 0.66));
  const end: Point = [ECLAIR.left + length, 620];
  const nozzle = add(end, placeAt(time, { 0.72: [-8, -30], 0.8: [-50, -84], 0.92: [110, -60] }));
  return (
    <OnPaper palette={palette}>
      <path d={`M${ECLAIR.left} 596v40m0-20h${ECLAIR.length}m0-20v40`} {...PENCIL_LINE} />
      {[410, 515].map((row) => (
        <RawEclair at={[ECLAIR.left, row]} length={ECLAIR.length} />
      ))}
      <RawEclair at={[ECLAIR.left, 620]} length={length} />
      <Piping
        on={nozzle}
        lean={45 - 18 * during(time, 0.72, 0.9, 0.08)}
        colour={PASTE}
        nozzle="star"
      />
      {time < 0.7 && (
        <At at={nozzle}>
          <path
            d="M40 14H170M130 14A130 130 0 0 0 108-58"
            fill="none"
            stroke={ARROW_RED}
            stroke-width={6}
          />
          <Tag at={[230, -30]} text="45°" />
        </At>
      )}
      <Cue time={time} from={0} to={0.68} path={route([200, 676], [630, 676])} />
      <Cue time={time} from={0.68} to={0.9} path={route([660, 560], [540, 530], 36)} />
    </OnPaper>
  );
}

export default {
  seconds: 6,
  posterTime: 0.74,
  Frame: endingWell(inShots({ 0: Choux, 0.4: Peaks, 0.6: Eclairs })),
} satisfies Gesture;
