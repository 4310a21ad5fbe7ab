import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import { lerp, polar, sample, times } from "../../kit/maths";
import { ballFill, topFill } from "../../kit/paint";
import { taper, wobble } from "../../kit/paths";
import { groundSpice } from "./ground-spice";

const NUTMEG = "#9a6c44";
const FURROWS = sample(7, (share) =>
  taper(
    [
      [-28, 0],
      [0, lerp(-21, 21, share)],
      [28, 0],
    ],
    2,
  ),
).join("");
const MARBLING = times(11, (index) =>
  taper(
    wobble(
      sample(4, (share) => polar(lerp(4, 22, share), index * 33)),
      2,
      index,
    ),
    3,
  ),
).join("");

const nutmegs = (
  <g>
    <Shadow at={[24, -8]} rx={28} ry={11} />
    <At at={[22, -30]} turn={-18}>
      <ellipse rx={32} ry={25} fill={ballFill(NUTMEG)} />
      <path d={FURROWS} fill={darken(NUTMEG, 0.45)} fill-opacity={0.55} />
    </At>
    <Shadow at={[-16, 14]} rx={24} ry={10} />
    <At at={[-20, -6]}>
      <circle cx={4} cy={2} r={25} fill={darken(NUTMEG, 0.25)} />
      <circle r={23} fill={topFill("#d2a870")} />
      <path d={MARBLING} fill={darken(NUTMEG, 0.4)} />
    </At>
  </g>
);

export default groundSpice("#a87444", nutmegs);
