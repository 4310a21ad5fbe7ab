import type { Figure } from "../../figure";
import { movedFigure } from "../../figure";
import type { Point } from "../../kit/maths";
import { clamp, scaled } from "../../kit/maths";
import { project } from "../../kit/projection";
import { raised, rectangular } from "../../kit/surface";
import type { SceneProps } from "../scene";
import { isForm, pieceOf } from "../step-facts";
import { showing } from "./bench";

const WAITING: Point[] = [
  [-290, -270],
  [0, -310],
  [290, -270],
];
const WAITING_REACH = 122;
const BITE_SIZED = 0.66;
const IN_HAND: Point = [0, 150];
const IN_HAND_REACH = 165;

/** A piece scaled so that it reaches this far from a spot of the table. */
export function sizedAt(piece: Figure, spot: Point, reach: number): Figure {
  const { halfWidth, halfDepth } = piece.footprint;
  return movedFigure(
    piece,
    project(spot),
    reach / Math.max(halfWidth, halfDepth, piece.height * 0.8),
  );
}

/** A batch as one large piece in front of a few others. One that is large already, or in a tin, is unchanged. */
export function closeUp(props: SceneProps): SceneProps {
  const piece = pieceOf(props);
  if (!piece || props.place.kind === "vessel" || isForm(props, "bonshommes")) return props;
  const size = isForm(props, "fruits", "billes", "rochers", "doigts", "bûchettes") ? BITE_SIZED : 1;
  // Cut fruit lies in front, where the arms do not hide it.
  const side = isForm(props, "fruits") ? -1 : 1;
  const slenderness = clamp(
    Math.sqrt(piece.footprint.halfWidth / piece.footprint.halfDepth),
    1,
    1.45,
  );
  const inHand = sizedAt(piece, scaled(IN_HAND, side), IN_HAND_REACH * slenderness * size);
  const art = (
    <g>
      {WAITING.map(
        (spot, index) =>
          sizedAt(pieceOf(props, index + 1) ?? piece, scaled(spot, side), WAITING_REACH * size).art,
      )}
      {inHand.art}
    </g>
  );
  const top = raised(inHand.footprint, inHand.height / 2);
  return showing(props, { ...inHand, art, top, footprint: rectangular(420, 420), height: 40 });
}
