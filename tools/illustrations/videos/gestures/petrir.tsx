import type { VNode } from "preact";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Digit } from "../../kit/finger";
import { Hand, PosedHand } from "../../kit/hand";
import { POSES } from "../../kit/hand-poses";
import { Shadow } from "../../kit/light";
import { add, lerp, type Point, pointAt, scaled, times, towards } from "../../kit/maths";
import { lit, radial } from "../../kit/paint";
import { blob, taper, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import type { FrameProps, Gesture } from "../gesture";
import { DOUGH } from "../shared/colours";
import { lettingGo } from "../shared/hands/blend-poses";
import { HEEL } from "../shared/hands/poses";
import { morph, placeAt, shapeAt, valueAt } from "../shared/motion/keyframes";
import { points, route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { phase, repeating } from "../shared/motion/timing";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";
import { Creases, dome, Lump } from "../shared/solids/lump";

const FOLDS = 2;

// Silhouettes, clockwise from the right. The point at `TIP` is the end that is folded back.
const BALL = points(
  "190 -30, 150 -140, 50 -196, -30 -196, -90 -176, -136 -144, -170 -100, -190 -44, -176 16, -110 62, 0 78, 130 52",
);
const STRETCHED = points(
  "190 -20, 150 -110, 50 -134, -70 -90, -210 -50, -340 -56, -430 -30, -420 36, -320 62, -160 54, 0 72, 130 52",
);
const RAISED = points(
  "190 -20, 150 -110, 50 -130, -50 -96, -110 -130, -100 -230, -130 -310, -210 -250, -240 -90, -160 40, 0 74, 130 52",
);
const FOLDED = points(
  "190 -20, 166 -96, 120 -118, 110 -120, 130 -130, 136 -160, 80 -204, -70 -216, -190 -110, -150 36, 0 76, 130 52",
);
const TIP = 6;
const SEAM = points("150 -112, 70 -84, -30 -76, -110 -84");

const WALNUT = points(
  "120 -10, 130 -70, 60 -92, 0 -96, -66 -90, -130 -70, -120 -10, -84 44, -30 68, 34 66, 88 42",
);
const PANE = points(
  "250 10, 280 -104, 150 -150, 10 -128, -140 -156, -280 -104, -246 16, -200 120, -60 150, 70 172, 196 116",
);

function Kneading({ time, palette }: FrameProps): VNode {
  const { beat } = repeating(time, FOLDS);
  const roughness = 1 - phase(time, 0.1, 0.9);
  const outline = shapeAt(beat, {
    0.08: BALL,
    0.42: STRETCHED,
    0.48: STRETCHED,
    0.66: RAISED,
    0.84: FOLDED,
    1: BALL,
  });
  const left = Math.min(...outline.map(([x]) => x));
  const random = seeded("shaggy");
  const tears = times(26, () => {
    const at: Point = [lerp(left, 160, random.between(0, 1)), random.between(-190, 60)];
    return route(at, add(at, [-left * 0.22, random.around(20)]), random.around(12));
  });
  const heel = placeAt(beat, {
    0: [50, -190],
    0.08: [20, -140],
    0.42: [-250, -14],
    0.6: [220, -230],
    0.84: [330, -250],
    1: [50, -190],
  });
  const away = valueAt(beat, { 0.3: 1, 0.48: 0, 0.82: 0, 1: 1 });
  return (
    <Worktop palette={palette} at={[680, 550]} scale={1.1}>
      <Shadow at={[(left + 190) / 2, 10]} rx={(190 - left) * 0.46} ry={74} />
      <Lump outline={wobble(outline, 10 * roughness)}>
        <Creases lines={tears} opacity={roughness} />
        <Creases
          lines={[SEAM]}
          width={10}
          opacity={valueAt(beat, { 0.74: 0, 0.84: 1, 0.92: 1, 1: 0 })}
        />
      </Lump>
      <PosedHand pose={HEEL} at={heel} scale={1.05} />
      <PosedHand
        pose={lettingGo(0.6 + 0.4 * away)}
        at={towards(add(pointAt(outline, TIP), [10, 30]), [-700, -170], away)}
        turn={-10}
        mirror
      />
      <Cue time={beat} from={0.02} to={0.46} path={route([20, 120], [-340, 120])} />
      <Cue time={beat} from={0.48} to={0.92} path={route([-380, -90], [60, -290], 150)} />
    </Worktop>
  );
}

/** The dough is ready when the fingers show through it. */
function Windowpane({ time, palette }: FrameProps): VNode {
  const stretch = phase(time, 0.05, 0.75);
  const outline = morph(WALNUT, PANE, stretch);
  const film = radial(
    [
      [0, lit(DOUGH, 0.5), lerp(1, 0.45, stretch)],
      [0.6, lit(DOUGH, 0.2), lerp(1, 0.62, stretch)],
      [0.9, DOUGH],
      [1, darken(DOUGH, 0.08)],
    ],
    [0.5, 0.5],
    0.56,
  );
  const strands = outline.map((edge, index) =>
    taper(wobble([edge, scaled(edge, 0.7), scaled(edge, 0.35)], 9, index), 9),
  );
  return (
    <Worktop palette={palette} at={[540, 400]}>
      <At at={[-330, 270]} scale={0.8}>
        <Shadow rx={170} ry={70} />
        <Lump outline={dome(180, 150)} />
      </At>
      {[-1, 1].map((side) => (
        <Hand pose="cupped" at={[side * lerp(170, 270, stretch), -10]} mirror={side < 0} />
      ))}
      <path d={blob(outline)} fill={film} stroke={darken(DOUGH, 0.16)} stroke-width={16} />
      <path
        d={blob(outline)}
        transform="translate(-2 -3)"
        fill="none"
        stroke={DOUGH}
        stroke-width={12}
      />
      <path d={strands.join("")} fill={lit(DOUGH, 0.4)} fill-opacity={0.7 * stretch} />
      {[-1, 1].map((side) => (
        <g>
          <At at={[side * lerp(170, 270, stretch), -10]} mirror={side < 0}>
            {POSES.cupped.far.map((thumb) => (
              <Digit {...thumb} nail />
            ))}
          </At>
          <Cue time={time} from={0} to={0.9} path={route([side * 70, -230], [side * 290, -230])} />
        </g>
      ))}
    </Worktop>
  );
}

export default {
  seconds: 6,
  posterTime: 0.89,
  Frame: inShots({ 0: Kneading, 0.66: Windowpane }),
} satisfies Gesture;
