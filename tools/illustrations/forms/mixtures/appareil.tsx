import type { VNode } from "preact";
import { Gloss } from "../../kit/light";
import { add, lerp, polar, sample } from "../../kit/maths";
import { shifted } from "../../kit/outlines";
import { taper } from "../../kit/paths";
import { narrowerHalf, pointOn } from "../../kit/surface";
import { Relief } from "../../kit/texture";
import { type BodyProps, Level, mixtureFormOf } from "./mixture";
import { Sheen } from "./wet";

/** One slow spiral, already sinking back into the surface. */
function Body({ layer: { colour }, surface }: BodyProps): VNode {
  const reach = narrowerHalf(surface);
  const spiral = sample(36, (share) =>
    pointOn(surface, add(polar(lerp(0.03, 0.74, share), 130 + share * 840), [0, -0.06])),
  );
  return (
    <g>
      <Level colour={colour} surface={surface} />
      <Relief colour={colour} softness={reach * 0.028} height={reach * 0.05} shine={0.8}>
        <path d={taper(spiral, reach * 0.075, reach * 0.02)} />
      </Relief>
      <Gloss along={shifted(spiral.slice(17, 22), [-3, -5])} width={reach * 0.013} opacity={0.6} />
      <Gloss along={shifted(spiral.slice(25, 29), [-3, -5])} width={reach * 0.012} opacity={0.45} />
      <Sheen colour={colour} surface={surface} />
    </g>
  );
}

export default mixtureFormOf({
  usualPlace: "cul-de-poule",
  level: 0.74,
  usualColour: "jaune pâle",
  rise: 0.02,
  Body,
});
