import type { VNode } from "preact";
import { At } from "../../kit/at";
import { circle } from "../../kit/outlines";
import type { SolidForm } from "../form";
import { type DrawnLayer, splitBody } from "../layers";
import { Brimful, drawMould, drawUpturnedMould, MouldCavity } from "./mould";

const CAVITY = circle(62, 36);
const INSIDE_THE_SHELL = circle(50, 36);
const MOULD = { outline: CAVITY, columns: 5, rows: 3 };

function drawContents(layers: readonly DrawnLayer[]): VNode {
  const [shell, filling, seal] = splitBody(layers, "chocolat noir");
  return (
    <g>
      <MouldCavity outline={CAVITY} colour={shell.colour} />
      <At at={[0, 3]}>
        {filling && <Brimful outline={INSIDE_THE_SHELL} colour={filling.colour} />}
      </At>
      {seal && <Brimful outline={CAVITY} colour={seal.colour} />}
    </g>
  );
}

export default {
  kind: "solid",
  usualPlace: "moule",
  tins: ["moule"],
  draw: ({ layers }) => drawMould(MOULD, layers, drawContents),
  drawUpturned: (layers) => drawUpturnedMould(MOULD, layers),
} satisfies SolidForm;
