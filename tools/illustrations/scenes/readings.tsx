import type { VNode } from "preact";
import type { Box } from "../figure";
import type { Point } from "../kit/maths";
import { pointOn, type Surface } from "../kit/surface";
import { Probe, RoomThermometer } from "../utensils/thermometer";
import { Timer } from "../utensils/timer";
import type { SceneProps } from "./scene";

/** A little to the left, which leaves the near right corner to the timer. */
export const WAITING_BOX: Box = { centre: [490, 410], width: 860, height: 540 };

const NEAR_RIGHT: Point = [950, 700];
const NEAR_LEFT: Point = [112, 704];

/** The step's time, if it gives one. */
export function StepTimer({
  step,
  palette,
  at = NEAR_RIGHT,
}: SceneProps & { at?: Point }): VNode | null {
  return step.seconds ? <Timer seconds={step.seconds} enamel={palette.enamel} at={at} /> : null;
}

/** The step's temperature, if it gives one, taken in the food. */
export function StepProbe({ step, top }: SceneProps & { top: Surface }): VNode | null {
  if (step.celsius === null) return null;
  return <Probe celsius={step.celsius} tip={pointOn(top, [0.36, 0.1])} length={205} />;
}

/** While a mixture waits, the temperature is its own. For anything else it is the room's. */
export function WaitingTemperature(props: SceneProps & { top: Surface }): VNode | null {
  if (props.subject?.form.kind === "mixture") return <StepProbe {...props} />;
  return <RoomTemperature {...props} />;
}

export function RoomTemperature({ step }: SceneProps): VNode | null {
  return step.celsius === null ? null : <RoomThermometer celsius={step.celsius} at={NEAR_LEFT} />;
}
