import { colourLayer } from "../../forms/layers";
import liquide from "../../forms/mixtures/liquide";
import type { Palette } from "../../kit/palette";
import casserole from "../../places/casserole";
import type { ColourName } from "../../vocabulary/colours";
import type { Setting } from "../scene";

/** A saucepan of water or oil. */
export function panOf(liquid: ColourName, palette: Palette): Setting {
  return {
    subject: { name: "liquide", form: liquide, layers: [colourLayer(liquid)] },
    place: { name: "casserole", ...casserole },
    palette,
  };
}
