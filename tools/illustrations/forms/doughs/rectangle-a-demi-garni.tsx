import type { Figure } from "../../figure";
import { project } from "../../kit/projection";
import { pointOn, rectangular } from "../../kit/surface";
import type { FormProps, SolidForm } from "../form";
import { splitBody } from "../layers";
import { LayersOn } from "../spread";
import { drawRolledOut } from "./rolled-out";

const THICKNESS = 14;
const NEAR_HALF = rectangular(350, 145, { at: project([0, 150], THICKNESS) });

function draw({ layers }: FormProps): Figure {
  const [dough, ...filling] = splitBody(layers, "pâte crue");
  const sheet = drawRolledOut([dough], rectangular(380, 320), THICKNESS);
  const art = (
    <g>
      {sheet.art}
      <LayersOn layers={filling} surface={NEAR_HALF} />
    </g>
  );
  return { ...sheet, art, top: NEAR_HALF, workPoint: pointOn(NEAR_HALF, [0.15, 0]) };
}

export default { kind: "solid", usualPlace: "plan de travail", draw } satisfies SolidForm;
