import { DEEP_GOLDEN } from "../../forms/viennoiseries/bake";
import { Croissant } from "../../forms/viennoiseries/croissant";
import { COLOURS } from "../../vocabulary/colours";
import { ingredient } from "../ingredient";

export default ingredient({
  colour: COLOURS.doré,
  stature: "low",
  falls: "pieces",
  Piece: () => <Croissant bake={DEEP_GOLDEN} scale={0.14} />,
  Portion: () => <Croissant at={[0, -4]} bake={DEEP_GOLDEN} scale={0.3} />,
});
