import { At, stamp } from "../../kit/at";
import { darken, LIGHT, SHADOW } from "../../kit/colour";
import { Cylinder } from "../../kit/cylinder";
import { Gloss, Glow, Shadow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { coatFill, linear, warmed } from "../../kit/paint";
import { taper } from "../../kit/paths";
import { MouldCavity } from "./mould";

export const EGG = { radius: 100, height: 270 };

const SILHOUETTE =
  "M0-276C54-276 100-190 100-118 100-50 58-8 0-8S-100-50-100-118C-100-190-54-276 0-276Z";
const WINDOW =
  "M-40-238Q-66-204-74-156L-48-150Q-44-196-24-232ZM-75-147Q-77-128-74-112L-49-106Q-51-124-49-141Z";

/** The rim of a half, seen from above, with its point to the right. */
export const EGG_RIM = circle(1, 48).map(([u, v]): Point => [u * 150, v * 138 * (1 - 0.2 * u)]);

/** Upright on the origin with its shadow, on a foot of chocolate unless `footless`. */
export const EasterEgg = stamp(({ colour, footless }: { colour: string; footless?: boolean }) => (
  <g>
    <Glow at={[44, 0]} rx={130} ry={42} colour={SHADOW} opacity={0.4} />
    <Shadow rx={58} ry={26} />
    {!footless && <Cylinder radius={56} height={13} colour={warmed(colour, 0.06)} />}
    <path d={SILHOUETTE} fill={coatFill(colour)} />
    <Glow at={[-44, -184]} rx={42} ry={84} turn={16} opacity={0.2} />
    <path
      d={WINDOW}
      fill={linear(
        [
          [0, LIGHT, 0.75],
          [1, LIGHT, 0.08],
        ],
        75,
      )}
    />
    <path
      d={taper(
        [
          [84, -170],
          [91, -112],
          [72, -54],
          [30, -22],
        ],
        9,
      )}
      fill={warmed(colour, 0.5)}
      fill-opacity={0.45}
    />
    <path
      d="M6-275C70-240 92-70 20-10"
      fill="none"
      stroke={darken(colour, 0.5)}
      stroke-opacity={0.5}
      stroke-width={1.5}
    />
  </g>
));

/** An empty half, lying on its back at the origin with its shadow. */
export const HalfEgg = stamp(({ colour }: { colour: string }) => (
  <g>
    <Shadow at={[0, 6]} rx={125} ry={40} />
    <path d="M-153-62C-150 0-90 34-20 34S146-6 153-62Z" fill={coatFill(colour)} />
    <Gloss
      along={[
        [-132, -18],
        [-104, 6],
        [-60, 19],
      ]}
      width={4}
      opacity={0.55}
    />
    <At at={[0, -62]}>
      <MouldCavity outline={EGG_RIM} colour={colour} />
    </At>
  </g>
));
