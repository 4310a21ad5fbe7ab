import type { Figure } from "../../../figure";
import { rectangular } from "../../../kit/surface";
import { batchOf } from "../../batch";
import type { ColourLayer } from "../../layers";
import { coloursOf, type DrawnLayer, splitBody } from "../../layers";
import type { Look } from "./cut-biscuit";
import { cutPiece } from "./cut-piece";

const GANACHE = { shape: "oblong", thickness: 44, matter: "smooth" } as const;
const LECKERLI = { shape: "oblong", thickness: 34, finish: "frost" } as const;
const SPECULOOS = { shape: "pinked", thickness: 12 } as const;

function lookOf({ name }: ColourLayer, coat: ColourLayer | undefined): Omit<Look, "colour"> {
  if (name === "cacao" || name === "chocolat noir") return GANACHE;
  if (name === "épices" || name === "brun doré") return coat ? LECKERLI : SPECULOOS;
  const isPuffed = name === "doré";
  return { shape: "oblong", thickness: isPuffed ? 40 : 12, icing: coat?.colour };
}

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [inside, ...above] = splitBody(layers, "blond");
  const [coat] = coloursOf(above);
  const body = coat?.name === "chocolat noir" ? coat : inside;
  const piece = cutPiece({
    look: lookOf(body, coat),
    footprint: rectangular(106, 64),
    body,
    above,
    variant,
  });
  // Thick ones need room, or each row hides the next.
  return { ...piece, footprint: rectangular(106, 82) };
}

export default batchOf({ drawPiece, columns: 3, rows: 3 });
