import { stamp } from "../kit/at";
import { SHADOW } from "../kit/colour";
import { Cylinder } from "../kit/cylinder";
import { Gloss } from "../kit/light";
import { ballFill, glazeFill, metalFill } from "../kit/paint";
import { dot } from "../kit/paths";
import { PORCELAIN } from "../kit/plate";

const ROBE = "#4f74ac";
const GOLD = "#ddb04a";

/** A little porcelain king standing on the origin, 120 high. */
export const PorcelainKing = stamp(() => (
  <g>
    <Cylinder radius={34} height={9} colour={PORCELAIN} />
    <path d="M-27-12C-27-40-22-66 0-70 22-66 27-40 27-12Q0 4-27-12Z" fill={glazeFill(ROBE)} />
    <path d="M-5-60H5L8-5H-8ZM-21-56Q0-80 21-56 0-44-21-56Z" fill={glazeFill(PORCELAIN)} />
    <circle cy={-80} r={17} fill={ballFill("#f4d4b8")} />
    <path d="M-16-88-20-114-9-103 0-119 9-103 20-114 16-88Q0-83-16-88Z" fill={metalFill(GOLD)} />
    <path
      d={dot([-6, -79], 1.6) + dot([6, -79], 1.6) + dot([0, -38], 1.5) + dot([0, -22], 1.5)}
      fill={SHADOW}
    />
    <path d="M-4-72q4 3 8 0" fill="none" stroke="#b5423a" stroke-width={1.4} />
    <Gloss
      along={[
        [-16, -48],
        [-19, -34],
        [-20, -18],
      ]}
      width={2.6}
    />
  </g>
));
