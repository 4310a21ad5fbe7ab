import { At } from "../../kit/at";
import { Plate } from "../../kit/plate";
import fleurs from "../../toppings/sweets/fleurs";
import { ingredient } from "../ingredient";
import { Pile } from "../pile";

export default ingredient({
  colour: fleurs.colour,
  stature: "low",
  falls: "pieces",
  Piece: fleurs.Piece,
  Portion: () => (
    <g>
      <Plate radius={114} />
      <At at={[0, -8]}>
        <Pile Piece={fleurs.Piece} count={9} radius={76} size={0.72} lean={10} />
      </At>
    </g>
  ),
});
