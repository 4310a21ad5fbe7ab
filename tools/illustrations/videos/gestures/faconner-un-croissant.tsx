import type { VNode } from "preact";
import { darken, SHADOW } from "../../kit/colour";
import { Hand } from "../../kit/hand";
import { CastShadow, Glow } from "../../kit/light";
import { add, lerp, type Point, scaled, towards } from "../../kit/maths";
import { turned } from "../../kit/outlines";
import { lit } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { Prism } from "../../kit/prism";
import { projectAll } from "../../kit/projection";
import { Texture } from "../../kit/texture";
import { PARING_KNIFE } from "../../utensils/knives";
import { Wielding } from "../../utensils/tool";
import type { FrameProps, Gesture } from "../gesture";
import { DOUGH } from "../shared/colours";
import { placeAt, valueAt } from "../shared/motion/keyframes";
import { route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { phase } from "../shared/motion/timing";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";
import { Facets } from "../shared/solids/facets";
import { rolledUp } from "../shared/solids/rolled-up";
import { facetsOf, onStrip, type Strip } from "../shared/solids/strip";

/** The middle of the base. The point lies towards the viewer. */
const BASE: Point = [490, 280];
const VIEW = { turn: 85 };
const THICKNESS = 20;
const BEVEL = 26;
const [CUT_LENGTH, LENGTH] = [600, 840];
const [CUT_HALF_BASE, HALF_BASE] = [205, 260];
const LEAVES: Strip["layers"] = [
  DOUGH,
  darken(DOUGH, 0.2),
  lit(DOUGH, 0.6),
  darken(DOUGH, 0.2),
  lit(DOUGH, 0.6),
  darken(DOUGH, 0.24),
  DOUGH,
];

/** On the flat triangle: `across` is positive to the left of the picture. */
function spot(fromBase: number, across = 0): Point {
  return onStrip(VIEW, [fromBase, THICKNESS], across);
}

function Triangle({
  length,
  slit,
  spread,
}: {
  length: number;
  slit: number;
  spread: number;
}): VNode {
  const halfBase = lerp(CUT_HALF_BASE, HALF_BASE, spread);
  const gap = halfBase - CUT_HALF_BASE + 5 * slit;
  const outline = turned(
    [
      [0, -halfBase],
      [length, -8],
      [length, 8],
      [0, halfBase],
      [0, gap],
      [90 * slit, 0],
      [0, -gap],
    ],
    VIEW.turn,
  );
  return (
    <g>
      <CastShadow d={polygon(projectAll(outline))} height={7} />
      <Texture of="dough">
        <Prism
          outline={outline}
          bands={LEAVES.map((colour) => ({ colour, height: THICKNESS / LEAVES.length }))}
        />
      </Texture>
    </g>
  );
}

function Preparing({ time, palette }: FrameProps): VNode {
  const length = lerp(CUT_LENGTH, LENGTH, phase(time, 0.04, 0.36));
  const spread = phase(time, 0.8, 0.96);
  const corner = lerp(CUT_HALF_BASE, HALF_BASE, spread) - 50;
  const right = placeAt(time, {
    0.04: spot(220),
    0.36: spot(LENGTH - 50),
    0.46: [820, 200],
    0.7: [720, 0],
    0.79: spot(24, -corner),
  });
  const blade = placeAt(time, {
    0.37: [620, -160],
    0.5: spot(100),
    0.66: spot(-10),
    0.77: [620, -200],
  });
  return (
    <Worktop palette={palette} at={BASE}>
      <Triangle length={length} slit={phase(time, 0.5, 0.6)} spread={spread} />
      <Hand pose="pinch" at={spot(24, corner)} turn={-10} scale={0.9} mirror />
      <Hand pose="pinch" at={right} turn={10} scale={0.9} />
      <Wielding tool={PARING_KNIFE} on={blade} slant={-28} />
      <Cue time={time} from={0.46} to={0.7} path={route(spot(200, 60), spot(10, 60))} />
      <Cue time={time} from={0} to={0.42} path={route(spot(300, 240), spot(780, 130))} />
      {[-1, 1].map((side) => (
        <Cue
          time={time}
          from={0.76}
          to={1.1}
          path={route(spot(170, side * 50), spot(170, side * 250))}
        />
      ))}
    </Worktop>
  );
}

function Rolling({ time, palette }: FrameProps): VNode {
  const progress = phase(time, 0.02, 0.8);
  const rolled = lerp(30, LENGTH + 10, progress);
  const { spine, centre, radius } = rolledUp(
    { length: LENGTH, pitch: THICKNESS + 2, core: 16 },
    rolled,
  );
  // Cut on a slant, so that the leaves show on both sides of each coil.
  const halfWidth = (share: number, level: number): number =>
    lerp(HALF_BASE - BEVEL + 40 * progress, 2, share) + BEVEL * level;
  const strip = { ...VIEW, spine, thickness: THICKNESS, layers: LEAVES, halfWidth };
  const away = phase(time, 0.78, 0.92);
  const fingers = (side: number): Point =>
    add(onStrip(VIEW, centre, side * 120), [
      -side * (40 + 260 * away),
      -140 - radius * 0.4 - 480 * away,
    ]);
  const scale = valueAt(time, { 0.2: 1, 0.9: 1.35 });
  const foot = onStrip(VIEW, [rolled, 0]);
  const flat = [
    spot(rolled, halfWidth(rolled / LENGTH, 1)),
    spot(Math.max(rolled, LENGTH)),
    spot(rolled, -halfWidth(rolled / LENGTH, 1)),
  ];
  return (
    <Worktop
      palette={palette}
      at={add(towards(BASE, [540, 520], progress), scaled(foot, -scale))}
      scale={scale}
    >
      <path
        d={polygon(flat)}
        transform={`translate(6 ${THICKNESS + 4})`}
        fill={SHADOW}
        fill-opacity={0.2}
      />
      <Glow
        at={add(foot, [10, -radius * 0.3])}
        rx={HALF_BASE * 1.25}
        ry={radius * 0.8}
        turn={-3}
        colour={SHADOW}
        opacity={0.5}
      />
      <Texture of="dough">
        <Facets facets={facetsOf(strip)} />
      </Texture>
      <Hand pose="flat" at={fingers(1)} turn={-108} scale={0.82} />
      <Hand pose="flat" at={fingers(-1)} turn={100} scale={0.82} mirror />
      <Cue
        time={time}
        from={0}
        to={0.78}
        path={route(spot(rolled + 20, 330), spot(rolled + 260, 330))}
      />
    </Worktop>
  );
}

export default {
  seconds: 6,
  posterTime: 0.75,
  Frame: inShots({ 0: Preparing, 0.54: Rolling }),
} satisfies Gesture;
