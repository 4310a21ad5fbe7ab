import type { VNode } from "preact";
import { darken, SHADOW } from "../../kit/colour";
import { type Point, polar } from "../../kit/maths";
import { shifted } from "../../kit/outlines";
import { topFill } from "../../kit/paint";
import { polygon, xy } from "../../kit/paths";
import { narrowerHalf } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { COLOURS } from "../../vocabulary/colours";
import { fittingScale } from "../laying";
import type { OverProps, Topping } from "../topping";
import { parallels, traced } from "./lines";

const SPACING = 105;
const DIRECTIONS = [38, 142];

/** Flat strips of dough, one set across the other. */
function Lattice({ surface, progress, dough }: OverProps & { dough: string }): VNode {
  const size = narrowerHalf(surface);
  const count = Math.max(3, Math.round((2 * size) / (SPACING * surface.scale)));
  const halfWidth = 0.3 / count;
  const thickness = 7 * fittingScale(surface, 180);
  const strips = DIRECTIONS.flatMap((angle) =>
    parallels(surface, count, angle).map((stroke) => {
      const edge = (side: number): Point[] =>
        traced(surface, shifted(stroke, polar(halfWidth, angle + side)));
      return polygon([...edge(90), ...edge(-90).toReversed()]);
    }),
  );
  return (
    <Texture of="crust">
      {strips.slice(0, Math.ceil(strips.length * progress)).map((strip) => (
        <g>
          <path
            d={strip}
            transform={`translate(${xy([thickness / 2, thickness / 2])})`}
            fill={SHADOW}
            fill-opacity={0.3}
          />
          <path d={strip} fill={darken(dough, 0.24)} />
          <path
            d={strip}
            transform={`translate(${xy([0, -thickness * 0.8])})`}
            fill={topFill(dough)}
            stroke={dough}
            stroke-width={thickness / 3}
          />
        </g>
      ))}
    </Texture>
  );
}

export function latticeOf(dough: string): Topping {
  return { colour: dough, height: 6, Over: (props) => <Lattice {...props} dough={dough} /> };
}

export default latticeOf(COLOURS.blond);
