import type { ComponentChildren, VNode } from "preact";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Gloss } from "../../kit/light";
import { lerp, type Point, sample, times } from "../../kit/maths";
import { clip, lit, radial } from "../../kit/paint";
import { dot, taper } from "../../kit/paths";
import { arc, onEllipse } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { pathOf, type Surface } from "../../kit/surface";
import { Relief } from "../../kit/texture";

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

/** `amount` runs from none at 0 to all at 1. */
type Strewn = Stirred & { amount: number };

/** Something of another colour that is not yet mixed in. */
export function Streaks({ amount, ...stirred }: Strewn): VNode {
  const streaks = eddies(stirred, 5).map((curl) => taper(curl, 34 * amount));
  return (
    <path d={streaks.join("")} fill={stirred.colour} fill-opacity={Math.min(0.9, amount * 2)} />
  );
}

function drifting({ surface, swirl = 0 }: Stirred, count: number): { at: Point; size: number }[] {
  const random = seeded(count);
  return times(count, () => {
    const reach = Math.sqrt(random.between(0, 0.92));
    const angle = random.between(0, 360) + swirl * lerp(0.5, 0.12, reach);
    return {
      at: onEllipse(surface.halfWidth * reach, angle, surface.at),
      size: random.between(0.6, 1) ** 2,
    };
  });
}

export function Grains({ amount, size = 3.6, ...stirred }: Strewn & { size?: number }): VNode {
  const grains = drifting(stirred, 170).map((grain) =>
    dot(grain.at, grain.size * size, grain.size * size * 0.75),
  );
  return <path d={grains.join("")} fill={stirred.colour} fill-opacity={amount} />;
}

export function Froth({ amount, size = 14, ...stirred }: Strewn & { size?: number }): VNode | null {
  if (amount <= 0) return null;
  const { colour } = stirred;
  const bubbles = (scale: number): string =>
    drifting(stirred, 110)
      .map((bubble) =>
        dot(bubble.at, bubble.size * size * scale, bubble.size * size * scale * 0.78),
      )
      .join("");
  return (
    <g>
      <At at={[1.5, 2.5]}>
        <path d={bubbles(1.08)} fill={darken(colour, 0.3)} fill-opacity={amount * 0.4} />
      </At>
      <path d={bubbles(1)} fill={lit(colour, 0.45)} fill-opacity={amount * 0.85} />
      <At at={[-size * 0.2, -size * 0.2]}>
        <path d={bubbles(0.3)} fill="#ffffff" fill-opacity={amount} />
      </At>
    </g>
  );
}
