import type { ComponentChildren } from "preact";
import type { Figure } from "../../figure";
import { CastShadow } from "../../kit/light";
import { polygon } from "../../kit/paths";
import { type Band, heightOf, Prism } from "../../kit/prism";
import { projectAll } from "../../kit/projection";
import { inset, planOf, pointOn, raised, type Surface } from "../../kit/surface";
import { type Wall, wallsOf } from "../../kit/walls";
import type { ColourName } from "../../vocabulary/colours";
import type { ToppingName } from "../../vocabulary/toppings";
import type { FormProps } from "../form";
import {
  type ColourLayer,
  coloursOf,
  type DrawnLayer,
  hasLayer,
  toppingHeight,
  underWay,
} from "../layers";
import { LayersOn } from "../spread";
import { Collar } from "./collar";
import { PressedOn } from "./pressed-on";
import { Runs } from "./runs";
import { CherryRow, FarStrawberries, StrawberryRow } from "./set-fruit";

type Tier = Band & { layer: ColourLayer; fruit: ToppingName[] };

const SPONGES: readonly ColourName[] = ["biscuit", "blond", "marron"];
/** Over something else, these are a glaze, a jelly or a sheet. */
const COATS: readonly ColourName[] = ["chocolat noir", "praliné", "gelée de framboise"];
/** Stands for a whole finished entremets, ready to be glazed. */
const FROZEN_MOUSSE: ColourName = "chocolat au lait";
const SPONGE_HEIGHT = 32;
const COAT_HEIGHT = 14;
const CREAM_HEIGHT = 52;
const BERRY_HEIGHT = 96;
const MOUSSE_HEIGHT = 140;
/** Above this height, there is only room for thin finishes. */
const FULL_HEIGHT = 145;
const COLLAR_HEIGHT = 160;

function tiersOf(layers: readonly DrawnLayer[], creamHeight: number): Tier[] {
  const tiers: Tier[] = [];
  const base = coloursOf(layers)[0]?.name;
  for (const [index, layer] of layers.entries()) {
    if (layer.kind === "topping") {
      tiers.at(-1)?.fruit.push(layer.name);
      continue;
    }
    const tier = { layer, colour: layer.colour, fruit: [] };
    const isThin = COATS.includes(layer.name) || heightOf(tiers) > FULL_HEIGHT;
    if (layer.name === FROZEN_MOUSSE) tiers.push({ ...tier, height: MOUSSE_HEIGHT });
    else if (layer.name === base || SPONGES.includes(layer.name))
      tiers.push({
        ...tier,
        height: SPONGE_HEIGHT,
        texture: layer.name === "blanc" ? "crust" : "sponge",
      });
    else if (layers[index - 1]?.name === "fraises") tiers.push({ ...tier, height: BERRY_HEIGHT });
    else tiers.push({ ...tier, height: isThin ? COAT_HEIGHT : creamHeight });
  }
  return tiers;
}

/** Layers built up on a footprint, inside a ring or a frame when the place is one. */
export function drawStack({ layers, place }: FormProps, footprint: Surface): Figure {
  const { shape, halfWidth } = footprint;
  const outline = planOf(footprint);
  const isLayerCake =
    shape === "rectangle" || hasLayer(layers, "café") || layers[0]?.name === "cacao";
  const tiers = tiersOf(layers, isLayerCake ? CREAM_HEIGHT / 2 : CREAM_HEIGHT).filter(
    ({ layer }, index) => layer.progress === 1 || index === 0,
  );
  const lining = layers.slice(0, 2).find(({ name }) => name === "fraises");
  const nuts = layers.find(({ name }) => name === "amandes hachées");
  const glaze = layers[0]?.name === FROZEN_MOUSSE ? coloursOf(layers)[1] : undefined;
  const uppermost = tiers.at(-1);
  const buried = uppermost ? layers.indexOf(uppermost.layer) + 1 : 0;
  const onTop = layers.slice(buried).filter((layer) => layer !== lining && layer !== nuts);
  const level = heightOf(tiers);
  const top = raised(footprint, level);
  const fruitOn = (wall: Wall): ComponentChildren =>
    tiers
      .slice(0, -1)
      .map(
        ({ fruit }, index) =>
          fruit.includes("cerises") && (
            <CherryRow wall={wall} height={heightOf(tiers.slice(0, index)) + CREAM_HEIGHT / 4} />
          ),
      );
  const cake = (
    <g>
      <Prism outline={outline} bands={tiers} waver={1.2} decorate={fruitOn} />
      {lining && level < BERRY_HEIGHT && <FarStrawberries radius={halfWidth} height={level} />}
      <LayersOn layers={glaze ? underWay(onTop, 1) : onTop} surface={inset(top, 2)} />
      {wallsOf(outline).map((wall) => (
        <g>
          {lining && <StrawberryRow wall={wall} height={Math.min(level, SPONGE_HEIGHT) + 2} />}
          {nuts && (
            <PressedOn
              coating="amandes hachées"
              wall={wall}
              height={level - COAT_HEIGHT}
              progress={nuts.progress}
            />
          )}
          {glaze && (
            <Runs
              edge={projectAll(wall.points, level)}
              colour={glaze.colour}
              reach={level * glaze.progress * 0.9}
            />
          )}
        </g>
      ))}
    </g>
  );
  const isHeld = place === "cercle" || place === "cadre";
  const collar = isHeld ? Math.max(COLLAR_HEIGHT, level) : 0;
  const art = (
    <g>
      <CastShadow d={polygon(projectAll(outline))} height={14} />
      {isHeld ? (
        <Collar outline={outline} height={collar}>
          {cake}
        </Collar>
      ) : (
        cake
      )}
    </g>
  );
  const height = Math.max(collar, level + toppingHeight(onTop) / 2);
  return { art, footprint, height, top, workPoint: pointOn(top, [0.1, -0.1]) };
}
