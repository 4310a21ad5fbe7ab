import type { VNode } from "preact";
import { Stream } from "../../forms/mixtures/falling";
import { ButterCube } from "../../ingredients/dairy/butter";
import { At } from "../../kit/at";
import { mix } from "../../kit/colour";
import { add, lerp, type Point, sin, times, towards } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { clip, lit } from "../../kit/paint";
import { blob, dot, wobble } from "../../kit/paths";
import { onEllipse } from "../../kit/projection";
import { inset, pathOf, round, type Surface } from "../../kit/surface";
import { WOODEN_SPATULA } from "../../utensils/stirrers";
import { Tipped } from "../../utensils/tipped";
import type { FrameProps, Gesture } from "../gesture";
import { Working } from "../shared/hands/working";
import { Froth, Grains } from "../shared/mixtures/marks";
import { Pool } from "../shared/mixtures/pool";
import { circuit, points, route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { during, phase } from "../shared/motion/timing";
import { BOWL } from "../shared/sets/at-the-bowl";
import { AtTheHob, PAN } from "../shared/sets/at-the-hob";
import { Holding, Station, surfaceIn } from "../shared/sets/station";
import { Cue, Orbit } from "../shared/signs/arrows";
import { Tick } from "../shared/signs/badges";

const MELTED = "#f6d25a";
const AMBER = "#cf872b";
const FOAM = "#fcf0c8";
const SOLIDS = "#6e3210";
const DICE = points("-60 20, 70 30, -180 70, 180 84, -10 90, -100 136, 90 140");
const LIP: Point = [-100, -165];
const SURFACE = surfaceIn(PAN, 0.5);

/** Drops leap while the water boils off, and stop when the butter falls silent. */
function Spitting({ time, amount }: { time: number; amount: number }): VNode {
  const drops = times(16, (index) => {
    const flight = (time * 9 + index * 0.37) % 1;
    const start = onEllipse(60 * Math.sqrt(index), index * 137, [0, 30]);
    return dot(
      add(start, [start[0] * 0.3 * flight, -130 * sin(flight * 180)]),
      5 * amount,
      8 * amount,
    );
  });
  return <path d={drops.join("")} fill={FOAM} stroke={AMBER} stroke-width={1.5 * amount} />;
}

function BrownButter({ surface, browned }: { surface: Surface; browned: number }): VNode {
  return (
    <Pool surface={surface} colour={mix(MELTED, AMBER, browned)} shine={0.9}>
      <Grains surface={surface} colour={SOLIDS} amount={browned} size={4.2} />
    </Pool>
  );
}

function Browning({ time, palette }: FrameProps): VNode {
  const melted = phase(time, 0.02, 0.26);
  const foam = phase(time, 0.22, 0.36);
  const quiet = phase(time, 0.55, 0.66);
  const parted = phase(time, 0.68, 0.86);
  const angle = 180 + phase(time, 0, 0.68) * 720;
  const tip = add(onEllipse(150, angle, [0, 55]), [330 * parted, 0]);
  const clearing = blob(
    wobble(circle(1, 16), 0.07).map(([x, y]) => [
      -170 + (x + 1) * 180 * parted,
      55 + y * 78 * Math.sqrt(parted),
    ]),
  );
  const browned = phase(time, 0.55, 0.95);
  const contents = (
    <g>
      <BrownButter
        surface={round(lerp(150, SURFACE.halfWidth, melted), {
          at: towards([0, 105], SURFACE.at, melted),
        })}
        browned={browned}
      />
      {melted < 1 &&
        DICE.map((at, variant) => (
          <At at={at} scale={1.5 * Math.sqrt(1 - melted)}>
            <ButterCube variant={variant} />
          </At>
        ))}
      <path
        d={pathOf(inset(SURFACE, 5))}
        fill={FOAM}
        fill-opacity={foam * lerp(0.55, 0.9, quiet)}
      />
      <Froth
        surface={SURFACE}
        colour={mix(MELTED, FOAM, 0.6)}
        swirl={angle / 5}
        amount={foam}
        size={lerp(27 + 3 * sin(time * 5000), 12, quiet)}
      />
      {parted > 0 && <path d={clearing} fill="none" stroke={lit(FOAM, 0.7)} stroke-width={22} />}
      {parted > 0 && (
        <g clip-path={clip(clearing)}>
          <BrownButter surface={SURFACE} browned={browned} />
        </g>
      )}
    </g>
  );
  return (
    <AtTheHob palette={palette} contents={contents}>
      <Working tool={WOODEN_SPATULA} at={tip} colour={mix(MELTED, FOAM, foam)} />
      <Spitting time={time} amount={foam - quiet} />
      <Orbit path={circuit(250, [0, 25])} angle={angle} opacity={during(time, 0.08, 0.6)} />
      <Cue time={time} from={0.66} to={1.1} path={route([-190, -55], [90, -65], 16)} />
    </AtTheHob>
  );
}

function Stopping({ time, palette }: FrameProps): VNode {
  const surface = surfaceIn(BOWL, lerp(0.3, 0.66, phase(time, 0, 0.7)));
  return (
    <Station palette={palette}>
      <At at={[-130, 60]} scale={0.8}>
        <Holding
          vessel={BOWL}
          palette={palette}
          contents={<BrownButter surface={surface} browned={1} />}
        />
      </At>
      <At at={LIP} scale={1.4} turn={lerp(14, 4, time)}>
        <Tipped pourer="saucepan" lip={[0, 0]} enamel={palette.enamel} colour={AMBER} />
      </At>
      <Stream
        from={LIP}
        to={[-170, 125]}
        colour={AMBER}
        width={lerp(52, 20, phase(time, 0.5, 1))}
      />
      <Tick shown={phase(time, 0.4, 0.55)} />
    </Station>
  );
}

export default {
  seconds: 6,
  posterTime: 0.66,
  isBusy: true,
  Frame: inShots({ 0: Browning, 0.76: Stopping }),
} satisfies Gesture;
