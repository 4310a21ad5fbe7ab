import { At, stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { lerp, type Point, sample, sin } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { ballFill, lit } from "../../kit/paint";
import { blob, taper } from "../../kit/paths";
import { DriedDate, Prune } from "../../toppings/fruit/dried-fruit";
import { Crystals } from "./crystals";

const FRUITS = {
  date: { Skin: DriedDate, rx: 46, ry: 15 },
  prune: { Skin: Prune, rx: 35, ry: 18 },
};

type Props = {
  fruit: keyof typeof FRUITS;
  shape: number;
  paste: string;
  scored: boolean;
  sugared: boolean;
};

/** Split, with almond paste bulging out. Centred on the origin, about 100 long. */
export const StuffedFruit = stamp(({ fruit, shape, paste, scored, sugared }: Props) => {
  const { Skin, rx, ry } = FRUITS[fruit];
  const bulge = blob(
    circle(1, 12).map(([u, v]): Point => [u * rx, v * ry * (1 - 0.3 * u * u) * (v > 0 ? 0.75 : 1)]),
  );
  const scores = sample(5, (share) => {
    const x = lerp(-0.58, 0.58, share) * rx;
    const reach = ry * lerp(0.62, 0.92, sin(share * 180));
    return taper(
      [
        [x + 5, -reach],
        [x - 1, -reach * 0.25],
        [x - 4, reach * 0.72],
      ],
      2.2,
    );
  }).join("");
  return (
    <g>
      <Skin shape={shape} />
      <At at={[0, -13]}>
        <path d={bulge} transform="translate(0 2)scale(1.06)" fill="#24100a" fill-opacity={0.8} />
        <path d={bulge} fill={ballFill(paste)} />
        {scored && <path d={scores} transform="translate(1.6 0)" fill={lit(paste, 0.45)} />}
        {scored && <path d={scores} fill={darken(paste, 0.24)} />}
      </At>
      {sugared && <Crystals at={[0, -2]} rx={rx + 8} ry={ry + 10} size={0.7} />}
    </g>
  );
});
