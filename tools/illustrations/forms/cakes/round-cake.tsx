import type { VNode } from "preact";
import { darken, mix } from "../../kit/colour";
import { Disc, roundWall } from "../../kit/cylinder";
import { add, lerp, type Point, times } from "../../kit/maths";
import { lit, radial, topFill, wallFill } from "../../kit/paint";
import { round, type Surface } from "../../kit/surface";
import { Texture, type TextureName } from "../../kit/texture";
import { crumbOf, OvenPatches } from "./baked";

export type CakeSize = { radius: number; topRadius: number; height: number; dome: number };

export type RoundCakeProps = {
  size: CakeSize;
  colour: string;
  /** Without one, the cake is as smooth as cream. */
  texture?: TextureName;
};

/** How much of its top edge is rounded off. */
export const SHOULDER = 12;

export function cakeTop({ topRadius, height, dome }: CakeSize): Surface {
  return round(topRadius - SHOULDER / 2, { at: [0, -height], dome });
}

/** A whole round cake on the origin, without its shadow. */
export function RoundCake({ size, colour, texture }: RoundCakeProps): VNode {
  const { radius, topRadius, height, dome } = size;
  const top = cakeTop(size);
  const shoulder: Point = [0, SHOULDER / 2 - height];
  const side = texture ? mix(colour, crumbOf(colour), 0.2) : colour;
  const edge = texture ? mix(colour, crumbOf(colour), 0.55) : lit(colour, 0.3);
  const risen = radial(
    [
      [0, mix(colour, crumbOf(colour), 0.4)],
      [0.5, colour],
      [1, darken(colour, 0.24)],
    ],
    [0.4, 0.3],
    0.72,
  );
  return (
    <Texture of={texture}>
      <path d={roundWall(radius, -shoulder[1], topRadius)} fill={wallFill(side)} />
      {times(6, (step) => (
        <path
          d={roundWall(
            radius,
            (height * (step + 1)) / 18,
            lerp(radius, topRadius, (step + 1) / 18),
          )}
          fill={darken(colour, 0.4)}
          fill-opacity={texture ? 0.06 : 0.02}
        />
      ))}
      <Disc at={add(shoulder, [0, 1])} radius={topRadius} fill={wallFill(edge)} />
      <Disc at={top.at} radius={top.halfWidth} fill={dome > 0 ? risen : topFill(colour)} />
      {texture && <OvenPatches surface={top} colour={colour} />}
      <Disc
        at={top.at}
        radius={top.halfWidth - 1}
        stroke={edge}
        stroke-width={8}
        stroke-opacity={0.35}
      />
    </Texture>
  );
}
