import { stamp } from "../../../kit/at";
import { LIGHT } from "../../../kit/colour";
import { Glow, Shadow } from "../../../kit/light";
import { coatFill, linear, warmed } from "../../../kit/paint";
import { taper } from "../../../kit/paths";

const DOME = "M-82 0C-82-62-46-98 0-98S82-62 82 0A82 38 0 0 1-82 0Z";
const WINDOW = "M-30-80Q-52-66-60-42L-40-35Q-34-58-17-73ZM-62-35Q-65-25-65-15L-44-7Q-44-18-42-28Z";

/** A half sphere with the polish of its mould, standing on the origin with its shadow. */
export const MouldedDome = stamp(({ colour }: { colour: string }) => (
  <g>
    <Shadow rx={80} ry={38} opacity={0.5} />
    <path d={DOME} fill={coatFill(colour)} />
    <Glow at={[-34, -48]} rx={38} ry={50} turn={24} opacity={0.2} />
    <path
      d={WINDOW}
      fill={linear(
        [
          [0, LIGHT, 0.85],
          [1, LIGHT, 0.12],
        ],
        80,
      )}
    />
    <path
      d={taper(
        [
          [62, -50],
          [73, -8],
          [50, 19],
          [0, 29],
        ],
        8,
      )}
      fill={warmed(colour, 0.5)}
      fill-opacity={0.4}
    />
  </g>
));
