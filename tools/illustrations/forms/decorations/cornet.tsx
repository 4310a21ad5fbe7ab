import { Shadow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { round } from "../../kit/surface";
import { PaperCone } from "../../utensils/paper-cone";
import type { SolidForm } from "../form";
import { splitBody } from "../layers";

const POINT: Point = [120, 50];
const FOLD = round(90, { at: [-230, -110] });

export default {
  kind: "solid",
  usualPlace: "planche",
  draw: ({ layers }) => {
    const [{ colour }] = splitBody(layers, "blanc");
    const art = (
      <g>
        <Shadow at={[-130, 10]} rx={200} ry={44} opacity={0.35} />
        <PaperCone at={POINT} turn={-70} scale={2.2} colour={colour} />
      </g>
    );
    return { art, footprint: round(340), height: 110, top: FOLD, workPoint: POINT };
  },
} satisfies SolidForm;
