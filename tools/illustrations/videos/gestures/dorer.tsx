import type { ComponentChildren, VNode } from "preact";
import { type Bake, DEEP_GOLDEN } from "../../forms/viennoiseries/bake";
import { Croissant } from "../../forms/viennoiseries/croissant";
import { At } from "../../kit/at";
import { Tray } from "../../kit/boards";
import { mix } from "../../kit/colour";
import { Gloss } from "../../kit/light";
import { add, along, pointAt, sample } from "../../kit/maths";
import { topFill, url } from "../../kit/paint";
import type { Palette } from "../../kit/palette";
import { curve, taper } from "../../kit/paths";
import { arc } from "../../kit/projection";
import { pathOf } from "../../kit/surface";
import bol from "../../places/bol";
import { Filled } from "../../places/filled";
import { pastryBrush } from "../../utensils/pastry-brush";
import { Wielding } from "../../utensils/tool";
import { COLOURS } from "../../vocabulary/colours";
import type { FrameProps, Gesture } from "../gesture";
import { DOUGH } from "../shared/colours";
import { placeAt, valueAt } from "../shared/motion/keyframes";
import { points, route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { phase, repeating, steady } from "../shared/motion/timing";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";

const EGG = COLOURS["œuf battu"];
const BRUSH = pastryBrush(COLOURS["jaune d'œuf"]);
const RAW: Bake = { dough: DOUGH, heat: 0, shine: 0 };
const WASHED: Bake = { dough: mix(DOUGH, EGG, 0.85), heat: 0, shine: 1 };
const CROISSANT = { at: [620, 590], scale: 0.88 } as const;
const BOWL = { at: [180, 390], scale: 0.54 } as const;

/** One stroke a coil, from its top to its foot, along the leaves and never across them. */
const STROKES = [
  points("400 490, 356 540, 330 600"),
  points("470 400, 470 490, 510 590"),
  points("616 350, 620 480, 626 600"),
  points("770 400, 770 490, 730 590"),
  points("840 490, 884 540, 910 600"),
];
const [START, END] = [0.36, 0.96];

function Egg({ palette }: { palette: Palette }): VNode {
  const surface = bol.surfaceAt(0.72);
  return (
    <At {...BOWL}>
      <Filled vessel={bol} palette={palette}>
        <path d={pathOf(surface)} fill={topFill(EGG)} />
        <Gloss along={arc(190, 190, 260, surface.at)} width={9} />
      </Filled>
    </At>
  );
}

function OnTray({ palette, children }: { palette: Palette; children: ComponentChildren }): VNode {
  return (
    <Worktop palette={palette}>
      <Egg palette={palette} />
      <Tray at={[630, 574]} halfWidth={410} halfDepth={310} />
      {children}
    </Worktop>
  );
}

function Brushing({ time, palette }: FrameProps): VNode {
  const { done, beat } = repeating(steady(time, START, END), STROKES.length);
  const [stroke = [], next = points("1100 300")] = STROKES.slice(done);
  const drawn = phase(beat, 0, 0.68);
  const brushed = [...STROKES.slice(0, done), sample(8, (share) => along(stroke, share * drawn))];
  const wet = url(
    <mask>
      <path
        d={brushed.map((path) => curve(path)).join("")}
        fill="none"
        stroke="#ffffff"
        stroke-width={170}
      />
    </mask>,
  );
  const onDough = along(route(along(stroke, drawn), pointAt(next, 0), 40), phase(beat, 0.68, 1));
  const tip = placeAt(time, {
    0: [210, 215],
    0.09: [150, 296],
    0.13: [180, 298],
    0.18: [280, 268],
    0.28: [326, 244],
    [START]: onDough,
  });
  const drip = steady(time, 0.19, 0.3);
  return (
    <OnTray palette={palette}>
      <Croissant {...CROISSANT} bake={RAW} />
      {time > START && (
        <g mask={wet}>
          <Croissant {...CROISSANT} bake={WASHED} />
        </g>
      )}
      <path
        d={taper(route([312, 262], [312 - 26 * drip, 264 + 34 * drip]), 16 * drip)}
        fill={EGG}
      />
      <Wielding tool={BRUSH} on={tip} slant={valueAt(time, { 0.1: -30, 0.2: -12, [START]: -30 })} />
      <Cue time={time} from={-0.02} to={0.13} path={route([100, 130], [100, 240])} />
      <Cue time={time} from={0.14} to={0.32} path={route([290, 350], [420, 310], -14)} />
      <Cue time={beat} from={0} to={0.85} path={stroke.map((point) => add(point, [-76, 0]))} />
    </OnTray>
  );
}

function Baked({ palette }: FrameProps): VNode {
  return (
    <OnTray palette={palette}>
      <Croissant {...CROISSANT} bake={DEEP_GOLDEN} />
    </OnTray>
  );
}

export default {
  seconds: 6,
  posterTime: 0.565,
  Frame: inShots({ 0: Brushing, 0.89: Baked }),
} satisfies Gesture;
