import { stamp } from "../../kit/at";
import { lit, wallFill } from "../../kit/paint";
import { dishOf } from "../pile";

const ANISE = "#a8985c";

const Aniseed = stamp(() => (
  <g>
    <path d="M-10-3C-6-11 6-10 11-3 5 2-6 3-10-3Z" fill={wallFill(ANISE, 90)} />
    <path
      d="M-8-4Q0-8 10-3l5-2M-7-2Q0-3 8-3"
      fill="none"
      stroke={lit(ANISE, 0.6)}
      stroke-width={0.8}
    />
  </g>
));

export default dishOf({
  colour: ANISE,
  dish: "wood",
  count: 170,
  size: 0.9,
  lean: 80,
  Piece: () => <Aniseed />,
});
