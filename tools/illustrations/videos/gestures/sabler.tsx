import type { VNode } from "preact";
import { Crumb } from "../../forms/mixtures/sable";
import { Arrow } from "../../kit/arrow";
import { At } from "../../kit/at";
import { darken, mix } from "../../kit/colour";
import { PosedHand } from "../../kit/hand";
import { lerp, type Point, sample, sin, towards } from "../../kit/maths";
import { topFill } from "../../kit/paint";
import { seeded } from "../../kit/random";
import { inset, pathOf, scatterOn } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import culDePoule from "../../places/cul-de-poule";
import { Filled } from "../../places/filled";
import { Chunk } from "../../toppings/chunk";
import type { FrameProps, Gesture } from "../gesture";
import { BUTTER, FLOUR } from "../shared/colours";
import { blendPoses, lettingGo } from "../shared/hands/blend-poses";
import { BothSides } from "../shared/hands/both-sides";
import { RUBBED } from "../shared/hands/poses";
import { placeAt, valueAt } from "../shared/motion/keyframes";
import { route } from "../shared/motion/lines";
import { during, phase, repeating, steady } from "../shared/motion/timing";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";

const RUBS = 3;
const SAND = "#f3d894";
const BED = { ...culDePoule.surfaceAt(0.7), dome: 30 };
const CUBES = scatterOn(inset(BED, 56), 20, "butter");
const CRUMBS = scatterOn(BED, 420, "sand");
/** The right hand, in the bowl and above it. */
const DIPPED: Point = [96, -150];
const RAISED: Point = [84, -350];

/** The butter shrinks to lentils while the flour yellows and turns to crumbs. */
function Mixture({ sanded }: { sanded: number }): VNode {
  const colour = mix(FLOUR, SAND, sanded);
  const random = seeded("sizes");
  return (
    <g>
      <Texture of="powder">
        <path d={pathOf(BED)} fill={topFill(darken(colour, 0.03))} />
      </Texture>
      {CRUMBS.map(({ at }, index) => {
        const born = random.between(-0.3, 0.7);
        const size = random.between(0.5, 0.95) * phase(sanded, born, born + 0.3);
        return size > 0.1 && <Crumb at={at} colour={colour} shape={index % 6} scale={size} />;
      })}
      {CUBES.map(({ at }, index) => (
        <Chunk
          at={at}
          colour={BUTTER}
          shape={index}
          rough={sanded > random.between(0.05, 0.4)}
          scale={lerp(1.5, 0.3, sanded)}
        />
      ))}
    </g>
  );
}

function Rain({ beat, sanded }: { beat: number; sanded: number }): VNode {
  const random = seeded("rain");
  return (
    <g>
      {sample(70, (share) => {
        const released = lerp(0.34, 0.8, share);
        const fall = steady(beat, released, released + 0.2);
        const side = random.pick([-1, 1]);
        const landing: Point = [
          side * RAISED[0] + random.around(80),
          BED.at[1] + random.around(40),
        ];
        const at = towards([side * RAISED[0] + random.around(18), RAISED[1]], landing, fall ** 1.6);
        const colour = random.pick([BUTTER, mix(FLOUR, SAND, sanded), SAND]);
        return (
          fall > 0 &&
          fall < 1 && (
            <Crumb at={at} colour={colour} shape={side + 1} scale={lerp(1.05, 0.6, sanded)} />
          )
        );
      })}
    </g>
  );
}

function RubbingHand({ beat, sanded }: { beat: number; sanded: number }): VNode {
  const rubbing = steady(beat, 0.36, 0.84);
  const openness = valueAt(beat, { 0.06: 1, 0.18: 0.1, 0.84: 0.1, 0.96: 1 });
  const pose = blendPoses(lettingGo(openness), RUBBED, sin(rubbing * 540) ** 2);
  const held = lerp(1.4, 0.7, sanded) * phase(beat, 0.08, 0.16) * (1 - rubbing);
  return (
    <g>
      <PosedHand
        pose={pose}
        at={placeAt(beat, { 0.16: DIPPED, 0.36: RAISED, 0.84: RAISED, 1: DIPPED })}
        scale={0.88}
      >
        {held > 0.1 && <Chunk at={[0, 10]} colour={BUTTER} shape={2} rough scale={held} />}
      </PosedHand>
      <Cue time={beat} from={0.1} to={0.4} path={route([390, -190], [390, -330])} />
      <Arrow
        along={route([170, -310], [240, -350])}
        bothWays
        opacity={during(beat, 0.36, 0.86, 0.06)}
      />
    </g>
  );
}

function Frame({ time, palette }: FrameProps): VNode {
  const { done, beat } = repeating(steady(time, 0, 0.95), RUBS);
  const sanded = (done + steady(beat, 0.4, 1)) / RUBS;
  const away = phase(time, 0.89, 1);
  return (
    <Worktop palette={palette} at={[540, 690]} scale={1.12}>
      <Filled vessel={culDePoule} palette={palette}>
        <Mixture sanded={sanded} />
      </Filled>
      <Rain beat={beat} sanded={sanded} />
      <BothSides>
        <At at={[240 * away, -240 * away]}>
          <RubbingHand beat={beat} sanded={sanded} />
        </At>
      </BothSides>
    </Worktop>
  );
}

export default { seconds: 6, posterTime: 0.52, Frame } satisfies Gesture;
