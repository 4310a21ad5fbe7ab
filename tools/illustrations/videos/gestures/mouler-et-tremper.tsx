import type { VNode } from "preact";
import { Stream } from "../../forms/mixtures/falling";
import { Block } from "../../forms/sweets/block";
import { Arrow } from "../../kit/arrow";
import { At } from "../../kit/at";
import { Paper } from "../../kit/boards";
import { Cord } from "../../kit/cord";
import { Hand } from "../../kit/hand";
import { add, cos, lerp, ORIGIN, type Point, polar, sample, sin } from "../../kit/maths";
import { line } from "../../kit/paths";
import bol from "../../places/bol";
import culDePoule from "../../places/cul-de-poule";
import { Dipped } from "../../scenes/dipped";
import { DIPPING_FORK } from "../../utensils/dipping-fork";
import { TRIANGLE } from "../../utensils/scrapers";
import { Wielding } from "../../utensils/tool";
import { COLOURS } from "../../vocabulary/colours";
import type { FrameProps, Gesture } from "../gesture";
import { CAVITIES, FillingMould, LinedMould, UpturnedMould } from "../props/chocolate-mould";
import { MELTED_CHOCOLATE } from "../shared/colours";
import { Pouring } from "../shared/hands/pouring";
import { Glossy } from "../shared/mixtures/pool";
import { placeAt, valueAt } from "../shared/motion/keyframes";
import { points, route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { during, phase, steady } from "../shared/motion/timing";
import { InVessel, levelIn, type Standing } from "../shared/sets/vessels";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";
import { endingWell } from "../shared/signs/endings";

const BOWL_BELOW: Standing = { vessel: culDePoule, at: [520, 820], scale: 1 };
const MOULD: Point = [520, 340];

function Rain({ share }: { share: number }): VNode {
  const threads = CAVITIES.map(([x, y]) =>
    line([
      [x + y * 0.5, 60],
      [x + y * 0.5, lerp(60, 300 + y * 0.6, phase(share, 0, 0.3))],
    ]),
  );
  return <Cord d={threads.join("")} width={lerp(26, 3, share)} colour={MELTED_CHOCOLATE} />;
}

function Moulding({ time, palette }: FrameProps): VNode {
  const ladle = lerp(-240, 220, steady(time, 0, 0.22));
  const tap = -22 * Math.abs(sin(360 * steady(time, 0.24, 0.39)));
  const facing = cos(valueAt(time, { 0.39: 0, 0.49: 180, 0.65: 180, 0.74: 0 }));
  const scraper = lerp(-300, 300, phase(time, 0.76, 0.94));
  const upright =
    time < 0.5 ? <FillingMould filledTo={ladle} /> : <LinedMould scrapedTo={scraper} />;
  return (
    <Worktop palette={palette}>
      <InVessel {...BOWL_BELOW} palette={palette}>
        <Glossy surface={levelIn(BOWL_BELOW, 0.8)} colour={MELTED_CHOCOLATE} />
      </InVessel>
      <At at={add(MOULD, [0, tap])}>
        {time > 0.47 && time < 0.67 && <Rain share={steady(time, 0.47, 0.67)} />}
        <Hand pose="grip" at={[-340, 20]} scale={0.9} mirror />
        <g transform={`scale(1 ${Math.max(0.12, Math.abs(facing))})`}>
          {facing > 0 ? upright : <UpturnedMould />}
        </g>
        <Pouring
          pourer="ladle"
          enamel={palette.enamel}
          colour={MELTED_CHOCOLATE}
          lip={[ladle + 24, -130]}
          to={[ladle, 40 * sin(ladle * 2.6)]}
          width={28}
          flow={1 - phase(time, 0.2, 0.25)}
          away={phase(time, 0.24, 0.34)}
        />
        {time > 0.73 && (
          <At at={[scraper + 640 * phase(time, 0.93, 1), 0]}>
            <Wielding tool={TRIANGLE} on={ORIGIN} slant={-18} scale={1.1} />
            <Cord
              d="M4-84Q12 0 4 86"
              width={lerp(8, 32, phase(time, 0.76, 0.94))}
              colour={MELTED_CHOCOLATE}
            />
          </At>
        )}
      </At>
      <Arrow
        along={route([880, 290], [880, 410])}
        bothWays
        opacity={during(time, 0.24, 0.4, 0.03)}
      />
      <Cue
        time={time}
        from={0.39}
        to={0.62}
        path={sample(10, (share) => add([840, 350], polar(90, lerp(-80, 80, share))))}
      />
      <Cue time={time} from={0.74} to={0.97} path={route([300, 190], [700, 190])} />
    </Worktop>
  );
}

const BOWL: Standing = { vessel: bol, at: [300, 690], scale: 0.92 };
const BATH = levelIn(BOWL, 0.88);
const RESTING_PLACE: Point = [740, 660];
const DIPPED_BEFORE = points("780 530, 950 530");

function Bonbon({ at, isCoated = true }: { at: Point; isCoated?: boolean }): VNode {
  return (
    <Block
      at={at}
      colour={isCoated ? MELTED_CHOCOLATE : COLOURS.praliné}
      finish={isCoated ? "glossy" : "cut"}
      height={60}
      facing={30}
      scale={0.85}
    />
  );
}

function Dipping({ time, palette }: FrameProps): VNode {
  const bounce = 110 * Math.abs(sin(360 * steady(time, 0.3, 0.56)));
  const carried = placeAt(time, {
    0: [300, 340],
    0.14: [300, 590],
    0.18: [300, 590],
    0.3: [300, 370],
    0.56: [300, 370],
    0.62: [490, 462],
    0.7: [600, 456],
    0.82: RESTING_PLACE,
  });
  const at = add(carried, [0, bounce]);
  const isCoated = time > 0.16;
  const onFork = (
    <g>
      <Wielding
        scale={1.05}
        tool={DIPPING_FORK}
        on={add(at, [34 + 520 * phase(time, 0.83, 0.96), -2])}
        slant={valueAt(time, { 0: -24, 0.14: -60, 0.18: -60, 0.3: -26 })}
      />
      <Bonbon at={at} isCoated={isCoated} />
    </g>
  );
  return (
    <Worktop palette={palette}>
      <Paper at={[830, 590]} halfWidth={220} halfDepth={290} />
      {DIPPED_BEFORE.map((spot) => (
        <Bonbon at={spot} />
      ))}
      <InVessel {...BOWL} palette={palette}>
        <Glossy surface={BATH} colour={COLOURS.cacao} />
      </InVessel>
      {time > 0.26 && time < 0.56 && (
        <Stream
          from={at}
          to={add(BATH.at, [0, 24])}
          colour={MELTED_CHOCOLATE}
          width={lerp(70, 8, steady(time, 0.26, 0.56))}
        />
      )}
      {at[1] > BATH.at[1] && time < 0.3 ? (
        <Dipped at={BATH.at} radius={90} colour={COLOURS.cacao}>
          {onFork}
        </Dipped>
      ) : (
        onFork
      )}
      <Cue time={time} from={-0.02} to={0.17} path={route([150, 230], [150, 380])} />
      <Arrow
        along={route([150, 270], [150, 380])}
        bothWays
        opacity={during(time, 0.28, 0.58, 0.04)}
      />
      <Cue time={time} from={0.56} to={0.76} path={route([420, 330], [600, 300])} />
    </Worktop>
  );
}

export default {
  seconds: 6,
  posterTime: 0.661,
  Frame: endingWell(inShots({ 0: Moulding, 0.56: Dipping })),
} satisfies Gesture;
