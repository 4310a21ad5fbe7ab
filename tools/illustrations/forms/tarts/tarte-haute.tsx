import type { Figure } from "../../figure";
import type { FormProps, SolidForm } from "../form";
import { coloursOf } from "../layers";
import { BlisteredSkin, GoldenSkin } from "./skins";
import { drawTart, type ShellSize, topped } from "./tart-shell";

export const DEEP_TART: ShellSize = { radius: 310, height: 134, thickness: 18 };

/** A second colour in the shell is the skin that the first one grows in the oven. */
function draw({ layers, place }: FormProps): Figure {
  const [, , skin] = coloursOf(layers);
  const tart = drawTart(
    layers.filter((layer) => layer !== skin),
    DEEP_TART,
    place === "cercle" || place === "moule",
  );
  if (!skin) return tart;
  const Skin = skin.name === "brun doré" ? BlisteredSkin : GoldenSkin;
  return topped(tart, <Skin at={[0, 2 - DEEP_TART.height]} radius={tart.top.halfWidth - 2} />);
}

export default {
  kind: "solid",
  usualPlace: "assiette",
  tins: ["cercle", "moule"],
  draw,
} satisfies SolidForm;
