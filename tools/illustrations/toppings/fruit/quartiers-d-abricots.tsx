import { stamp } from "../../kit/at";
import { browning } from "../../kit/colour";
import { Gloss } from "../../kit/light";
import { linear } from "../../kit/paint";
import { leanOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";
import { arranged } from "../laying";
import { changedByBaking } from "../topping";

const QUARTER = "M2-98C34-78 50-36 36-6 26 12-24 12-35-6-48-36-30-78 2-98Z";

/** Standing tip up, where the oven scorches it. */
export const ApricotQuarter = stamp(({ roasted }: { roasted: boolean }) => (
  <g>
    <path
      d={QUARTER}
      fill={linear(
        [
          [0, roasted ? browning(0.95) : "#e8862a"],
          [0.3, "#d8601c"],
          [1, "#dc7418"],
        ],
        90,
      )}
    />
    <path
      d={QUARTER}
      transform="translate(-5 -5)scale(0.8 0.92)"
      fill={linear(
        [
          [0, roasted ? browning(0.85) : "#ffc860"],
          [0.24, "#f29a28"],
          [0.55, "#ffbe48"],
          [1, "#f7a22e"],
        ],
        90,
      )}
    />
    <path
      d="M0-68C16-56 20-32 8-14-8-22-12-50 0-68Z"
      fill={linear([
        [0, "#dc7418"],
        [1, "#f7a22e"],
      ])}
    />
    <Gloss
      along={[
        [-28, -20],
        [-28, -44],
        [-16, -68],
      ]}
      width={3.6}
    />
  </g>
));

export default changedByBaking((baked) =>
  arranged({
    colour: COLOURS.abricot,
    height: 100,
    radius: 44,
    spacing: 84,
    Piece: ({ variant }) => <ApricotQuarter roasted={baked} turn={leanOf(variant) / 2} />,
  }),
);
