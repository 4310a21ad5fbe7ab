import type { VNode } from "preact";
import { Tray } from "../../kit/boards";
import { browning, darken, mix } from "../../kit/colour";
import { Cylinder } from "../../kit/cylinder";
import { PosedHand } from "../../kit/hand";
import { Gloss, Shadow } from "../../kit/light";
import { add, along, lerp, type Point, pointAt, polar, sample, times } from "../../kit/maths";
import { ballFill, lit } from "../../kit/paint";
import { curve, taper } from "../../kit/paths";
import { arc, onEllipse, TILT } from "../../kit/projection";
import { pointOn, round } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { PARING_KNIFE } from "../../utensils/knives";
import { type Tool, Wielding } from "../../utensils/tool";
import { COLOURS } from "../../vocabulary/colours";
import type { FrameProps, Gesture } from "../gesture";
import { DOUGH } from "../shared/colours";
import { TWO_FINGERS } from "../shared/hands/poses";
import { valueAt } from "../shared/motion/keyframes";
import { route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { phase, repeating } from "../shared/motion/timing";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";

const CENTRE: Point = [500, 470];
const RADIUS = 370;
const HEIGHT = 46;
const TOP = round(RADIUS - 50, { at: [0, -HEIGHT], dome: 44 });
const WASHED = mix(DOUGH, COLOURS["œuf battu"], 0.7);
const NOTCH_ANGLE = 9;
const NOTCHES = 360 / NOTCH_ANGLE;
const RAYS = 18;
/** The first few cuts are shown slowly, and stand for the rest. */
const [NOTCHES_SHOWN, RAYS_SHOWN] = [6, 4];

/** From the top of the edge, down and aslant to its foot. */
function notch(index: number): Point[] {
  const angle = 100 - index * NOTCH_ANGLE;
  return [
    onEllipse(RADIUS - 40, angle - 2, [0, -HEIGHT]),
    onEllipse(RADIUS - 2, angle, [0, -HEIGHT]),
    onEllipse(RADIUS, angle + 4),
  ];
}

/** A curve from the centre to the edge. */
function ray(index: number, length = 1): Point[] {
  return sample(14, (share) =>
    pointOn(
      TOP,
      polar(lerp(0.05, 1, share * length), 150 - (index * 360) / RAYS + 60 * share * length),
    ),
  );
}

type Props = { notches: number; rays: Point[][]; colour?: string };

function Galette({ notches, rays, colour = WASHED }: Props): VNode {
  const side = mix(DOUGH, colour, 0.4);
  const dents = times(notches, notch).map((cut) =>
    pointAt(cut, 2)[1] > 0 ? cut : route(pointAt(cut, 0), pointAt(cut, 1)),
  );
  const cuts = (lines: Point[][], width: number): string =>
    lines.map((cut) => taper(cut, width, 2)).join("");
  return (
    <g>
      <Tray at={[40, 0]} halfWidth={500} halfDepth={470} />
      <Shadow rx={RADIUS * 0.94} />
      <Texture of="dough">
        <Cylinder radius={RADIUS} height={HEIGHT} colour={side} topColour={colour} />
        <path
          d={[0.25, 0.5, 0.75]
            .map((level) => curve(arc(RADIUS, 0, 180, [0, -HEIGHT * level])))
            .join("")}
          fill="none"
          stroke={darken(side, 0.3)}
          stroke-opacity={0.4}
          stroke-width={2}
        />
        <ellipse
          cy={-HEIGHT - 8}
          rx={TOP.halfWidth}
          ry={TOP.halfWidth * TILT + 6}
          fill={ballFill(colour)}
          fill-opacity={0.7}
        />
      </Texture>
      <Gloss along={arc(240, 195, 255, [0, -HEIGHT - 22])} opacity={0.6} />
      <path d={cuts(dents, 14) + cuts(rays, 9)} fill={darken(colour, 0.38)} />
      <path d={cuts(dents, 5)} transform="translate(8 0)" fill={lit(side, 0.6)} />
      <path d={cuts(rays, 6)} transform="translate(1.5 3)" fill={lit(DOUGH, 0.4)} />
    </g>
  );
}

/** Turned over, so that its back meets the dough. */
const KNIFE_BACK: Tool = {
  art: <g transform="scale(1 -1)">{PARING_KNIFE.art}</g>,
  tip: [-310, 12],
};

function Notching({ time, palette }: FrameProps): VNode {
  const { done, beat } = repeating(time, NOTCHES_SHOWN);
  const place = done + phase(beat, 0.6, 1);
  const edge = pointAt(notch(place), 1);
  const withdrawn = valueAt(beat, { 0: 1, 0.4: 0, 0.55: 0, 1: 1 });
  return (
    <Worktop palette={palette} at={add(CENTRE, [-20, -90])} scale={1.2}>
      <Galette notches={done + Math.round(beat)} rays={[]} />
      <PosedHand
        pose={TWO_FINGERS}
        at={pointAt(notch(place - 1.3), 0)}
        turn={10}
        scale={0.85}
        mirror
      />
      <Wielding
        tool={KNIFE_BACK}
        on={add(edge, [30 * withdrawn, 12 + 40 * withdrawn])}
        slant={-56}
        scale={0.85}
      />
      <Cue
        time={beat}
        from={-0.2}
        to={0.8}
        path={route(add(edge, [150, 110]), add(edge, [84, 56]))}
      />
    </Worktop>
  );
}

function Scoring({ time, palette }: FrameProps): VNode {
  const { done, beat } = repeating(time, RAYS_SHOWN);
  const cut = ray(done, phase(beat, 0, 0.72));
  const tip = along(
    route(pointAt(cut, cut.length), pointAt(ray(done + 1), 0), 50),
    phase(beat, 0.74, 1),
  );
  return (
    <Worktop palette={palette} at={CENTRE} scale={1.1}>
      <Galette notches={NOTCHES} rays={[...times(done, ray), cut]} />
      <Cue time={beat} from={0} to={0.85} path={ray(done + 1.6).slice(3)} />
      <Wielding tool={PARING_KNIFE} on={tip} slant={-36} scale={0.85} />
    </Worktop>
  );
}

function Baking({ time, palette }: FrameProps): VNode {
  return (
    <Worktop palette={palette} at={CENTRE} scale={1.1}>
      <Galette
        notches={NOTCHES}
        rays={times(RAYS, ray)}
        colour={mix(WASHED, browning(0.6), phase(time, 0.1, 0.7))}
      />
    </Worktop>
  );
}

const Frame = inShots({ 0: Notching, 0.42: Scoring, 0.85: Baking });

export default { seconds: 6, posterTime: 0.775, Frame } satisfies Gesture;
