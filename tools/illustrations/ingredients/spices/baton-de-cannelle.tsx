import { leanOf } from "../../kit/variants";
import { ingredient } from "../ingredient";
import { CINNAMON, CinnamonStick } from "./cinnamon";

export default ingredient({
  colour: CINNAMON,
  stature: "low",
  falls: "pieces",
  Piece: ({ variant }) => <CinnamonStick turn={leanOf(variant)} scale={0.55} />,
  Portion: () => (
    <g>
      <CinnamonStick at={[-4, -10]} turn={-20} />
      <CinnamonStick at={[6, 18]} turn={-14} />
      <CinnamonStick at={[0, -12]} turn={8} />
    </g>
  ),
});
