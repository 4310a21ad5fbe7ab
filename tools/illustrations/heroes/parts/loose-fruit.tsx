import { stamp } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { Raspberry } from "../../toppings/fruit/raspberry";

/** A raspberry on the table or on a plate, with its shadow. */
export const LooseRaspberry = stamp((props: { shape: number; open?: boolean }) => (
  <g>
    <Shadow rx={27} ry={11} />
    <Raspberry shape={props.shape} open={props.open} />
  </g>
));
