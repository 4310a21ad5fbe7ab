import type { VNode } from "preact";
import { Arrow } from "../../kit/arrow";
import { At } from "../../kit/at";
import { add, cos, type Point } from "../../kit/maths";
import { arc } from "../../kit/projection";
import { Beater, type BeaterName } from "../../utensils/beaters";
import { MIXER_SHAFT, MixerHead, MixerStand } from "../../utensils/stand-mixer";
import { Dipped } from "../dipped";
import type { Setting } from "../scene";
import { offItsStand, setOut } from "../stage";
import { isForm } from "../step-facts";

const FOOT: Point = [560, 655];
/** Where the beater meets the mixture. */
export const CHURN: Point = add(FOOT, [0, -212]);
const ORBIT = 26;

/** A thick paste would clog the whisk. */
export function beaterFor(setting: Setting): BeaterName {
  return isForm(setting, "masse") ? "paddle" : "whisk";
}

/** The stand mixer at work. `angle` is how far round the bowl its beater has got. */
export function Churning({
  beater,
  angle = 60,
  ...setting
}: Setting & { beater: BeaterName; angle?: number }): VNode {
  const { enamel } = setting.palette;
  const sway: Point = [ORBIT * cos(angle), 0];
  const colour = setting.subject?.layers[0]?.colour;
  const tool = (
    <At at={add(add(FOOT, MIXER_SHAFT), sway)}>
      <Beater name={beater} />
    </At>
  );
  return (
    <g>
      <MixerStand at={FOOT} enamel={enamel} />
      <At at={FOOT}>{setOut(offItsStand(setting)).art}</At>
      {colour ? (
        <Dipped at={add(CHURN, sway)} radius={92} colour={colour}>
          {tool}
        </Dipped>
      ) : (
        tool
      )}
      <MixerHead at={FOOT} enamel={enamel} isRaised={false} />
      <Arrow along={arc(195, 165, 40, add(CHURN, [0, -6]))} />
    </g>
  );
}
