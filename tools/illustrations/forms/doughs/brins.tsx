import type { Figure } from "../../figure";
import { lastPoint, lerp, type Point, sample, sin } from "../../kit/maths";
import { inset, pointOn, raised, rectangular } from "../../kit/surface";
import type { FormProps, SolidForm } from "../form";
import { splitBody } from "../layers";
import { DoughRope } from "./dough-rope";

const WIDTH = 62;
const FOOTPRINT = rectangular(400, 250, { turn: -10 });
const TOP = raised(inset(FOOTPRINT, WIDTH * 0.8), WIDTH / 2);

function spineOf(row: number, length: number): Point[] {
  return sample(9, (share) =>
    pointOn(TOP, [lerp(-1, 1, share * length), row + 0.06 * sin(share * length * 400 + row * 50)]),
  );
}

function draw({ layers }: FormProps): Figure {
  const [{ colour, progress }] = splitBody(layers, "pâte crue");
  const last = spineOf(1, progress);
  const art = (
    <g>
      {[spineOf(-1, 1), spineOf(0, 1), last].map((spine) => (
        <DoughRope spine={spine} width={WIDTH} colour={colour} />
      ))}
    </g>
  );
  const workPoint = progress < 1 ? lastPoint(last) : pointOn(TOP, [0, 1]);
  return { art, footprint: FOOTPRINT, height: WIDTH, top: TOP, workPoint };
}

export default { kind: "solid", usualPlace: "plan de travail", draw } satisfies SolidForm;
