import type { VNode } from "preact";
import { dim, lighten } from "../../kit/colour";
import { metalFill, radial, STEEL } from "../../kit/paint";
import { TILT } from "../../kit/projection";
import { round } from "../../kit/surface";
import type { SolidForm } from "../form";
import { splitBody } from "../layers";
import { CaramelCage } from "./spun-sugar";

const RADIUS = 240;

/** The back of the ladle on which the cage is woven. */
function Ladle(): VNode {
  const reach = RADIUS - 6;
  return (
    <g>
      <path d="M-200-50-760-230-768-196-210-14Z" fill={metalFill(STEEL, 70)} />
      <path
        d={`M${-reach} 0A${reach} ${reach * 1.13} 0 0 1 ${reach} 0A${reach} ${reach * TILT} 0 0 1 ${-reach} 0`}
        fill={radial(
          [
            [0, lighten(STEEL, 0.9)],
            [0.35, STEEL],
            [0.8, dim(STEEL, 0.45)],
            [1, dim(STEEL, 0.2)],
          ],
          [0.36, 0.3],
          0.72,
        )}
      />
    </g>
  );
}

/** While it is being woven, each layer is one pass of the spoon. */
export default {
  kind: "solid",
  usualPlace: "papier",
  draw: ({ layers }) => {
    const [{ colour }] = splitBody(layers, "caramel clair");
    const progress = layers.at(-1)?.progress ?? 1;
    const art = (
      <CaramelCage
        radius={RADIUS}
        colour={colour}
        passes={progress < 1 ? layers.length : undefined}
      >
        {progress < 1 && <Ladle />}
      </CaramelCage>
    );
    const top = round(RADIUS, { at: [0, -RADIUS * 0.35], dome: RADIUS * 0.65 });
    return {
      art,
      footprint: round(RADIUS),
      height: RADIUS,
      top,
      workPoint: progress < 1 ? [30, -RADIUS * 0.8] : [RADIUS * 0.8, 60],
    };
  },
} satisfies SolidForm;
