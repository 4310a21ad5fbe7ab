import type { VNode } from "preact";
import { OnPlane, stamp } from "../../../kit/at";
import { darken } from "../../../kit/colour";
import { add, distance, type Point, rotated, sample, towards } from "../../../kit/maths";
import { sidesOf } from "../../../kit/outlines";
import { lit, radial } from "../../../kit/paint";
import { polygon } from "../../../kit/paths";
import { project } from "../../../kit/projection";
import { Texture } from "../../../kit/texture";
import { COLOURS } from "../../../vocabulary/colours";
import { GABLE, PANELS, type PanelName, PanelPiping, WALL } from "./house-panels";

/** From a panel, face on, to the picture. */
export type Plane = (point: Point) => Point;

export const FACING = 36;
export const EAVES_HEIGHT = 2 * WALL.halfHeight;
export const RIDGE_HEIGHT = 2 * GABLE.halfHeight;

/** From the house's floor, whose y runs towards the door, to the picture. */
export function inHouse(spot: Point, height = 0): Point {
  return project(rotated(spot, FACING), height);
}

export function gablePlane(side: number): Plane {
  return ([x, y]) => inHouse([x, side * WALL.halfWidth], GABLE.halfHeight - y);
}

export function wallPlane(side: number): Plane {
  return ([x, y]) => inHouse([side * GABLE.halfWidth, -x], WALL.halfHeight - y);
}

type StandingProps = {
  panel: PanelName;
  plane: Plane;
  /** From its face to its back, in the picture. */
  depth: Point;
  colour: string;
  piped?: boolean;
};

export function StandingPanel({ panel, plane, depth, colour, piped }: StandingProps): VNode {
  const contours = PANELS[panel].contours.map((contour) => contour.map(plane));
  return (
    <g>
      <Texture of="crust">
        {contours.flatMap(sidesOf).map(([from, to]) => (
          <path
            d={polygon([from, to, add(to, depth), add(from, depth)])}
            fill={darken(colour, 0.3)}
          />
        ))}
        <path
          d={contours.map(polygon).join("")}
          fill={radial(
            [
              [0, lit(colour, 0.18)],
              [0.6, colour],
              [1, darken(colour, 0.2)],
            ],
            [0.42, 0.5],
            0.7,
          )}
        />
      </Texture>
      {piped && (
        <OnPlane place={plane}>
          <PanelPiping panel={panel} />
        </OnPlane>
      )}
    </g>
  );
}

const Bead = stamp(() => (
  <circle
    r={10}
    fill={radial(
      [
        [0.3, "#ffffff"],
        [0.65, COLOURS.blanc],
        [1, "#d5c6b0"],
      ],
      [0.36, 0.3],
      0.76,
    )}
  />
));

/** A beaded cord of royal icing. */
export function Seam({
  from,
  to,
  radius = 12,
}: {
  from: Point;
  to: Point;
  radius?: number;
}): VNode {
  const count = Math.round(distance(from, to) / (radius * 1.35));
  return (
    <g>
      {sample(count, (share) => (
        <Bead at={towards(from, to, share)} scale={radius / 10} />
      ))}
    </g>
  );
}
