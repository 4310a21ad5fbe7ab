import { stamp } from "../../../kit/at";
import { along, cos, lerp, polar, scaled, sin } from "../../../kit/maths";
import { profileOf } from "../../../kit/profile";
import type { Vertex } from "../../../kit/space";
import { type CreamSkin, SculptedCream, tubeAlong, underside } from "./sculpted-cream";

// What a spoon or a whisk leaves, standing on the origin.

type QuenelleProps = { colour: string; facing: number; shine: number };

/** Three faces turned between two spoons, 320 long and 150 high, with no shadow. */
export const Quenelle = stamp(({ colour, facing, shine }: QuenelleProps) => {
  const spine = (share: number): Vertex => [...polar(-160 * cos(share * 180), facing), 56];
  const twist = (share: number): number => lerp(-18, 72, share);
  const skin = tubeAlong(
    spine,
    (angle, share) =>
      86 *
      sin(share * 180) ** 1.3 *
      (1 - 0.24 * Math.abs(sin((angle - twist(share)) * 1.5)) ** 0.85),
  );
  return (
    <SculptedCream
      skin={(angle, share) => skin(angle + twist(share), share)}
      facets={[60, 44]}
      colour={colour}
      shine={shine}
      hollowness={(angle, share) => underside(angle + twist(share)) * 0.25}
      blur={2}
    />
  );
});

type BillowProps = { colour: string; radius: number; height: number; folds: number };

/** Whipped cream wound up into a peak that bends over, with the furrows of the whisk. */
export const Billow = stamp(({ colour, radius, height, folds }: BillowProps) => {
  const side = profileOf({ 0: 96, 14: 102, 38: 70, 56: 32, 78: 13, 100: 0 });
  const furrow = (angle: number): number =>
    1 - Math.abs(sin((angle * folds) / 2 + 50 * sin(angle * 2) + 25 * sin(angle * 3)));
  const skin: CreamSkin = (angle, share) => {
    const [reach, rise] = scaled(along(side, share), 1 / 100);
    const dent = furrow(angle) ** 1.4 * (0.75 + 0.35 * sin(angle * 2 + rise * 500));
    const [x, y] = polar(radius * reach * (1 - 0.13 * dent), angle - rise * 210);
    return [x + radius * 0.2 * rise ** 6, y, height * rise - radius * 0.09 * dent * reach];
  };
  return (
    <SculptedCream
      skin={skin}
      facets={[50 + folds * 7, 42]}
      colour={colour}
      shine={0.45}
      hollowness={(angle) => furrow(angle) ** 2 * 0.2}
      blur={2}
    />
  );
});
