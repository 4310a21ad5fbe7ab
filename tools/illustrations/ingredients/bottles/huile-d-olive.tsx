import { stamp } from "../../kit/at";
import { LIGHT } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import { ballFill, topFill } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { bottleOf } from "../containers/bottle";

const Olives = stamp(() => (
  <g>
    <path d="M0-10Q-16-26-34-18-18-6 0-10Q18-28 36-20 20-6 0-10Z" fill={topFill("#6f8a5a")} />
    <ellipse cx={-11} cy={4} rx={11} ry={14} fill={ballFill("#9aa63c")} />
    <ellipse cx={11} cy={6} rx={11} ry={14} fill={ballFill("#4a3444")} />
    <path d={dot([-15, -2], 2, 3.5) + dot([7, 0], 2, 3.5)} fill={LIGHT} fill-opacity={0.7} />
  </g>
));

export default bottleOf({
  shape: "cruet",
  colour: "#b8ac30",
  ink: "#556a30",
  corked: true,
  emblem: <Olives scale={0.75} />,
  beside: (
    <g>
      <Shadow rx={30} ry={11} />
      <Olives at={[0, -20]} scale={1.3} />
    </g>
  ),
});
