import type { VNode } from "preact";
import type { Figure } from "../../../figure";
import { inset, type Surface } from "../../../kit/surface";
import { inTurn } from "../../../kit/variants";
import type { ColourName } from "../../../vocabulary/colours";
import { levelFigure } from "../../figures";
import { type ColourLayer, type DrawnLayer, Toppings, toppingHeight } from "../../layers";
import type { FinishName } from "./coatings";
import { CutBiscuit, type Look, lieOf } from "./cut-biscuit";
import type { Matter } from "./cutout";

const MATTERS: Partial<Record<ColourName, Matter>> = {
  "pâte crue": "raw",
  "jaune pâle": "raw",
  amande: "raw",
  ivoire: "raw",
  noisette: "raw",
  épices: "raw",
  rose: "raw",
  orange: "smooth",
  blanc: "smooth",
  "chocolat noir": "smooth",
};

const FINISHES: Partial<Record<DrawnLayer["name"], FinishName>> = {
  dorure: "eggWash",
  sucre: "crystals",
  "sucre glace": "icingSugar",
  "filets blancs": "piping",
};

const SKEWS = [-5, 4, 0] as const;
const BARE_EDGE = 10;

export function matterOf({ name }: ColourLayer): Matter {
  return MATTERS[name] ?? "baked";
}

/** Nobody lays a tray quite straight. */
export function skewOf(variant: number): number {
  return inTurn(SKEWS, variant);
}

function finishOf(matter: Matter, layers: readonly DrawnLayer[]): FinishName | undefined {
  const finish = layers.map(({ name }) => FINISHES[name]).findLast(Boolean);
  if (finish === "eggWash" && matter === "raw") return "wetEgg";
  return finish ?? (matter === "smooth" ? "polish" : undefined);
}

type Piece = {
  look: Omit<Look, "colour">;
  footprint: Surface;
  body: ColourLayer;
  /** Only its toppings are drawn: each form says what a second colour is. */
  above: readonly DrawnLayer[];
  variant: number;
  /** Lies on the biscuit, under its toppings. */
  filling?: VNode;
};

export function cutPiece({ look, footprint, body, above, variant, filling }: Piece): Figure {
  const { thickness } = lieOf(look);
  const matter = matterOf(body);
  const finish = finishOf(matter, above);
  const loose = above.filter(({ name }) => !FINISHES[name]);
  const art = (
    <g>
      <CutBiscuit
        colour={body.colour}
        matter={matter}
        finish={finish}
        facing={skewOf(variant)}
        {...look}
      />
      <g transform={`translate(0 ${-thickness})`}>
        {filling}
        <Toppings layers={loose} surface={inset(footprint, BARE_EDGE)} variant={variant} />
      </g>
    </g>
  );
  return { ...levelFigure(art, footprint, thickness), height: thickness + toppingHeight(loose) };
}
