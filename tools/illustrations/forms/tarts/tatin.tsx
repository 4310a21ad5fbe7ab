import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { darken } from "../../kit/colour";
import { topFill } from "../../kit/paint";
import { blob, dot, wobble } from "../../kit/paths";
import { arrangeOn, edgeOf, inset, pointOn, raised, type Surface } from "../../kit/surface";
import { Relief, Texture } from "../../kit/texture";
import { Filled } from "../../places/filled";
import moule from "../../places/moule";
import trous from "../../toppings/finishes/trous";
import type { FormProps, SolidForm } from "../form";
import { type ColourLayer, coloursOf, doughTexture } from "../layers";
import { LayersOn } from "../spread";

const TOP = moule.surfaceAt(0.72);

/** Pricked pastry, tucked in over fruit that shows through it in bumps. */
function PastryLid({ dough, surface }: { dough: ColourLayer; surface: Surface }): VNode {
  const edge = blob(wobble(edgeOf(surface), 4));
  return (
    <g>
      <Texture of={doughTexture(dough)}>
        <path d={edge} transform="translate(0 14)" fill={darken(dough.colour, 0.22)} />
        <path d={edge} fill={topFill(dough.colour)} />
      </Texture>
      <Relief colour={dough.colour} softness={12} height={11} shine={0}>
        <path
          d={arrangeOn(inset(surface, 80), 125)
            .map(({ at }) => dot(at, 48, 22))
            .join("")}
        />
      </Relief>
      <trous.Over surface={inset(surface, 40)} progress={1} variant={0} />
    </g>
  );
}

function draw({ layers, palette }: FormProps): Figure {
  const [, lid] = coloursOf(layers);
  const art = (
    <Filled vessel={moule} palette={palette}>
      <LayersOn layers={lid ? layers.slice(0, 1) : layers} surface={TOP} />
      {lid && <PastryLid dough={lid} surface={raised(inset(TOP, 10), 30)} />}
    </Filled>
  );
  return {
    art,
    footprint: moule.footprint,
    height: -moule.rim.at[1],
    top: TOP,
    workPoint: pointOn(TOP, [0.15, 0]),
  };
}

export default { kind: "solid", usualPlace: "moule", tins: ["moule"], draw } satisfies SolidForm;
