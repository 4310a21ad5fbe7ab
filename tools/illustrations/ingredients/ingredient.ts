import type { VNode } from "preact";
import type { Palette } from "../kit/palette";
import type { PieceProps } from "../toppings/topping";

/** `Portion` fits this width, and rises at most this far above its origin. */
export const PORTION_SIZE = 240;

export type Ingredient = {
  /** Of its stream, its heap or its flesh. */
  colour: string;
  /** As it is set out before starting, standing on the origin with its shadow. */
  Portion(props: { palette: Palette }): VNode;
} & (
  | { falls: "liquid" | "powder" }
  /** `Piece` stands on the origin with no shadow, 40 to 100 wide: a yolk, a berry, a cube of butter. */
  | { falls: "pieces"; Piece(props: PieceProps): VNode }
);

export type DrawnIngredient = Ingredient & { id: string };
