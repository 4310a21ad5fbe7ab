import type { Point } from "./maths";

/** Joints from the root to the tip, each as "x y width". */
export type Finger = { joints: string; nail?: boolean };

/** A right hand whose arm leaves to the right. Its origin is where it holds or touches. */
export type HandPose = {
  wrist: Point;
  /** The direction from the wrist to the elbow. */
  arm: number;
  /** Fingers beyond the palm, from the farthest. */
  far: Finger[];
  palm: string;
  /** Whether the palm hides what the hand holds, or lies behind it. */
  palmInFront: boolean;
  /** Fingers in front of what the hand holds, from the farthest. */
  near: Finger[];
  creases: string;
};

export const POSES = {
  /** Around a handle that lies along the x axis, with its tool to the left. */
  grip: {
    wrist: [150, -22],
    arm: -4,
    far: [{ joints: "-10 -30 50, -66 -8 42, -80 36 37" }],
    palm: "M-52-34C-34-66 6-76 52-72 92-69 118-62 152-63L158 19C136 24 118 48 80 54L-50 40Z",
    palmInFront: false,
    near: [
      { joints: "34 54 31, 44 42 32, 54 16 28", nail: true },
      { joints: "-4 58 35, 7 42 36, 20 6 31", nail: true },
      { joints: "-42 56 37, -31 40 38, -16 3 32", nail: true },
      { joints: "-79 42 37, -68 34 37, -53 8 32", nail: true },
      { joints: "128 -18 78, 62 -34 70, -8 -43 46, -48 -35 41, -82 -22 34", nail: true },
    ],
    creases: "M128 30Q112 18 96 18",
  },
  /** Around something upright and thick, seen from the back: a piping bag, a blender, a jug. */
  fist: {
    wrist: [178, 6],
    arm: -3,
    far: [{ joints: "130 -10 60, 70 -58 50, 10 -78 40, -34 -72 33" }],
    palm: "M22-68C70-74 130-40 176-35L180 47C136 52 84 78 34 72 14 30 10-24 22-68Z",
    palmInFront: true,
    near: [
      { joints: "62 52 36, 4 60 32, -34 56 27" },
      { joints: "54 22 40, -14 28 37, -56 26 31" },
      { joints: "50 -12 42, -22 -8 39, -64 -6 32" },
      { joints: "56 -46 44, -14 -46 39, -58 -38 32" },
    ],
    creases: "M58-30Q96-22 122-14M56 6Q94 6 122 6M62 38Q96 34 122 26",
  },
  /** Thumb and forefinger closing on something small, from above. */
  pinch: {
    wrist: [218, -166],
    arm: -24,
    far: [
      { joints: "90 -174 38, 22 -184 33, -20 -172 29, -52 -148 25" },
      { joints: "84 -166 42, -2 -168 37, -46 -128 32, -64 -88 28" },
      { joints: "76 -158 44, -6 -142 39, -40 -90 34, -44 -42 29" },
    ],
    palm: "M44-164C62-196 104-198 140-198 164-198 182-197 202-204L236-128C208-114 192-84 150-66L104-82C92-104 70-112 44-112Z",
    palmInFront: true,
    near: [
      { joints: "88 -152 52, 16 -118 41, -10 -64 35, -12 -16 29", nail: true },
      { joints: "160 -118 70, 100 -62 52, 70 -41 42, 44 -24 38, 20 -10 31", nail: true },
    ],
    creases: "M104-168Q140-172 168-170",
  },
  /** Thumb and fingers apart, around something the size of a chou, from above. */
  hold: {
    wrist: [214, -150],
    arm: -26,
    far: [
      { joints: "86 -160 38, 16 -172 32, -26 -158 28, -54 -130 25" },
      { joints: "80 -152 42, -6 -156 36, -54 -120 31, -76 -82 28" },
      { joints: "72 -144 44, -12 -134 39, -54 -88 34, -70 -42 29" },
    ],
    palm: "M40-150C58-182 100-184 136-184 160-184 178-181 196-187L232-113C206-98 192-62 152-40L108-58C94-88 66-98 40-98Z",
    palmInFront: true,
    near: [
      { joints: "84 -138 52, 10 -112 41, -28 -64 35, -42 -18 29", nail: true },
      { joints: "160 -100 70, 120 -38 52, 98 -10 42, 74 12 38, 46 26 31", nail: true },
    ],
    creases: "M100-154Q136-158 164-156",
  },
  /** Palm down, pressing or rolling. */
  flat: {
    wrist: [104, -8],
    arm: -8,
    far: [],
    palm: "M-48-58C0-66 56-50 98-49L110 33C80 42 40 56-52 52-66 20-62-26-48-58Z",
    palmInFront: true,
    near: [
      { joints: "-16 -42 36, -78 -52 31, -108 -54 28, -134 -52 25", nail: true },
      { joints: "-26 -18 38, -102 -24 35, -140 -22 31, -172 -17 28", nail: true },
      { joints: "-30 8 40, -110 7 37, -152 10 33, -186 16 29", nail: true },
      { joints: "-24 32 42, -100 38 37, -138 43 33, -168 50 29", nail: true },
      { joints: "56 26 56, 4 66 46, -18 80 39, -42 90 36, -68 94 30", nail: true },
    ],
    creases: "M-24-26Q16-24 48-20M-28 0Q14-2 48-6M-24 24Q10 20 36 12",
  },
  /** Palm up, carrying something. */
  cupped: {
    wrist: [128, 4],
    arm: -14,
    far: [{ joints: "96 -6 62, 46 -44 52, 4 -68 40, -22 -76 35, -46 -78 30" }],
    palm: "M-62-34C-10-44 60-34 118-36L138 44C100 56 60 82 4 80-50 78-82 30-62-34Z",
    palmInFront: false,
    near: [
      { joints: "-34 -16 40, -98 -22 35, -132 -38 31, -154 -60 27" },
      { joints: "-36 12 42, -108 8 37, -148 -10 33, -174 -36 28" },
      { joints: "-28 38 42, -100 37 36, -140 22 32, -168 -2 28" },
      { joints: "0 60 40, -70 64 33, -106 56 29, -134 42 25" },
    ],
    creases: "M84 12Q30 14 4-28M-6 52Q-28 24-26-6",
  },
  /** One finger pointing or pressing. */
  point: {
    wrist: [236, -176],
    arm: -28,
    far: [
      { joints: "186 -120 36, 166 -72 35, 160 -54 32" },
      { joints: "164 -120 40, 138 -66 39, 130 -44 35" },
      { joints: "134 -130 44, 100 -70 41, 92 -46 37" },
    ],
    palm: "M80-146C104-184 150-190 216-212L256-140C230-124 216-88 180-72L110-86Z",
    palmInFront: true,
    near: [
      { joints: "122 -146 54, 54 -96 41, 24 -52 35, 4 -14 29", nail: true },
      { joints: "192 -122 68, 146 -94 48, 122 -83 41, 100 -74 37, 78 -63 31", nail: true },
    ],
    creases: "M130-164Q162-176 190-182",
  },
} satisfies Record<string, HandPose>;

export type PoseName = keyof typeof POSES;
