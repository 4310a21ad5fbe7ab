import type { VNode } from "preact";
import { darken } from "../../../kit/colour";
import { add, lerp, type Point, sample, sin, towards } from "../../../kit/maths";
import { linear, lit } from "../../../kit/paint";
import { blob, edgesOf, taper } from "../../../kit/paths";
import { onEllipse } from "../../../kit/projection";

/** Where a smear starts, at the edge of the mixture, and where it ends, under the rim. */
export function upTheWall(angle: number, reach: number): Point {
  return towards(onEllipse(120, angle, [0, 95]), onEllipse(335, angle, [0, 10]), reach);
}

export type Smears = { angles: readonly number[]; width: number; colour: string };

/** `reach` says how far each has climbed the wall, from 0 to 1. */
export function WallSmears({
  angles,
  width,
  colour,
  reach,
}: Smears & { reach(angle: number, index: number): number }): VNode {
  return (
    <g>
      {angles.map((angle, index) => {
        const climbed = reach(angle, index);
        return (
          climbed > 0.1 && (
            <Smear
              from={upTheWall(angle, 0)}
              to={upTheWall(angle, climbed)}
              width={width}
              colour={colour}
            />
          )
        );
      })}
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
