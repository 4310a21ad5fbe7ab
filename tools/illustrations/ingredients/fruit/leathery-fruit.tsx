import { At, stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { times } from "../../kit/maths";
import { ballFill, lit } from "../../kit/paint";
import { taper, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { ovalArc } from "../../kit/shading";
import type { Ingredient } from "../ingredient";
import { dishOf } from "../pile";

type Props = { outline: string; colour: string; shape: number };

/** A fruit dried flat, resting on the origin. Its wrinkles run round a sunken middle. */
const LeatheryFruit = stamp(({ outline, colour, shape }: Props) => {
  const random = seeded(shape);
  const wrinkles = times(7, (index) => {
    const from = random.between(0, 360);
    const ring = { rx: 10 + index * 3.4, ry: 5 + index * 2.3 };
    return taper(wobble(ovalArc(ring, from, from + 130), 1.2, index), 2.2);
  }).join("");
  return (
    <At at={[0, -18]}>
      <path d={outline} transform="translate(1 7)" fill={darken(colour, 0.32)} />
      <path d={outline} fill={ballFill(colour)} />
      <Glow rx={20} colour={darken(colour, 0.3)} />
      <path d={wrinkles} fill={darken(colour, 0.35)} fill-opacity={0.6} />
      <path d={wrinkles} transform="translate(0 2)" fill={lit(colour, 0.5)} fill-opacity={0.5} />
    </At>
  );
});

export function leatheryFruitOf(outline: string, colour: string): Ingredient {
  return dishOf({
    colour,
    dish: "saucer",
    count: 8,
    size: 0.88,
    Piece: ({ variant }) => <LeatheryFruit outline={outline} colour={colour} shape={variant} />,
  });
}
