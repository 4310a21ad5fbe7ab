import type { VNode } from "preact";
import type { Box } from "../../../figure";
import { UpturnedKouglofMould } from "../../../forms/viennoiseries/kouglof-mould";
import { At } from "../../../kit/at";
import { add } from "../../../kit/maths";
import type { SceneProps } from "../../scene";
import { stage } from "../../stage";
import { BothHands, Motion } from "../hands";

const UNDER_THE_MOULD: Box = { centre: [540, 540], width: 900, height: 470 };

/** The earthenware mould, still hot, rising off its kouglof. */
export function LiftedMould(props: SceneProps): VNode {
  const { art, top } = stage(props, UNDER_THE_MOULD);
  const reach = 250 * top.scale;
  return (
    <g>
      {art}
      <At at={add(top.at, [0, -70])}>
        <At scale={top.scale}>
          <UpturnedKouglofMould />
        </At>
        <BothHands pose="hold" left={[-reach, -30]} right={[reach, -30]} turn={8} isGloved />
      </At>
      <Motion from={[900, 600]} by={[0, -120]} />
    </g>
  );
}
