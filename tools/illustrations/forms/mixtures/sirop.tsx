import type { VNode } from "preact";
import { Gloss } from "../../kit/light";
import { taper } from "../../kit/paths";
import { narrowerHalf } from "../../kit/surface";
import { Bubbles } from "./bubbles";
import { arcOn, type BodyProps, mixtureFormOf } from "./mixture";
import { Clear, depthOf, Sheen } from "./wet";

function Body({ layer: { colour }, surface }: BodyProps): VNode {
  const reach = narrowerHalf(surface);
  const currents = [0.28, 0.48, 0.68].map((radius, index) =>
    arcOn(surface, radius, index * 125, index * 125 + 170),
  );
  return (
    <g>
      <Clear colour={colour} surface={surface} />
      <path
        d={currents.map((current) => taper(current, reach * 0.06)).join("")}
        fill={depthOf(colour, 0.3)}
        fill-opacity={0.22}
      />
      <Gloss along={arcOn(surface, 0.46, 190, 262)} width={reach * 0.014} opacity={0.6} />
      <Sheen colour={colour} surface={surface} />
      <Bubbles colour={colour} surface={{ ...surface, hole: 0.8 }} count={44} largest={11} />
    </g>
  );
}

export default mixtureFormOf({
  usualPlace: "casserole",
  level: 0.68,
  usualColour: "eau",
  rise: 0,
  Body,
});
