import type { VNode } from "preact";
import { BUTTER, ButterCube } from "../../ingredients/dairy/butter";
import { At } from "../../kit/at";
import { mix } from "../../kit/colour";
import { add, lerp, type Point, towards } from "../../kit/maths";
import { xy } from "../../kit/paths";
import { onEllipse } from "../../kit/projection";
import { maryse } from "../../utensils/stirrers";
import { Wielding } from "../../utensils/tool";
import type { FrameProps, Gesture } from "../gesture";
import { coated } from "../shared/hands/loaded-tools";
import { PeakTest } from "../shared/hands/peak-test";
import { Mass } from "../shared/mixtures/mass";
import { Smear } from "../shared/mixtures/smears";
import { placeAt } from "../shared/motion/keyframes";
import { circuit, points, route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { phase, repeating, steady } from "../shared/motion/timing";
import { AtTheBowl } from "../shared/sets/at-the-bowl";
import { Cue, Orbit } from "../shared/signs/arrows";
import { Tag } from "../shared/signs/badges";

/** Each stroke crushes one pile of dice against the wall. */
const STROKES: { from: Point; to: Point }[] = [
  { from: [-110, 110], to: [-285, -50] },
  { from: [10, 70], to: [-70, -145] },
  { from: [130, 115], to: [215, -95] },
];
const PILE = points("-34 -34, 36 -26, -44 22, 30 30, -4 -44");
const MIDDLE: Point = [0, 70];
const SOFTENED = "#fae9ab";
const SPATULA = maryse("#c47a5e");
const CRUSHING_ENDS = 0.56;

function Dice({ at, crushed }: { at: Point; crushed: number }): VNode | null {
  if (crushed >= 1) return null;
  return (
    <g transform={`translate(${xy(at)})scale(1 ${1 - crushed * 0.6})`} opacity={1 - crushed ** 3}>
      {PILE.map((place, variant) => (
        <At at={place} scale={1.25}>
          <ButterCube variant={variant} />
        </At>
      ))}
    </g>
  );
}

function Softening({ time, palette }: FrameProps): VNode {
  const { done, beat } = repeating(steady(time, 0, CRUSHING_ENDS), STROKES.length);
  const { from, to } = STROKES[done] ?? { from: MIDDLE, to: MIDDLE };
  const next = STROKES[done + 1]?.from ?? MIDDLE;
  const gathered = phase(time, CRUSHING_ENDS, 0.8);
  const angle = steady(time, CRUSHING_ENDS, 1) * 2 * 360;
  const crushing = placeAt(beat, { 0.1: from, 0.7: to, 1: next });
  const tip = onEllipse(
    110 * phase(time, CRUSHING_ENDS, 0.62),
    angle,
    add(crushing, [0, -30 * gathered]),
  );
  const colour = mix(BUTTER, SOFTENED, gathered);
  const contents = (
    <g>
      {STROKES.map((stroke, index) => {
        const crushed = phase(done + beat - index, 0.1, 0.7);
        const reach = towards(stroke.from, stroke.to, crushed * (1 - gathered));
        return (
          <g>
            {crushed > 0.1 && gathered < 0.9 && (
              <Smear from={stroke.from} to={reach} width={140} colour={colour} />
            )}
            <Dice at={towards(stroke.from, stroke.to, crushed * 0.6)} crushed={crushed} />
          </g>
        );
      })}
      {gathered > 0 && (
        <Mass
          at={MIDDLE}
          radius={lerp(50, 225, gathered ** 0.5)}
          height={60 * gathered}
          colour={colour}
          swirl={angle / 3}
          roughness={1 - phase(time, 0.7, 0.95)}
        />
      )}
    </g>
  );
  return (
    <AtTheBowl palette={palette} contents={contents}>
      <Wielding
        tool={time > 0.12 ? coated(SPATULA, colour) : SPATULA}
        on={tip}
        slant={-30 - tip[1] / 12}
      />
      <Cue
        time={beat}
        from={0}
        to={0.85}
        path={route(add(from, [-80, 10]), add(to, [-60, 30]), -14)}
      />
      <Orbit
        path={circuit(285, [0, 15])}
        angle={angle}
        opacity={phase(time, CRUSHING_ENDS, 0.62)}
      />
    </AtTheBowl>
  );
}

function SoftPoint(props: FrameProps): VNode {
  return (
    <PeakTest {...props} tool={SPATULA} colour={SOFTENED} shine={0.15} size={[0.72, 0.8]}>
      <Tag text="20 °C" at={[300, -190]} />
    </PeakTest>
  );
}

export default {
  seconds: 6,
  posterTime: 0.22,
  isBusy: true,
  Frame: inShots({ 0: Softening, 0.74: SoftPoint }),
} satisfies Gesture;
