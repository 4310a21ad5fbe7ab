import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { CastShadow } from "../../kit/light";
import { ORIGIN } from "../../kit/maths";
import { Prism } from "../../kit/prism";
import {
  arrangeOn,
  inset,
  pathOf,
  planOf,
  raised,
  rectangular,
  type Surface,
} from "../../kit/surface";
import { shapeOf } from "../../kit/variants";
import { Pieces } from "../../toppings/topping";
import { levelFigure } from "../figures";
import type { FormProps, SolidForm } from "../form";
import { type DrawnLayer, hasLayer, splitBody } from "../layers";
import { LayersOn, Spread } from "../spread";
import { NougatNuts, SunkHazelnut } from "./set-nuts";

const UNMOULDED = rectangular(280, 270, { turn: -14 });
const THICKNESS = 62;
const HAZELNUT_SPACING = 112;

function stillVisible(layers: readonly DrawnLayer[]): DrawnLayer[] {
  const cover = layers.findLastIndex(({ kind, progress }) => kind === "colour" && progress === 1);
  return layers.slice(Math.max(0, cover));
}

/** Hazelnuts are set in rows, one for each square to come. */
function Garnish({ layers, top }: { layers: readonly DrawnLayer[]; top: Surface }): VNode {
  const hazelnuts = layers.find(({ name }) => name === "noisettes");
  if (!hazelnuts) return <LayersOn layers={stillVisible(layers)} surface={top} />;
  return (
    <Pieces
      spots={arrangeOn(inset(top, HAZELNUT_SPACING / 2), HAZELNUT_SPACING)}
      progress={hazelnuts.progress}
      scale={1.1}
      Piece={({ variant }) => <SunkHazelnut shape={shapeOf(variant)} />}
    />
  );
}

function draw({ layers, place, room }: FormProps): Figure {
  const [body, ...above] = splitBody(layers, "chocolat noir");
  if (place === "cadre" || place === "plat") {
    const level = { ...room, at: ORIGIN };
    const poured = (
      <g>
        <Spread colour={body.colour} surface={level} progress={body.progress} />
        <Garnish layers={above} top={level} />
      </g>
    );
    return levelFigure(poured, level, 0);
  }
  const outline = planOf(UNMOULDED);
  const art = (
    <g>
      <CastShadow d={pathOf(UNMOULDED)} />
      <Prism
        outline={outline}
        bands={[{ colour: body.colour, height: THICKNESS }]}
        decorate={(wall) =>
          hasLayer(above, "amandes") && <NougatNuts wall={wall} height={THICKNESS} />
        }
      />
      <Garnish layers={above} top={raised(UNMOULDED, THICKNESS)} />
    </g>
  );
  return levelFigure(art, UNMOULDED, THICKNESS);
}

export default { kind: "solid", usualPlace: "cadre", draw } satisfies SolidForm;
