import type { VNode } from "preact";
import { ARROW_RED } from "../../kit/arrow";
import { At } from "../../kit/at";
import { darken, dim } from "../../kit/colour";
import { PosedHand } from "../../kit/hand";
import { POSES } from "../../kit/hand-poses";
import { CastShadow } from "../../kit/light";
import { add, type Point, pointAt } from "../../kit/maths";
import { sector } from "../../kit/outlines";
import { lit, STEEL } from "../../kit/paint";
import { edgesOf, line, polygon } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { Texture } from "../../kit/texture";
import { PARING_KNIFE } from "../../utensils/knives";
import { Wielding } from "../../utensils/tool";
import type { FrameProps, Gesture } from "../gesture";
import { DOUGH } from "../shared/colours";
import { blendPoses, lettingGo } from "../shared/hands/blend-poses";
import { BothSides } from "../shared/hands/both-sides";
import { THUMB_DOWN } from "../shared/hands/poses";
import { placeAt, shapeAt, valueAt } from "../shared/motion/keyframes";
import { points, rounded, route } from "../shared/motion/lines";
import { phase, steady } from "../shared/motion/timing";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";
import { Facets, swept } from "../shared/solids/facets";

// The ring is cut in two, to show the dough going down into the angle.

const RADIUS = 330;
const HEIGHT = 110;
const THICKNESS = 24;
const FAR_HALF = [180, 360] as const;
/** When the knife goes through. */
const CUT = 0.8;

// The middle of the dough, as radii and heights from the centre outwards.
const DRAPED = points(
  "0 60, 110 64, 200 84, 240 98, 270 110, 296 120, 318 125, 345 124, 400 108, 450 76",
);
const LIFTED = points(
  "0 30, 110 32, 200 48, 244 72, 276 102, 298 130, 312 154, 326 180, 346 216, 366 246",
);
const LOWERED = points(
  "0 12, 120 12, 226 12, 284 40, 312 84, 318 110, 320 126, 326 148, 338 174, 354 198",
);
const SQUARED = points(
  "0 12, 150 12, 306 12, 318 12, 318 26, 318 96, 318 120, 338 127, 364 120, 384 96",
);
const TRIMMED = points("0 12, 150 12, 306 12, 318 12, 318 26, 318 96, 318 112");

function upright([radius, height]: Point): Point {
  return [radius, -height];
}

function CutFace({ spine }: { spine: readonly Point[] }): VNode {
  const [under, over] = edgesOf(spine, () => THICKNESS);
  return (
    <path
      d={line([...under, ...over.toReversed()].map(upright))}
      fill={lit(DOUGH, 0.45)}
      stroke={darken(DOUGH, 0.3)}
      stroke-width={2.5}
    />
  );
}

function LinedRing({ profile }: { profile: readonly Point[] }): VNode {
  const spine = rounded(profile, 2);
  const [under, over] = edgesOf(spine, () => THICKNESS);
  const ring = points(`${RADIUS} 0, ${RADIUS} ${HEIGHT}, ${RADIUS + 10} ${HEIGHT}`);
  return (
    <g>
      <CastShadow d={polygon(projectAll(sector(RADIUS + 10, ...FAR_HALF)))} />
      <Facets facets={swept(ring, FAR_HALF, () => STEEL)} shade={dim} />
      <Texture of="dough">
        <Facets facets={swept([...over, pointAt(under, under.length)], FAR_HALF, () => DOUGH)} />
      </Texture>
      <BothSides>
        <CutFace spine={spine} />
        <rect x={RADIUS} y={-HEIGHT} width={11} height={HEIGHT} rx={2} fill={dim(STEEL, 0.45)} />
      </BothSides>
    </g>
  );
}

function Easing({ time, edge }: { time: number; edge: Point }): VNode {
  const away = phase(time, 0.33, 0.41);
  return (
    <BothSides>
      <PosedHand
        pose={lettingGo(0.15 + away)}
        at={add(edge, [360 * away - 6, 14 - 100 * away])}
        turn={-8}
        scale={0.9}
      />
      <Cue time={time} from={0} to={0.17} path={route([330, -190], [250, -300])} />
      <Cue time={time} from={0.17} to={0.36} path={route([240, -250], [200, -90])} />
    </BothSides>
  );
}

function Thumb({ time }: { time: number }): VNode {
  const at = placeAt(time, {
    0.35: [-100, -730],
    0.44: [-286, -156],
    0.53: [-326, -108],
    0.57: [-326, -108],
    0.66: [-326, -166],
    0.74: [-100, -660],
  });
  return (
    <g>
      <PosedHand pose={blendPoses(POSES.hold, THUMB_DOWN, phase(time, 0.36, 0.44))} at={at} />
      <Cue time={time} from={0.42} to={0.57} path={route([-120, -90], [-226, -46])} />
      <Cue time={time} from={0.56} to={0.69} path={route([-450, -20], [-450, -140])} />
    </g>
  );
}

function Trimming({ time }: { time: number }): VNode {
  const fall = steady(time, CUT, CUT + 0.06) ** 2;
  const blade = placeAt(time, {
    0.66: [620, -460],
    0.75: [-240, -HEIGHT - 14],
    0.85: [-450, -HEIGHT + 6],
    0.94: [620, -460],
  });
  return (
    <g>
      {time > CUT && (
        <BothSides>
          <At at={[50 * fall, 88 * fall]}>
            <CutFace spine={rounded(SQUARED.slice(-4), 1)} />
          </At>
          <path
            d={`M${RADIUS - 70} 20H${RADIUS + 30}V-80`}
            fill="none"
            stroke={ARROW_RED}
            stroke-width={10}
            stroke-opacity={phase(time, 0.88, 0.93)}
          />
        </BothSides>
      )}
      <Wielding tool={PARING_KNIFE} on={blade} slant={-10} />
      <Cue time={time} from={0.72} to={0.88} path={route([-200, -230], [-420, -230])} />
    </g>
  );
}

function Frame({ time, palette }: FrameProps): VNode {
  const profile = shapeAt(time, {
    0.03: DRAPED,
    0.17: LIFTED,
    0.33: LOWERED,
    0.44: LOWERED,
    0.54: SQUARED,
  });
  return (
    <Worktop palette={palette} at={[540, 590]} scale={valueAt(time, { 0.05: 0.94, 0.4: 1.12 })}>
      <LinedRing profile={time > CUT ? TRIMMED : profile} />
      <Easing time={time} edge={upright(pointAt(profile, profile.length))} />
      <Thumb time={time} />
      <Trimming time={time} />
    </Worktop>
  );
}

export default { seconds: 6, Frame } satisfies Gesture;
