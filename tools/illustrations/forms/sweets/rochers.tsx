import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { circle } from "../../kit/outlines";
import { round } from "../../kit/surface";
import { TIN_SHAPES } from "../../scenes/handwork/tins/tin-shapes";
import { batchOf } from "../batch";
import type { FormProps, SolidForm } from "../form";
import { type DrawnLayer, Toppings } from "../layers";
import { drawMould } from "./mould";
import { CoconutRock, FlakyRock, NuttyRock } from "./rocks";
import { hasLayer, isCoated, outerColour, sweetFigure } from "./sweet";

const RADIUS = 86;
const NON_STICK = TIN_SHAPES["moule-a-mini-muffins"].colour;

function Rock({ layers, variant }: { layers: readonly DrawnLayer[]; variant: number }): VNode {
  const look = { colour: outerColour(layers), shape: variant % 3 };
  if (isCoated(layers)) return <NuttyRock {...look} />;
  if (hasLayer(layers, "noix de coco")) return <CoconutRock {...look} height={124} />;
  if (hasLayer(layers, "blanc")) return <CoconutRock {...look} height={80} />;
  return (
    <g>
      <FlakyRock {...look} />
      <Toppings
        layers={layers}
        surface={round(70, { at: [0, -24], dome: 50, scale: 0.7 })}
        variant={variant}
      />
    </g>
  );
}

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  return sweetFigure(<Rock layers={layers} variant={variant} />, round(RADIUS), 110);
}

const loose = batchOf({ drawPiece, columns: 4, rows: 3 });

function draw(props: FormProps): Figure {
  if (props.place !== "moule") return loose.draw(props);
  const mould = { outline: circle(80), columns: 4, rows: 3, colour: NON_STICK };
  return drawMould(mould, props.layers, (layers, variant) => (
    <g transform="translate(0 14)scale(0.72 0.46)">
      <Rock layers={layers} variant={variant} />
    </g>
  ));
}

export default { ...loose, tins: ["moule"], draw } satisfies SolidForm;
