import { type HandPose, POSES } from "../../../kit/hand-poses";

/** From the side, leaning on the heel of the palm with the fingers raised. */
export const HEEL: HandPose = {
  wrist: [50, -66],
  arm: -38,
  far: [
    { joints: "-66 -78 34, -126 -112 30, -156 -124 27, -180 -130 24" },
    { joints: "-80 -76 38, -150 -104 34, -188 -112 30, -218 -114 27", nail: true },
    { joints: "-84 -70 40, -158 -88 36, -200 -93 32, -232 -92 28", nail: true },
  ],
  palm: "M-112-92C-70-104-16-78 24-98L78-36C56-18 42 4 4 2-36 0-80-24-116-48Z",
  palmInFront: true,
  near: [
    { joints: "-80 -58 44, -152 -68 37, -190 -70 33, -220 -67 29", nail: true },
    { joints: "6 -32 62, -48 -20 46, -78 -17 39, -104 -18 35, -128 -23 30", nail: true },
  ],
  creases: "M14-84Q26-72 28-56M-84-82Q-50-78-20-70",
};

/** Arched over a ball that stands on the origin, with the fingertips on the table. */
export const CAGE: HandPose = {
  wrist: [140, -146],
  arm: -20,
  far: [
    { joints: "20 -168 38, -48 -168 33, -88 -124 29, -92 -70 25" },
    { joints: "10 -168 42, -76 -160 36, -124 -104 31, -130 -44 27" },
    { joints: "0 -164 44, -84 -144 39, -124 -78 34, -122 -12 29" },
  ],
  palm: "M-40-176C-10-204 56-186 122-184L158-108C130-96 108-84 76-98 50-122 10-130-36-126Z",
  palmInFront: true,
  near: [
    { joints: "8 -158 52, -66 -124 41, -98 -56 35, -92 10 29", nail: true },
    { joints: "90 -132 70, 100 -66 52, 96 -28 42, 82 2 38, 60 24 31", nail: true },
  ],
  creases: "M30-170Q64-166 96-160",
};

/** The thumb reaches down to (44, 66), well below the fingers. */
export const THUMB_DOWN: HandPose = {
  ...POSES.hold,
  near: POSES.hold.near.with(1, {
    joints: "150 -98 74, 112 -28 54, 90 6 42, 68 38 38, 44 66 31",
    nail: true,
  }),
};

/** A pinch whose thumb has slid up the fingertips. */
export const RUBBED: HandPose = {
  ...POSES.pinch,
  far: [
    { joints: "90 -174 38, 20 -176 33, -20 -154 29, -42 -122 25" },
    { joints: "84 -166 42, 0 -156 37, -36 -108 32, -42 -64 28" },
    { joints: "76 -158 44, -2 -130 39, -30 -72 34, -30 -18 29" },
  ],
  near: [
    { joints: "88 -152 52, 22 -106 41, 0 -48 35, 0 4 29", nail: true },
    { joints: "160 -118 70, 116 -58 52, 88 -42 42, 58 -42 38, 30 -52 31", nail: true },
  ],
};

/** The forefinger and the middle finger, pressing side by side. */
export const TWO_FINGERS: HandPose = {
  ...POSES.point,
  far: [
    ...POSES.point.far.slice(0, 2),
    { joints: "120 -160 46, 30 -124 39, -8 -80 34, -30 -36 29", nail: true },
  ],
};
