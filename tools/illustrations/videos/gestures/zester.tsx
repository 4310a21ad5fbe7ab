import type { ComponentChildren, VNode } from "preact";
import { At } from "../../kit/at";
import { Board } from "../../kit/boards";
import { darken } from "../../kit/colour";
import { Hand, PosedHand } from "../../kit/hand";
import {
  add,
  along,
  lerp,
  ORIGIN,
  type Point,
  polar,
  sample,
  scaled,
  sin,
  times,
  towards,
} from "../../kit/maths";
import type { Palette } from "../../kit/palette";
import { taper } from "../../kit/paths";
import { seeded } from "../../kit/random";
import bol from "../../places/bol";
import { Filled } from "../../places/filled";
import { CITRUS } from "../../toppings/fruit/citrus";
import { Zest } from "../../toppings/fruit/zest";
import { GRATER } from "../../utensils/grater";
import { PARING_KNIFE } from "../../utensils/knives";
import { Wielding } from "../../utensils/tool";
import type { FrameProps, Gesture } from "../gesture";
import {
  EmptySegment,
  HalfPeeledOrange,
  meridian,
  Peel,
  PeeledOrange,
  Rind,
  SEGMENT_ANGLE,
  SLICED_AT,
  Supreme,
} from "../props/orange";
import { CAGE } from "../shared/hands/poses";
import { placeAt } from "../shared/motion/keyframes";
import { route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { phase, repeating, steady } from "../shared/motion/timing";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";

const STROKES = 3;
/** How far the fruit is turned between two strokes. */
const TURN = 34;
const SLOPE = 12;

function OverBowl({
  palette,
  inside,
  children,
}: {
  palette: Palette;
  inside: ComponentChildren;
  children: ComponentChildren;
}): VNode {
  return (
    <Worktop palette={palette} at={[540, 770]}>
      <Filled vessel={bol} palette={palette}>
        {inside}
      </Filled>
      {children}
    </Worktop>
  );
}

function FallingZest({ time }: { time: number }): VNode {
  const random = seeded("zest");
  return (
    <g>
      {times(STROKES * 24, (index) => {
        const grated = ((index % STROKES) + random.between(0.08, 0.5)) / STROKES;
        const landing: Point = [random.around(120), -135 + random.around(34)];
        const at = towards(
          [landing[0] * 0.7, -370],
          landing,
          steady(time, grated, grated + 0.15) ** 2,
        );
        return (
          time > grated && (
            <Zest at={at} turn={index * 67} scale={0.85} fruit="orange" shape={index % 4} />
          )
        );
      })}
    </g>
  );
}

function Grating({ time, palette }: FrameProps): VNode {
  const { done, beat } = repeating(time, STROKES);
  const back = phase(beat, 0.55, 1);
  const fruit: Point = [lerp(110, -90, phase(beat, 0, 0.5) - back), -98 - 34 * sin(back * 180)];
  return (
    <OverBowl palette={palette} inside={<FallingZest time={time} />}>
      <At at={[0, -380]} mirror>
        <Wielding tool={GRATER} on={ORIGIN} slant={-SLOPE} scale={1} />
      </At>
      <At at={[0, -380]} turn={SLOPE}>
        <At at={fruit}>
          <At turn={-90} scale={0.66}>
            <Peel />
            <Peel to={-66 + TURN * (done + beat)} isGrated />
          </At>
          <PosedHand pose={CAGE} at={[-6, 30]} turn={28 + 14 * sin(back * 180)} />
        </At>
        <Cue time={beat} from={-0.05} to={0.55} path={route([150, 76], [-120, 76])} />
        <Cue
          time={beat}
          from={0.52}
          to={1.02}
          path={sample(12, (share) => add(fruit, polar(160, 150 + share * 70)))}
        />
      </At>
    </OverBowl>
  );
}

/** The knife follows the curve of the fruit, and a strip of peel falls away outside it. */
function Peeling({ time, palette }: FrameProps): VNode {
  const cut = lerp(0.16, 0.86, phase(time, 0, 0.8));
  const edge = meridian(90);
  const blade = along(edge, cut);
  const strip = sample(10, (share) =>
    add(along(edge, lerp(0.14, cut, share)), [130 * (cut * (1 - share)) ** 2 + 8, 0]),
  );
  return (
    <Worktop palette={palette} at={[470, 410]} scale={1.35}>
      <Board at={[40, SLICED_AT - 10]} halfWidth={360} halfDepth={200} />
      <HalfPeeledOrange />
      <Rind spine={sample(10, (share) => add(along(edge, lerp(cut, 0.87, share)), [8, 0]))} />
      <Wielding tool={PARING_KNIFE} on={add(blade, [-70, 16])} slant={-16} scale={0.8} />
      <At at={blade} turn={50 * phase(time, 0.78, 1)}>
        <Rind spine={strip.map((point) => add(point, scaled(blade, -1)))} />
      </At>
      <Hand pose="hold" at={[-90, -80]} turn={-16} scale={0.8} mirror />
      <Cue time={time} from={0} to={0.95} path={meridian(32).slice(5, 14)} />
    </Worktop>
  );
}

/** A cut down a membrane. */
function slit(longitude: number, progress: number): Point[] {
  return sample(12, (share) => along(meridian(longitude), lerp(0.12, 0.86, share * progress)));
}

function Segmenting({ time, palette }: FrameProps): VNode {
  const fruit: Point = [20, -470];
  const first = slit(-SEGMENT_ANGLE / 2, phase(time, 0.04, 0.26));
  const second = slit(SEGMENT_ANGLE / 2, phase(time, 0.38, 0.6));
  const tip = placeAt(time, {
    0.27: along(first, 1),
    0.38: along(second, 1),
    0.62: along(second, 1),
    0.8: [210, 40],
  });
  const fall = phase(time, 0.62, 0.9);
  const freed = fall > 0 && <Supreme at={towards(fruit, [40, -150], fall)} turn={100 * fall} />;
  return (
    <OverBowl palette={palette} inside={<Supreme at={[-70, -150]} turn={60} />}>
      <At at={fruit}>
        <PeeledOrange />
        <Hand pose="hold" at={[-112, -10]} turn={-40} scale={1.1} mirror />
        {fall > 0 && <EmptySegment />}
        <path d={taper(first, 8) + taper(second, 8)} fill={darken(CITRUS.orange.flesh, 0.45)} />
        <Wielding tool={PARING_KNIFE} on={tip} slant={-20} />
        <Cue time={time} from={0} to={0.3} path={meridian(0).slice(5, 14)} />
        <Cue time={time} from={0.34} to={0.62} path={meridian(0).slice(5, 14)} />
      </At>
      {freed}
    </OverBowl>
  );
}

const Frame = inShots({ 0: Grating, 0.45: Peeling, 0.67: Segmenting });

export default { seconds: 6, posterTime: 0.335, Frame } satisfies Gesture;
