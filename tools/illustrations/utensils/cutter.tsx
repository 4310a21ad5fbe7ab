import type { VNode } from "preact";
import { dim, lighten, SHADOW } from "../kit/colour";
import { backToFront, cos, heading, type Point, pointAt, towards } from "../kit/maths";
import { STEEL } from "../kit/paint";
import { polygon } from "../kit/paths";
import { projectAll } from "../kit/projection";

type Props = { outline: readonly Point[]; height: number };

/** A strip of steel bent to any outline, standing on the origin. */
export function Cutter({ outline, height }: Props): VNode {
  const facets = outline.map((from, index) => {
    const to = pointAt(outline, (index + 1) % outline.length);
    const light = cos(2 * (heading(from, to) - 35));
    return {
      at: towards(from, to, 0.5),
      shape: polygon([...projectAll([from, to]), ...projectAll([to, from], height)]),
      paint: light > 0 ? lighten(STEEL, 0.75 * light ** 3) : dim(STEEL, -0.36 * light),
    };
  });
  return (
    <g>
      <path
        d={polygon(projectAll(outline, -3))}
        fill="none"
        stroke={SHADOW}
        stroke-opacity={0.2}
        stroke-width={9}
      />
      {backToFront(facets).map(({ shape, paint }) => (
        <path d={shape} fill={paint} stroke={paint} />
      ))}
      <path
        d={polygon(projectAll(outline, height))}
        fill="none"
        stroke={lighten(STEEL, 0.85)}
        stroke-width={3.5}
      />
    </g>
  );
}
