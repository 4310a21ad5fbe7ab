import type { Figure } from "../../figure";
import { Cord } from "../../kit/cord";
import { Shadow } from "../../kit/light";
import { add, lerp, type Point, pointAt, sample } from "../../kit/maths";
import { line } from "../../kit/paths";
import { project } from "../../kit/projection";
import { rectangular } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import type { FormProps, SolidForm } from "../form";
import { splitBody, Toppings } from "../layers";
import { isBatter } from "./baked";

const HALF_LENGTH = 340;
const FINGER_WIDTH = 54;
const FINGER_REACH = 84;
const HEIGHT = 30;
const ROWS = [-165, 165];
const FINGERS = ROWS.flatMap((depth) =>
  sample(14, (share): Point => [lerp(-HALF_LENGTH, HALF_LENGTH, share), depth]),
);

function endsOf(middle: Point): Point[] {
  return [-1, 1].map((end) => project(add(middle, [-8 * end, FINGER_REACH * end]), HEIGHT / 2));
}

function draw({ layers }: FormProps): Figure {
  const [body, ...above] = splitBody(layers, "biscuit");
  const piped = FINGERS.slice(0, Math.ceil(FINGERS.length * Math.sqrt(body.progress)));
  const art = (
    <g>
      {piped.map((middle) => (
        <Shadow at={project(middle)} rx={FINGER_WIDTH * 0.6} ry={FINGER_REACH * 0.7} />
      ))}
      <Texture of={isBatter(body) ? undefined : "crust"}>
        {piped.map((middle) => (
          <Cord d={line(endsOf(middle))} width={FINGER_WIDTH} colour={body.colour} />
        ))}
      </Texture>
      {ROWS.map((depth, variant) => (
        <Toppings
          layers={above}
          surface={rectangular(HALF_LENGTH, FINGER_REACH, { at: project([0, depth], HEIGHT / 2) })}
          variant={variant}
        />
      ))}
    </g>
  );
  const footprint = rectangular(HALF_LENGTH + FINGER_WIDTH, 320);
  const workPoint = pointAt(endsOf(pointAt(FINGERS, 20)), 1);
  return { art, footprint, height: HEIGHT, top: footprint, workPoint };
}

export default { kind: "solid", usualPlace: "plaque", draw } satisfies SolidForm;
