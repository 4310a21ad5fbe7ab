import { SHADOW } from "../../kit/colour";
import { wallFill } from "../../kit/paint";
import { bottleOf, ShotGlass } from "../containers/bottle";
import { OLIVE_WOOD } from "../containers/dishes";

const RUM = "#b8641c";
const INK = "#7c2a22";

const barrel = (
  <g>
    <path d="M-14-20Q-24 0-14 20H14Q24 0 14-20Z" fill={wallFill(OLIVE_WOOD)} />
    <path d="M-6-20Q-10 0-6 20M6-20Q10 0 6 20" fill="none" stroke={INK} stroke-opacity={0.5} />
    <path d="M-17-11H17M-17 11H17" stroke={SHADOW} stroke-width={3} />
  </g>
);

export default bottleOf({
  shape: "rum",
  colour: RUM,
  ink: INK,
  emblem: barrel,
  beside: <ShotGlass colour={RUM} />,
});
