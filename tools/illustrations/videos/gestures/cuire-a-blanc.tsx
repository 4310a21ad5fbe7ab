import type { ComponentChildren, VNode } from "preact";
import { colourLayer } from "../../forms/layers";
import { drawTart } from "../../forms/tarts/tart-shell";
import { Arrow } from "../../kit/arrow";
import { At } from "../../kit/at";
import { Tray } from "../../kit/boards";
import { browning, darken, mix } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Hand } from "../../kit/hand";
import { Glow } from "../../kit/light";
import { add, lerp, type Point, pointAt, sample, sin, towards } from "../../kit/maths";
import { topFill } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { inset, round, scatterOn } from "../../kit/surface";
import type { Cavity } from "../../scenes/cavity";
import { OvenInside } from "../../scenes/oven/oven-inside";
import { Bean, Frill } from "../../toppings/finishes/billes-de-cuisson";
import { GlovedHand } from "../../utensils/gloved-hand";
import { TABLE_FORK } from "../../utensils/stirrers";
import { Wielding } from "../../utensils/tool";
import type { FrameProps, Gesture } from "../gesture";
import { DOUGH } from "../shared/colours";
import { BothSides } from "../shared/hands/both-sides";
import { placeAt } from "../shared/motion/keyframes";
import { points, route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { phase, repeating, steady } from "../shared/motion/timing";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";

const CENTRE: Point = [540, 540];
const SIZE = { radius: 330, height: 66, thickness: 18 };
const RIM = round(SIZE.radius, { at: [0, 8 - SIZE.height] });
const OVEN: Cavity = {
  mouth: { halfWidth: 560, top: -20, bottom: 830 },
  back: { halfWidth: 450, top: 70, bottom: 400 },
};
const PRICKS = points("-160 -30, -40 -90, 130 -70, 110 10, -30 10");
/** The last few stand for the rest. */
const PRICKS_SHOWN = 2;
const BEANS = scatterOn(inset(RIM, 38), 300);
const [BLOND, GOLDEN] = [browning(0.24), browning(0.39)];

type Baking = { pricks?: number; edge: string; centre: string };

function Shell({ pricks = PRICKS.length, edge, centre }: Baking): VNode {
  const holes = PRICKS.slice(0, pricks).flatMap((at) =>
    sample(4, (share) => dot(add(at, [lerp(-24, 24, share), lerp(-12, 12, share)]), 4.5, 3.2)),
  );
  return (
    <g>
      <Tray halfWidth={440} halfDepth={390} />
      {drawTart([{ ...colourLayer("pâte crue"), colour: edge }], SIZE, true).art}
      <Glow at={[0, -34]} rx={290} ry={118} colour={centre} opacity={0.95} />
      <path d={holes.join("")} fill={darken(centre, 0.45)} />
    </g>
  );
}

/** The paper and its beans, which pile up from the middle. */
function Weights({ filled = 1 }: { filled?: number }): VNode {
  return (
    <g>
      <Frill rim={RIM} isNear={false} />
      <Disc at={RIM.at} radius={SIZE.radius * 0.9} fill={topFill("#e4dac8")} />
      {BEANS.map(({ at, order }) => order < filled && <Bean at={add(at, [0, -8])} />)}
      <Frill rim={RIM} isNear />
    </g>
  );
}

function Pricking({ time, palette }: FrameProps): VNode {
  const { done, beat } = repeating(time, PRICKS_SHOWN);
  const prick = PRICKS.length - PRICKS_SHOWN + done;
  const over = towards(pointAt(PRICKS, prick - 1), pointAt(PRICKS, prick), phase(beat, 0, 0.7));
  return (
    <Worktop palette={palette} at={CENTRE}>
      <Shell pricks={Math.floor(prick + beat)} edge={DOUGH} centre={DOUGH} />
      <Wielding tool={TABLE_FORK} on={add(over, [0, -50 * sin(beat * 180)])} slant={-52} />
      <Arrow along={route([-270, -350], [-270, -250])} bothWays />
    </Worktop>
  );
}

function Weighting({ time, palette }: FrameProps): VNode {
  const lift = 170 * (1 - phase(time, 0, 0.26));
  const away = phase(time, 0.26, 0.42);
  const palm = placeAt(time, { 0.26: [800, -330], 0.42: [190, -320] });
  return (
    <Worktop palette={palette} at={CENTRE}>
      <Shell edge={DOUGH} centre={DOUGH} />
      <At at={[0, -lift]}>
        <Weights filled={steady(time, 0.5, 0.96)} />
        <BothSides>
          <Hand pose="pinch" at={[SIZE.radius + 320 * away, -90]} scale={0.85} />
        </BothSides>
      </At>
      <Hand pose="cupped" at={palm} turn={-22} scale={0.9} />
      {scatterOn(round(70, { at: add(palm, [-40, 20]) }), 14).map(
        ({ at, order }) => order > steady(time, 0.5, 0.86) && <Bean at={at} />,
      )}
      {sample(30, (share) => {
        const fall = steady(time, lerp(0.4, 0.84, share), lerp(0.54, 0.98, share));
        const at = towards(add(palm, [-130, 60]), [90 * sin(share * 4000), -70], fall ** 1.5);
        return fall > 0 && fall < 1 && <Bean at={at} />;
      })}
      <Cue time={time} from={-0.05} to={0.3} path={route([0, -330], [0, -200])} />
    </Worktop>
  );
}

function InOven({ children }: { children: ComponentChildren }): VNode {
  return (
    <g>
      <OvenInside cavity={OVEN} mode="fan" rack={[350, 770]} />
      <At at={CENTRE}>{children}</At>
    </g>
  );
}

function FirstBake({ time }: FrameProps): VNode {
  return (
    <InOven>
      <Shell edge={mix(DOUGH, BLOND, time)} centre={DOUGH} />
      <Weights />
    </InOven>
  );
}

function Unweighting({ time, palette }: FrameProps): VNode {
  return (
    <Worktop palette={palette} at={CENTRE}>
      <Shell edge={BLOND} centre={DOUGH} />
      <At at={[0, -340 * phase(time, 0.05, 0.9)]}>
        <Weights />
        <BothSides>
          <GlovedHand pose="pinch" at={[SIZE.radius, -90]} scale={0.85} />
        </BothSides>
      </At>
      <BothSides>
        <Cue time={time} from={0.1} to={1.1} path={route([420, 10], [420, -150])} />
      </BothSides>
    </Worktop>
  );
}

function SecondBake({ time }: FrameProps): VNode {
  return (
    <InOven>
      <Shell
        edge={mix(BLOND, GOLDEN, phase(time, 0, 0.6))}
        centre={mix(DOUGH, browning(0.33), phase(time, 0.15, 0.8))}
      />
    </InOven>
  );
}

const Frame = inShots({
  0: Pricking,
  0.16: Weighting,
  0.45: FirstBake,
  0.64: Unweighting,
  0.82: SecondBake,
});

export default { seconds: 6, posterTime: 0.372, Frame } satisfies Gesture;
