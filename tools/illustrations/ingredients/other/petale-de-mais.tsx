import { stamp } from "../../kit/at";
import { darken, mix } from "../../kit/colour";
import { ellipse, shifted } from "../../kit/outlines";
import { linear, lit } from "../../kit/paint";
import { polygon, wobble } from "../../kit/paths";
import { evenly, specks } from "../../kit/shading";
import { shapeOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";
import { dishOf } from "../pile";

const Cornflake = stamp(({ shape }: { shape: number }) => {
  const colour = mix("#f2c050", COLOURS.doré, shape / 6);
  const outline = polygon(wobble(shifted(ellipse(22, 15, 11), [0, -12]), 4, shape));
  return (
    <g>
      <path d={outline} transform="translate(1 2)" fill={darken(colour, 0.35)} />
      <path d={outline} fill={linear(evenly(darken(colour, 0.2), colour, lit(colour, 0.4)), 60)} />
      <path d={specks({ at: [0, -12], rx: 16, ry: 10 }, 12, 1.7, shape)} fill={lit(colour, 0.55)} />
    </g>
  );
});

export default dishOf({
  colour: COLOURS.miel,
  dish: "bowl",
  count: 42,
  size: 0.9,
  lean: 60,
  Piece: ({ variant }) => <Cornflake shape={shapeOf(variant)} />,
});
