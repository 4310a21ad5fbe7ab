import type { ComponentChildren, VNode } from "preact";
import { Sheen } from "../../../forms/mixtures/wet";
import { darken } from "../../../kit/colour";
import { Gloss } from "../../../kit/light";
import { lerp, type Point, sample, times } from "../../../kit/maths";
import { clip, lit, radial } from "../../../kit/paint";
import { taper } from "../../../kit/paths";
import { arc, onEllipse } from "../../../kit/projection";
import { pathOf, type Surface } from "../../../kit/surface";
import { Relief } from "../../../kit/texture";

/** `swirl` is how far the mixture has turned, in degrees. */
export type Stirred = { surface: Surface; colour: string; swirl?: number };

/** Curls that wind outwards from the middle. */
export function eddies({ surface, swirl = 0 }: Omit<Stirred, "colour">, count: number): Point[][] {
  return times(count, (index) => {
    const reach = lerp(0.14, 0.8, index / (count - 1));
    return sample(12, (share) =>
      onEllipse(
        surface.halfWidth * (reach + 0.14 * share),
        swirl + index * 137 - share * 190,
        surface.at,
      ),
    );
  });
}

type PoolProps = Stirred & {
  /** From a level liquid at 0 to deep ridges at 1. */
  body?: number;
  shine?: number;
  children?: ComponentChildren;
};

/** A mixture that fills its vessel. The children lie on it. */
export function Pool({ body = 0, shine = 0.5, children, ...stirred }: PoolProps): VNode {
  const { surface, colour } = stirred;
  const outline = pathOf(surface);
  const fill = radial(
    [
      [0, lit(colour, 0.25)],
      [0.7, colour],
      [1, darken(colour, 0.13)],
    ],
    [0.53, 0.55],
    0.56,
  );
  return (
    <g clip-path={clip(outline)}>
      <path d={outline} fill={fill} />
      {body > 0 && (
        <Relief colour={colour} softness={6} height={15 * body ** 1.25} shine={shine}>
          <path
            d={eddies(stirred, 7)
              .map((curl) => taper(curl, 22))
              .join("")}
          />
        </Relief>
      )}
      <Gloss along={arc(surface.halfWidth * 0.9, 205, 255, surface.at)} width={5} opacity={shine} />
      {children}
    </g>
  );
}

/** A thick, shiny liquid. `swirl` is how far its tool has gone round, in degrees. */
export function Glossy({ swirl = 0, ...liquid }: Stirred): VNode {
  return (
    <Pool {...liquid} swirl={swirl * 0.4} body={0.5} shine={0.3}>
      <Sheen {...liquid} />
    </Pool>
  );
}
