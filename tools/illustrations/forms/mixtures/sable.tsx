import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { circle } from "../../kit/outlines";
import { ballFill } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { narrowerHalf, scatterOn } from "../../kit/surface";
import { Bed } from "./bed";
import { type BodyProps, mixtureFormOf } from "./mixture";

const RISE = 0.24;
const SHAPES = 6;

/** One crumb, with two grains that broke off it. */
export const Crumb = stamp(({ colour, shape }: { colour: string; shape: number }) => {
  const random = seeded(shape);
  const lump = blob(wobble(circle(11, 9), 3.6, shape));
  const grain = (size: number): string =>
    `translate(${random.around(22).toFixed(0)} ${random.between(4, 14).toFixed(0)})scale(${size})`;
  return (
    <g>
      {["scale(1 0.85)", grain(0.42), grain(0.3)].map((transform) => (
        <g transform={transform}>
          <path
            d={lump}
            transform="translate(3 4)"
            fill={darken(colour, 0.34)}
            fill-opacity={0.4}
          />
          <path d={lump} fill={ballFill(colour)} />
        </g>
      ))}
    </g>
  );
});

function Body({ layer: { colour }, surface }: BodyProps): VNode {
  const random = seeded("crumbs");
  return (
    <g>
      <Bed colour={darken(colour, 0.04)} surface={surface} texture="sponge" />
      {scatterOn({ ...surface, dome: narrowerHalf(surface) * RISE }, 340).map(({ at }, index) => (
        <Crumb
          colour={colour}
          shape={index % SHAPES}
          at={at}
          scale={0.55 + random.between(0, 1) ** 4 * 1.2}
        />
      ))}
    </g>
  );
}

export default mixtureFormOf({
  usualPlace: "cul-de-poule",
  level: 0.72,
  usualColour: "pâte crue",
  rise: RISE,
  isDry: true,
  Body,
});
