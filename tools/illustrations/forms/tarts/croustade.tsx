import type { Figure } from "../../figure";
import { raised } from "../../kit/surface";
import type { FormProps, SolidForm } from "../form";
import { bakeOf, isRaw } from "../viennoiseries/bake";
import { CrumpledVeils, VEILS_HEIGHT } from "./crumpled-veils";
import { topped } from "./tart-shell";
import tarte, { TART } from "./tarte";

function draw(props: FormProps): Figure {
  const tart = tarte.draw(props);
  const veils = (
    <CrumpledVeils
      surface={raised(tart.footprint, TART.height)}
      baked={!isRaw(bakeOf(props.layers))}
    />
  );
  return topped(tart, veils, VEILS_HEIGHT);
}

export default { ...tarte, draw } satisfies SolidForm;
