import type { DrawnSubject } from "../forms/form";
import { colourLayer, type DrawnLayer } from "../forms/layers";
import appareil from "../forms/mixtures/appareil";
import liquide from "../forms/mixtures/liquide";
import poudre from "../forms/mixtures/poudre";
import type { Palette } from "../kit/palette";
import casserole from "../places/casserole";
import type { ColourName } from "../vocabulary/colours";
import type { Setting } from "./scene";

const FORMS = { appareil, liquide, poudre };

/** A mixture that a scene shows besides the step's subject: a bath, a coating, a sieveful. */
export function mixtureOf(name: keyof typeof FORMS, ...layers: DrawnLayer[]): DrawnSubject {
  return { name, form: FORMS[name], layers };
}

/** A mixture of any colour, with nothing in it. */
export function plainMixture(name: keyof typeof FORMS, colour: string): DrawnSubject {
  return mixtureOf(name, { ...colourLayer("blanc"), colour });
}

export const WATER = mixtureOf("liquide", colourLayer("eau"));

/** A saucepan of water or oil. */
export function panOf(liquid: ColourName, palette: Palette): Setting {
  return {
    subject: mixtureOf("liquide", colourLayer(liquid)),
    place: { name: "casserole", ...casserole },
    palette,
  };
}
