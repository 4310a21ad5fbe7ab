import type { VNode } from "preact";
import { At, type Placement, stamp } from "../../kit/at";
import { Shadow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { clip } from "../../kit/paint";
import { round } from "../../kit/surface";
import { COLOURS } from "../../vocabulary/colours";
import type { Pose } from "../posed";
import { Cap } from "./cap";
import { CHOU_RADIUS, CHOU_SHAPES, Chou, CraquelinChou } from "./chou";
import { type Cream, Opening } from "./opening";

/** The part of a baked chou on which sugar settles. */
export const CROWN = round(84, { at: [0, -62], dome: 52, halfDepth: 96 });

type Look = { variant: number; colour?: string; craquelin?: boolean };
type Props = Look & Placement & { icing?: string; pose?: Pose };

function Body({ variant, colour = COLOURS.doré, craquelin = false }: Look): VNode {
  const Baked = craquelin ? CraquelinChou : Chou;
  return <Baked colour={colour} shape={variant % CHOU_SHAPES} />;
}

/** A baked chou, iced or not, standing on the origin with its shadow: 200 wide. */
export function Puff({ variant, colour, craquelin, icing, pose, ...placement }: Props): VNode {
  return (
    <At {...placement}>
      <Shadow rx={CHOU_RADIUS * 0.9} opacity={0.5} />
      <Body variant={variant} colour={colour} craquelin={craquelin} />
      {icing && <Cap colour={icing} pose={pose} />}
    </At>
  );
}

const CUT_FACE: Point[] = [
  [92, -30],
  [86, 4],
  [54, 20],
  [4, 20],
  [-48, 14],
  [-84, 0],
  [-97, -34],
  [-84, -72],
  [-54, -98],
  [-12, -109],
  [34, -99],
  [72, -72],
];
const FAR_HALF = clip("M-120-160H120V-10L80 4-84-4-120-30Z");

/** Half of one, with its cut face to the viewer. */
export const HalfPuff = stamp(({ cream, ...look }: Look & { cream?: Cream }) => (
  <g>
    <Shadow at={[4, 0]} rx={CHOU_RADIUS * 0.92} ry={30} opacity={0.5} />
    <g clip-path={FAR_HALF}>
      <At at={[5, 0]}>
        <Body {...look} />
      </At>
    </g>
    <Opening edge={CUT_FACE} centre={[-3, -42]} cream={cream} />
  </g>
));
