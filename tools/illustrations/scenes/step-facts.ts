import type { Figure } from "../figure";
import type { DrawnLayer } from "../forms/layers";
import { colourLayer, splitBody } from "../forms/layers";
import type { FormName } from "../vocabulary/forms";
import type { SceneProps, Setting } from "./scene";

const CARAMELISED: FormName[] = [
  "choux",
  "saint-honoré",
  "deuxième rang de choux",
  "cône de choux",
  "pièce montée",
];
export function uses({ step }: SceneProps, ...utensilIds: string[]): boolean {
  return utensilIds.some((id) => step.utensilIds.includes(id));
}

/** The entry for the first of the step's utensils that has one. */
export function byUtensil<T>({ step }: SceneProps, choices: Record<string, T>): T | undefined {
  return step.utensilIds.map((id) => choices[id]).find((choice) => choice !== undefined);
}

export function isForm({ subject }: Setting, ...names: FormName[]): boolean {
  return subject !== null && names.includes(subject.name);
}

export function layersOf({ subject }: Setting): readonly DrawnLayer[] {
  return subject?.layers ?? [];
}

export function lastLayer({ subject }: Setting): DrawnLayer {
  return subject?.layers.at(-1) ?? colourLayer("pâte crue");
}

export function bodyColour(setting: Setting): string {
  return splitBody(layersOf(setting), "pâte crue")[0].colour;
}

/** One of the subject's pieces, if it is a batch. */
export function pieceOf({ subject }: Setting, variant = 0): Figure | undefined {
  return subject?.form.kind === "solid"
    ? subject.form.drawPiece?.(subject.layers, variant)
    : undefined;
}

/** A recipe names the gloves once, and they stay on while choux go through the caramel. */
export function wearsGloves(props: SceneProps): boolean {
  const isInCaramel = isForm(props, ...CARAMELISED) && lastLayer(props).name === "caramel clair";
  return isInCaramel || uses(props, "gants-epais");
}
