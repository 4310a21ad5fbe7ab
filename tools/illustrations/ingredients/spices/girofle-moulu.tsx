import { stamp } from "../../kit/at";
import { ballFill, wallFill } from "../../kit/paint";
import { Pile } from "../pile";
import { groundSpice } from "./ground-spice";

const CLOVE = "#5c3018";

const Clove = stamp(() => (
  <g>
    <path
      d="M-26-6-24-10 8-13 17-20 15-9 18 2 8-3Z"
      fill={wallFill(CLOVE, 90)}
      stroke={CLOVE}
      stroke-width={2}
    />
    <circle cx={20} cy={-9} r={6.5} fill={ballFill("#a06634")} />
  </g>
));

export default groundSpice(
  "#6e4024",
  <Pile Piece={() => <Clove />} count={6} radius={48} lean={60} />,
);
