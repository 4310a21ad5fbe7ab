import { At } from "../../../kit/at";
import { lerp, type Point, scaled } from "../../../kit/maths";
import type { Gesture } from "../../gesture";
import { phase, steady } from "../motion/timing";
import { Tick } from "./badges";

const TICK_AT: Point = [140, 180];
const CLOSEST = 1.5;
const FINISHED_AT = 0.95;

/** From `start`, the camera closes in on the sign of success, around a point of the picture. */
export function closingIn(Frame: Gesture["Frame"], start: number, pivot: Point): Gesture["Frame"] {
  return ({ time, palette }) => {
    const zoom = lerp(1, CLOSEST, phase(time, start, start + 0.1));
    return (
      <g>
        <At at={scaled(pivot, 1 - zoom)} scale={zoom}>
          <Frame time={time} palette={palette} />
        </At>
        <Tick at={TICK_AT} shown={phase(time, start + 0.1, start + 0.14)} />
      </g>
    );
  };
}

/** Holds the last picture for a moment, and ticks it. */
export function endingWell(Frame: Gesture["Frame"]): Gesture["Frame"] {
  return ({ time, palette }) => (
    <g>
      <Frame time={steady(time, 0, FINISHED_AT)} palette={palette} />
      <Tick at={TICK_AT} shown={phase(time, 0.89, 0.93)} />
    </g>
  );
}
