import type { ComponentChildren, VNode } from "preact";
import { dim, lighten } from "../../kit/colour";
import { cos, lerp, type Point, polar, rotated, sample, times, towards } from "../../kit/maths";
import { clip, STEEL } from "../../kit/paint";
import { blob } from "../../kit/paths";
import { inPicture, type Vertex } from "../../kit/space";
import { points } from "../shared/motion/lines";
import { Facets, moved, swept } from "../shared/solids/facets";

const FLOOR = 250;
const MOUTH = 290;
const HEIGHT = 130;
const METAL = "#8b929b";
const LIP = points(
  `${MOUTH} ${HEIGHT}, ${MOUTH + 7} ${HEIGHT + 4}, ${MOUTH + 14} ${HEIGHT}, ${MOUTH + 14} ${HEIGHT - 8}`,
);

/** In degrees: `pitch` turns the opening to the viewer, and `roll` to the right. */
export type Tilt = { pitch: number; roll: number };

function tilted([x, y, height]: Vertex, { pitch, roll }: Tilt): Vertex {
  const [across, lifted] = rotated([x, height - HEIGHT / 2], -roll);
  return [across, ...rotated([y, lifted], -pitch)];
}

/** `reach` is 0 in the middle of the floor, 1 in the angle and 2 at the top of the wall. */
export function inTin(tilt: Tilt, reach: number, angle: number): Point {
  const climb = Math.max(0, reach - 1);
  const radius = lerp(FLOOR * Math.min(1, reach), MOUTH, climb);
  return inPicture(tilted([...polar(radius, angle), climb * HEIGHT], tilt));
}

function reflection(angle: number, strength: number): string {
  return lighten(METAL, strength * cos(angle - 122) ** 16);
}

/** A round tin held in the air around the origin. The children coat its inside. */
export function CakeTin({ tilt, children }: { tilt: Tilt; children: ComponentChildren }): VNode {
  const facets = [
    ...swept(
      sample(10, (share): Point => [share * FLOOR, 0]),
      [0, 360],
      (angle) => reflection(angle, 0.2),
    ),
    ...swept(
      sample(6, (share) => towards([FLOOR, 0], [MOUTH, HEIGHT], share)),
      [0, 360],
      (angle) => reflection(angle, 0.6),
    ),
    ...swept(LIP, [0, 360], () => STEEL),
  ];
  const mouth = blob(times(24, (step) => inTin(tilt, 2, step * 15)));
  const facesViewer = inTin(tilt, 2, 90)[1] > inTin(tilt, 2, 270)[1];
  return (
    <g>
      <Facets
        facets={moved(facets, (corner) => tilted(corner, tilt))}
        shade={(colour, amount) => dim(colour, amount * 2)}
      />
      {facesViewer && <g clip-path={clip(mouth)}>{children}</g>}
    </g>
  );
}
