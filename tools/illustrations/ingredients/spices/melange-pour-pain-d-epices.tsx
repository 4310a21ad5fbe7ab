import { At, stamp } from "../../kit/at";
import { darken, SHADOW } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { times } from "../../kit/maths";
import { ballFill, wallFill } from "../../kit/paint";
import { COLOURS } from "../../vocabulary/colours";
import { Ramekin } from "../containers/dishes";
import { ingredient } from "../ingredient";
import { PowderCone } from "../powder-cone";
import { CinnamonStick } from "./cinnamon";

const HUSK = "#7c3f1e";

const StarAnise = stamp(() => (
  <g transform="scale(1 0.72)">
    <Glow at={[5, 10]} rx={52} ry={52} colour={SHADOW} />
    {times(8, (index) => (
      <At turn={index * 45 + 10}>
        <path d="M0 0C12-13 30-12 44 0 30 12 12 13 0 0Z" fill={wallFill(HUSK, 90)} />
        <path d="M7 0Q22-8 38 0 22 8 7 0Z" fill={darken(HUSK, 0.6)} />
        <ellipse cx={21} rx={7} ry={3.4} fill={ballFill(COLOURS.doré)} />
      </At>
    ))}
  </g>
));

export default ingredient({
  colour: COLOURS.épices,
  falls: "powder",
  Portion: () => (
    <g>
      <At at={[0, -12]}>
        <Ramekin>
          <PowderCone at={[0, 10]} colour={COLOURS.épices} radius={68} height={56} />
        </Ramekin>
      </At>
      <CinnamonStick at={[52, 40]} turn={-18} scale={0.66} />
      <StarAnise at={[-62, 26]} />
    </g>
  ),
});
