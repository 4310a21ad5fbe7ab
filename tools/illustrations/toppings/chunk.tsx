import type { VNode } from "preact";
import { stamp } from "../kit/at";
import { brightness, darken } from "../kit/colour";
import { Glow } from "../kit/light";
import { cos, lerp, type Point, times, towards } from "../kit/maths";
import { circle } from "../kit/outlines";
import { ballFill, linear, lit, topFill } from "../kit/paint";
import { polygon, taper, wobble } from "../kit/paths";
import { onEllipse } from "../kit/projection";
import { seeded } from "../kit/random";
import { evenly, specks } from "../kit/shading";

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

const CORNERS = 4;

function cornersOf(shape: number): { angle: number; top: Point; foot: Point }[] {
  const random = seeded(shape);
  return times(CORNERS, (index) => {
    const angle = 14 + shape * 37 + (index * 360) / CORNERS + random.around(4);
    const radius = RADIUS + random.around(1.2);
    const height = HEIGHT - random.between(0, 2);
    return {
      angle,
      top: onEllipse(radius * 0.96, angle, [0, -height]),
      foot: onEllipse(radius, angle),
    };
  });
}

function Broken({ colour, shape, skin }: Props): VNode {
  const edge = wobble(circle(RADIUS - 1, 10), 4, shape).map(([x, y]): Point => [x, y * 0.78 - 7]);
  const ridge = wobble(
    [
      [-11, -4],
      [-2, -7],
      [6, -6],
      [12, -13],
    ],
    3,
    shape,
  );
  const shade = darken(colour, lerp(0.3, 0.16, brightness(colour)));
  const body = ballFill(colour);
  return (
    <g>
      <path d={polygon(edge)} fill={body} stroke={body} stroke-width={ROUNDING} />
      <path
        d={polygon([...edge.slice(5), ...ridge.toReversed()])}
        fill={lit(colour, 0.35)}
        fill-opacity={0.7}
      />
      <path
        d={polygon([...edge.slice(0, 3), ...ridge.slice(2)])}
        fill={skin ?? shade}
        fill-opacity={0.8}
      />
      <path
        d={specks({ at: [0, -7], rx: 14, ry: 10 }, 10, 1.2, shape)}
        fill={shade}
        fill-opacity={0.4}
      />
    </g>
  );
}

function Die({ colour, shape, skin, wet }: Props): VNode {
  const corners = cornersOf(shape);
  const sides = corners
    .map((from, index) => ({ from, to: corners[(index + 1) % CORNERS] ?? from }))
    .filter(({ from, to }) => from.foot[0] > to.foot[0]);
  const top = topFill(lit(colour, 0.22));
  return (
    <g stroke-width={ROUNDING}>
      <path d={polygon(corners.map(({ foot }) => foot))} fill={darken(colour, 0.14)} />
      {sides.map(({ from, to }, index) => {
        const away = (1 + cos(from.angle + 180 / CORNERS - 20)) / 2;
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
        fill-opacity={0.7}
      />
      {wet && <Glow at={[-4, 1 - HEIGHT]} rx={9} opacity={0.55} />}
    </g>
  );
}

/** A die or a nib of anything, standing on the origin: 40 wide and 34 high. */
export const Chunk = stamp((props: Props) =>
  props.rough ? <Broken {...props} /> : <Die {...props} />,
);
