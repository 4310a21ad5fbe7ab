import { rectangular } from "../../kit/surface";
import type { SolidForm } from "../form";
import { drawStack } from "./stack";

export default {
  kind: "solid",
  usualPlace: "assiette",
  tins: ["cadre"],
  draw: (props) => drawStack(props, rectangular(250, 250, { turn: -22 })),
} satisfies SolidForm;
