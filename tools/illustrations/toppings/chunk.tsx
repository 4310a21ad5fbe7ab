import { stamp } from "../kit/at";
import { brightness, darken } from "../kit/colour";
import { Glow } from "../kit/light";
import { cos, lerp, type Point, times, towards } from "../kit/maths";
import { linear, lit, topFill } from "../kit/paint";
import { polygon, taper } from "../kit/paths";
import { onEllipse } from "../kit/projection";
import { seeded } from "../kit/random";
import { evenly } from "./shading";

const RADIUS = 20;
const HEIGHT = 23;
const ROUNDING = 3;

type Props = {
  colour: string;
  /** Any whole number: each is turned and cut its own way. */
  shape: number;
  /** Broken or chopped, where the others are diced. */
  rough?: boolean;
  /** The colour of the peel left on one side. */
  skin?: string;
  wet?: boolean;
};

function cornersOf({ shape, rough }: Props): { angle: number; top: Point; foot: Point }[] {
  const random = seeded(shape);
  const count = rough ? 6 : 4;
  const error = rough ? 1 : 0.15;
  return times(count, (index) => {
    const angle = 14 + shape * 37 + (index * 360) / count + random.around(18 * error);
    const radius = RADIUS + random.around(5 * error);
    const height = HEIGHT - random.between(0, 12 * error);
    return {
      angle,
      top: onEllipse(radius * (1 - 0.3 * error), angle, [0, -height]),
      foot: onEllipse(radius, angle),
    };
  });
}

/** A die or a nib of anything, standing on the origin: 40 wide and 34 high. */
export const Chunk = stamp((props: Props) => {
  const { colour, skin, wet } = props;
  const corners = cornersOf(props);
  const sides = corners
    .map((from, index) => ({ from, to: corners[(index + 1) % corners.length] ?? from }))
    .filter(({ from, to }) => from.foot[0] > to.foot[0]);
  const top = topFill(lit(colour, 0.22));
  return (
    <g stroke-width={props.rough ? 2 * ROUNDING : ROUNDING}>
      <path d={polygon(corners.map(({ foot }) => foot))} fill={darken(colour, 0.14)} />
      {sides.map(({ from, to }, index) => {
        const away = (1 + cos(from.angle + 180 / corners.length - 20)) / 2;
        const flesh = index === 0 && skin ? skin : colour;
        const tone = darken(flesh, away * lerp(0.32, 0.11, brightness(flesh)));
        const fill = linear(evenly(tone, darken(tone, 0.05)), 80);
        return (
          <path d={polygon([from.top, to.top, to.foot, from.foot])} fill={fill} stroke={fill} />
        );
      })}
      <path d={polygon(corners.map((corner) => corner.top))} fill={top} stroke={top} />
      <path
        d={sides
          .map(({ from, to }) => taper([from.top, towards(from.top, to.top, 0.4), to.top], 1.7))
          .join("")}
        transform="translate(0 1)"
        fill={wet ? "#ffffff" : lit(colour, 0.6)}
        fill-opacity={props.rough ? 0.3 : 0.7}
      />
      {wet && <Glow at={[-4, 1 - HEIGHT]} rx={9} opacity={0.55} />}
    </g>
  );
});
