import { type Figure, movedFigure } from "../../figure";
import { ORIGIN } from "../../kit/maths";
import { pointOn } from "../../kit/surface";
import type { ToppingName } from "../../vocabulary/toppings";
import { type DrawnLayer, Toppings, toppingsOf } from "../layers";
import { bakeOf, isRaw } from "./bake";

type Pastry = Omit<Figure, "workPoint"> & {
  /** Small pastries are drawn large, for their heroes. This brings one back to life size. */
  scale?: number;
  /** The toppings that its drawing already shows. */
  shows?: ToppingName[];
};

const PART_OF_THE_CRUST: ToppingName[] = ["dorure", "nappage", "rayures"];
const RAW_SIZE = 0.88;

/** A pastry under its toppings. A small one, while raw, leaves itself room to rise. */
export function garnished(
  { scale = 1, shows = [], ...pastry }: Pastry,
  layers: readonly DrawnLayer[],
  variant = 0,
): Figure {
  const drawn = { ...pastry, workPoint: pointOn(pastry.top, ORIGIN) };
  const risen = movedFigure(drawn, ORIGIN, scale);
  const figure = scale < 1 && isRaw(bakeOf(layers)) ? movedFigure(risen, ORIGIN, RAW_SIZE) : risen;
  const top = { ...figure.top, scale: Math.sqrt(scale) };
  const shown = [...PART_OF_THE_CRUST, ...shows];
  const toppings = toppingsOf(layers).filter(({ name }) => !shown.includes(name));
  const art = (
    <g>
      {figure.art}
      <Toppings layers={toppings} surface={top} variant={variant} />
    </g>
  );
  return { ...figure, art, top, footprint: risen.footprint };
}
