import type { Figure } from "../../figure";
import { Cord } from "../../kit/cord";
import { Shadow } from "../../kit/light";
import { lastPoint, lerp, sample } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { curve } from "../../kit/paths";
import { Prism } from "../../kit/prism";
import { onEllipse } from "../../kit/projection";
import { round } from "../../kit/surface";
import type { FormProps, SolidForm } from "../form";
import { coloursOf, doughTexture, splitBody } from "../layers";
import { isRawPaste } from "./chou";
import { ChouxRing } from "./paste-cord";

const RADIUS = 330;
const THICKNESS = 12;
const LOOSE_SPIRAL = sample(28, (share) =>
  onEllipse(lerp(10, 200, share), share * 740, [0, -THICKNESS - 8]),
);

function draw({ layers }: FormProps): Figure {
  const [disc, ...above] = splitBody(layers, "doré");
  const [{ colour } = disc] = coloursOf(above);
  const raw = isRawPaste(disc);
  const top = round(RADIUS - 40, { at: [0, -THICKNESS] });
  const art = (
    <g>
      <Shadow rx={RADIUS * 0.92} />
      <Prism
        outline={circle(RADIUS)}
        bands={[{ colour: disc.colour, height: THICKNESS, texture: doughTexture(disc) }]}
      />
      <Cord d={curve(LOOSE_SPIRAL)} width={raw ? 18 : 24} colour={colour} />
      <ChouxRing
        at={top.at}
        colour={colour}
        radius={top.halfWidth}
        thickness={raw ? 36 : 50}
        raw={raw}
      />
    </g>
  );
  const workPoint = lastPoint(LOOSE_SPIRAL);
  return { art, footprint: round(RADIUS), height: 50, top, workPoint };
}

export default { kind: "solid", usualPlace: "plaque", draw } satisfies SolidForm;
