import { stamp } from "../../../kit/at";
import { TILT } from "../../../kit/projection";
import { Finish, type FinishName, Icing } from "./coatings";
import { Cutout, type Lie, type Matter } from "./cutout";
import { SHAPES, type ShapeName } from "./cutter-shapes";

export type Look = Partial<Lie> & {
  shape: ShapeName;
  colour: string;
  matter?: Matter;
  /** The colour of a coat spread to its edge. */
  icing?: string;
  finish?: FinishName;
};

export function lieOf({ facing = 0, tilt = TILT, thickness = 16 }: Partial<Lie>): Lie {
  return { facing, tilt, thickness };
}

/** One biscuit from a cutter, on the origin with its shadow, about 200 wide. */
export const CutBiscuit = stamp((look: Look) => {
  const { shape, colour, matter = "baked", icing, finish } = look;
  const biscuit = { contours: SHAPES[shape], lie: lieOf(look), colour };
  return (
    <g>
      <Cutout {...biscuit} matter={matter} />
      {icing && <Icing {...biscuit} colour={icing} />}
      {finish && <Finish {...biscuit} name={finish} />}
    </g>
  );
});
