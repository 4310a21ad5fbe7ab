import { round } from "../../kit/surface";
import type { SolidForm } from "../form";
import { drawStack } from "./stack";

export default {
  kind: "solid",
  usualPlace: "assiette",
  tins: ["cercle"],
  draw: (props) => drawStack(props, round(305)),
} satisfies SolidForm;
