import { At } from "../../kit/at";
import { dim } from "../../kit/colour";
import { add, ORIGIN } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { metalFill, STEEL } from "../../kit/paint";
import { curve, dot, taper } from "../../kit/paths";
import { meridianOf, profileOf } from "../../kit/profile";
import { arc, projectAll } from "../../kit/projection";
import { COLOURS } from "../../vocabulary/colours";
import { Glassware } from "../containers/glassware";
import { ingredient } from "../ingredient";
import { Spill } from "../powder-cone";

const CELLAR = profileOf({ 0: 36, 6: 46, 40: 44, 84: 30, 100: 29 });
const HOLES = [ORIGIN, ...projectAll(circle(15, 7))]
  .map((at) => dot(add(at, [0, -124]), 2.2, 1.6))
  .join("");

export default ingredient({
  colour: COLOURS.blanc,
  falls: "powder",
  Portion: () => (
    <g>
      <At at={[-14, 0]}>
        <Glassware profile={CELLAR} contents={{ colour: "#fdfcf8", level: 66 }}>
          <path
            d={[30, 60, 90, 120, 150]
              .map((angle) => taper(meridianOf(CELLAR, angle, 6, 90), 3))
              .join("")}
            fill={STEEL}
            fill-opacity={0.45}
          />
        </Glassware>
        <path d="M-33-94V-108C-33-146 33-146 33-108V-94A33 16 0 0 1-33-94Z" fill={metalFill()} />
        <path
          d={curve(arc(33, 0, 180, [0, -106]))}
          fill="none"
          stroke={dim(STEEL, 0.35)}
          stroke-width={1.5}
        />
        <path d={HOLES} fill={dim(STEEL, 0.75)} />
      </At>
      <Spill at={[54, 24]} colour="#fdfcf8" grain="crystals" radius={28} />
    </g>
  ),
});
