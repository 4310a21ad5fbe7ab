import type { ComponentChildren, VNode } from "preact";
import { dim, lighten } from "../../kit/colour";
import type { Point } from "../../kit/maths";
import { linear, metalFill, STEEL } from "../../kit/paint";
import { line, polygon } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { TIN_LIP } from "../../kit/tin-colours";
import { wallsOf } from "../../kit/walls";
import { LINING } from "../../places/trough";

/** Steel at both ends and clear in between, so that the layers can be read through it. */
const CUTAWAY = linear([
  [0, dim(STEEL, 0.2)],
  [0.12, lighten(STEEL, 0.8), 0.95],
  [0.27, lighten(STEEL, 0.6), 0.14],
  [0.7, STEEL, 0.12],
  [0.86, dim(STEEL, 0.35), 0.95],
  [1, dim(STEEL, 0.1)],
]);

/** A ring or a frame on baking paper, around its children. */
export function Collar({
  outline,
  height,
  children,
}: {
  outline: Point[];
  height: number;
  children: ComponentChildren;
}): VNode {
  const near = wallsOf(outline).map(({ points }) => points);
  return (
    <g>
      <path
        d={polygon(projectAll(outline, height))}
        fill={metalFill(STEEL, 180)}
        stroke={TIN_LIP}
        stroke-width={6}
      />
      {near.map((points) => (
        <path
          d={polygon([...projectAll(points), ...projectAll(points, height).toReversed()])}
          fill={metalFill(STEEL, 180)}
        />
      ))}
      <path d={polygon(projectAll(outline))} fill={LINING} />
      {children}
      {near.map((points) => (
        <g>
          <path
            d={polygon([...projectAll(points, -2), ...projectAll(points, height).toReversed()])}
            fill={CUTAWAY}
          />
          <path
            d={line(projectAll(points, height))}
            fill="none"
            stroke={TIN_LIP}
            stroke-width={6}
          />
        </g>
      ))}
    </g>
  );
}
