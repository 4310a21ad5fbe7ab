import type { ComponentChildren, VNode } from "preact";
import { Cap } from "../../forms/choux/cap";
import { CHOU_RADIUS, Chou } from "../../forms/choux/chou";
import { At, type Placement } from "../../kit/at";
import { Rack } from "../../kit/boards";
import { darken, mix } from "../../kit/colour";
import { Cord } from "../../kit/cord";
import { Hand } from "../../kit/hand";
import { Shadow } from "../../kit/light";
import { add, along, lerp, scaled, sin, towards } from "../../kit/maths";
import { ballFill, wallFill } from "../../kit/paint";
import { dot, edgesOf, patch, xy } from "../../kit/paths";
import { arc, onEllipse } from "../../kit/projection";
import { pointOn } from "../../kit/surface";
import bol from "../../places/bol";
import { Dipped } from "../../scenes/dipped";
import { Probe } from "../../utensils/thermometer";
import { COLOURS } from "../../vocabulary/colours";
import type { FrameProps, Gesture } from "../gesture";
import { Stirring } from "../shared/hands/stirring";
import { Glossy } from "../shared/mixtures/pool";
import { placeAt, valueAt } from "../shared/motion/keyframes";
import { route } from "../shared/motion/lines";
import { inShots } from "../shared/motion/shots";
import { phase } from "../shared/motion/timing";
import { InVessel, levelIn, type Standing } from "../shared/sets/vessels";
import { Worktop } from "../shared/sets/worktop";
import { Cue } from "../shared/signs/arrows";
import { endingWell } from "../shared/signs/endings";

const FONDANT = mix(COLOURS.rose, COLOURS["rose vif"], 0.55);
const BOWL: Standing = { vessel: bol, at: [500, 770], scale: 1 };
const BATH = levelIn(BOWL, 0.84);

function Warming({ time, palette }: FrameProps): VNode {
  const angle = 540 * phase(time, -0.2, 0.6);
  const lift = phase(time, 0.5, 0.8);
  return (
    <Worktop palette={palette}>
      <InVessel {...BOWL} palette={palette}>
        <Glossy surface={BATH} colour={FONDANT} swirl={angle} />
      </InVessel>
      <Probe
        celsius={lerp(30, 35, phase(time, 0, 0.4))}
        tip={pointOn(BATH, [-0.74, 0])}
        length={270}
      />
      <Stirring
        at={onEllipse(70 * (1 - lift), angle, pointOn(BATH, [0.2, 0]))}
        colour={FONDANT}
        enamel={palette.enamel}
        lift={lift}
      />
      <Cue time={time} from={-0.1} to={0.55} path={arc(190, 20, 140, BATH.at)} />
    </Worktop>
  );
}

/** What hangs under a chou whose crown is on the origin. */
function Excess({ length, width }: { length: number; width: number }): VNode {
  const [left, right] = edgesOf(
    route([0, -16], [0, length]),
    (share) => width * lerp(0.2, 1, (1 - share) ** 5),
  );
  return (
    <path
      d={patch(left, right.toReversed())}
      fill={wallFill(FONDANT)}
      stroke={darken(FONDANT, 0.2)}
      stroke-width={width / 50}
    />
  );
}

function Dipping({ time, palette }: FrameProps): VNode {
  const height = valueAt(time, { 0: 190, 0.22: -44, 0.3: -44, 0.5: 176 });
  const crown = add(BATH.at, [0, -height]);
  const wiped = phase(time, 0.76, 0.88);
  const fingertip = add(crown, placeAt(time, { 0.5: [-620, 40], 0.7: [-80, 2], 0.92: [90, 10] }));
  const isCoated = time > 0.24;
  const chou = (
    <Hand pose="hold" at={add(crown, [-4, -152])} scale={1.2}>
      <At at={[4, 12]} turn={180} scale={0.9}>
        <Chou colour={COLOURS.doré} shape={0} />
        {isCoated && <Cap colour={FONDANT} />}
      </At>
    </Hand>
  );
  return (
    <Worktop palette={palette}>
      <InVessel {...BOWL} palette={palette}>
        <Glossy surface={BATH} colour={FONDANT} swirl={540} />
      </InVessel>
      {isCoated && height > 0 && (
        <At at={crown}>
          <Excess length={height} width={lerp(150, 80, phase(time, 0.35, 0.7)) * (1 - wiped)} />
        </At>
      )}
      {height < 0 ? (
        <Dipped at={add(BATH.at, [0, -36])} radius={106} colour={FONDANT}>
          {chou}
        </Dipped>
      ) : (
        chou
      )}
      {time > 0.5 && <Hand pose="point" at={fingertip} turn={-42} mirror />}
      <path d={dot(add(fingertip, [-16, -10]), 28 * wiped, 16 * wiped)} fill={ballFill(FONDANT)} />
      <Cue time={time} from={-0.02} to={0.26} path={route([310, 260], [310, 420])} />
      <Cue time={time} from={0.28} to={0.54} path={route([310, 420], [310, 260])} />
      <Cue time={time} from={0.64} to={1} path={route([420, 510], [660, 500], -24)} />
    </Worktop>
  );
}

const FRONT_CHOU = { at: [520, 600], scale: 1.9 } as const;
/** The near edge of the icing, from left to right. */
const HEM = arc(88, 170, 10, [0, -70]);

function Iced({
  shape,
  children,
  ...placement
}: Placement & { shape: number; children?: ComponentChildren }): VNode {
  return (
    <At {...placement}>
      <Shadow rx={CHOU_RADIUS} />
      <Chou colour={COLOURS.doré} shape={shape} />
      {children}
      <Cap colour={FONDANT} />
    </At>
  );
}

function Neatening({ time, palette }: FrameProps): VNode {
  const cleaned = phase(time, 0.04, 0.6);
  const onHem = add(FRONT_CHOU.at, scaled(add(along(HEM, cleaned), [0, 8]), FRONT_CHOU.scale));
  const runs = [0.22, 0.38, 0.52, 0.7, 0.84].filter((share) => share > cleaned);
  return (
    <Worktop palette={palette}>
      <Rack at={[540, 530]} halfWidth={480} halfDepth={380} />
      <Iced at={[230, 440]} scale={1.4} shape={1} />
      <Iced at={[840, 440]} scale={1.4} shape={2} />
      <Iced {...FRONT_CHOU} shape={0}>
        <Cord
          d={runs
            .map((share) => `M${xy(along(HEM, share))}m0-20v${36 + 8 * sin(share * 2000)}`)
            .join("")}
          width={17}
          colour={FONDANT}
        />
      </Iced>
      <Hand
        pose="point"
        at={towards(onHem, [1140, 640], phase(time, 0.6, 0.8))}
        turn={56}
        scale={1.15}
      />
      <Cue time={time} from={0} to={0.62} path={arc(250, 165, 60, [520, 570])} />
    </Worktop>
  );
}

export default {
  seconds: 6,
  posterTime: 0.52,
  Frame: endingWell(inShots({ 0: Warming, 0.25: Dipping, 0.68: Neatening })),
} satisfies Gesture;
