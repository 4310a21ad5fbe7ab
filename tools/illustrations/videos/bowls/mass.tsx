import type { ComponentChildren, VNode } from "preact";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Gloss, Glow, Shadow, Volume } from "../../kit/light";
import {
  add,
  backToFront,
  lerp,
  type Point,
  polar,
  sample,
  sin,
  times,
  towards,
} from "../../kit/maths";
import { clip, linear, lit } from "../../kit/paint";
import { blob, curve, edgesOf, taper } from "../../kit/paths";
import { onEllipse } from "../../kit/projection";
import { round } from "../../kit/surface";
import { Relief } from "../../kit/texture";
import { eddies, type Stirred } from "./pool";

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

type SmearProps = { from: Point; to: Point; width: number; colour: string };

/** What the flat of a spatula leaves on the wall. */
export function Smear({ from, to, width, colour }: SmearProps): VNode {
  const spine = sample(12, (share) => add(towards(from, to, share), [0, 20 * sin(share * 180)]));
  const sides = (breadth: number): [Point[], Point[]] =>
    edgesOf(spine, (share) => width * breadth * Math.sqrt(sin(lerp(12, 172, share ** 1.4))));
  const [left, right] = sides(1);
  const outline = blob([...left, ...right.toReversed()]);
  const grooves = [...sides(0.74), ...sides(0.24)].map((side) => taper(side, 6)).join("");
  return (
    <g>
      <path d={outline} transform="translate(3 6)" fill={darken(colour, 0.24)} />
      <path
        d={outline}
        fill={linear(
          [
            [0, lit(colour, 0.3)],
            [1, colour],
          ],
          80,
        )}
      />
      <path d={grooves} fill={darken(colour, 0.16)} fill-opacity={0.45} />
      <path d={grooves} transform="translate(-4 -3)" fill={lit(colour, 0.5)} fill-opacity={0.7} />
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

type PeakProps = {
  colour: string;
  height: number;
  width: number /** How far its point droops, in degrees. */;
  curl: number;
};

const PEAK_JOINTS = 16;

/** A point of foam or cream that rises from the origin and bends to the left. */
export function Peak({ colour, height, width, curl }: PeakProps): VNode {
  let joint: Point = [0, 0];
  const spine = sample(PEAK_JOINTS, (share) => {
    const here = joint;
    joint = add(joint, polar(height / PEAK_JOINTS, -90 - curl * share ** 2));
    return here;
  });
  const sides = (breadth: number): [Point[], Point[]] =>
    edgesOf(spine, (share) => 2 + width * breadth * (1 - share) ** 1.5);
  const [left, right] = sides(1);
  const [litRidge, shadedRidge] = sides(0.45);
  const foot = `Q0 ${width * 0.3} ${-width / 2} 0Z`;
  return (
    <g>
      <path
        d={`${curve(left)}L${curve(right.toReversed()).slice(1)}${foot}`}
        fill={linear(
          [
            [0, lit(colour, 0.7)],
            [0.72, colour],
            [1, colour, 0],
          ],
          90,
        )}
      />
      <path
        d={taper(sides(0.72)[1], width * 0.13) + taper(shadedRidge, width * 0.2) + taper(spine, 4)}
        fill={darken(colour, 0.2)}
        fill-opacity={0.4}
      />
      <Gloss along={litRidge} width={4} />
    </g>
  );
}

/** Peaks all over a surface, at full height when `amount` is 1. */
export function Peaks({ surface, colour, amount }: Stirred & { amount: number }): VNode | null {
  if (amount <= 0) return null;
  const peaks = times(8, (index) => ({
    at: onEllipse(surface.halfWidth * 0.27 * Math.sqrt(index), index * 137, surface.at),
    size: (index === 0 ? 1.35 : 0.78 + 0.2 * sin(index * 100)) * amount,
    curl: 55 * sin(index * 70 + 40),
  }));
  return (
    <g>
      {backToFront(peaks).map(({ at, size, curl }) => (
        <At at={at} scale={size}>
          <Glow at={[26, -26]} rx={112} ry={64} colour={darken(colour, 0.3)} opacity={0.7} />
          <Peak colour={colour} height={120} width={176} curl={curl} />
        </At>
      ))}
    </g>
  );
}
