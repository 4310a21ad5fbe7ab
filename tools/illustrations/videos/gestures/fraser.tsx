import type { VNode } from "preact";
import { At } from "../../kit/at";
import { Hand, PosedHand } from "../../kit/hand";
import { CastShadow, Shadow } from "../../kit/light";
import { add, lerp, type Point, sample, times } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { blob, taper, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { DoughScraper } from "../../utensils/scrapers";
import type { FrameProps, Gesture } from "../gesture";
import { BUTTER, FLOUR } from "../shared/colours";
import { HEEL } from "../shared/hands/poses";
import { placeAt } from "../shared/motion/keyframes";
import { route } from "../shared/motion/lines";
import { phase, repeating, steady } from "../shared/motion/timing";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";
import { Creases, dome, Lump } from "../shared/solids/lump";

const STROKES = 3;
const REACH = 540;

/** Each stroke lands a little nearer the viewer than the last. */
function laneOf(stroke: number): number {
  return -44 + stroke * 52;
}

/** Barely gathered at a `roughness` of 1, with lumps of butter and dry flour. */
function Heap({ radius, roughness }: { radius: number; roughness: number }): VNode {
  const random = seeded("heap");
  const anywhere = (): Point => [random.around(radius * 0.85), random.between(-1, 0.3) * radius];
  const patches = (count: number, size: number): string =>
    times(count, (index) => {
      const at = anywhere();
      return blob(wobble(circle(size, 6), size * 0.4, index).map((point) => add(point, at)));
    }).join("");
  const cracks = times(12, anywhere).map((at) =>
    route(at, add(at, [56, random.around(30)]), random.around(12)),
  );
  return (
    <g>
      <Shadow rx={radius * 0.95} ry={radius * 0.42} />
      <Lump outline={wobble(dome(radius, radius * 1.05), 11 * roughness, "heap")}>
        <path d={patches(14, 17)} fill={FLOUR} fill-opacity={roughness * 0.8} />
        <path d={patches(20, 13)} fill={BUTTER} fill-opacity={roughness} />
        <Creases lines={cracks} opacity={roughness} />
      </Lump>
    </g>
  );
}

/** Its lumps of butter are drawn out into streaks, which fade into the dough. */
function Smear({ stroke, length }: { stroke: number; length: number }): VNode {
  const random = seeded(stroke);
  const outline = wobble(circle(1, 30), 0.045, stroke).map(
    ([x, y]): Point => [((x - 1) * length) / 2, y * (58 - 26 * x)],
  );
  const streaks = (count: number): Point[][] =>
    sample(count, (share) => {
      const [start, y] = [random.between(0.1, 0.6), lerp(-36, 30, share)];
      return route([-start * length, y], [-(start + 0.34) * length, y * 1.2]);
    });
  return (
    <At at={[0, laneOf(stroke) * 0.3 - 14]} turn={-laneOf(stroke) / 7.5 - 1}>
      <CastShadow d={blob(outline)} height={5} opacity={0.6} />
      <Lump outline={outline} depth={4}>
        <path
          d={streaks(5)
            .map((streak) => taper(streak, lerp(22, 5, length / REACH)))
            .join("")}
          fill={BUTTER}
          fill-opacity={lerp(1, 0.4, length / REACH)}
        />
        <Creases lines={streaks(4)} width={3} opacity={0.5} />
      </Lump>
    </At>
  );
}

function Frame({ time, palette }: FrameProps): VNode {
  const { done, beat } = repeating(steady(time, 0, 0.72), STROKES);
  const pushed = phase(beat, 0.12, 0.7);
  const gathered = phase(time, 0.77, 0.92);
  const lane = laneOf(done);
  const heel = placeAt(beat, {
    0: [-70, -190],
    0.2: [-90, lane * 0.7 - 10],
    0.7: [100 - REACH, lane * 1.35 + 8],
    0.82: [-300, -170],
    1: [-70, -190],
  });
  const scraper = placeAt(time, {
    0.69: [-1000, 0],
    0.77: [-REACH - 30, 70],
    0.92: [-220, 70],
    1: [-420, 40],
  });
  return (
    <Worktop palette={palette} at={[790, 510]} scale={1.1} floured>
      {gathered < 1 &&
        times(done + 1, (stroke) => (
          <Smear
            stroke={stroke}
            length={lerp(60, REACH, (stroke < done ? 1 : pushed) * (1 - gathered))}
          />
        ))}
      <Heap
        radius={lerp(190 - 42 * (done + pushed), 180, gathered)}
        roughness={1 - phase(time, 0.5, 0.66)}
      />
      <PosedHand
        pose={HEEL}
        at={add(heel, [600 * phase(time, 0.68, 0.78), -300 * phase(time, 0.68, 0.78)])}
        scale={1.1}
      />
      <At at={scraper} turn={-14}>
        <Hand pose="pinch" at={[-20, -110]} mirror turn={-10}>
          <DoughScraper at={[-10, 110]} colour={palette.enamel} />
        </Hand>
      </At>
      <Cue time={beat} from={0.1} to={0.85} path={route([-130, 140], [-500, 160])} />
      <Cue time={time} from={0.75} to={0.95} path={route([-520, 150], [-190, 140])} />
    </Worktop>
  );
}

export default { seconds: 6, posterTime: 0.39, Frame } satisfies Gesture;
