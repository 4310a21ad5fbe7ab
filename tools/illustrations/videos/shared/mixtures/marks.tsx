import type { VNode } from "preact";
import { At } from "../../../kit/at";
import { darken } from "../../../kit/colour";
import { lerp, type Point, sin, times } from "../../../kit/maths";
import { lit } from "../../../kit/paint";
import { dot, edgesOf, taper } from "../../../kit/paths";
import { onEllipse } from "../../../kit/projection";
import { seeded } from "../../../kit/random";
import { eddies, type Stirred } from "./pool";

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

/** The parallel lines that the wires leave once a mixture holds them. */
export function WireMarks({ amount, ...stirred }: Stirred & { amount: number }): VNode {
  const marks = eddies(stirred, 6)
    .flatMap((curl) => [curl, ...edgesOf(curl, (share) => 26 * sin(share * 180))])
    .map((wire) => taper(wire, 4.5))
    .join("");
  return (
    <g>
      <path d={marks} fill={darken(stirred.colour, 0.22)} fill-opacity={amount * 0.5} />
      <path
        d={marks}
        transform="translate(-1 -4)"
        fill={lit(stirred.colour, 0.8)}
        fill-opacity={amount * 0.8}
      />
    </g>
  );
}
