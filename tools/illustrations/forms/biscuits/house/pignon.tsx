import type { Figure } from "../../../figure";
import type { FormProps, SolidForm } from "../../form";
import { GABLE, WALL } from "./house-panels";
import { FrontGable, houseFigure, houseLookOf, PropGlass } from "./house-walls";
import { inHouse, RIDGE_HEIGHT, Seam } from "./standing-panel";

const LEFT_FOOT = inHouse([-GABLE.halfWidth, WALL.halfWidth]);
const RIGHT_FOOT = inHouse([GABLE.halfWidth, WALL.halfWidth]);

function draw({ layers }: FormProps): Figure {
  const art = (
    <g>
      <PropGlass />
      <FrontGable {...houseLookOf(layers)} />
      <Seam from={LEFT_FOOT} to={RIGHT_FOOT} radius={15} />
    </g>
  );
  return houseFigure(art, inHouse([0, WALL.halfWidth], RIDGE_HEIGHT - 40));
}

export default { kind: "solid", usualPlace: "assiette", draw } satisfies SolidForm;
