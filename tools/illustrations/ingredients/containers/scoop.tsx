import { At } from "../../kit/at";
import { dim, lighten, SHADOW } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { glazeFill, metalFill, STEEL } from "../../kit/paint";
import { type Ingredient, ingredient } from "../ingredient";
import { type Grain, PowderCone, Spill } from "../powder-cone";
import { OLIVE_WOOD } from "./dishes";

const HOLLOW = "M-104 14C-84-22-10-62 36-74 62-70 72-30 56-8 10 18-70 44-104 14Z";
const NEAR_WALL = "M-104 14C-60 26 6-6 50-44 60-38 64-20 56-8 10 22-72 48-104 14Z";

/** A powder that spills from a grocer's scoop. */
export function scoopOf(colour: string, grain: Grain, material: "steel" | "wood"): Ingredient {
  const body = material === "steel" ? STEEL : OLIVE_WOOD;
  return ingredient({
    colour,
    stature: "low",
    falls: "powder",
    Portion: () => (
      <g>
        <Glow at={[10, 4]} rx={130} ry={40} turn={-16} colour={SHADOW} opacity={0.55} />
        <At at={[50, -42]} turn={-22}>
          <path
            d="M0-8C24-6 44-15 64-14 80-12 80 12 64 14 44 15 24 6 0 8Z"
            fill={glazeFill(OLIVE_WOOD, 90)}
          />
        </At>
        <path
          d={HOLLOW}
          fill={glazeFill(dim(body, 0.14), 200)}
          stroke={lighten(body, 0.4)}
          stroke-width={3}
        />
        <PowderCone
          at={[-24, -8]}
          turn={-20}
          colour={colour}
          grain={grain}
          radius={72}
          height={58}
        />
        <path
          d={NEAR_WALL}
          fill={material === "steel" ? metalFill(body, 60) : glazeFill(body, 50)}
        />
        <path
          d="M-104 14C-60 26 6-6 50-44"
          fill="none"
          stroke={lighten(body, 0.5)}
          stroke-width={3}
        />
        <Spill at={[-84, 28]} colour={colour} grain={grain} radius={28} />
      </g>
    ),
  });
}
