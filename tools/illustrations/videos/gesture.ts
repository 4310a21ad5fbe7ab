import type { VNode } from "preact";
import type { Palette } from "../kit/palette";

/** `time` runs from 0 to 1. The video then fades back to its first frame. */
export type FrameProps = { time: number; palette: Palette };

export type Gesture = {
  /** The length of the loop, from 3 to 6. */
  seconds: number;
  /** The moment that its poster shows. Halfway if absent. */
  posterTime?: number;
  /** Most of the picture moves most of the time, so its video is compressed harder. */
  isBusy?: boolean;
  /** The whole picture, background included. */
  Frame(props: FrameProps): VNode;
};
