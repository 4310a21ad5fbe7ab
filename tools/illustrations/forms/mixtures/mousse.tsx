import type { VNode } from "preact";
import { darken } from "../../kit/colour";
import { lerp, rotated, sample, sin } from "../../kit/maths";
import { clip, lit } from "../../kit/paint";
import { dot, taper } from "../../kit/paths";
import { pathOf, pointOn, scatterOn } from "../../kit/surface";
import { Relief } from "../../kit/texture";
import { type BodyProps, Level, mixtureOf, reachOf, ringOn } from "./mixture";

const RISE = 0.1;

/** The ribbon lies folded on a foam full of air. */
function Body({ layer: { colour }, surface }: BodyProps): VNode {
  const reach = reachOf(surface);
  const mound = { ...surface, dome: reach * RISE };
  const folds = sample(56, (share) => {
    const swing = lerp(0.3, 0.58, sin(share * 180)) * sin(share * 990);
    return pointOn(
      mound,
      rotated([swing, lerp(-0.7, 0.56, share) + 0.04 * sin(share * 1980)], -24),
    );
  });
  const ribbon = taper(folds, reach * 0.1, reach * 0.02);
  const air = scatterOn(mound, 190, "air")
    .map(({ at }, index) => dot(at, 1.4 + (index % 4) * 0.7, 1 + (index % 4) * 0.45))
    .join("");
  return (
    <g>
      <Level colour={colour} surface={surface} />
      <path d={air} transform="translate(0.8 1.4)" fill={lit(colour, 0.7)} />
      <path d={air} fill={darken(colour, 0.14)} />
      <path d={ribbon} fill={lit(colour, 0.25)} fill-opacity={0.85} />
      <g clip-path={clip(pathOf(surface))}>
        <Relief colour={colour} softness={reach * 0.018} height={reach * 0.036} shine={0.15}>
          <path d={ribbon} />
          <path d={taper(ringOn(surface, 0.9, 160, 340), reach * 0.06)} fill-opacity={0.4} />
        </Relief>
      </g>
    </g>
  );
}

export default mixtureOf({
  usualPlace: "cul-de-poule",
  level: 0.8,
  usualColour: "jaune pâle",
  rise: RISE,
  Body,
});
