import type { VNode } from "preact";
import { At, stamp } from "../kit/at";
import { dim, mix, SHADOW } from "../kit/colour";
import { Hand } from "../kit/hand";
import { Gloss } from "../kit/light";
import type { Point } from "../kit/maths";
import { metalFill, STEEL, wallFill } from "../kit/paint";

const PLASTIC = "#eef0f0";
/** From the opening of the nozzle up to the hand that squeezes. */
const GRIP_HEIGHT = 280;

const HAND_SCALE = 0.9;

const NOZZLES = {
  plain: { body: "M-12 0Q0 5 12 0L26-64H-26Z", cuts: "" },
  star: {
    body: "M-13 0-9-13-5 3 0-13 5 3 9-13 13 0 26-64H-26Z",
    cuts: "M-9-12-12-30M0-12V-31M9-12 12-30",
  },
  "saint-honoré": { body: "M-15-2-3-34 8 3 15-2 26-64H-26Z", cuts: "" },
  vermicelli: { body: "M-20-3Q0 8 20-3L26-64H-26Z", cuts: "M-13-5v1M-4-2v1M5-2v1M14-5v1" },
  filling: { body: "M-5 2 5-6 7-40 26-64H-26L-7-40Z", cuts: "" },
};

export type Nozzle = keyof typeof NOZZLES;

type BagProps = { colour: string; nozzle: Nozzle };

/** Upright and twisted shut, with the opening of its nozzle on the origin. */
export const PipingBag = stamp(({ colour, nozzle }: BagProps) => (
  <g>
    {nozzle !== "filling" && <path d="M-11 0Q0 9 11 0L14-40H-14Z" fill={colour} />}
    <path d={NOZZLES[nozzle].body} fill={metalFill()} />
    <path d={NOZZLES[nozzle].cuts} stroke={dim(STEEL, 0.5)} stroke-width={2.6} />
    <path
      d="M-9-388C-20-410-40-430-46-452-26-446-16-464 2-456S30-462 44-448C34-428 18-410 9-388Z"
      fill={wallFill(PLASTIC)}
      fill-opacity={0.92}
    />
    <path
      d="M-26-56Q0-47 26-56C44-130 80-220 82-290 84-346 38-372 10-392H-10C-38-372-84-346-82-290-80-220-44-130-26-56Z"
      fill={wallFill(mix(colour, PLASTIC, 0.14))}
      stroke={dim(PLASTIC, 0.25)}
      stroke-opacity={0.5}
      stroke-width={2.5}
    />
    <path
      d="M-6-388Q-40-364-52-330M0-388Q-12-360-14-336M6-388Q30-364 38-334M-4-398-22-442M4-398 16-446M44-190Q30-130 14-84"
      fill="none"
      stroke={SHADOW}
      stroke-opacity={0.14}
      stroke-width={3}
    />
    <rect x={-14} y={-400} width={28} height={13} rx={6} fill={wallFill(PLASTIC)} />
    <Gloss
      along={[
        [-56, -260],
        [-46, -200],
        [-30, -136],
        [-15, -76],
      ]}
      width={5}
      opacity={0.6}
    />
  </g>
));

type Props = BagProps & { on: Point; lean: number; scale?: number };

/** A right hand squeezing the bag over a point. It leans to the right from upright at 0. */
export function Piping({ on, lean, scale = 0.92, colour, nozzle }: Props): VNode {
  const wrist = -lean * 0.6 - 8;
  return (
    <At at={on} turn={lean} scale={scale}>
      <Hand pose="fist" at={[-20, -GRIP_HEIGHT]} turn={wrist} scale={HAND_SCALE}>
        <At turn={-wrist} scale={1 / HAND_SCALE}>
          <PipingBag at={[20, GRIP_HEIGHT]} colour={colour} nozzle={nozzle} />
        </At>
      </Hand>
    </At>
  );
}
