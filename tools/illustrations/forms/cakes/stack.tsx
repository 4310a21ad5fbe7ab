import type { ComponentChildren, VNode } from "preact";
import type { Figure } from "../../figure";
import { dim, lighten } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { circle, rectangle, turned } from "../../kit/outlines";
import { linear, metalFill, STEEL } from "../../kit/paint";
import { line, polygon } from "../../kit/paths";
import { type Band, heightOf, Prism } from "../../kit/prism";
import { projectAll } from "../../kit/projection";
import { inset, pointOn, raised, type Surface } from "../../kit/surface";
import { type Wall, wallsOf } from "../../kit/walls";
import { LINING } from "../../places/trough";
import type { ColourName } from "../../vocabulary/colours";
import type { ToppingName } from "../../vocabulary/toppings";
import type { FormProps } from "../form";
import { type ColourLayer, coloursOf, type DrawnLayer, toppingHeight } from "../layers";
import { LayersOn } from "../spread";
import { TIN_LIP } from "./round-tin";
import { CherryRow, FarStrawberries, StrawberryRow } from "./set-fruit";

type Tier = Band & { layer: ColourLayer; fruit: ToppingName[] };

const SPONGES: readonly ColourName[] = ["biscuit", "blond", "marron"];
/** Over something else, these are a glaze, a jelly or a sheet. */
const COATS: readonly ColourName[] = ["chocolat noir", "praliné"];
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
    if (layer.name === "chocolat au lait") tiers.push({ ...tier, height: MOUSSE_HEIGHT });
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

/** Steel at both ends and clear in between, so that the layers can be read through it. */
const CUTAWAY = linear([
  [0, dim(STEEL, 0.2)],
  [0.12, lighten(STEEL, 0.8), 0.95],
  [0.27, lighten(STEEL, 0.6), 0.14],
  [0.7, STEEL, 0.12],
  [0.86, dim(STEEL, 0.35), 0.95],
  [1, dim(STEEL, 0.1)],
]);

function Collar({
  outline,
  height,
  children,
}: {
  outline: Point[];
  height: number;
  children: ComponentChildren;
}): VNode {
  const near = wallsOf(outline).map(({ points }) => points);
  return (
    <g>
      <path
        d={polygon(projectAll(outline, height))}
        fill={metalFill(STEEL, 180)}
        stroke={TIN_LIP}
        stroke-width={6}
      />
      {near.map((points) => (
        <path
          d={polygon([...projectAll(points), ...projectAll(points, height).toReversed()])}
          fill={metalFill(STEEL, 180)}
        />
      ))}
      <path d={polygon(projectAll(outline))} fill={LINING} />
      {children}
      {near.map((points) => (
        <g>
          <path
            d={polygon([...projectAll(points, -2), ...projectAll(points, height).toReversed()])}
            fill={CUTAWAY}
          />
          <path
            d={line(projectAll(points, height))}
            fill="none"
            stroke={TIN_LIP}
            stroke-width={6}
          />
        </g>
      ))}
    </g>
  );
}

/** Layers built up on a footprint, inside a ring or a frame when the place is one. */
export function drawStack({ layers, place }: FormProps, footprint: Surface): Figure {
  const { shape, halfWidth, halfDepth, turn } = footprint;
  const outline =
    shape === "round" ? circle(halfWidth) : turned(rectangle(halfWidth, halfDepth), turn);
  const isLayerCake =
    shape === "rectangle" ||
    layers.some(({ name }) => name === "café") ||
    layers[0]?.name === "cacao";
  const tiers = tiersOf(layers, isLayerCake ? CREAM_HEIGHT / 2 : CREAM_HEIGHT).filter(
    ({ layer }, index) => layer.progress === 1 || index === 0,
  );
  const lining = layers.slice(0, 2).find(({ name }) => name === "fraises");
  const uppermost = tiers.at(-1);
  const buried = uppermost ? layers.indexOf(uppermost.layer) + 1 : 0;
  const onTop = layers.slice(buried).filter((layer) => layer !== lining);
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
      <LayersOn layers={onTop} surface={inset(top, 6)} />
      {lining &&
        wallsOf(outline).map((wall) => (
          <StrawberryRow wall={wall} height={Math.min(level, SPONGE_HEIGHT) + 2} />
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
