import { stamp } from "../../kit/at";
import { LIGHT } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { linear } from "../../kit/paint";
import { COLOURS } from "../../vocabulary/colours";
import { strewn } from "../laying";
import type { Topping } from "../topping";

const RADIUS = 30;

/** The hollow that a fingertip leaves, in shade and light alone so that it suits any colour. */
const Dimple = stamp(() => (
  <g>
    <Glow at={[5, 10]} rx={RADIUS * 1.3} ry={RADIUS * 0.6} colour={LIGHT} opacity={0.55} />
    <ellipse
      rx={RADIUS}
      ry={RADIUS * 0.58}
      fill={linear(
        [
          [0, COLOURS.acajou, 0.5],
          [1, COLOURS.caramel, 0.1],
        ],
        75,
      )}
    />
  </g>
));

const { colour, height, Over } = strewn({
  colour: COLOURS["pâte crue"],
  height: 0,
  radius: RADIUS,
  spacing: 92,
  stain: null,
  Piece: ({ variant }) => <Dimple scale={0.85 + (variant % 3) * 0.12} />,
});

export default { colour, height, Over } satisfies Topping;
