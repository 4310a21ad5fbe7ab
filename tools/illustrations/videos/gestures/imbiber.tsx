import type { VNode } from "preact";
import { Arrow } from "../../kit/arrow";
import { At } from "../../kit/at";
import { Board } from "../../kit/boards";
import { browning } from "../../kit/colour";
import { Hand } from "../../kit/hand";
import { Gloss, Glow, Shadow } from "../../kit/light";
import {
  add,
  along,
  lerp,
  type Point,
  pointAt,
  polar,
  sample,
  scaled,
  sin,
  times,
  towards,
} from "../../kit/maths";
import { clip } from "../../kit/paint";
import { curve, dot } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { arc } from "../../kit/projection";
import { pathOf, pointOn, round, scatterOn } from "../../kit/surface";
import { SERRATED_KNIFE } from "../../utensils/knives";
import { pastryBrush } from "../../utensils/pastry-brush";
import { type Tool, Wielding } from "../../utensils/tool";
import { COLOURS } from "../../vocabulary/colours";
import type { FrameProps, Gesture } from "../gesture";
import { placeAt, valueAt } from "../shared/motion/keyframes";
import { route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { during, phase, repeating, steady } from "../shared/motion/timing";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";
import { endingWell } from "../shared/signs/endings";
import { SpongeDisc } from "../shared/solids/sponge-disc";

const HALF = { radius: 250, height: 66 };
const CAKE: Point = [450, 540];
const MARKS = 14;
/** Lying flat, with its teeth towards the cake. */
const LEVEL_KNIFE: Tool = {
  art: <g transform="scale(1.2 -0.9)">{SERRATED_KNIFE.art}</g>,
  tip: [-440, -28],
};

function Slicing({ time, palette }: FrameProps): VNode {
  const cut = steady(time, 0.06, 0.72);
  const lift = phase(time, 0.76, 0.96);
  const seam: Point = [0, -HALF.height];
  const notches = times(MARKS, (index) => (index * 360) / MARKS + cut * 300)
    .filter((angle) => sin(angle) > 0.1)
    .map((angle) => curve(arc(HALF.radius, angle - 3, angle + 3, seam)));
  const blade = add(seam, [
    44 * sin(cut * 1080) - 40 * lift,
    valueAt(time, { 0: 140, 0.08: 116, 0.4: 96, 0.74: -10 }) - 150 * lift,
  ]);
  return (
    <Worktop palette={palette} at={CAKE}>
      <Board at={[40, 10]} halfWidth={420} halfDepth={330} />
      <Shadow rx={HALF.radius} />
      <SpongeDisc {...HALF} />
      <Wielding tool={LEVEL_KNIFE} on={blade} slant={-8 * lift} scale={1} />
      <At at={add(seam, scaled([-40, -150], lift))} turn={-8 * lift}>
        <SpongeDisc {...HALF} top={COLOURS.doré} />
        <Hand pose="flat" at={[-40, -HALF.height - 24]} turn={14 + 9 * sin(cut * 540)} mirror />
      </At>
      {lift < 0.05 && (
        <g fill="none" stroke={browning(0.85)}>
          <path d={notches.join("")} stroke-width={7} />
          <path
            d={curve(
              arc(
                HALF.radius,
                lerp(90, 2, phase(cut, 0.5, 0.8)),
                lerp(90, 178, steady(cut, 0, 0.3)),
                seam,
              ),
            )}
            stroke-width={4}
          />
        </g>
      )}
      <Cue time={time} from={0.04} to={0.72} path={arc(HALF.radius + 56, 84, 165, [0, 6])} />
      <Arrow along={route([330, -150], [490, -150])} bothWays opacity={during(time, 0, 0.74)} />
    </Worktop>
  );
}

const DISC = { radius: 350, height: 70 };
const CRUMB_SIDE = round(DISC.radius - 4, { at: [500, 450] });
const SYRUP = "#cf8420";
/** Round the edge first, since it dries most, then inwards. */
const DABS = [
  ...times(8, (index) => polar(0.76, 140 + index * 45)),
  ...times(3, (index) => polar(0.26, 150 + index * 120)),
].map((local) => pointOn(CRUMB_SIDE, local));
const INWARDS = sample(30, (share) =>
  pointOn(CRUMB_SIDE, polar(lerp(0.94, 0.3, share ** 2), 140 + share * 440)),
);
const WET_SPECKS = scatterOn(CRUMB_SIDE, 170, "wet", 1)
  .map(({ at }) => dot(at, 4, 1.8))
  .join("");
const SOAKED_AT = 0.7;

function Soaking({ time, palette }: FrameProps): VNode {
  const { done, beat } = repeating(steady(time, 0, SOAKED_AT), DABS.length);
  const hop = along(route(pointAt(DABS, done), pointAt(DABS, done + 1), 50), phase(beat, 0.3, 1));
  const press = during(time, 0.84, 1.04, 0.07);
  const fingertip = add(
    CRUMB_SIDE.at,
    placeAt(time, { 0.72: [-620, -160], 0.84: [-40, -40], 0.9: [-40, 16] }),
  );
  return (
    <Worktop palette={palette}>
      <Plate at={[500, 530]} radius={430} />
      <Shadow at={[500, 520]} rx={DISC.radius - 20} />
      <SpongeDisc {...DISC} at={add(CRUMB_SIDE.at, [0, DISC.height])} />
      <g clip-path={clip(pathOf(CRUMB_SIDE))}>
        {DABS.map((at, index) => (
          <Glow
            at={at}
            rx={200 * Math.sqrt(steady(done + beat - index, 0, 1.6))}
            colour={SYRUP}
            opacity={0.4}
          />
        ))}
      </g>
      <path d={pathOf(CRUMB_SIDE)} fill={SYRUP} fill-opacity={0.12 * phase(time, 0.5, 0.8)} />
      <path d={WET_SPECKS} fill="#ffffff" fill-opacity={0.6 * phase(time, 0.3, SOAKED_AT)} />
      <Glow
        at={add(CRUMB_SIDE.at, [-40, 12])}
        rx={76 * press}
        colour={browning(0.85)}
        opacity={0.7}
      />
      <Gloss along={arc(56, 10, 150, add(CRUMB_SIDE.at, [-40, 14]))} opacity={0.7 * press} />
      <Cue time={time} from={0} to={SOAKED_AT} path={INWARDS} />
      <Wielding
        tool={pastryBrush(SYRUP)}
        on={towards(hop, [1200, 260], phase(time, SOAKED_AT, 0.82))}
        slant={-40}
      />
      {time > 0.72 && <Hand pose="point" at={fingertip} turn={-16} mirror />}
    </Worktop>
  );
}

export default {
  seconds: 6,
  isBusy: true,
  posterTime: 0.62,
  Frame: endingWell(inShots({ 0: Slicing, 0.44: Soaking })),
} satisfies Gesture;
