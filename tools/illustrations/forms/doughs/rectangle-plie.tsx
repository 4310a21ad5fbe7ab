import { type Figure, movedFigure } from "../../figure";
import type { Point } from "../../kit/maths";
import { rectangular } from "../../kit/surface";
import type { FormProps, SolidForm } from "../form";
import { lastProgress, splitBody, underWay } from "../layers";
import { LiftedFlap } from "./lifted-flap";
import { drawRolledOut } from "./rolled-out";

const FOOTPRINT = rectangular(380, 180);
const THICKNESS = 14;
const LID_LEVEL = 44;
const HELD: Point = [240, -232];
const RISING_HALF = "M-374-100Q-392-190-366-218Q0-206 240-240L372-226Q394-190 374-100Z";

function draw({ layers }: FormProps): Figure {
  const [{ colour }] = splitBody(layers, "pâte crue");
  const filled = drawRolledOut(underWay(layers, 1), FOOTPRINT, THICKNESS);
  if (lastProgress(layers) < 1) {
    const art = (
      <g>
        <LiftedFlap d={RISING_HALF} colour={colour} />
        {filled.art}
      </g>
    );
    return { ...filled, art, height: 150, workPoint: HELD };
  }
  const lid = movedFigure(drawRolledOut(layers.slice(0, 1), FOOTPRINT, THICKNESS), [0, -LID_LEVEL]);
  const art = (
    <g>
      {filled.art}
      {lid.art}
    </g>
  );
  return { ...lid, art, footprint: FOOTPRINT, height: LID_LEVEL + THICKNESS };
}

export default { kind: "solid", usualPlace: "plan de travail", draw } satisfies SolidForm;
