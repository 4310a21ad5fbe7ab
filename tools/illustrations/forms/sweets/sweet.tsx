import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { brightness, darken, mix } from "../../kit/colour";
import { add, lerp, polar, times } from "../../kit/maths";
import { rectangle, turned } from "../../kit/outlines";
import { radial } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { raised, type Surface } from "../../kit/surface";
import { COLOURS } from "../../vocabulary/colours";
import { coloursOf, type DrawnLayer } from "../layers";

const WARM_LIGHT = "#e39a66";

/** Like `lit`, but chocolate and caramel stay rich where the light falls instead of turning grey. */
export function warmed(colour: string, amount: number): string {
  return mix(
    colour,
    mix(WARM_LIGHT, "#ffffff", Math.min(1, brightness(colour) ** 2 * 1.2)),
    amount,
  );
}

/** For a rounded sweet. The table throws a little light back on its lower edge. */
export function coatFill(colour: string): string {
  return radial(
    [
      [0, warmed(colour, 0.34)],
      [0.42, warmed(colour, 0.06)],
      [0.82, darken(colour, lerp(0.42, 0.08, brightness(colour)))],
      [1, darken(colour, 0.1)],
    ],
    [0.36, 0.3],
    0.76,
  );
}

/** The colour that shows: the last one applied. */
export function outerColour(layers: readonly DrawnLayer[]): string {
  return coloursOf(layers).at(-1)?.colour ?? COLOURS["chocolat noir"];
}

export function isCoated(layers: readonly DrawnLayer[]): boolean {
  return coloursOf(layers).length > 1;
}

export function hasLayer(layers: readonly DrawnLayer[], name: DrawnLayer["name"]): boolean {
  return layers.some((layer) => layer.name === name);
}

/** A sweet that is worked on from above. */
export function sweetFigure(art: VNode, footprint: Surface, height: number): Figure {
  const top = raised(footprint, height);
  return { art, footprint, height, top, workPoint: top.at };
}

/** Coarse sugar that clings to an oval around the origin. */
export const Crystals = stamp(({ rx, ry, size }: { rx: number; ry: number; size: number }) => {
  const random = seeded("crystals");
  const crystals = (areaEach: number): string =>
    times(Math.round((rx * ry) / (areaEach * size ** 2)), () => {
      const [u, v] = polar(Math.sqrt(random.between(0, 1)), random.around(180));
      const facet = turned(
        rectangle(size * random.between(0.5, 1.1), size * 0.7),
        random.around(90),
      );
      return polygon(facet.map((corner) => add(corner, [u * rx, v * ry])));
    }).join("");
  return (
    <g fill="#ffffff">
      <path d={crystals(6)} fill-opacity={0.24} />
      <path d={crystals(24)} fill-opacity={0.8} />
    </g>
  );
});
