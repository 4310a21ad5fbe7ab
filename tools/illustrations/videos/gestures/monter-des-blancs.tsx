import type { VNode } from "preact";
import { mix } from "../../kit/colour";
import { lerp } from "../../kit/maths";
import { onEllipse } from "../../kit/projection";
import type { FrameProps, Gesture } from "../gesture";
import { SUGAR } from "../shared/colours";
import { loadedWhisk, WHISK } from "../shared/hands/loaded-tools";
import { PeakTest } from "../shared/hands/peak-test";
import { Adding } from "../shared/hands/pouring";
import { Working } from "../shared/hands/working";
import { Froth, WireMarks } from "../shared/mixtures/marks";
import { Peaks } from "../shared/mixtures/peaks";
import { Pool } from "../shared/mixtures/pool";
import { circuit } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { during, phase, repeating, steady } from "../shared/motion/timing";
import { AtTheBowl, BOWL } from "../shared/sets/at-the-bowl";
import { surfaceIn } from "../shared/sets/station";
import { Orbit } from "../shared/signs/arrows";
import { Tag } from "../shared/signs/badges";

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
      <Orbit path={circuit(275, [0, 20])} angle={angle} />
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
