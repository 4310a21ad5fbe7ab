import type { SolidForm } from "../form";
import { drawTart, type ShellSize } from "./tart-shell";

export const TART: ShellSize = { radius: 330, height: 68, thickness: 20 };

export default {
  kind: "solid",
  usualPlace: "assiette",
  tins: ["cercle", "moule"],
  draw: ({ layers, place }) => drawTart(layers, TART, place === "cercle" || place === "moule"),
} satisfies SolidForm;
