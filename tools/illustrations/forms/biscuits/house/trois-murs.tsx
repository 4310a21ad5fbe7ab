import type { SolidForm } from "../../form";
import { GABLE } from "./house-panels";
import { HouseWalls, houseFigure, houseLookOf } from "./house-walls";
import { EAVES_HEIGHT, inHouse } from "./standing-panel";

const WALL_TOP = inHouse([GABLE.halfWidth, -80], EAVES_HEIGHT);

export default {
  kind: "solid",
  usualPlace: "assiette",
  draw: ({ layers }) =>
    houseFigure(<HouseWalls {...houseLookOf(layers)} stage="open" propped />, WALL_TOP),
} satisfies SolidForm;
