import { Croissant } from "../../forms/viennoiseries/croissant";
import { COLOURS } from "../../vocabulary/colours";
import { ingredient } from "../ingredient";

export default ingredient({
  colour: COLOURS.doré,
  stature: "low",
  falls: "pieces",
  Piece: () => <Croissant bake={DEEP_GOLDEN} scale={0.14} />,
  Portion: () => (
    <g>
      <Croissant at={[14, -46]} bake={DEEP_GOLDEN} scale={0.26} />
      <Croissant at={[-4, 6]} bake={DEEP_GOLDEN} scale={0.29} />
    </g>
  ),
});
