import type { Figure } from "../../figure";
import type { Point } from "../../kit/maths";
import { batchOf } from "../batch";
import type { SolidForm } from "../form";
import { coloursOf, type DrawnLayer } from "../layers";
import { bakeOf, fillingOf, has, isRaw } from "../viennoiseries/bake";
import { drawTart, topped } from "./tart-shell";
import { CrossedIcing, RaspberryDome, TARTLET } from "./tartlet-tops";

const RIM: Point = [0, -TARTLET.height];
const BERRIES_RISE = 60;

function drawTartlet(layers: readonly DrawnLayer[], inRing: boolean): Figure {
  const bare = (): Figure => drawTart(coloursOf(layers), TARTLET, inRing);
  if (has(layers, "croisillons"))
    return topped(bare(), <CrossedIcing at={RIM} baked={!isRaw(bakeOf(layers))} />);
  if (has(layers, "framboises"))
    return topped(bare(), <RaspberryDome at={RIM} cream={fillingOf(layers)} />, BERRIES_RISE);
  return drawTart(layers, TARTLET, inRing);
}

function tartlets(inRings: boolean): SolidForm {
  return batchOf({ drawPiece: (layers) => drawTartlet(layers, inRings), columns: 3, rows: 2 });
}

export default {
  ...tartlets(false),
  tins: ["cercle"],
  draw: (props) => tartlets(props.place === "cercle").draw(props),
} satisfies SolidForm;
