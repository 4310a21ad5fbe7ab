import { Flat, stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import { lerp, sample } from "../../kit/maths";
import { rectangle } from "../../kit/outlines";
import { topFill } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { leanOf } from "../../kit/variants";
import { ingredient } from "../ingredient";

const WAFER = "#fbf7ec";
const SHEET = polygon(rectangle(92, 70));
const EMBOSSING =
  sample(19, (share) => `M${lerp(-84, 84, share)}-64v128`).join("") +
  sample(15, (share) => `M-86 ${lerp(-62, 62, share)}h172`).join("");

const Sheet = stamp(({ facing }: { facing: number }) => (
  <Flat turn={facing}>
    <CastShadow d={SHEET} height={4} />
    <path d={SHEET} fill={topFill(WAFER)} />
    <path d={EMBOSSING} stroke={darken(WAFER, 0.12)} stroke-opacity={0.5} />
  </Flat>
));

export default ingredient({
  colour: WAFER,
  stature: "low",
  falls: "pieces",
  Piece: ({ variant }) => <Sheet facing={leanOf(variant)} scale={0.5} />,
  Portion: () => (
    <g>
      {[24, 4, -18].map((facing, level) => (
        <Sheet at={[0, level * -8]} facing={facing} />
      ))}
    </g>
  ),
});
