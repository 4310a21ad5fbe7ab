import { type Finger, type HandPose, POSES } from "../../../kit/hand-poses";
import { lerp, towards } from "../../../kit/maths";

const NUMBER = / ?-?[\d.]+/g;

function blendNumbers(from: string, to: string, share: number): string {
  const targets = Array.from(to.matchAll(NUMBER), Number);
  return from.replace(NUMBER, (start) => {
    const value = Number(start);
    return ` ${lerp(value, targets.shift() ?? value, share).toFixed(1)}`;
  });
}

/** Between two poses that have the same joints. */
export function blendPoses(from: HandPose, to: HandPose, share: number): HandPose {
  const fingers = (side: "far" | "near"): Finger[] =>
    from[side].map(({ joints, nail }, index) => ({
      joints: blendNumbers(joints, to[side][index]?.joints ?? joints, share),
      nail,
    }));
  return {
    ...from,
    wrist: towards(from.wrist, to.wrist, share),
    arm: lerp(from.arm, to.arm, share),
    far: fingers("far"),
    palm: blendNumbers(from.palm, to.palm, share),
    near: fingers("near"),
    creases: blendNumbers(from.creases, to.creases, share),
  };
}

/** Fingers that pinch at 0, and have let go at 1. */
export function lettingGo(share: number): HandPose {
  return blendPoses(POSES.pinch, POSES.hold, share);
}
