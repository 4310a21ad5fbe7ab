import type { VNode } from "preact";
import { darken } from "../../kit/colour";
import { lerp, polar, sample, sin } from "../../kit/maths";
import { clip, lit } from "../../kit/paint";
import { dot, taper } from "../../kit/paths";
import { narrowerHalf, pathOf, pointOn, scatterOn } from "../../kit/surface";
import { Relief } from "../../kit/texture";
import { arcOn, type BodyProps, Level, mixtureFormOf } from "./mixture";

const RISE = 0.1;
const LOOPS = 4;

/** The ribbon lies folded on a foam full of air. */
function Body({ layer: { colour }, surface }: BodyProps): VNode {
  const reach = narrowerHalf(surface);
  const mound = { ...surface, dome: reach * RISE };
  const folds = sample(LOOPS, (along) => {
    const size = lerp(0.3, 0.46, sin(along * 180));
    const loop = sample(12, (share) => {
      const [u, v] = polar(size, 20 + share * 330);
      return pointOn(mound, [lerp(-0.46, 0.46, along) + u * 0.85, v + lerp(0.1, -0.18, along)]);
    });
    return taper(loop, reach * 0.085);
  });
  const air = scatterOn(mound, 190, "air")
    .map(({ at }, index) => dot(at, 1.4 + (index % 4) * 0.7, 1 + (index % 4) * 0.45))
    .join("");
  return (
    <g>
      <Level colour={colour} surface={surface} />
      <path d={air} transform="translate(0.8 1.4)" fill={lit(colour, 0.7)} />
      <path d={air} fill={darken(colour, 0.14)} />
      <path d={folds.join("")} fill={lit(colour, 0.25)} fill-opacity={0.85} />
      <g clip-path={clip(pathOf(surface))}>
        <Relief colour={colour} softness={reach * 0.017} height={reach * 0.056} shine={0.15}>
          {folds.map((fold) => (
            <path d={fold} fill-opacity={0.7} />
          ))}
          <path d={taper(arcOn(surface, 0.9, 160, 340), reach * 0.06)} fill-opacity={0.4} />
        </Relief>
      </g>
    </g>
  );
}

export default mixtureFormOf({
  usualPlace: "cul-de-poule",
  level: 0.8,
  usualColour: "jaune pâle",
  rise: RISE,
  Body,
});
