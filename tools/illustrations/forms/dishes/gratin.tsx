import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { darken } from "../../kit/colour";
import { topFill } from "../../kit/paint";
import { blob, dot, wobble } from "../../kit/paths";
import { arrangeOn, edgeOf, inset, pointOn, raised, type Surface } from "../../kit/surface";
import { Relief, Texture } from "../../kit/texture";
import { Filled } from "../../places/filled";
import moule from "../../places/moule";
import plat from "../../places/plat";
import trous from "../../toppings/finishes/trous";
import type { FormProps, SolidForm } from "../form";
import {
  type ColourLayer,
  coloursOf,
  type DrawnLayer,
  doughTexture,
  type ToppingLayer,
  Toppings,
  toppingsOf,
} from "../layers";
import { LayersOn, Spread } from "../spread";
import { BakedBatter, SunkenFruit } from "./batter";
import { CrumbleCrust } from "./crumble-crust";

const LEVEL = 0.72;
const BAKED: readonly string[] = ["blond", "doré", "brun doré"];
const SINKING: readonly string[] = ["cerises", "pruneaux", "fruits rouges"];
const SUNKEN_COUNT = 38;

type Props = { layers: readonly DrawnLayer[]; surface: Surface };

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

/** Fruit standing in its caramel. A second colour is the pastry over it. */
function UpsideDown({ layers, surface }: Props): VNode {
  const [, lid] = coloursOf(layers);
  if (!lid) return <LayersOn layers={layers} surface={surface} />;
  return (
    <g>
      <LayersOn layers={layers.slice(0, 1)} surface={surface} />
      <PastryLid dough={lid} surface={raised(inset(surface, 10), 30)} />
    </g>
  );
}

/** The last colour fills the dish. Whole fruit sinks in it, whichever went in first. */
function Gratin({ layers, surface }: Props): VNode {
  const body = coloursOf(layers).at(-1);
  if (!body) return <Toppings layers={layers} surface={surface} />;
  const baked = BAKED.includes(body.name);
  const Body = baked ? BakedBatter : Spread;
  const drawTopping = (layer: ToppingLayer): VNode => {
    if (SINKING.includes(layer.name)) {
      return (
        <SunkenFruit
          fruit={layer}
          surface={inset(surface, 26)}
          count={SUNKEN_COUNT}
          batter={body.colour}
        />
      );
    }
    if (layer.name === "miettes") {
      return (
        <CrumbleCrust
          surface={raised(surface, 10)}
          baked={baked}
          covers={({ order }) => order < layer.progress}
        />
      );
    }
    return <Toppings layers={[layer]} surface={surface} />;
  };
  return (
    <g>
      <Body colour={body.colour} surface={surface} />
      {toppingsOf(layers).map(drawTopping)}
    </g>
  );
}

function draw({ layers, place, palette }: FormProps): Figure {
  const [vessel, Filling] = place === "moule" ? [moule, UpsideDown] : [plat, Gratin];
  const top = vessel.surfaceAt(LEVEL);
  const art = (
    <Filled vessel={vessel} palette={palette}>
      <Filling layers={layers} surface={top} />
    </Filled>
  );
  return {
    art,
    footprint: vessel.footprint,
    height: -vessel.rim.at[1],
    top,
    workPoint: pointOn(top, [0.15, 0]),
  };
}

export default {
  kind: "solid",
  usualPlace: "plat",
  tins: ["plat", "moule"],
  draw,
} satisfies SolidForm;
