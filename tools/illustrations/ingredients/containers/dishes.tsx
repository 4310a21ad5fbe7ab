import type { ComponentChildren, VNode } from "preact";
import { lighten, mix, SHADOW } from "../../kit/colour";
import { lerp, sample } from "../../kit/maths";
import { taper, wobble } from "../../kit/paths";
import { PORCELAIN } from "../../kit/plate";
import { meridianOf, profileOf, radiusAt } from "../../kit/profile";
import { arc } from "../../kit/projection";
import { seeded } from "../../kit/random";
import type { PortionProps } from "../ingredient";
import { Pot, Stripe } from "./pot";

const BOWL = profileOf({ 0: 50, 8: 64, 36: 92, 72: 100 });
const WOODEN_BOWL = profileOf({ 0: 58, 8: 76, 34: 92, 54: 88 });
const RAMEKIN = profileOf({ 0: 66, 6: 71, 30: 73, 58: 75 });
const SAUCER = profileOf({ 0: 62, 8: 80, 28: 98 });

export const STONEWARE = "#d9c9ad";
export const OLIVE_WOOD = "#b98650";

type DishProps = PortionProps & { children?: ComponentChildren };

export function SmallBowl({ palette, children }: DishProps): VNode {
  return (
    <Pot
      profile={BOWL}
      colour={palette.enamel}
      inside={mix(PORCELAIN, palette.enamel, 0.3)}
      pattern={<Stripe profile={BOWL} from={56} to={60} colour={PORCELAIN} />}
    >
      {children}
    </Pot>
  );
}

export function WoodenBowl({ children }: Pick<DishProps, "children">): VNode {
  const random = seeded("rings");
  const grain = sample(8, (share) => {
    const height = lerp(10, 47, share);
    const ring = arc(
      radiusAt(WOODEN_BOWL, height) - 1,
      random.between(10, 60),
      random.between(110, 170),
      [0, -height],
    );
    return taper(wobble(ring, 1.2, height), random.between(1, 3));
  });
  return (
    <Pot
      profile={WOODEN_BOWL}
      colour={OLIVE_WOOD}
      finish="matt"
      pattern={<path d={grain.join("")} fill={SHADOW} fill-opacity={0.26} />}
    >
      {children}
    </Pot>
  );
}

export function Ramekin({ children }: Pick<DishProps, "children">): VNode {
  const flutes = sample(19, (share) =>
    taper(meridianOf(RAMEKIN, lerp(12, 168, share), 6, 46), 3.4, 2),
  );
  return (
    <Pot
      profile={RAMEKIN}
      colour={PORCELAIN}
      pattern={<path d={flutes.join("")} fill={SHADOW} fill-opacity={0.13} />}
    >
      {children}
    </Pot>
  );
}

export function Saucer({ palette, children }: DishProps): VNode {
  return (
    <Pot profile={SAUCER} colour={palette.enamel} inside={lighten(palette.enamel, 0.25)}>
      {children}
    </Pot>
  );
}

/** Each with the radius over which pieces may lie in it. */
export const DISHES = {
  bowl: { Dish: SmallBowl, radius: 74 },
  wood: { Dish: WoodenBowl, radius: 66 },
  ramekin: { Dish: Ramekin, radius: 56 },
  saucer: { Dish: Saucer, radius: 68 },
};
