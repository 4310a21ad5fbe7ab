import type { VNode } from "preact";
import { type Placement, stamp } from "../kit/at";
import type { Palette } from "../kit/palette";
import type { PieceProps } from "../toppings/topping";

/** `Portion` fits this width, and rises at most this far above its origin. */
export const PORTION_SIZE = 240;

export type PortionProps = { palette: Pick<Palette, "enamel" | "thread"> };

export type Ingredient = {
  /** Of its stream, its heap or its flesh. */
  colour: string;
  /** A bottle is tall and loose fruit is low. Without one, it is about as high as a bowl. */
  stature?: "tall" | "low";
  /** As it is set out before starting, standing on the origin with its shadow. */
  Portion(props: PortionProps & Placement): VNode;
} & (
  | { falls: "liquid" | "powder" }
  /** `Piece` stands on the origin with no shadow, 40 to 100 wide: a yolk, a berry, a cube of butter. */
  | { falls: "pieces"; Piece(props: PieceProps): VNode }
);

export type DrawnIngredient = Ingredient & { id: string };

/** Makes the portion a `stamp`, since the same butter and sugar appear in hundreds of pictures. */
export function ingredient(drawing: Ingredient): Ingredient {
  const stamped = stamp<PortionProps>(drawing.Portion);
  return {
    ...drawing,
    Portion: ({ palette: { enamel, thread }, ...placement }) =>
      stamped({ palette: { enamel, thread }, ...placement }),
  };
}
