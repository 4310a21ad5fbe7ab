import type { Figure } from "../../figure";
import type { Point } from "../../kit/maths";
import { batchOf } from "../batch";
import type { SolidForm } from "../form";
import { coloursOf, type DrawnLayer, isApplied } from "../layers";
import { bakeOf, isRaw } from "../viennoiseries/bake";
import { drawTart, topped } from "./tart-shell";
import { CrossedIcing, TARTLET } from "./tartlet-tops";

export const RIM: Point = [0, -TARTLET.height];

/** Six small tarts, each in its own ring when the place is one. */
export function tartletsOf(
  drawOne: (layers: readonly DrawnLayer[], inRing: boolean) => Figure,
): SolidForm {
  const batch = (inRings: boolean): SolidForm =>
    batchOf({ drawPiece: (layers) => drawOne(layers, inRings), columns: 3, rows: 2 });
  return {
    ...batch(false),
    tins: ["cercle"],
    draw: (props) => batch(props.place === "cercle").draw(props),
  };
}

export default tartletsOf((layers, inRing) => {
  if (!isApplied(layers, "croisillons")) return drawTart(layers, TARTLET, inRing);
  const icing = <CrossedIcing at={RIM} baked={!isRaw(bakeOf(layers))} />;
  return topped(drawTart(coloursOf(layers), TARTLET, inRing), icing);
});
