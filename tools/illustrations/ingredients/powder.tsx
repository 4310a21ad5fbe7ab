import { DISHES } from "./containers/dishes";
import { type Ingredient, ingredient } from "./ingredient";
import { type Grain, PowderCone, Spill } from "./powder-cone";

/** An ingredient that is heaped in a dish. */
export function powderOf(
  colour: string,
  grain: Grain = "fine",
  dish: keyof typeof DISHES = "bowl",
): Ingredient {
  const { Dish, radius } = DISHES[dish];
  return ingredient({
    colour,
    falls: "powder",
    Portion: ({ palette }) => (
      <g>
        <Dish palette={palette}>
          <PowderCone
            at={[0, 10]}
            colour={colour}
            grain={grain}
            radius={radius + 12}
            height={radius}
          />
        </Dish>
        <Spill at={[84, 36]} colour={colour} grain={grain} radius={22} />
      </g>
    ),
  });
}
