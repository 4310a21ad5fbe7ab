import type { Figure } from "../../figure";
import { pointOn, round } from "../../kit/surface";
import type { FormProps, SolidForm } from "../form";
import { splitBody } from "../layers";
import { ChouxRing } from "./cord";
import { RAW_CORD, WHEEL_RADIUS, WheelShadow } from "./wheel";

const RADIUS = WHEEL_RADIUS + RAW_CORD / 2;

function draw({ layers }: FormProps): Figure {
  const [{ colour }] = splitBody(layers, "pâte crue");
  const top = round(RADIUS, { at: [0, -RAW_CORD / 2] });
  const art = (
    <g>
      <WheelShadow />
      <ChouxRing colour={colour} radius={RADIUS} thickness={RAW_CORD} raw />
    </g>
  );
  return {
    art,
    footprint: round(RADIUS + RAW_CORD / 2),
    height: RAW_CORD,
    top,
    workPoint: pointOn(top, [0.85, 0.52]),
  };
}

export default { kind: "solid", usualPlace: "plaque", draw } satisfies SolidForm;
