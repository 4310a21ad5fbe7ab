import type { Figure } from "../../figure";
import type { Point } from "../../kit/maths";
import { turned } from "../../kit/outlines";
import { clip } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { pointOn, raised, type Surface } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { coloursOf, type DrawnLayer, splitBody, Toppings } from "../layers";
import { DoughSlab } from "./dough-slab";

type Cutting = { pieces: readonly Point[][]; footprint: Surface; thickness: number };

/** A sheet in pieces that still lie side by side. With a second colour, they alternate. */
export function drawCutUp(
  layers: readonly DrawnLayer[],
  { pieces, footprint, thickness }: Cutting,
): Figure {
  const [body, ...others] = splitBody(layers, "pâte crue");
  const [second = body] = coloursOf(others);
  const outlines = pieces.map((piece) => turned(piece, footprint.turn));
  const top = raised(footprint, thickness);
  const art = (
    <g>
      <Texture of="dough">
        {outlines.map((outline, index) => (
          <DoughSlab
            outline={outline}
            thickness={thickness}
            bulge={1}
            colour={(index % 2 === 0 ? body : second).colour}
          />
        ))}
      </Texture>
      <g
        clip-path={clip(
          outlines.map((outline) => polygon(projectAll(outline, thickness))).join(""),
        )}
      >
        <Toppings layers={others} surface={top} />
      </g>
    </g>
  );
  return { art, footprint, height: thickness, top, workPoint: pointOn(top, [0.3, 0]) };
}
