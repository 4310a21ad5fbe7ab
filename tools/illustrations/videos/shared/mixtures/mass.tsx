import type { ComponentChildren, VNode } from "preact";
import { darken } from "../../../kit/colour";
import { Shadow, Volume } from "../../../kit/light";
import { add, lerp, type Point, sin, times } from "../../../kit/maths";
import { clip } from "../../../kit/paint";
import { blob, taper } from "../../../kit/paths";
import { onEllipse } from "../../../kit/projection";
import { round } from "../../../kit/surface";
import { Relief } from "../../../kit/texture";
import { eddies } from "./pool";

type MassProps = {
  at: Point;
  radius: number;
  height: number;
  colour: string;
  swirl: number;
  /** From smooth at 0 to ragged at 1. */
  roughness: number;
  children?: ComponentChildren;
};

/** A paste firm enough to stand in a heap. The children lie on it. */
export function Mass({ at, radius, height, colour, swirl, roughness, children }: MassProps): VNode {
  const outline = blob(
    times(36, (index) => {
      const angle = index * 10;
      const lumps =
        0.04 * sin(angle * 3 - swirl) + 0.06 * roughness * sin(angle * 8 + swirl) * sin(angle * 3);
      return add(onEllipse(radius * (1 + lumps), angle, at), [0, height * Math.min(0, sin(angle))]);
    }),
  );
  const ridges = eddies({ surface: round(radius, { at: add(at, [0, -height * 0.6]) }), swirl }, 4);
  return (
    <g>
      <Shadow at={at} rx={radius * 0.94} opacity={0.3} />
      <Volume depth={18} shade={darken(colour, 0.35)}>
        <path d={outline} fill={colour} />
      </Volume>
      <g clip-path={clip(outline)}>
        <Relief colour={colour} softness={8} height={lerp(8, 17, roughness)} shine={0.2}>
          <path d={ridges.map((ridge) => taper(ridge, 32)).join("")} />
        </Relief>
        {children}
      </g>
    </g>
  );
}
