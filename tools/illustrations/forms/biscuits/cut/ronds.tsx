import type { Figure } from "../../../figure";
import { movedFigure } from "../../../figure";
import { stamp } from "../../../kit/at";
import { darken, dim } from "../../../kit/colour";
import { Disc } from "../../../kit/cylinder";
import { add, type Point } from "../../../kit/maths";
import { rectangle } from "../../../kit/outlines";
import { radial } from "../../../kit/paint";
import { project } from "../../../kit/projection";
import { clipAbove, rectangular, round } from "../../../kit/surface";
import { batchOf } from "../../batch";
import type { FormProps, SolidForm } from "../../form";
import { coloursOf, type DrawnLayer, splitBody } from "../../layers";
import { lieOf } from "./cut-biscuit";
import { cutPiece, hasLayer, levelFigure } from "./cut-piece";
import { Cutout, faceOf } from "./cutout";
import { SHAPES } from "./cutter-shapes";
import { Dab } from "./dab";

const ROUND = { shape: "round", thickness: 10 } as const;
const FOOTPRINT = round(98, { scale: 0.8 });
const MOULD = { colour: "#a8564a", halfWidth: 380, halfDepth: 265, thickness: 30, hollow: 106 };
const HOLLOWS = [-125, 125].flatMap((y) =>
  [-240, 0, 240].map((x): Point => project([x, y], MOULD.thickness)),
);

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

function drawInMould({ layers }: FormProps): Figure {
  const { colour, halfWidth, halfDepth, thickness, hollow } = MOULD;
  const art = (
    <g>
      <Cutout
        contours={[rectangle(halfWidth, halfDepth, 30)]}
        lie={lieOf({ thickness })}
        colour={colour}
        matter="smooth"
      />
      {HOLLOWS.map((at, index) => (
        <g>
          <Disc at={at} radius={hollow} fill={dim(colour, 0.35)} />
          <g clip-path={clipAbove(round(hollow, { at }))}>
            {movedFigure(drawPiece(layers, index), add(at, [0, 20])).art}
          </g>
        </g>
      ))}
    </g>
  );
  return {
    ...levelFigure(art, rectangular(halfWidth, halfDepth), thickness),
    workPoint: project([0, 125], thickness),
  };
}

const batch = batchOf({ drawPiece, columns: 3, rows: 2 });

export default {
  ...batch,
  tins: ["moule"],
  draw: (props) => (props.place === "moule" ? drawInMould(props) : batch.draw(props)),
} satisfies SolidForm;
