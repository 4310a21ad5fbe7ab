import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { darken, SHADOW } from "../../kit/colour";
import { Volume } from "../../kit/light";
import { type Point, sample, sin } from "../../kit/maths";
import { bezier } from "../../kit/outlines";
import { blob, edgesOf, wobble } from "../../kit/paths";
import { round } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { batchOf } from "../batch";
import { coloursOf, type DrawnLayer } from "../layers";
import { bakeOf } from "./bake";
import { Croissant } from "./croissant";
import { garnished } from "./garnished";

/** Along the back of a croissant, as a Bézier curve. */
export const BACK: Point[] = [
  [-262, -104],
  [0, -296],
  [262, -104],
];

export function AlmondCream({ colour }: { colour: string }): VNode {
  const spine = sample(13, (share) => bezier(BACK, share));
  const [far, near] = edgesOf(spine, (share) => 44 + 110 * sin(share * 180));
  const cream = blob([...wobble(far, 9), ...wobble(near, 17).toReversed()]);
  return (
    <Texture of="crust">
      <path d={cream} transform="translate(3 7)" fill={SHADOW} fill-opacity={0.35} />
      <Volume depth={11} shade={darken(colour, 0.42)} shadeOpacity={0.9} lightOpacity={0}>
        <path d={cream} fill={colour} />
      </Volume>
    </Texture>
  );
}

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [, cream] = coloursOf(layers);
  const art = (
    <g transform="translate(0 40)">
      <Croissant bake={bakeOf(layers)} />
      {cream && <AlmondCream colour={cream.colour} />}
    </g>
  );
  const top = round(220, { halfDepth: 90, at: [0, -115], dome: 55 });
  return garnished(
    { art, footprint: round(370, { halfDepth: 240 }), height: 250, top, scale: 0.5 },
    layers,
    variant,
  );
}

export default batchOf({ drawPiece, columns: 2, rows: 2 });
