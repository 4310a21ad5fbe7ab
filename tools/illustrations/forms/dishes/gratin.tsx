import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { inset, pointOn, raised, type Surface } from "../../kit/surface";
import { Filled } from "../../places/filled";
import plat from "../../places/plat";
import type { FormProps, SolidForm } from "../form";
import { coloursOf, type DrawnLayer, type ToppingLayer, Toppings, toppingsOf } from "../layers";
import { Spread } from "../spread";
import { BakedBatter, SunkenFruit } from "./batter";
import { CrumbleCrust } from "./crumble-crust";

const LEVEL = 0.72;
const BAKED: readonly string[] = ["blond", "doré", "brun doré"];
const SINKING: readonly string[] = ["cerises", "pruneaux", "fruits rouges"];
const SUNKEN_COUNT = 38;

type Props = { layers: readonly DrawnLayer[]; surface: Surface };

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

function draw({ layers, palette }: FormProps): Figure {
  const top = plat.surfaceAt(LEVEL);
  const art = (
    <Filled vessel={plat} palette={palette}>
      <Gratin layers={layers} surface={top} />
    </Filled>
  );
  return {
    art,
    footprint: plat.footprint,
    height: -plat.rim.at[1],
    top,
    workPoint: pointOn(top, [0.15, 0]),
  };
}

export default {
  kind: "solid",
  usualPlace: "plat",
  tins: ["plat"],
  draw,
} satisfies SolidForm;
