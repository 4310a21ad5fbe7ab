import type { VNode } from "preact";
import { darken } from "../../kit/colour";
import { Dollop } from "../../kit/dollop";
import { Gloss, Glow } from "../../kit/light";
import { lerp, ORIGIN, type Point, polar, sample } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { lit } from "../../kit/paint";
import { blob, taper, wobble } from "../../kit/paths";
import { pointOn, round, type Surface } from "../../kit/surface";
import type { ColourName } from "../../vocabulary/colours";
import { type ColourLayer, type DrawnLayer, Toppings } from "../layers";
import { HEAP_RADIUS, Heap } from "./heap";

const POWDERS: readonly ColourName[] = ["farine", "amande", "cacao"];
const DOLLOP_RADIUS = 100;

/** A liquid that has just gone in: a pool whose arms wind into the mixture. */
function Swirl({ colour, pool }: { colour: string; pool: Surface }): VNode {
  const winding = (start: number, from: number, to: number, sweep: number): Point[] =>
    sample(10, (share) => pointOn(pool, polar(lerp(from, to, share), start + share * sweep)));
  const arms = [10, 140, 250].map((start) =>
    taper(winding(start, 0.5, 1.55, 200), pool.halfWidth * 0.13),
  );
  const middle = blob(wobble(circle(0.95, 11), 0.07).map((point) => pointOn(pool, point)));
  const shapes = [middle, ...arms].map((d) => <path d={d} />);
  return (
    <g>
      <g transform="translate(0 2.5)" fill={darken(colour, 0.2)} fill-opacity={0.5}>
        {shapes}
      </g>
      <g fill={colour}>{shapes}</g>
      <Glow
        at={pointOn(pool, [-0.15, -0.1])}
        rx={pool.halfWidth * 0.75}
        colour={lit(colour, 0.5)}
      />
      <Gloss along={winding(185, 0.7, 0.7, 70)} width={4} opacity={0.7} />
    </g>
  );
}

function Addition({ layer, surface }: { layer: ColourLayer; surface: Surface }): VNode {
  const { name, colour, progress } = layer;
  const at = pointOn({ ...surface, dome: surface.dome * 0.7 }, ORIGIN);
  const radius = Math.min(surface.halfWidth, surface.halfDepth) * 0.58 * Math.sqrt(progress);
  if (POWDERS.includes(name))
    return <Heap colour={colour} at={at} scale={(radius * 1.25) / HEAP_RADIUS} />;
  if (name === "blanc") return <Dollop colour={colour} at={at} scale={radius / DOLLOP_RADIUS} />;
  return <Swirl colour={colour} pool={round(radius, { at })} />;
}

/** What lies on a mixture and has not been stirred in yet. */
export function Additions({
  layers,
  surface,
}: {
  layers: readonly DrawnLayer[];
  surface: Surface;
}): VNode {
  return (
    <g>
      {layers
        .filter(({ progress }) => progress > 0)
        .map((layer, index) =>
          layer.kind === "colour" ? (
            <Addition layer={layer} surface={surface} />
          ) : (
            <Toppings layers={[layer]} surface={surface} variant={index} />
          ),
        )}
    </g>
  );
}
