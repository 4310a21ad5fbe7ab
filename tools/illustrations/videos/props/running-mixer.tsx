import type { ComponentChildren, VNode } from "preact";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Volume } from "../../kit/light";
import { add, type Point, scaled, sin } from "../../kit/maths";
import { Beater } from "../../utensils/beaters";
import { MIXER_BOWL, MIXER_SHAFT, MixerHead, MixerStand } from "../../utensils/stand-mixer";
import type { FrameProps } from "../gesture";
import { Whirl } from "../shared/hands/beating";
import { Peak } from "../shared/mixtures/peaks";
import { Pool, type Stirred } from "../shared/mixtures/pool";
import { circuit } from "../shared/motion/lines";
import { phase } from "../shared/motion/timing";
import { Holding, Plunged } from "../shared/sets/station";
import { Orbit } from "../shared/signs/arrows";

const MACHINE: Point = [60, 20];
const FOOT = scaled(MIXER_BOWL.rim.at, -1);
const HINGE = "-400 -450";

type MixerProps = Pick<FrameProps, "palette"> & {
  stirred: Required<Stirred>;
  /** The head is down at 0, and tilted back at 1. */
  tilt?: number;
  isStopped?: boolean;
  children: ComponentChildren;
};

export function RunningMixer({
  palette,
  stirred,
  tilt = 0,
  isStopped = false,
  children,
}: MixerProps): VNode {
  const { colour, swirl, surface } = stirred;
  const sway: Point = [40 * sin(swirl * 2), 0];
  const churn = add(sway, [0, Math.min(surface.at[1], 36)]);
  const head = (art: VNode): VNode => (
    <At at={FOOT}>
      <g transform={`rotate(${-29 * tilt} ${HINGE})`}>{art}</g>
    </At>
  );
  const whisk = head(
    <At at={add(MIXER_SHAFT, sway)}>
      <Beater name="whisk" />
      {tilt > 0 && (
        <Volume depth={8} shade={darken(colour, 0.35)}>
          <At at={[0, 196]} turn={180}>
            <ellipse cy={-8} rx={68} ry={30} fill={colour} />
            <Peak colour={colour} height={125} width={150} curl={-50} />
          </At>
        </Volume>
      )}
    </At>,
  );
  return (
    <At at={MACHINE}>
      <MixerStand at={FOOT} enamel={palette.enamel} />
      <Holding
        vessel={MIXER_BOWL}
        palette={palette}
        contents={
          <g>
            <Pool {...stirred} body={0.9} />
            {children}
          </g>
        }
      />
      {tilt > 0.2 ? (
        whisk
      ) : (
        <Plunged at={churn} radius={88} colour={colour}>
          {whisk}
        </Plunged>
      )}
      {tilt === 0 && !isStopped && <Whirl at={churn} swirl={swirl} radius={112} />}
      {head(<MixerHead enamel={palette.enamel} isRaised={false} />)}
      <Orbit
        path={circuit(215, [0, 18])}
        angle={swirl * 2}
        opacity={isStopped ? 0 : 1 - phase(tilt, 0, 0.2)}
      />
    </At>
  );
}
