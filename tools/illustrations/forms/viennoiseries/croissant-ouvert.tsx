import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { darken } from "../../kit/colour";
import { CastShadow, Glow, Volume } from "../../kit/light";
import { lerp, type Point, sample, sin } from "../../kit/maths";
import { bezier, shifted } from "../../kit/outlines";
import { blob, dot, edgesOf, wobble } from "../../kit/paths";
import { extruded } from "../../kit/silhouettes";
import { round } from "../../kit/surface";
import { COLOURS } from "../../vocabulary/colours";
import type { FormProps, SolidForm } from "../form";
import { coloursOf, isApplied } from "../layers";
import { bakeOf } from "./bake";
import { Croissant } from "./croissant";
import { CrumbFace } from "./crumb-face";
import { Crust } from "./crust";

/** Along the cut face of the lower half, from horn to horn, as a Bézier curve. */
const SPINE: Point[] = [
  [-365, 96],
  [-250, -42],
  [250, -42],
  [365, 96],
];
const ROLLS = 7;
const THICKNESS = 42;

/** The cut face, or a share of its width, with a swell for each turn of the roll. */
function crescent(share: number): Point[] {
  const margin = (1 - share) * 0.16;
  const spine = sample(43, (along) => bezier(SPINE, lerp(margin, 1 - margin, along)));
  const [far, near] = edgesOf(
    spine,
    (along) => share * (44 + 160 * sin(along * 180) + 20 * Math.abs(sin(along * 180 * ROLLS))),
  );
  return [...far, ...near.toReversed()];
}

const FACE = crescent(1);

function Cells(): VNode {
  const cells = [0.16, 0.44, 0.7].flatMap((share) =>
    wobble(crescent(share), 7, share).map((at, index) =>
      dot(at, 3 + (index % 3) * 2.2, 5 + (index % 4) * 1.6),
    ),
  );
  return <path d={cells.join("")} fill={COLOURS.doré} fill-opacity={0.45} />;
}

function draw({ layers }: FormProps): Figure {
  const bake = bakeOf(layers);
  const [, cream] = coloursOf(layers);
  const art = (
    <g>
      <CastShadow d={blob(shifted(FACE, [0, THICKNESS]))} height={12} opacity={0.5} />
      <Crust d={extruded(FACE, [0, THICKNESS])} bake={bake} depth={14} paleFoot={0} />
      <CrumbFace outline={FACE} bake={bake} colour={COLOURS.ivoire}>
        <Cells />
        {isApplied(layers, "nappage") && (
          <Glow at={[-60, 20]} rx={300} ry={90} colour={COLOURS.miel} opacity={0.5} />
        )}
      </CrumbFace>
      {cream && (
        <Volume depth={9} shade={darken(cream.colour, 0.42)} shadeOpacity={0.9}>
          <path d={blob(wobble(crescent(0.7), 2))} fill={cream.colour} />
        </Volume>
      )}
      <g transform="translate(0 -78)scale(0.98 0.72)">
        <Croissant bake={bake} />
      </g>
    </g>
  );
  const top = round(260, { halfDepth: 90 });
  return { art, footprint: round(400, { halfDepth: 300 }), height: 170, top, workPoint: [70, 14] };
}

export default { kind: "solid", usualPlace: "planche", draw } satisfies SolidForm;
