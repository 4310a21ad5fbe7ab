import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { darken, LIGHT } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import { lerp, type Point, sample } from "../../kit/maths";
import { rectangle, turned } from "../../kit/outlines";
import { lit } from "../../kit/paint";
import { polygon, taper, wobble } from "../../kit/paths";
import { Prism } from "../../kit/prism";
import { projectAll } from "../../kit/projection";
import { Chunk } from "../../toppings/chunk";
import type { PieceProps } from "../../toppings/topping";

export const BUTTER = "#f8e294";

export function ButterCube({ variant }: PieceProps): VNode {
  return <Chunk colour={BUTTER} shape={variant} scale={1.6} />;
}

type Props = { halfWidth: number; halfDepth: number; height: number; facing: number };

/** A block standing on the origin with its shadow, its top marked by the knife. */
export const ButterBlock = stamp(({ halfWidth, halfDepth, height, facing }: Props) => {
  const outline = turned(rectangle(halfWidth, halfDepth, 6), facing);
  const marks = sample(5, (share) => {
    const x = lerp(-0.55, 0.6, share) * halfWidth;
    const stroke: Point[] = [
      [x, -halfDepth * 0.75],
      [x - 7, 0],
      [x, halfDepth * 0.75],
    ];
    return taper(projectAll(turned(wobble(stroke, 3, share), facing), height), 3);
  }).join("");
  return (
    <g>
      <CastShadow d={polygon(projectAll(outline))} height={5} />
      <Prism
        outline={outline}
        bands={[
          { colour: BUTTER, height: height - 2 },
          { colour: lit(BUTTER, 0.2), height: 2 },
        ]}
      />
      <path d={marks} fill={darken(BUTTER, 0.12)} fill-opacity={0.45} />
      <path d={marks} transform="translate(3 1)" fill={LIGHT} fill-opacity={0.55} />
    </g>
  );
});
