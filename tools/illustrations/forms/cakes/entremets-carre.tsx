import { rectangular } from "../../kit/surface";
import type { SolidForm } from "../form";
import { drawStack } from "./stack";

export default {
  kind: "solid",
  usualPlace: "assiette",
  tins: ["cadre"],
  draw: (props) => drawStack(props, rectangular(290, 220, { turn: -12 })),
} satisfies SolidForm;
