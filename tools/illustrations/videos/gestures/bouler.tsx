import type { VNode } from "preact";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Hand, PosedHand } from "../../kit/hand";
import { Glow, Shadow } from "../../kit/light";
import {
  add,
  along,
  cos,
  lerp,
  type Point,
  pointAt,
  polar,
  rotated,
  sample,
  scaled,
  sin,
  times,
} from "../../kit/maths";
import { blob, wobble } from "../../kit/paths";
import { arc, onEllipse, project } from "../../kit/projection";
import { Touching } from "../../scenes/handwork/hands";
import type { FrameProps, Gesture } from "../gesture";
import { DOUGH } from "../shared/colours";
import { lettingGo } from "../shared/hands/blend-poses";
import { CAGE } from "../shared/hands/poses";
import { placeAt, valueAt } from "../shared/motion/keyframes";
import { route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { phase, repeating, steady } from "../shared/motion/timing";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";
import { Creases, dome, Lump } from "../shared/solids/lump";
import { Slab } from "../shared/solids/slab";

const CENTRE: Point = [500, 520];
const RADIUS = 230;
const THICKNESS = 36;
/** How far from the centre each edge is folded. */
const HINGE = RADIUS / 2;
const FLAPS = [215, 325, 145, 35];
/** The point of a flap that the fingers hold. */
const TIP = 5;
const CIRCLES = 4;

function Flattening({ time, palette }: FrameProps): VNode {
  const pressed = phase(time, 0.25, 0.9);
  const [radius, height] = [lerp(185, RADIUS, pressed), lerp(210, 130, pressed)];
  return (
    <Worktop palette={palette} at={CENTRE} scale={1.25}>
      <Shadow rx={radius} ry={radius * 0.42} />
      <Lump outline={dome(radius, height)} />
      <Touching
        pose="flat"
        at={placeAt(time, { 0: [50, -230], 0.25: [50, -150], 0.9: [50, -56] })}
        turn={-12}
        scale={1}
      />
      <Cue time={time} from={-0.1} to={1.1} path={route([-270, -270], [-270, -120])} />
    </Worktop>
  );
}

/** The part of the disc beyond a hinge, lifted over towards the centre. */
function flap(direction: number, progress: number): Point[] {
  const edge = sample(11, (share) => {
    const [x, y] = polar(RADIUS, lerp(-58, 58, share));
    const [out, up] = polar((x - HINGE) * lerp(1, 1.3, progress), progress * 180);
    return project(
      rotated([HINGE + out + 14 * progress, y * lerp(1, 0.56, phase(progress, 0, 0.5))], direction),
      THICKNESS + up + 8 * progress,
    );
  });
  const crease = [60, 0, -60].map((y) =>
    project(rotated([HINGE + 46 - Math.abs(y) / 6, y], direction), THICKNESS),
  );
  return [...edge, ...crease];
}

function Folding({ time, palette }: FrameProps): VNode {
  const { done, beat } = repeating(time, FLAPS.length);
  const progressOf = (index: number): number =>
    index === done ? phase(beat, 0, 0.65) : Number(index < done);
  const outline = times(24, (step) => {
    const angle = step * 15;
    const reaches = FLAPS.map(
      (direction, index) =>
        lerp(RADIUS, HINGE + 34, phase(progressOf(index), 0, 0.3)) /
        Math.max(0.01, cos(angle - direction)) ** 0.6,
    );
    return polar(Math.min(RADIUS, ...reaches), angle);
  });
  const flaps = FLAPS.map((direction, index) => flap(direction, progressOf(index)));
  const [held = [], next = held] = flaps.slice(done);
  const tip = along(route(pointAt(held, TIP), pointAt(next, TIP), 30), phase(beat, 0.68, 1));
  const [direction = 0] = FLAPS.slice(done);
  return (
    <Worktop palette={palette} at={CENTRE} scale={1.25}>
      <Slab outline={outline} thickness={THICKNESS} />
      {flaps.slice(0, done + 1).map((edge, index) => (
        <g opacity={phase(progressOf(index), 0, 0.2)}>
          <path
            d={blob(edge)}
            transform="translate(2 5)"
            fill={darken(DOUGH, 0.2)}
            stroke={darken(DOUGH, 0.2)}
            stroke-width={8}
          />
          <Lump outline={edge} depth={7} />
        </g>
      ))}
      <PosedHand
        pose={lettingGo(valueAt(beat, { 0.62: 0.1, 0.8: 0.9, 1: 0.1 }))}
        at={tip}
        turn={-14}
        scale={0.85}
      />
      <Cue
        time={beat}
        from={-0.1}
        to={0.85}
        path={route(
          onEllipse(340, direction - 10, [0, -30]),
          onEllipse(150, direction - 24, [0, -50]),
          24,
        )}
      />
    </Worktop>
  );
}

function Flipping({ time, palette }: FrameProps): VNode {
  const turn = 180 * phase(time, 0, 1);
  const navel: Point = [0, lerp(-70, 130, turn / 180)];
  const seams = times(6, (index) => route(navel, onEllipse(110, index * 60 + 20, navel), 10));
  return (
    <Worktop palette={palette} at={CENTRE} scale={1.25}>
      <Shadow rx={155} ry={66} />
      <At at={[0, -90 * sin(turn)]}>
        <Lump outline={dome(160, 120 + 70 * sin(turn))}>
          <Creases lines={seams} />
        </Lump>
        <Hand pose="hold" at={[130, -40]} turn={lerp(0, 44, sin(turn))} />
      </At>
      <Cue
        time={time}
        from={-0.1}
        to={1.1}
        path={sample(12, (share) => add([-190, -110], polar(110, 270 - share * 170)))}
      />
    </Worktop>
  );
}

/** The hand presses at first, then rises with the ball as its skin tightens. */
function Rounding({ time, palette }: FrameProps): VNode {
  const progress = steady(time, 0, 0.74);
  const away = phase(time, 0.74, 0.88);
  const [radius, height] = [lerp(116, 97, progress), lerp(100, 132, progress)];
  const wrinkles = times(7, (index) => {
    const x = radius * 0.8 * sin(index * 51 + progress * 500);
    return route([x * 0.7, -height * 0.6], [x, 20], 4);
  });
  const ball = (
    <Lump outline={wobble(dome(radius, height), 4 * (1 - progress))} depth={14}>
      <Creases lines={wrinkles} width={4} opacity={1 - progress} />
      <Glow at={[-28, -height * 0.66]} rx={50} turn={-24} opacity={0.7 * progress} />
    </Lump>
  );
  const hand: Point = [620 * away, lerp(26, 0, progress) - 330 * Math.sqrt(away)];
  return (
    <Worktop palette={palette} at={CENTRE} scale={1.65}>
      <At scale={0.75}>
        <Cue time={time} from={-0.3} to={0.8} path={arc(290, -10, 200)} />
      </At>
      <At at={onEllipse(44 * (1 - phase(time, 0.62, 0.76)), progress * CIRCLES * 360)}>
        <Shadow rx={radius} ry={radius * 0.44} />
        <PosedHand pose={CAGE} at={hand}>
          <At at={scaled(hand, -1)}>{ball}</At>
        </PosedHand>
      </At>
    </Worktop>
  );
}

const Frame = inShots({ 0: Flattening, 0.13: Folding, 0.47: Flipping, 0.6: Rounding });

export default { seconds: 6, posterTime: 0.8, Frame } satisfies Gesture;
