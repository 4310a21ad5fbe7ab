import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { Flat } from "../../kit/at";
import { darken, SHADOW } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { lerp, ORIGIN, sample, towards } from "../../kit/maths";
import { rectangle } from "../../kit/outlines";
import { clip, lit, radial } from "../../kit/paint";
import { taper, wobble } from "../../kit/paths";
import { inset, pointOn, rectangular, scatterOn } from "../../kit/surface";
import type { FormProps, SolidForm } from "../form";
import { coloursOf, splitBody, Toppings } from "../layers";
import { handMade, rolledRectangle, softened } from "./dough-slab";

const CLOTH = rectangular(450, 400);
const CLOTH_SHAPE = softened(rolledRectangle(CLOTH.halfWidth, CLOTH.halfDepth, "cloth"));
const OUTLINE = handMade(rectangle(375, 310), 32, "voile");
const TOP = inset(CLOTH, 110);

/** Its checks show through the dough, which is how a baker knows that it is thin enough. */
function Cloth({ thread }: { thread: string }): VNode {
  const checks = sample(11, (share) => {
    const offset = lerp(-420, 420, share);
    return `M${offset} -450V450M-480 ${offset}H480`;
  });
  return (
    <g>
      <path d={CLOTH_SHAPE} transform="translate(4 10)" fill={SHADOW} fill-opacity={0.18} />
      <path d={CLOTH_SHAPE} fill="#f1ebe0" />
      <path
        d={checks.join("")}
        clip-path={clip(CLOTH_SHAPE)}
        stroke={thread}
        stroke-opacity={0.7}
        stroke-width={20}
      />
    </g>
  );
}

function Film({ colour }: { colour: string }): VNode {
  const shape = softened(OUTLINE);
  const wrinkles = OUTLINE.map((edge, index) =>
    taper(
      wobble(
        sample(4, (share) => towards(edge, ORIGIN, share * (0.24 + (index % 3) * 0.13))),
        7,
        index,
      ),
      10,
    ),
  ).join("");
  return (
    <g fill="none">
      <path
        d={shape}
        fill={radial(
          [
            [0, colour, 0.45],
            [0.65, colour, 0.7],
            [1, colour, 0.97],
          ],
          [0.5, 0.5],
          0.62,
        )}
      />
      <path
        d={wrinkles}
        transform="translate(3 8)"
        fill={darken(colour, 0.2)}
        fill-opacity={0.35}
      />
      <path d={wrinkles} fill={lit(colour, 0.5)} fill-opacity={0.8} />
      <path d={shape} transform="translate(2 9)" stroke={darken(colour, 0.22)} stroke-width={18} />
      <path d={shape} stroke={colour} stroke-width={18} />
      <path d={shape} transform="translate(-2 -4)" stroke={lit(colour, 0.45)} stroke-width={6} />
    </g>
  );
}

function draw({ layers, palette }: FormProps): Figure {
  const [{ colour }, ...above] = splitBody(layers, "pâte crue");
  const art = (
    <g>
      <Flat>
        <Cloth thread={palette.thread} />
        <Film colour={colour} />
      </Flat>
      {coloursOf(above).map((fat) =>
        scatterOn(TOP, 16).map(
          ({ at, order }) =>
            order < fat.progress && (
              <Glow
                at={at}
                rx={130}
                ry={30}
                turn={-8}
                colour={darken(fat.colour, 0.12)}
                opacity={0.6}
              />
            ),
        ),
      )}
      <Toppings layers={above} surface={TOP} />
    </g>
  );
  return { art, footprint: CLOTH, height: 6, top: TOP, workPoint: pointOn(TOP, [0.2, 0]) };
}

export default { kind: "solid", usualPlace: "plan de travail", draw } satisfies SolidForm;
