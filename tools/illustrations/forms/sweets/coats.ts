import { COLOURS } from "../../vocabulary/colours";
import { coloursOf, type DrawnLayer } from "../layers";

/** The colour that shows: the last one applied. */
export function outerColour(layers: readonly DrawnLayer[]): string {
  return coloursOf(layers).at(-1)?.colour ?? COLOURS["chocolat noir"];
}

export function isCoated(layers: readonly DrawnLayer[]): boolean {
  return coloursOf(layers).length > 1;
}
