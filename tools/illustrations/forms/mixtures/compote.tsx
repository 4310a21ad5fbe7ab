import type { VNode } from "preact";
import { darken } from "../../kit/colour";
import { add } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { clip, lit } from "../../kit/paint";
import { blob, dot, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { narrowerHalf, pathOf, scatterOn } from "../../kit/surface";
import { Relief } from "../../kit/texture";
import { type BodyProps, Level, mixtureFormOf } from "./mixture";

const RISE = 0.06;

function Body({ layer: { colour }, surface }: BodyProps): VNode {
  const random = seeded("pulp");
  const lumps = scatterOn({ ...surface, dome: narrowerHalf(surface) * RISE }, 76).map(
    ({ at }, index) => {
      const size = random.between(10, 30);
      const outline = wobble(circle(size, 6), size * 0.3, index).map(([x, y]) =>
        add(at, [x, y * 0.62]),
      );
      return {
        d: blob(outline),
        glint: dot(add(at, [-size * 0.4, -size * 0.32]), size * 0.17, size * 0.08),
      };
    },
  );
  const tones = [lit(colour, 0.3), darken(colour, 0.16), colour];
  return (
    <g>
      <Level colour={darken(colour, 0.05)} surface={surface} />
      <g clip-path={clip(pathOf(surface))}>
        {lumps.map(({ d }, index) => (
          <path d={d} fill={tones[index % tones.length]} fill-opacity={0.7} />
        ))}
        <Relief colour={colour} softness={4.5} height={9} shine={0.7}>
          <path d={lumps.map(({ d }) => d).join("")} />
        </Relief>
        <path d={lumps.map(({ glint }) => glint).join("")} fill="#ffffff" fill-opacity={0.7} />
      </g>
    </g>
  );
}

export default mixtureFormOf({
  usualPlace: "casserole",
  level: 0.74,
  usualColour: "pomme",
  rise: RISE,
  Body,
});
