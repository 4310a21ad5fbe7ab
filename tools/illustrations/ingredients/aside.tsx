import type { VNode } from "preact";
import { At } from "../kit/at";
import { backToFront, type Point } from "../kit/maths";
import type { Palette } from "../kit/palette";
import { WIDTH } from "../kit/svg";
import type { Ingredient } from "./ingredient";

const SPOTS: Point[] = [
  [880, 676],
  [128, 668],
  [968, 530],
];

type Props = { ingredients: readonly Ingredient[]; palette: Palette; isLeftTaken?: boolean };

/** A step's first three ingredients, in the corners that `WORK_BOX` leaves free. */
export function Aside({ ingredients, palette, isLeftTaken }: Props): VNode {
  const spots = isLeftTaken ? SPOTS.filter(([x]) => x > WIDTH / 2) : SPOTS;
  const placed = spots.map((at, index) => ({ at, ingredient: ingredients[index] }));
  return (
    <g>
      {backToFront(placed).map(
        ({ at, ingredient }) =>
          ingredient && (
            <At at={at} scale={0.8}>
              <ingredient.Portion palette={palette} />
            </At>
          ),
      )}
    </g>
  );
}
