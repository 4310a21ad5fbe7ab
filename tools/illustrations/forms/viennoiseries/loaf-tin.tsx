import type { ComponentChildren, VNode } from "preact";
import { dim, lighten } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import { type Point, rotated } from "../../kit/maths";
import { rectangle, turned } from "../../kit/outlines";
import { linear, metalFill } from "../../kit/paint";
import { line, polygon } from "../../kit/paths";
import { Prism } from "../../kit/prism";
import { project, projectAll } from "../../kit/projection";
import { clipAbove, raised, rectangular } from "../../kit/surface";
import { type Wall, wallsOf } from "../../kit/walls";

export const TIN_FOOTPRINT = rectangular(350, 150, { turn: -24 });
export const TIN_HEIGHT = 150;
const METAL = "#9aa2ab";

export function loafOutline(corner: number): Point[] {
  return turned(
    rectangle(TIN_FOOTPRINT.halfWidth, TIN_FOOTPRINT.halfDepth, corner),
    TIN_FOOTPRINT.turn,
  );
}

/** From along and across the loaf, in pixels, to the picture. */
export function onLoaf(point: Point, height: number): Point {
  return project(rotated(point, TIN_FOOTPRINT.turn), height);
}

export function LoafShadow(): VNode {
  return <CastShadow d={polygon(projectAll(loafOutline(30)))} height={18} opacity={0.48} />;
}

function sheen({ points }: Wall): VNode {
  const face = [...projectAll(points, TIN_HEIGHT), ...projectAll(points).toReversed()];
  return <path d={polygon(face)} fill={metalFill()} fill-opacity={0.75} />;
}

export function LoafTin({ children }: { children: ComponentChildren }): VNode {
  const outline = loafOutline(10);
  const lip = { stroke: lighten(METAL, 0.55), "stroke-width": 8 };
  const nearLip = wallsOf(outline).map(({ points }) => line(projectAll(points, TIN_HEIGHT)));
  return (
    <g>
      <LoafShadow />
      <Prism outline={outline} bands={[{ colour: METAL, height: TIN_HEIGHT }]} decorate={sheen} />
      <path
        d={polygon(projectAll(outline, TIN_HEIGHT))}
        fill={linear([
          [0, dim(METAL, 0.5)],
          [1, dim(METAL, 0.15)],
        ])}
        {...lip}
      />
      <g clip-path={clipAbove(raised(TIN_FOOTPRINT, TIN_HEIGHT))}>{children}</g>
      <path d={nearLip.join("")} fill="none" {...lip} />
    </g>
  );
}
