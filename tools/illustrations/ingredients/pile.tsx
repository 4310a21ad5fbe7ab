import type { VNode } from "preact";
import { At } from "../kit/at";
import { brightness, darken, SHADOW } from "../kit/colour";
import { Disc } from "../kit/cylinder";
import { Glow, Shadow } from "../kit/light";
import { add, backToFront, lerp, type Point, times } from "../kit/maths";
import { onEllipse, TILT } from "../kit/projection";
import { seeded } from "../kit/random";
import { shapeOf } from "../kit/variants";
import type { PieceProps } from "../toppings/topping";
import { DISHES } from "./containers/dishes";
import { type Ingredient, ingredient } from "./ingredient";

const GOLDEN_ANGLE = 137.5;
/** A dish that holds more than this, as of rice, is poured like a powder. */
const MOST_PIECES_TOLD_APART = 100;
const STRAYS: Point[] = [
  [90, 28],
  [52, 48],
];

type Props = {
  Piece(props: PieceProps): VNode;
  count: number;
  radius: number;
  /** Of its middle. At 0 the pieces lie side by side. */
  height?: number;
  /** The scale of each piece. */
  size?: number;
  /** How far a piece may lean, in degrees. */
  lean?: number;
  /** The colour of the shadows between pieces. */
  shade?: string;
};

/** Pieces heaped around the origin, each shading those behind it. */
export function Pile({
  Piece,
  count,
  radius,
  height = 0,
  size = 1,
  lean = 30,
  shade = SHADOW,
}: Props): VNode {
  const random = seeded(count);
  const spots = times(count, (variant) => {
    const share = (variant + 0.5) / count;
    const at = onEllipse(radius * Math.sqrt(share), variant * GOLDEN_ANGLE);
    return { at, variant, rise: height * (1 - share), turn: random.around(lean) };
  });
  const reach = (2.2 * radius) / Math.sqrt(count);
  return (
    <g>
      {backToFront(spots).map(({ at, variant, rise, turn }) => (
        <At at={add(at, [0, -rise])}>
          <Glow
            at={[2, height > 0 ? -reach * 0.3 : 0]}
            rx={reach}
            ry={reach * (height > 0 ? 0.8 : TILT)}
            colour={shade}
            opacity={0.4}
          />
          <At turn={turn} scale={size}>
            <Piece variant={shapeOf(variant)} />
          </At>
        </At>
      ))}
    </g>
  );
}

type Dishful = Pick<Props, "Piece" | "count" | "size" | "lean"> & {
  colour: string;
  dish: keyof typeof DISHES;
};

/** Small things heaped in a dish, with two that fell beside it. */
export function dishOf({ colour, dish, ...pieces }: Dishful): Ingredient {
  const { Dish, radius } = DISHES[dish];
  const { Piece, count, size = 1 } = pieces;
  const pieceRadius = (1.3 * radius) / Math.sqrt(count);
  const spread = radius + Math.max(0, 16 - pieceRadius * 0.7);
  return ingredient({
    colour,
    stature: dish === "saucer" ? "low" : undefined,
    ...(count > MOST_PIECES_TOLD_APART ? { falls: "powder" } : { falls: "pieces", Piece }),
    Portion: ({ palette }) => (
      <g>
        <Dish palette={palette}>
          <At at={[0, 10 + pieceRadius * 0.6]}>
            <Disc at={[0, -pieceRadius]} radius={spread * 0.9} fill={darken(colour, 0.35)} />
            <Pile
              {...pieces}
              radius={spread}
              height={32}
              shade={darken(colour, lerp(0.9, 0.3, brightness(colour)))}
            />
          </At>
        </Dish>
        {STRAYS.map((at, variant) => (
          <At at={at}>
            <Shadow rx={pieceRadius * 0.85} />
            <At scale={size} turn={variant * 30 - 15}>
              <Piece variant={variant} />
            </At>
          </At>
        ))}
      </g>
    ),
  });
}
