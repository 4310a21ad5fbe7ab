import type { VNode } from "preact";
import { At } from "../../../kit/at";
import { darken } from "../../../kit/colour";
import { Gloss, Glow } from "../../../kit/light";
import { add, backToFront, type Point, polar, sample, sin, times } from "../../../kit/maths";
import { linear, lit } from "../../../kit/paint";
import { curve, edgesOf, taper } from "../../../kit/paths";
import { onEllipse } from "../../../kit/projection";
import type { Stirred } from "./pool";

type PeakProps = {
  colour: string;
  height: number;
  width: number;
  /** How far its point droops, in degrees. */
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
