import { dim, lighten } from "../kit/colour";
import { linear } from "../kit/paint";

/** Glazed or painted ware, lit from the left, or from above at 90°. */
export function enamelFill(colour: string, angle = 0): string {
  return linear(
    [
      [0, colour],
      [0.18, lighten(colour, 0.34)],
      [0.48, colour],
      [0.88, dim(colour, 0.4)],
      [1, dim(colour, 0.28)],
    ],
    angle,
  );
}
