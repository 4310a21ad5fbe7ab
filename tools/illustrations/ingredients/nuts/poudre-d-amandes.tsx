import { At } from "../../kit/at";
import { Almond } from "../../toppings/nuts/almond";
import { COLOURS } from "../../vocabulary/colours";
import { WoodenBowl } from "../containers/dishes";
import { Heap } from "../heap";
import { ingredient } from "../ingredient";
import { Pile } from "../pile";

export default ingredient({
  colour: COLOURS.amande,
  falls: "powder",
  Portion: () => (
    <g>
      <WoodenBowl>
        <Heap at={[0, 10]} colour="#f0ddb0" grain="coarse" radius={80} height={72} />
      </WoodenBowl>
      <At at={[66, 40]}>
        <Pile
          Piece={({ variant }) => <Almond at={[0, -10]} shape={variant} />}
          count={3}
          radius={36}
          size={0.76}
          lean={50}
        />
      </At>
    </g>
  ),
});
