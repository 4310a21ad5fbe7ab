import { brightness, browning, darken, lighten, mix } from "../../kit/colour";
import { lerp } from "../../kit/maths";
import { COLOURS, type ColourName } from "../../vocabulary/colours";
import { coloursOf, type DrawnLayer, isApplied, splitBody } from "../layers";

/** How far a dough has got. `heat` is the `browning` of its crown, and 0 while it is raw. */
export type Bake = { dough: string; heat: number; shine: number };

export type BakeProps = { bake: Bake };

export const GOLDEN: Bake = { dough: COLOURS.doré, heat: 0.62, shine: 0.7 };
export const DEEP_GOLDEN: Bake = { dough: COLOURS["brun doré"], heat: 0.74, shine: 0.85 };
export const MAHOGANY: Bake = { dough: COLOURS.acajou, heat: 0.92, shine: 0.4 };

const DARK_DOUGH = 0.3;

const BAKES: Partial<Record<ColourName, Bake>> = {
  biscuit: { dough: COLOURS.biscuit, heat: 0.2, shine: 0 },
  blond: { dough: COLOURS.blond, heat: 0.38, shine: 0 },
  doré: GOLDEN,
  "brun doré": DEEP_GOLDEN,
  caramel: glazed(DEEP_GOLDEN),
  acajou: MAHOGANY,
};

export function glazed(bake: Bake): Bake {
  return { ...bake, shine: 1 };
}

export function isRaw({ heat }: Bake): boolean {
  return heat === 0;
}

export function bakeOf(layers: readonly DrawnLayer[]): Bake {
  const [{ name, colour }] = splitBody(layers, "doré");
  const bake = BAKES[name] ?? { dough: colour, heat: 0, shine: 0 };
  if (isApplied(layers, "dorure")) {
    return glazed({ ...bake, dough: mix(bake.dough, COLOURS["œuf battu"], 0.65) });
  }
  return isApplied(layers, "nappage") ? glazed(bake) : bake;
}

/** The colour of a part of the dough, from sheltered at 0 to the most exposed at 1. */
export function toneOf(bake: Bake, exposure: number): string {
  if (isRaw(bake)) return mix(lighten(bake.dough, 0.3), darken(bake.dough, 0.02), exposure);
  const palest = brightness(bake.dough) < DARK_DOUGH ? 0.6 : 0.12;
  return browning(bake.heat * lerp(palest, 1.14, exposure ** 1.25));
}

export function shadeOf(bake: Bake): string {
  return isRaw(bake) ? darken(bake.dough, 0.44) : darken(browning(0.36 + bake.heat * 0.4), 0.3);
}

/** Deeper than "vanille", which would be lost against the dough. */
export const CUSTARD = "#fad873";

export function fillingOf(layers: readonly DrawnLayer[]): string {
  const [, filling] = coloursOf(layers);
  return !filling || filling.name === "vanille" ? CUSTARD : filling.colour;
}
