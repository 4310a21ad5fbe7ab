import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { add, lerp, polar, rotated, sample } from "../../kit/maths";
import { taper } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { leanOf, shapeOf } from "../../kit/variants";
import { strewn } from "../laying";
import type { Topping } from "../topping";
import { CITRUS, type CitrusName } from "./citrus";

/** A curled thread from a zester, about 44 long, centred on the origin. */
export const Zest = stamp(({ fruit, shape }: { fruit: CitrusName; shape: number }) => {
  const { peel, pith } = CITRUS[fruit];
  const random = seeded(shape);
  const [start, sweep, turn] = [
    random.between(150, 200),
    random.between(260, 460),
    random.around(50),
  ];
  const thread = sample(13, (share) =>
    rotated(
      add([lerp(-9, 9, share), 0], polar(lerp(13, 6, share), start + share * sweep)),
      turn + shape * 180,
    ),
  );
  return (
    <g>
      <path d={taper(thread, 4.8, 1.4)} transform="translate(0.6 1.5)" fill={darken(peel, 0.28)} />
      <path d={taper(thread, 4.6, 1.2)} fill={peel} />
      <path
        d={taper(thread.slice(1, 6), 1.3)}
        transform="translate(-0.3 -0.8)"
        fill={pith}
        fill-opacity={0.75}
      />
    </g>
  );
});

export function zestOf(fruit: CitrusName): Topping {
  return strewn({
    colour: CITRUS[fruit].peel,
    height: 6,
    radius: 16,
    spacing: 60,
    least: 4,
    stain: null,
    Piece: ({ variant }) => (
      <Zest fruit={fruit} shape={shapeOf(variant)} turn={leanOf(variant)} scale={0.8} />
    ),
  });
}
