import { Tick } from "../bowls/signs";
import { steady } from "../doughs/keyframes";
import { type Gesture, phase } from "../gesture";

const FINISHED_AT = 0.95;

/** Holds the last picture for a moment, and ticks it. */
export function endingWell(Frame: Gesture["Frame"]): Gesture["Frame"] {
  return ({ time, palette }) => (
    <g>
      <Frame time={steady(time, 0, FINISHED_AT)} palette={palette} />
      <Tick at={[140, 180]} shown={phase(time, 0.89, 0.93)} />
    </g>
  );
}
