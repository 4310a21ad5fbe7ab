import type { VNode } from "preact";
import { At } from "../kit/at";
import { dim, lighten } from "../kit/colour";
import { Disc, roundWall } from "../kit/cylinder";
import { Shadow } from "../kit/light";
import { metalFill, STEEL } from "../kit/paint";
import { enamelFill } from "./enamel";
import { GlassRod, glasswareOf } from "./glassware";
import type { PlaceProps } from "./place";

const RADIUS = 290;
const BASE_HEIGHT = 115;
const HANDLE = "M294-288H366Q392-288 390-260L384-184Q382-160 356-160H284";

function Motor({ palette }: PlaceProps): VNode {
  return (
    <g>
      <Shadow rx={RADIUS + 10} />
      <path d={roundWall(RADIUS + 18, BASE_HEIGHT, RADIUS)} fill={enamelFill(palette.enamel)} />
      <Disc at={[0, -BASE_HEIGHT]} radius={RADIUS} fill={metalFill()} />
      <At at={[0, 94]}>
        <circle cx={3} cy={4} r={40} fill={dim(palette.enamel, 0.45)} />
        <circle r={37} fill={metalFill(lighten(STEEL, 0.3), 40)} />
        <path d="M-14 17 16-20" stroke={dim(STEEL, 0.55)} stroke-width={9} />
      </At>
      <GlassRod d={HANDLE} width={36} />
    </g>
  );
}

export default glasswareOf({
  radius: RADIUS,
  footRadius: RADIUS - 18,
  height: 205,
  lift: BASE_HEIGHT,
  Behind: Motor,
  markings: (
    <path
      d="M150-34l44-16M150 16l42-15M148 66l40-15"
      stroke="#ffffff"
      stroke-opacity={0.7}
      stroke-width={4}
    />
  ),
});
