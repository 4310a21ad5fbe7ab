import type { VNode } from "preact";
import { Brimful, MouldCavity } from "../../forms/sweets/mould";
import { At } from "../../kit/at";
import { lighten } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Gloss } from "../../kit/light";
import { add, type Point } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { clip, coatFill, metalFill } from "../../kit/paint";
import { arc } from "../../kit/projection";
import { COLOURS } from "../../vocabulary/colours";
import { MELTED_CHOCOLATE } from "../shared/colours";
import { puddle } from "../shared/mixtures/puddle";
import { points } from "../shared/motion/lines";
import { phase } from "../shared/motion/timing";

const POLYCARBONATE = "#d5dee2";
const HALF_WIDTH = 290;
const HALF_HEIGHT = 100;
const CAVITY_RADIUS = 54;
const CAVITY = circle(CAVITY_RADIUS);

/** From left to right. */
export const CAVITIES = [-204, -68, 68, 204].flatMap((x) => [-44, 44].map((y): Point => [x, y]));

function Slab(): VNode {
  const size = { x: -HALF_WIDTH, width: 2 * HALF_WIDTH, height: 2 * HALF_HEIGHT, rx: 16 };
  return (
    <g>
      <rect {...size} y={28 - HALF_HEIGHT} fill={metalFill(POLYCARBONATE)} />
      <rect
        {...size}
        y={-HALF_HEIGHT}
        fill={lighten(POLYCARBONATE, 0.3)}
        stroke="#ffffff"
        stroke-width={3}
      />
    </g>
  );
}

/** Right way up on the origin. The cavities left of `filledTo` are full. */
export function FillingMould({ filledTo }: { filledTo: number }): VNode {
  return (
    <g>
      <Slab />
      {CAVITIES.map((at) => (
        <At at={at}>
          <MouldCavity outline={CAVITY} colour={POLYCARBONATE} />
          <At scale={1.08 * phase(filledTo - at[0], -70, 10)}>
            <Brimful outline={CAVITY} colour={MELTED_CHOCOLATE} />
          </At>
        </At>
      ))}
    </g>
  );
}

/** Upside down, with the chocolate showing through its domes. */
export function UpturnedMould(): VNode {
  return (
    <g>
      <Slab />
      {CAVITIES.map((at) => (
        <At at={add(at, [0, 8])}>
          <path
            d="M-52 0A52 48 0 0 1 52 0 52 26 0 0 1-52 0Z"
            fill={coatFill(MELTED_CHOCOLATE)}
            stroke="#ffffff"
            stroke-opacity={0.5}
            stroke-width={6}
          />
          <Gloss along={points("-38 -8, -28 -28, -6 -37")} width={5} />
        </At>
      ))}
    </g>
  );
}

/** Drained to thin shells. It is still smeared to the right of `scrapedTo`. */
export function LinedMould({ scrapedTo }: { scrapedTo: number }): VNode {
  const smears = CAVITIES.map((at, seed) =>
    puddle({ at, radius: 84, lobes: 9, unevenness: 14, seed }),
  );
  return (
    <g>
      <Slab />
      <path
        d={smears.join("")}
        fill={COLOURS.cacao}
        clip-path={clip(`M${scrapedTo} -200h800v400h-800Z`)}
      />
      {CAVITIES.map((at) => (
        <At at={at}>
          <MouldCavity outline={CAVITY} colour={COLOURS["chocolat noir"]} />
          <Disc radius={CAVITY_RADIUS} stroke={COLOURS["chocolat au lait"]} stroke-width={8} />
          <Gloss along={arc(34, 10, 130, [4, 0])} width={4} opacity={0.5} />
        </At>
      ))}
    </g>
  );
}
