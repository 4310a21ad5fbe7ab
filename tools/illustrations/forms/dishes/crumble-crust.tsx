import type { VNode } from "preact";
import { At, stamp } from "../../kit/at";
import { browning } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { times } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { radial } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { onEllipse } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { type Spot, type Surface, scatterOn } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { countOn } from "../../toppings/laying";

const SHAPES = 6;
const SPACING = 36;
const MOST_NUGGETS = 420;

/** A lump of crumble, browned on its crown. */
export const Nugget = stamp(({ shape, baked }: { shape: number; baked: boolean }) => {
  const tan = baked ? 0.27 + shape * 0.055 : 0.06 + shape * 0.02;
  const lump = blob(wobble(circle(14, 10), 4.2, shape));
  const crust = radial(
    [
      [0, browning(tan - 0.16)],
      [0.55, browning(tan)],
      [1, browning(tan + 0.2)],
    ],
    [0.36, 0.3],
    0.76,
  );
  return (
    <g>
      <Glow at={[5, 9]} rx={25} ry={16} colour={browning(baked ? 0.95 : 0.5)} opacity={0.6} />
      <path d={lump} fill={crust} />
      {times(3, (index) => (
        <At
          at={onEllipse(17, shape * 70 + index * 105, [0, 6])}
          turn={index * 25}
          scale={0.56 - index * 0.14}
        >
          <path d={lump} fill={crust} />
        </At>
      ))}
    </g>
  );
});

type Props = {
  surface: Surface;
  baked: boolean;
  /** Where there are crumbs, if not everywhere. */
  covers?(spot: Spot): boolean;
};

export function CrumbleCrust({ surface, baked, covers = () => true }: Props): VNode {
  const random = seeded("crumble");
  return (
    <Texture of="crust">
      {scatterOn(surface, countOn(surface, SPACING, 1, MOST_NUGGETS), "crumble", 0.8)
        .filter(covers)
        .map(({ at }) => (
          <Nugget
            at={at}
            shape={Math.floor(random.between(0, SHAPES))}
            baked={baked}
            scale={0.7 + random.between(0, 1) ** 3}
          />
        ))}
    </Texture>
  );
}
