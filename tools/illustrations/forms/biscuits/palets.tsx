import { type Figure, movedFigure } from "../../figure";
import { darken } from "../../kit/colour";
import { Disc, roundWall } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { lit, radial, wallFill } from "../../kit/paint";
import { inset, round } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { batchOf } from "../batch";
import { type DrawnLayer, doughTexture, splitBody, toppingHeight } from "../layers";
import { bakedInMuffinTin } from "../petits-fours/muffin-tin";
import { LayersOn } from "../spread";

const RADIUS = 98;
const HEIGHT = 40;

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [body, ...above] = splitBody(layers, "doré");
  const { colour } = body;
  const top = round(RADIUS, { at: [0, -HEIGHT] });
  const art = (
    <g>
      <Shadow rx={RADIUS} />
      <Texture of={doughTexture(body)}>
        <path d={roundWall(RADIUS - 3, HEIGHT + 1, RADIUS)} fill={wallFill(darken(colour, 0.06))} />
        <Disc
          at={top.at}
          radius={RADIUS}
          fill={radial([
            [0, lit(colour, 0.4)],
            [0.7, lit(colour, 0.2)],
            [0.92, colour],
            [1, lit(colour, 0.3)],
          ])}
        />
      </Texture>
      <LayersOn layers={above} surface={inset(top, 10)} variant={variant} />
    </g>
  );
  return {
    art,
    footprint: round(RADIUS),
    height: HEIGHT + toppingHeight(above),
    top,
    workPoint: top.at,
  };
}

export default bakedInMuffinTin(batchOf({ drawPiece, columns: 3, rows: 3 }), (layers, variant) =>
  movedFigure(drawPiece(layers, variant), [0, HEIGHT + 8]),
);
