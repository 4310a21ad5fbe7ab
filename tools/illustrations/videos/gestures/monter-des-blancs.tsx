import type { VNode } from "preact";
import { mix } from "../../kit/colour";
import { lerp } from "../../kit/maths";
import { onEllipse } from "../../kit/projection";
import { SUGAR } from "../bowls/colours";
import { Adding } from "../bowls/falling";
import { Peaks, WireMarks } from "../bowls/mass";
import { PeakTest } from "../bowls/peak-test";
import { Froth, Pool } from "../bowls/pool";
import { during, Orbit, Tag } from "../bowls/signs";
import { AtTheBowl, BOWL, surfaceIn } from "../bowls/station";
import { loadedWhisk, WHISK, Working } from "../bowls/working";
import { repeating, steady } from "../doughs/keyframes";
import { inShots } from "../doughs/shots";
import { type FrameProps, type Gesture, phase } from "../gesture";

const RAW = "#d9d3a4";
const SNOW = "#fbf8f1";
const TURNS = 5;

function Whipping({ time, palette }: FrameProps): VNode {
  const angle = (time + 0.15 * phase(time, 0.8, 1.1)) * TURNS * 360;
  const opaque = phase(time, 0.04, 0.36);
  const firm = phase(time, 0.3, 0.95);
  const colour = mix(RAW, SNOW, opaque);
  const surface = surfaceIn(BOWL, 0.42 + 0.3 * opaque + 0.22 * firm);
  const stirred = { surface, colour, swirl: angle / 6 };
  const { done, beat } = repeating(steady(time, 0.38, 0.84), 3);
  const sugaring = during(time, 0.3, 0.92, 0.08);
  const contents = (
    <g>
      <Pool {...stirred} body={0.15 + firm} shine={0.8}>
        <Froth
          {...stirred}
          amount={phase(time, -0.03, 0.1) - phase(time, 0.36, 0.6)}
          size={lerp(26, 9, opaque)}
        />
        <WireMarks {...stirred} amount={firm} />
      </Pool>
      <Peaks {...stirred} amount={0.8 * phase(time, 0.8, 1)} />
    </g>
  );
  return (
    <AtTheBowl palette={palette} contents={contents} steadied={1 - during(time, 0.24, 0.98, 0.08)}>
      <Working
        tool={opaque > 0.6 ? loadedWhisk(colour) : WHISK}
        at={onEllipse(125, angle, [30, lerp(75, 30, firm)])}
        colour={colour}
      />
      <Orbit path={(degrees) => onEllipse(275, degrees, [0, 20])} angle={angle} />
      <Adding
        to={[-150, 10]}
        colour={SUGAR}
        enamel={palette.enamel}
        presence={sugaring}
        flow={during(beat, 0, 0.7, 0.18)}
        isPowder
      />
      <Tag text={String(done + 1)} at={[-70, -285]} shown={during(time, 0.36, 0.88)} />
    </AtTheBowl>
  );
}

function BirdsBeak(props: FrameProps): VNode {
  return <PeakTest {...props} tool={WHISK} colour={SNOW} shine={1} />;
}

export default {
  seconds: 6,
  posterTime: 0.864,
  isBusy: true,
  Frame: inShots({ 0: Whipping, 0.7: BirdsBeak }),
} satisfies Gesture;
