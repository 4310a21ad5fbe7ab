import type { VNode } from "preact";
import type { Surface } from "../kit/surface";
import type { TextureName } from "../kit/texture";
import type { Topping } from "../toppings/topping";
import { COLOURS, type ColourName } from "../vocabulary/colours";
import type { ToppingName } from "../vocabulary/toppings";

/** A layer of the vocabulary with its drawing, and how much of it has been applied, from 0 to 1. */
export type DrawnLayer = ColourLayer | ToppingLayer;
export type ColourLayer = { kind: "colour"; name: ColourName; colour: string; progress: number };
export type ToppingLayer = { kind: "topping"; name: ToppingName; progress: number } & Topping;

export function colourLayer(name: ColourName): ColourLayer {
  return { kind: "colour", name, colour: COLOURS[name], progress: 1 };
}

export function toppingLayer(name: ToppingName, topping: Topping): ToppingLayer {
  return { kind: "topping", name, progress: 1, ...topping };
}

/** The same layers, with the last one only partly applied. */
export function underWay(layers: readonly DrawnLayer[], progress: number): DrawnLayer[] {
  return layers.map((layer, index) =>
    index === layers.length - 1 ? { ...layer, progress } : layer,
  );
}

/** The first layer and those on it. A note that starts with no colour gets the usual one. */
export function splitBody(
  layers: readonly DrawnLayer[],
  usual: ColourName,
): [ColourLayer, ...DrawnLayer[]] {
  const [first, ...others] = layers;
  return first?.kind === "colour" ? [first, ...others] : [colourLayer(usual), ...layers];
}

export function coloursOf(layers: readonly DrawnLayer[]): ColourLayer[] {
  return layers.filter((layer) => layer.kind === "colour");
}

export function toppingsOf(layers: readonly DrawnLayer[]): ToppingLayer[] {
  return layers.filter((layer) => layer.kind === "topping");
}

export function hasLayer(layers: readonly DrawnLayer[], name: DrawnLayer["name"]): boolean {
  return layers.some((layer) => layer.name === name);
}

/** How much of a topping has gone on, from 0 to 1. */
export function progressOf(layers: readonly DrawnLayer[], topping: ToppingName): number {
  return layers.find(({ name }) => name === topping)?.progress ?? 0;
}

/** Unlike `hasLayer`, this is false until some of the topping has gone on. */
export function isApplied(layers: readonly DrawnLayer[], topping: ToppingName): boolean {
  return progressOf(layers, topping) > 0;
}

/** How far the last layer has got, which is the one that a step works on. */
export function lastProgress(layers: readonly DrawnLayer[]): number {
  return layers.at(-1)?.progress ?? 1;
}

export function toppingHeight(layers: readonly DrawnLayer[]): number {
  return Math.max(0, ...toppingsOf(layers).map(({ height }) => height));
}

export function doughTexture({ name }: ColourLayer): TextureName {
  return name === "pâte crue" ? "dough" : "crust";
}

type ToppingsProps = { layers: readonly DrawnLayer[]; surface: Surface; variant?: number };

/** Every topping among the layers, in order, on one surface. */
export function Toppings({ layers, surface, variant = 0 }: ToppingsProps): VNode {
  return (
    <g>
      {toppingsOf(layers).map(
        ({ Over, progress }) =>
          progress > 0 && <Over surface={surface} progress={progress} variant={variant} />,
      )}
    </g>
  );
}
