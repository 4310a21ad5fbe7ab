import type { Figure } from "../../figure";
import { SHADOW } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { pointOn, round } from "../../kit/surface";
import type { FormProps, SolidForm } from "../form";
import { splitBody } from "../layers";
import { ChouxRing } from "./paste-cord";
import { RAW_CORD, WHEEL_RADIUS } from "./wheel";

const RADIUS = WHEEL_RADIUS + RAW_CORD / 2;

function draw({ layers }: FormProps): Figure {
  const [{ colour }] = splitBody(layers, "pâte crue");
  const top = round(RADIUS, { at: [0, -RAW_CORD / 2] });
  const art = (
    <g>
      <Disc
        at={[6, 6]}
        radius={RADIUS}
        stroke={SHADOW}
        stroke-opacity={0.14}
        stroke-width={RAW_CORD / 2}
      />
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
