import { stamp } from "../../kit/at";
import { add, times } from "../../kit/maths";
import { xy } from "../../kit/paths";
import { onEllipse } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { shapeOf } from "../../kit/variants";
import { strewn } from "../laying";
import type { Topping } from "../topping";

const PINCH_RADIUS = 30;

type Grains = {
  colour: string;
  /** The side of each grain that is away from the light. */
  shade: string;
  length: number;
  width: number;
  /** How far a grain may curl. */
  bend?: number;
  /** How many there are in one pinch. */
  count: number;
};

const Pinch = stamp(
  ({ colour, shade, length, width, bend = 0, count, shape }: Grains & { shape: number }) => {
    const random = seeded(shape);
    const grains = times(count, () => {
      const at = onEllipse(PINCH_RADIUS * Math.sqrt(random.between(0, 1)), random.between(0, 360));
      const [half, angle] = [(length / 2) * random.between(0.7, 1.1), random.between(0, 180)];
      const middle = add(at, [random.around(bend), random.around(bend)]);
      return `M${xy(onEllipse(half, angle, at))}Q${xy(middle)} ${xy(onEllipse(-half, angle, at))}`;
    }).join("");
    return (
      <g fill="none" stroke-width={width}>
        <path
          d={grains}
          transform={`translate(${xy([width * 0.2, width * 0.36])})`}
          stroke={shade}
        />
        <path d={grains} stroke={colour} />
      </g>
    );
  },
);

/** A topping too fine to be laid piece by piece: its piece is a pinch, and pinches are `spacing` apart. */
export function sprinkled({ spacing, ...grains }: Grains & { spacing: number }): Topping {
  return strewn({
    colour: grains.colour,
    height: 0,
    radius: PINCH_RADIUS,
    spacing,
    least: 2,
    stain: null,
    Piece: ({ variant }) => <Pinch {...grains} shape={shapeOf(variant)} />,
  });
}
