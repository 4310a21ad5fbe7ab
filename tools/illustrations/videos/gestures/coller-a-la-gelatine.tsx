import type { VNode } from "preact";
import { Arrow } from "../../kit/arrow";
import { At, type Placement } from "../../kit/at";
import { darken, LIGHT, mix } from "../../kit/colour";
import { Hand } from "../../kit/hand";
import { Gloss } from "../../kit/light";
import { add, lerp, type Point, sample, sin, times, towards } from "../../kit/maths";
import { ballFill, clip } from "../../kit/paint";
import { blob, curve, dot, patch, taper } from "../../kit/paths";
import { arc, onEllipse } from "../../kit/projection";
import { PanHandle } from "../../utensils/pan-handle";
import { maryse } from "../../utensils/stirrers";
import { Probe } from "../../utensils/thermometer";
import type { FrameProps, Gesture } from "../gesture";
import { WATER } from "../shared/colours";
import { coated } from "../shared/hands/loaded-tools";
import { raised, Working } from "../shared/hands/working";
import { Streaks } from "../shared/mixtures/marks";
import { Pool } from "../shared/mixtures/pool";
import { Ribbon } from "../shared/mixtures/ribbon";
import { placeAt } from "../shared/motion/keyframes";
import { circuit, points, route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { during, phase, repeating, steady } from "../shared/motion/timing";
import { AtTheBowl, BOWL } from "../shared/sets/at-the-bowl";
import { PAN } from "../shared/sets/at-the-hob";
import { IceCube } from "../shared/sets/ice-cube";
import { Holding, Station, surfaceIn } from "../shared/sets/station";
import { Cue, Orbit } from "../shared/signs/arrows";
import { Tag, Tick } from "../shared/signs/badges";

const GELATINE = "#f0dca0";
const PUREE = "#d9506a";
const ICE = points("-230 10, -130 -50, 170 -40, 250 40, -190 105");
const WAD = points("-40 -52, -6 -76, 34 -58, 44 -14, 64 22, 48 58, 14 72, -18 94, -50 58, -62 4");

/** Stiff and upright at a `limp` of 0; flat and wavy at 1. It hangs from its origin. */
function Leaf({ limp }: { limp: number }): VNode {
  const on = (across: number, down: number): Point =>
    towards(
      [(across - 0.5) * 130, down * 250],
      [130 - down * 280 + across * 50, (across - 0.5) * 80 + 12 * sin(down * 620)],
      limp,
    );
  const edge = (across: number): Point[] => sample(12, (down) => on(across, down));
  const outline = patch(edge(0), edge(1).toReversed());
  const lattice = times(12, (index) =>
    [0.4, -0.4]
      .map((slope) =>
        curve(sample(6, (across) => on(across, index / 8 - 0.2 + slope * (across - 0.5)))),
      )
      .join(""),
  );
  return (
    <g>
      <path
        d={outline}
        fill={GELATINE}
        fill-opacity={lerp(0.85, 0.65, limp)}
        stroke={LIGHT}
        stroke-width={3}
      />
      <path
        d={lattice.join("")}
        clip-path={clip(outline)}
        fill="none"
        stroke={darken(GELATINE, 0.3)}
        stroke-opacity={0.55}
        stroke-width={2}
      />
    </g>
  );
}

function Wad(placement: Placement): VNode {
  return (
    <At {...placement}>
      <path d={blob(WAD)} fill={ballFill(GELATINE)} fill-opacity={0.88} />
      <Gloss along={points("-28 -46, -26 10, -36 62")} width={5} />
      <Gloss along={points("14 -40, 20 20, 30 62")} width={3} />
    </At>
  );
}

function IcedWater({ time }: { time: number }): VNode {
  return (
    <Pool surface={surfaceIn(BOWL, 0.82)} colour={WATER} shine={1}>
      {ICE.map((at, index) => (
        <IceCube at={add(at, [0, 4 * sin(time * 500 + index * 90)])} turn={20 * sin(index * 130)} />
      ))}
    </Pool>
  );
}

function Soaking({ time, palette }: FrameProps): VNode {
  const { done, beat } = repeating(steady(time, 0, 0.86), 2);
  const hand = placeAt(beat, { 0: [10, -225], 0.5: [10, -130], 1: [10, -225] });
  return (
    <AtTheBowl palette={palette} contents={<IcedWater time={time} />} steadied={0}>
      {times(done + 1, (index) => {
        const age = done + beat - index;
        return (
          <At
            at={placeAt(age, {
              0: [10, -225],
              0.5: [10, -130],
              0.9: [index * 20, 10 + index * 80],
            })}
          >
            <Leaf limp={phase(age, 0.45, 0.95)} />
          </At>
        );
      })}
      <Hand pose={beat < 0.5 ? "pinch" : "hold"} at={add(hand, [0, 24])} turn={24} scale={0.9} />
      <Cue time={beat} from={0} to={0.7} path={route([-115, -220], [-115, -70])} />
      <Tag text="10 min" at={[-340, -280]} shown={phase(time, 0.4, 0.5)} />
    </AtTheBowl>
  );
}

function Squeezing({ time, palette }: FrameProps): VNode {
  const squeezed = sin(time * 360) ** 2;
  const drops = times(7, (index) => {
    const fall = (time * 3 + index / 7) % 1;
    return dot([30 * sin(index * 140), lerp(-70, 70, fall ** 1.5)], 7, 12);
  });
  return (
    <AtTheBowl palette={palette} contents={<IcedWater time={time} />} steadied={0}>
      <path
        d={[0, 0.5]
          .map((delay) => taper(arc(30 + 90 * ((time * 2 + delay) % 1), -60, 240, [0, 80]), 5))
          .join("")}
        fill="#ffffff"
        fill-opacity={0.7}
      />
      <path d={drops.join("")} fill="#7db6d2" stroke="#ffffff" stroke-width={2.5} />
      <Hand pose="fist" at={[0, -205]} turn={-5 * squeezed} scale={1.08 - 0.07 * squeezed}>
        <Wad at={[-6, -40]} scale={0.85} turn={180} />
        <Wad at={[-4, 54 + 12 * squeezed]} scale={0.9} />
      </Hand>
      <Arrow along={route([-230, -205], [-135 + 24 * squeezed, -205])} />
    </AtTheBowl>
  );
}

function Melting({ time, palette }: FrameProps): VNode {
  const angle = steady(time, 0.15, 0.7) * 2 * 360;
  const melted = phase(time, 0.25, 0.62);
  const lift = 0.9 * phase(time, 0.7, 0.82);
  const stirred = { surface: surfaceIn(PAN, 0.7), colour: PUREE, swirl: angle / 2 };
  const tip = onEllipse(120, angle, [0, 40]);
  const wad = add(onEllipse(85, angle + 180, [50, 25]), [
    0,
    -220 * (1 - steady(time, 0.02, 0.16) ** 2),
  ]);
  const contents = (
    <Pool {...stirred} body={0.3} shine={0.9}>
      <Streaks
        {...stirred}
        colour={mix(GELATINE, PUREE, 0.3)}
        amount={0.4 * during(time, 0.2, 0.7, 0.2)}
      />
    </Pool>
  );
  return (
    <Station palette={palette}>
      <PanHandle at={[-318, -16]} turn={16} mirror />
      <Holding vessel={PAN} palette={palette} contents={contents} />
      <Probe celsius={55} tip={[-275, 20]} length={260} />
      {melted < 0.95 && (
        <Wad at={wad} turn={80 * phase(time, 0.08, 0.2)} scale={0.9 * (1 - melted)} />
      )}
      <Ribbon from={raised(tip, lift)} to={tip} width={14} colour={PUREE} time={time / 3} />
      <Working tool={coated(maryse(palette.enamel), PUREE)} at={tip} colour={PUREE} lift={lift} />
      <Orbit path={circuit(240, [0, 25])} angle={angle} opacity={during(time, 0.15, 0.7)} />
      <Tick at={[-10, -270]} shown={phase(time, 0.8, 0.88)} />
    </Station>
  );
}

export default {
  seconds: 6,
  posterTime: 0.18,
  isBusy: true,
  Frame: inShots({ 0: Soaking, 0.36: Squeezing, 0.56: Melting }),
} satisfies Gesture;
