import type { VNode } from "preact";
import { darken } from "../kit/colour";
import { Gloss, Glow } from "../kit/light";
import { polar, sample } from "../kit/maths";
import { topFill } from "../kit/paint";
import { blob, wobble } from "../kit/paths";
import { edgeOf, pathOf, pointOn, type Surface } from "../kit/surface";
import { type DrawnLayer, Toppings } from "./layers";

type SpreadProps = { colour: string; surface: Surface; progress?: number };

/** A smooth coat of cream or glaze. While under way, it is a pool growing from the middle. */
export function Spread({ colour, surface, progress = 1 }: SpreadProps): VNode {
  const reach = Math.sqrt(progress);
  const pool = {
    ...surface,
    halfWidth: surface.halfWidth * reach,
    halfDepth: surface.halfDepth * reach,
  };
  const shape =
    progress < 1
      ? blob(wobble(edgeOf({ ...pool, shape: "round" }), pool.halfWidth * 0.015))
      : pathOf(pool);
  return (
    <g>
      <path d={shape} transform={`translate(0 ${4 * surface.scale})`} fill={darken(colour, 0.16)} />
      <path d={shape} fill={topFill(colour)} />
      <Glow
        at={pointOn(pool, [-0.25, -0.25])}
        rx={pool.halfWidth * 0.55}
        ry={pool.halfDepth * 0.2}
        turn={-8}
        opacity={0.2}
      />
      <Gloss
        along={sample(5, (share) => pointOn(pool, polar(0.84, 195 + share * 55)))}
        width={pool.halfDepth * 0.016}
        opacity={0.55}
      />
    </g>
  );
}

type LayersOnProps = { layers: readonly DrawnLayer[]; surface: Surface; variant?: number };

/** Colours and toppings, each over the one before. */
export function LayersOn({ layers, surface, variant }: LayersOnProps): VNode {
  return (
    <g>
      {layers.map((layer) =>
        layer.kind === "colour" ? (
          <Spread colour={layer.colour} surface={surface} progress={layer.progress} />
        ) : (
          <Toppings layers={[layer]} surface={surface} variant={variant} />
        ),
      )}
    </g>
  );
}
