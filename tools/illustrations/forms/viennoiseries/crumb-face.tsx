import type { ComponentChildren, VNode } from "preact";
import { darken } from "../../kit/colour";
import { Soft } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { clip, topFill } from "../../kit/paint";
import { blob, dot } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { strewnOver } from "../../kit/silhouettes";
import { Texture } from "../../kit/texture";
import { type Bake, toneOf } from "./bake";

const BRIOCHE = "#fce7a6";
const AREA_PER_HOLE = 330;

type Props = {
  outline: readonly Point[];
  bake: Bake;
  colour?: string;
  /** Whatever the knife went through. */
  children?: ComponentChildren;
};

/** The cut face of a loaf, inside its thin crust. */
export function CrumbFace({ outline, bake, colour = BRIOCHE, children }: Props): VNode {
  const face = blob(outline);
  const random = seeded("holes");
  const holes = strewnOver(outline, AREA_PER_HOLE).map((at) => {
    const size = random.pick([0.8, 1, 1.2, 1.5, 2.4]);
    return dot(at, size, size * random.between(1.2, 2.8));
  });
  return (
    <g clip-path={clip(face)}>
      <Texture of="crust">
        <path d={face} fill={topFill(colour)} />
        <path d={holes.join("")} fill={darken(colour, 0.25)} fill-opacity={0.45} />
        {children}
      </Texture>
      <Soft blur={4}>
        <path d={face} fill="none" stroke={toneOf(bake, 0.5)} stroke-width={17} />
      </Soft>
      <path d={face} fill="none" stroke={toneOf(bake, 0.72)} stroke-width={6} />
    </g>
  );
}
