import { round } from "../../kit/surface";
import { UpturnedLadle } from "../../utensils/upturned-ladle";
import type { SolidForm } from "../form";
import { lastProgress, splitBody } from "../layers";
import { CaramelCage } from "./caramel-cage";

const RADIUS = 240;

/** While it is being woven, each layer is one pass of the spoon. */
export default {
  kind: "solid",
  usualPlace: "papier",
  draw: ({ layers }) => {
    const [{ colour }] = splitBody(layers, "caramel clair");
    const progress = lastProgress(layers);
    const art = (
      <CaramelCage
        radius={RADIUS}
        colour={colour}
        passes={progress < 1 ? layers.length : undefined}
      >
        {progress < 1 && <UpturnedLadle />}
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
