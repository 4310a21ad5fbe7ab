import type { VNode } from "preact";
import { darken } from "../../kit/colour";
import { Disc, roundWall } from "../../kit/cylinder";
import { add } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { ballFill, topFill, wallFill } from "../../kit/paint";
import { polygon, wobble, xy } from "../../kit/paths";
import { pointOn, scatterOn } from "../../kit/surface";
import type { OverProps, Topping } from "../topping";

const CRUST = "#dba45c";
const RADIUS = 60;
const THICKNESS = 7;
const PLATES = 38;

/** The sugar crust, broken into plates as the chou swelled under it. */
function Over({ surface, variant }: OverProps): VNode {
  const plates = scatterOn(surface, PLATES, variant)
    .map(({ local }, index) =>
      polygon(
        wobble(circle(0.125, 6), 0.035, index).map((corner) =>
          pointOn(surface, add(local, corner)),
        ),
      ),
    )
    .join("");
  return (
    <g stroke-width={2 * surface.scale}>
      <path
        d={plates}
        transform={`translate(${xy([surface.scale, 2 * surface.scale])})`}
        fill={darken(CRUST, 0.3)}
        stroke={darken(CRUST, 0.3)}
      />
      <path d={plates} fill={ballFill(CRUST)} stroke={ballFill(CRUST)} />
    </g>
  );
}

/** The raw disc. */
function Piece(): VNode {
  return (
    <g>
      <path d={roundWall(RADIUS, THICKNESS)} fill={wallFill(CRUST)} />
      <Disc at={[0, -THICKNESS]} radius={RADIUS} fill={topFill(CRUST)} />
    </g>
  );
}

export default { colour: CRUST, height: THICKNESS, Over, Piece } satisfies Topping;
