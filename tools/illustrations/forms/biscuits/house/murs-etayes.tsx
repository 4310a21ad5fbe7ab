import type { SolidForm } from "../../form";
import { GABLE, WALL } from "./house-panels";
import { HouseWalls, houseFigure, houseLookOf } from "./house-walls";
import { EAVES_HEIGHT, inHouse } from "./standing-panel";

const BACK_CORNER = inHouse([GABLE.halfWidth - 30, 30 - WALL.halfWidth], EAVES_HEIGHT);

export default {
  kind: "solid",
  usualPlace: "assiette",
  draw: ({ layers }) =>
    houseFigure(<HouseWalls {...houseLookOf(layers)} stage="closed" propped />, BACK_CORNER),
} satisfies SolidForm;
