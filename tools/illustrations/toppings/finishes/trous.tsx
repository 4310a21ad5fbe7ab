import { stamp } from "../../kit/at";
import { browning, LIGHT } from "../../kit/colour";
import { dot } from "../../kit/paths";
import { onEllipse } from "../../kit/projection";
import { shapeOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";
import { arranged } from "../laying";
import type { Topping } from "../topping";

const TINES = [-18, -6, 6, 18];

const ForkMark = stamp(({ shape }: { shape: number }) => {
  const holes = (radius: number): string =>
    TINES.map((offset) => dot(onEllipse(offset, shape * 9 - 35), radius, radius * 0.7)).join("");
  return (
    <g>
      <path d={holes(4.4)} transform="translate(0.6 1.2)" fill={LIGHT} fill-opacity={0.5} />
      <path d={holes(3.5)} fill={browning(0.85)} fill-opacity={0.68} />
    </g>
  );
});

const { colour, height, Over } = arranged({
  colour: COLOURS["pâte crue"],
  height: 0,
  radius: 40,
  spacing: 76,

  stain: null,
  Piece: ({ variant }) => <ForkMark shape={shapeOf(variant)} />,
});

export default { colour, height, Over } satisfies Topping;
