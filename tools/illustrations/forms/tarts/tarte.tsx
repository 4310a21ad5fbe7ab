import type { Figure } from "../../figure";
import { At } from "../../kit/at";
import { raised } from "../../kit/surface";
import { leanOf } from "../../toppings/laying";
import type { FormProps, SolidForm } from "../form";
import type { ColourLayer, DrawnLayer } from "../layers";
import { CrumpledVeils, VEILS_HEIGHT } from "./crumpled-veils";
import { MERINGUE_DEPTH, MeringueBlanket, MeringuePeak, peakSpots } from "./meringue-peaks";
import { drawTart, type ShellSize, topped } from "./tart-shell";

export const TART: ShellSize = { radius: 330, height: 68, thickness: 20 };
export const FLUTED_TART: ShellSize = { radius: 340, height: 68, thickness: 30, isFluted: true };

const CUSTARD_DEPTH = 15;

function underMeringue(tart: Figure, { name, progress }: ColourLayer): Figure {
  const radius = tart.top.halfWidth * Math.sqrt(progress);
  const baked = name === "blond";
  const meringue = (
    <At at={raised(tart.top, 10).at}>
      <MeringueBlanket radius={radius} baked={baked} />
      {progress === 1 &&
        peakSpots(radius).map(({ at }, index) => (
          <MeringuePeak at={at} turn={leanOf(index) / 3} baked={baked} />
        ))}
    </At>
  );
  return topped(tart, meringue, MERINGUE_DEPTH);
}

/**
 * Over fruit, vanilla is a custard that runs between the pieces, white or blond is a meringue, and
 * the shell's own dough is a crown of veils.
 */
function draw({ layers, place }: FormProps): Figure {
  const tartOf = (contents: readonly DrawnLayer[]): Figure =>
    drawTart(
      contents,
      place === "moule" ? FLUTED_TART : TART,
      place === "cercle" || place === "moule",
    );
  const coverIndex = layers.findLastIndex(({ kind }) => kind === "colour");
  const [fruit, cover] = [layers[coverIndex - 1], layers[coverIndex]];
  if (fruit?.kind !== "topping" || cover?.kind !== "colour" || cover.progress === 0)
    return tartOf(layers);

  const below = layers.slice(0, coverIndex);
  if (cover.name === "vanille" && fruit.height > CUSTARD_DEPTH)
    return tartOf([...below.slice(0, -1), cover, fruit]);
  if (cover.name === "blanc" || cover.name === "blond") return underMeringue(tartOf(below), cover);
  if (cover.name !== layers[0]?.name) return tartOf(layers);
  const tart = tartOf(below);
  const veils = (
    <CrumpledVeils
      surface={raised(tart.footprint, TART.height)}
      baked={cover.name !== "pâte crue"}
    />
  );
  return topped(tart, veils, VEILS_HEIGHT);
}

export default {
  kind: "solid",
  usualPlace: "assiette",
  tins: ["cercle", "moule"],
  draw,
} satisfies SolidForm;
