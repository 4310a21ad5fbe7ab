import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { cos, lerp, type Point, sample, sin } from "../../kit/maths";
import { ballFill } from "../../kit/paint";
import { taper } from "../../kit/paths";
import { round } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { COLOURS } from "../../vocabulary/colours";
import { levelFigure } from "../figures";
import type { SolidForm } from "../form";

export const RIND = "#f08a1c";
export const ORANGE_RADIUS = 140;

/** From the stalk down to the table, at this angle from the side that faces us. */
function meridian(degrees: number): Point[] {
  return sample(9, (share) => {
    const descent = lerp(0, 150, share);
    const towardsUs = sin(descent) * cos(degrees);
    return [
      ORANGE_RADIUS * sin(descent) * sin(degrees),
      ORANGE_RADIUS * (0.5 * towardsUs - 0.86 * cos(descent) - 0.8),
    ];
  });
}

/** An orange on the origin, lined from pole to pole by cuts or by the joins of its segments. */
export const LinedOrange = stamp(({ colour, lines }: { colour: string; lines: number[] }) => (
  <g>
    <Shadow rx={ORANGE_RADIUS * 0.9} />
    <Texture of="crust">
      <circle cy={-0.8 * ORANGE_RADIUS} r={ORANGE_RADIUS} fill={ballFill(colour)} />
    </Texture>
    <path d={lines.map((degrees) => taper(meridian(degrees), 7, 3)).join("")} fill={COLOURS.lait} />
  </g>
));

function draw(): Figure {
  const art = <LinedOrange colour={RIND} lines={[-52, 38]} />;
  return { ...levelFigure(art, round(ORANGE_RADIUS), ORANGE_RADIUS), workPoint: [82, -90] };
}

export default { kind: "solid", usualPlace: "planche", draw } satisfies SolidForm;
