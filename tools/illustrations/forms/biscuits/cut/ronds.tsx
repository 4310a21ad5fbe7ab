import { type Figure, movedFigure } from "../../../figure";
import { stamp } from "../../../kit/at";
import { darken } from "../../../kit/colour";
import { radial } from "../../../kit/paint";
import { round } from "../../../kit/surface";
import { batchOf } from "../../batch";
import { levelFigure } from "../../figures";
import { coloursOf, type DrawnLayer, hasLayer, splitBody } from "../../layers";
import { bakedInMuffinTin } from "../../petits-fours/muffin-tin";
import { lieOf } from "./cut-biscuit";
import { cutPiece } from "./cut-piece";
import { faceOf } from "./cutout";
import { SHAPES } from "./cutter-shapes";
import { Dab } from "./dab";

const ROUND = { shape: "round", thickness: 10 } as const;
const FOOTPRINT = round(98, { scale: 0.8 });

const LACE = lieOf({ thickness: 2 });

const Lace = stamp(({ colour }: { colour: string }) => {
  const face = faceOf(LACE, SHAPES.lace);
  return (
    <g>
      <path d={face} transform="translate(1 2)" fill={darken(colour, 0.4)} />
      <path
        d={face}
        fill={radial([
          [0.4, colour],
          [1, darken(colour, 0.25)],
        ])}
      />
    </g>
  );
});

/** Chocolate lines the underside, as on a florentin. Any other second colour is a spoonful on top. */
function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [body, ...above] = splitBody(layers, "blond");
  if (hasLayer(above, "trous"))
    return levelFigure(<Lace colour={body.colour} />, FOOTPRINT, LACE.thickness);
  const [second] = coloursOf(above);
  const piece = { look: ROUND, footprint: FOOTPRINT, body, above, variant };
  if (!second) return cutPiece(piece);
  const [under, over] = second.name === "chocolat noir" ? [second, body] : [body, second];
  if (under.name !== "chocolat noir")
    return cutPiece({ ...piece, filling: <Dab colour={over.colour} /> });
  return cutPiece({
    ...piece,
    body: under,
    look: { ...ROUND, icing: over.colour, finish: undefined },
  });
}

export default bakedInMuffinTin(batchOf({ drawPiece, columns: 3, rows: 2 }), (layers, variant) =>
  movedFigure(drawPiece(layers, variant), [0, 20]),
);
