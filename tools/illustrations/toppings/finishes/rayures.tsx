import type { VNode } from "preact";
import { browning } from "../../kit/colour";
import { lerp, polar, sample, times } from "../../kit/maths";
import { resized } from "../../kit/outlines";
import { taper, xy } from "../../kit/paths";
import type { Surface } from "../../kit/surface";
import { COLOURS } from "../../vocabulary/colours";
import { fittingScale } from "../laying";
import type { OverProps, Topping } from "../topping";
import { parallels, type Stroke, tracedSoFar } from "./lines";

const SPACING = 46;
/** A round surface that is this much longer than it is deep is scored like a loaf. */
const OBLONG = 1.25;

/** Arcs from the centre to the edge, as on a galette. */
function sunburst(count: number): Stroke[] {
  return times(count, (index) =>
    sample(8, (share) => polar(lerp(0.07, 0.95, share), (index * 360) / count + share * 62)),
  );
}

function cutsOn(surface: Surface): Stroke[] {
  const count = Math.max(4, Math.round((2 * surface.halfWidth) / (SPACING * surface.scale)));
  const isDisc = surface.shape === "round" && surface.halfWidth < surface.halfDepth * OBLONG;
  if (isDisc) return sunburst(count * 2);
  return parallels(surface, count, 300).map((cut) => resized(cut, 0.9));
}

/** A cut is only light and shade, so that it suits raw dough, baked crust and cream alike. */
function Over(props: OverProps): VNode {
  const width = 5.5 * fittingScale(props.surface, 70);
  const cuts = tracedSoFar(props, cutsOn(props.surface))
    .map((cut) => taper(cut, width, width / 5))
    .join("");
  return (
    <g>
      <path d={cuts} fill={browning(0.9)} fill-opacity={0.42} />
      <path
        d={cuts}
        transform={`translate(${xy([width * 0.45, width * 0.5])})`}
        fill={browning(0.02)}
        fill-opacity={0.68}
      />
    </g>
  );
}

export default { colour: COLOURS.blond, height: 0, Over } satisfies Topping;
