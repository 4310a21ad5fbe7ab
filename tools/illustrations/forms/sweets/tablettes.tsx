import { rectangle } from "../../kit/outlines";
import type { SolidForm } from "../form";
import { outerColour } from "./coats";
import { Brimful, drawMould } from "./mould";

const CAVITY = rectangle(110, 280, 10);

export default {
  kind: "solid",
  usualPlace: "moule",
  tins: ["moule"],
  draw: ({ layers }) =>
    drawMould({ outline: CAVITY, columns: 3, rows: 1 }, layers, (poured) => (
      <Brimful outline={CAVITY} colour={outerColour(poured)} />
    )),
} satisfies SolidForm;
