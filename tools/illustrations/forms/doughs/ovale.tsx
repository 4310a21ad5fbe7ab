import type { Figure } from "../../figure";
import { add, lerp, type Point, sample, sin } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { inset, pointOn, raised, round } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import type { FormProps, SolidForm } from "../form";
import { coloursOf, splitBody, Toppings } from "../layers";
import { DoughRope } from "./dough-rope";
import { DoughSlab } from "./dough-slab";

const FOOTPRINT = round(380, { halfDepth: 310 });
const OUTLINE = circle(1, 20).map(
  ([u, v]): Point => [u * FOOTPRINT.halfWidth, v * FOOTPRINT.halfDepth],
);
const THICKNESS = 26;
const TOP = raised(FOOTPRINT, THICKNESS);

/** A line along the oval: -1 follows its far side, 0 its middle and 1 its near side. */
function lengthwise(side: number): Point[] {
  return sample(7, (share) =>
    add(pointOn(TOP, [lerp(-0.72, 0.72, share), side * (0.56 + 0.3 * sin(share * 180))]), [0, -8]),
  );
}

function draw({ layers }: FormProps): Figure {
  const [{ colour }, ...above] = splitBody(layers, "pâte crue");
  const [log] = coloursOf(above);
  const art = (
    <g>
      <Texture of="dough">
        <DoughSlab outline={OUTLINE} thickness={THICKNESS} colour={colour} />
        <DoughRope spine={lengthwise(-1)} width={72} colour={colour} />
        <DoughRope spine={lengthwise(1)} width={72} colour={colour} />
      </Texture>
      <Toppings layers={above} surface={inset(TOP, 50)} />
      {log && <DoughRope spine={lengthwise(0)} width={64} colour={log.colour} />}
    </g>
  );
  return { art, footprint: FOOTPRINT, height: 60, top: TOP, workPoint: TOP.at };
}

export default { kind: "solid", usualPlace: "plan de travail", draw } satisfies SolidForm;
