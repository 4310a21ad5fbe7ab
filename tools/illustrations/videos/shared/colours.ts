import { COLOURS } from "../../vocabulary/colours";

export const SUGAR = "#ffffff";
export const BEATEN_EGG = "#f5b030";
export const WATER = "#b4d6e4";

export const DOUGH = COLOURS["pâte crue"];
/** Yellower than life, so that it shows against the dough. */
export const BUTTER = "#fadb6c";
export const FLOUR = "#fbf6ea";

/** Lighter than set chocolate, so that its swirls show. */
export const MELTED_CHOCOLATE = "#55301f";

export const COLD = "#4a7fb0";
