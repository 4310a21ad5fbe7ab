import type { VNode } from "preact";
import { Rosette } from "../../kit/rosette";
import { arrangeOn } from "../../kit/surface";
import { fittingScale, within } from "../laying";
import { type OverProps, Pieces, type Topping } from "../topping";

const CREAM = "#c49a6c";
const RADIUS = 40;

function Piece(): VNode {
  return <Rosette colour={CREAM} />;
}

/** A crown around the edge. */
function Over({ surface, progress }: OverProps): VNode {
  const scale = fittingScale(surface, RADIUS);
  const border = within(surface, RADIUS * scale);
  const spots = arrangeOn({ ...border, hole: 1 }, 2.2 * RADIUS * scale);
  return <Pieces spots={spots} progress={progress} scale={scale} Piece={Piece} />;
}

export default { colour: CREAM, height: 60, Over, Piece } satisfies Topping;
