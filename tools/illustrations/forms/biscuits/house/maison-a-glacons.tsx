import type { SolidForm } from "../../form";
import maison, { drawHouse } from "./maison";

export default {
  ...maison,
  draw: ({ layers }) => drawHouse(layers, { icicles: true }),
} satisfies SolidForm;
