import { darken, SHADOW } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { ORIGIN } from "../../kit/maths";
import { pointOn, round, type Surface } from "../../kit/surface";
import type { Place } from "../../vocabulary/places";
import { TRAYS } from "../../vocabulary/places";
import type { FormProps, SolidForm } from "../form";
import { toppingHeight } from "../layers";
import { LoosePieces } from "./loose-pieces";

/** Where things lie in one layer. Anywhere else, they are heaped. */
const SPREAD_ON: readonly Place[] = [...TRAYS, "papier", "plat", "poêle", "moule", "grille"];
/** Where no wall holds the heap in. */
const HEAPED_ON: readonly Place[] = ["planche", "plan de travail", "marbre", "assiette"];
const HEAP_RADIUS = 290;
/** Larger than life, so that a nut can be told from a raisin on a phone. */
const ENLARGED = 1.25;
const NIBS_ENLARGED = 1.6;

function groundOf({ layers, place, room }: FormProps): Surface {
  const scale = room.scale * (layers[0]?.name === "amandes hachées" ? NIBS_ENLARGED : ENLARGED);
  if (HEAPED_ON.includes(place)) return round(HEAP_RADIUS, { dome: 46, scale });
  const dome = SPREAD_ON.includes(place) ? 0 : room.halfWidth * 0.2;
  return { ...room, at: ORIGIN, dome, scale };
}

export default {
  kind: "solid",
  usualPlace: "plaque",
  draw: (props) => {
    const top = groundOf(props);
    const isHeaped = top.dome > 0;
    const depths = darken(props.layers[0]?.colour ?? SHADOW, 0.3);
    const art = (
      <g>
        {isHeaped && <Glow rx={top.halfWidth * 1.15} colour={depths} opacity={0.9} />}
        <LoosePieces layers={props.layers} surface={top} crowding={isHeaped ? 1.35 : 0.82} />
      </g>
    );
    const height = top.dome + toppingHeight(props.layers);
    return {
      art,
      footprint: { ...top, dome: 0 },
      height,
      top,
      workPoint: pointOn(top, [0.2, 0.1]),
    };
  },
} satisfies SolidForm;
