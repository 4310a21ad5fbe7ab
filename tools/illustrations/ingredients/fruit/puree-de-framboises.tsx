import { At } from "../../kit/at";
import { Raspberry } from "../../toppings/fruit/raspberry";
import { COLOURS } from "../../vocabulary/colours";
import { Ramekin } from "../containers/dishes";
import { LiquidLevel } from "../containers/pot";
import { ingredient } from "../ingredient";
import { Pile } from "../pile";

export default ingredient({
  colour: COLOURS.framboise,
  falls: "liquid",
  Portion: () => (
    <g>
      <At at={[-14, -6]} scale={1.1}>
        <Ramekin>
          <LiquidLevel radius={76} colour={COLOURS.framboise} />
        </Ramekin>
      </At>
      <At at={[66, 42]}>
        <Pile
          Piece={({ variant }) => <Raspberry shape={variant} />}
          count={2}
          radius={36}
          size={0.76}
        />
      </At>
    </g>
  ),
});
