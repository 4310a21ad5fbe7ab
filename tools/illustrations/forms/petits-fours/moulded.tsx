import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { At } from "../../kit/at";
import { dim, lighten } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { rectangle } from "../../kit/outlines";
import { linear } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { Prism } from "../../kit/prism";
import { projectAll } from "../../kit/projection";
import { inset, rectangular } from "../../kit/surface";
import { batchOf } from "../batch";
import type { FormProps, SolidForm } from "../form";

const PLATE_THICKNESS = 16;
const PLATE_MARGIN = 20;

type Moulds = {
  /** What is in them. */
  filled: Parameters<typeof batchOf>[0];
  /** One mould, which is there before it is filled. */
  empty: VNode;
  /** The colour of the metal that they are pressed into, or stand on. */
  plate: string;
};

function drawMoulds({ filled, empty, plate }: Moulds, props: FormProps): Figure {
  const inRows = { ...props, room: rectangular(props.room.halfWidth, props.room.halfDepth) };
  const mould = { ...filled.drawPiece([], 0), art: empty };
  const batch = batchOf(filled).draw(inRows);
  const footprint = inset(batch.footprint, -PLATE_MARGIN);
  const outline = rectangle(footprint.halfWidth, footprint.halfDepth, 34);
  const art = (
    <g>
      <At at={[0, PLATE_THICKNESS]}>
        <CastShadow d={polygon(projectAll(outline))} />
        <Prism
          outline={outline}
          bands={[{ colour: lighten(plate, 0.1), height: PLATE_THICKNESS }]}
        />
      </At>
      {batchOf({ ...filled, drawPiece: () => mould }).draw({ ...inRows, layers: [] }).art}
      {batch.art}
    </g>
  );
  return { ...batch, art, footprint };
}

/** A form that is drawn another way while it is still in its moulds. */
export function moulded(turnedOut: SolidForm, moulds: Moulds): SolidForm {
  return {
    ...turnedOut,
    tins: ["moule"],
    draw: (props) => (props.place === "moule" ? drawMoulds(moulds, props) : turnedOut.draw(props)),
  };
}

export function TinHollow({ outline, metal }: { outline: readonly Point[]; metal: string }): VNode {
  return (
    <path
      d={polygon(projectAll(outline))}
      fill={linear(
        [
          [0, dim(metal, 0.45)],
          [1, lighten(metal, 0.15)],
        ],
        70,
      )}
      stroke={lighten(metal, 0.45)}
      stroke-width={2.5}
    />
  );
}
