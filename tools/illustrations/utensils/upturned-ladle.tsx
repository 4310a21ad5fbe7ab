import { stamp } from "../kit/at";
import { dim, lighten } from "../kit/colour";
import { metalFill, radial, STEEL } from "../kit/paint";

/** Back up, with its rim around the origin, 468 wide, and its handle to the left. */
export const UpturnedLadle = stamp(() => (
  <g>
    <path d="M-200-50-760-230-768-196-210-14Z" fill={metalFill(STEEL, 70)} />
    <path
      d="M-234 0A234 264 0 0 1 234 0A234 117 0 0 1-234 0"
      fill={radial(
        [
          [0, lighten(STEEL, 0.9)],
          [0.35, STEEL],
          [0.8, dim(STEEL, 0.45)],
          [1, dim(STEEL, 0.2)],
        ],
        [0.36, 0.3],
        0.72,
      )}
    />
  </g>
));
