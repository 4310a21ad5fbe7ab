import type { VNode } from "preact";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Disc, roundWall } from "../../kit/cylinder";
import { add, ORIGIN } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { ballFill, topFill, wallFill } from "../../kit/paint";
import { polygon, wobble, xy } from "../../kit/paths";
import { narrowerHalf, pointOn, scatterOn } from "../../kit/surface";
import { changedByBaking, type OverProps } from "../topping";

const CRUST = "#dba45c";
const RADIUS = 60;
const THICKNESS = 7;
const PLATES = 44;

/** The sugar crust, broken into plates as the chou swelled under it. */
function Crackled({ surface, variant }: OverProps): VNode {
  const plates = scatterOn(surface, PLATES, variant, 0.1)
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

function Capped({ surface }: OverProps): VNode {
  return (
    <At at={pointOn(surface, ORIGIN)} scale={narrowerHalf(surface) / RADIUS}>
      <Piece />
    </At>
  );
}

export default changedByBaking((baked) => ({
  colour: CRUST,
  height: THICKNESS,
  Over: baked ? Crackled : Capped,
  Piece,
}));
