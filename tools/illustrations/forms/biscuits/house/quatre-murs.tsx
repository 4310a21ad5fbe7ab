import type { Figure } from "../../../figure";
import type { FormProps, SolidForm } from "../../form";
import { GABLE, WALL } from "./house-panels";
import { HouseWalls, houseFigure, houseLookOf } from "./house-walls";
import { EAVES_HEIGHT, inHouse, RIDGE_HEIGHT, Seam } from "./standing-panel";

const PEAK = inHouse([0, WALL.halfWidth], RIDGE_HEIGHT);
const LEFT_EAVE = inHouse([-GABLE.halfWidth, WALL.halfWidth], EAVES_HEIGHT);
const NEAR_EAVE = inHouse([GABLE.halfWidth, WALL.halfWidth], EAVES_HEIGHT);
const NOZZLE = inHouse([GABLE.halfWidth, -80], EAVES_HEIGHT);

function draw({ layers }: FormProps): Figure {
  const art = (
    <g>
      <HouseWalls {...houseLookOf(layers)} stage="closed" />
      <Seam from={LEFT_EAVE} to={PEAK} />
      <Seam from={PEAK} to={NEAR_EAVE} />
      <Seam from={NOZZLE} to={NEAR_EAVE} />
    </g>
  );
  return houseFigure(art, NOZZLE);
}

export default { kind: "solid", usualPlace: "assiette", draw } satisfies SolidForm;
