import type { VNode } from "preact";
import { darken } from "../../../kit/colour";
import { CastShadow } from "../../../kit/light";
import { type Point, pointAt, towards } from "../../../kit/maths";
import { edgesOf, polygon } from "../../../kit/paths";
import { inPicture, type Vertex } from "../../../kit/space";
import { Texture } from "../../../kit/texture";
import { pairs } from "../motion/lines";
import { type Facet, Facets, moved, swivelled } from "./facets";

/** A sheet that bends along its length only, and shows its layers on its sides. */
export type Strip = {
  /** Its middle, seen from the side: x and height. */
  spine: readonly Point[];
  thickness: number;
  /** Of equal thickness, from the underside of a spine that runs to the right. */
  layers: readonly [string, ...string[]];
  /** At a share of its length, and of its thickness. */
  halfWidth(length: number, level: number): number;
  /** How it is turned on the table. */
  turn: number;
};

export function facetsOf({ spine, thickness, layers, halfWidth, turn }: Strip): Facet[] {
  const [under, over] = edgesOf(spine, () => thickness);
  const last = spine.length - 1;
  const at = (index: number, level: number, side: number): Vertex => {
    const [x, height] = towards(pointAt(under, index), pointAt(over, index), level);
    return [x, side * halfWidth(index / last, level), height];
  };
  const cut = (from: number, fromSide: number, to: number, toSide: number): Facet[] =>
    layers.map((colour, layer) => {
      const [low, high] = [layer / layers.length, (layer + 1) / layers.length];
      return {
        corners: [
          at(from, low, fromSide),
          at(to, low, toSide),
          at(to, high, toSide),
          at(from, high, fromSide),
        ],
        colour: darken(colour, 0.3 * (1 - high) ** 3),
      };
    });
  // Darker at each end, or a flap would be lost against the sheet that it lies on.
  const face = (from: number, to: number, level: number, colour: string): Facet => ({
    corners: [at(from, level, -1), at(to, level, -1), at(to, level, 1), at(from, level, 1)],
    colour: from === 0 || to === last ? darken(colour, 0.14) : colour,
  });
  const body = pairs([...spine.keys()]).flatMap(([from, to]) => [
    face(from, to, 0, layers[0]),
    face(from, to, 1, layers.at(-1) ?? layers[0]),
    ...cut(from, 1, to, 1),
    ...cut(from, -1, to, -1),
  ]);
  const ends = [...cut(0, -1, 0, 1), ...cut(last, -1, last, 1)];
  return moved([...body, ...ends], (corner) => swivelled(corner, turn));
}

/** Where a point of the spine is in the picture, `towardsViewer` from the strip's middle line. */
export function onStrip(
  { turn }: Pick<Strip, "turn">,
  [x, height]: Point,
  towardsViewer = 0,
): Point {
  return inPicture(swivelled([x, towardsViewer, height], turn));
}

/** Under a strip of even width. */
function StripShadow({ strip }: { strip: Strip }): VNode {
  const reaches = strip.spine.map(([x]) => x);
  const halfWidth = strip.halfWidth(0, 0);
  const end = (x: number): Point[] =>
    [-1, 1].map((side) => onStrip(strip, [x, 0], side * halfWidth));
  const outline = [...end(Math.min(...reaches)), ...end(Math.max(...reaches)).toReversed()];
  return <CastShadow d={polygon(outline)} height={11} opacity={0.45} />;
}

type Props = { strip: Strip; among?: readonly Strip[] };

/** On the table, among the other strips that it hides in part and that hide a part of it. */
export function LaidStrip({ strip, among = [] }: Props): VNode {
  return (
    <g>
      <StripShadow strip={strip} />
      <Texture of="dough">
        <Facets facets={[strip, ...among].flatMap(facetsOf)} />
      </Texture>
    </g>
  );
}
