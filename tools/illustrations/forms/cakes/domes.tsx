import type { Figure } from "../../figure";
import { round } from "../../kit/surface";
import { batchOf } from "../batch";
import { coloursOf, type DrawnLayer, splitBody, Toppings } from "../layers";
import { ChestnutThreads, CreamCone, DOME, DomeBase } from "./cream-dome";

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [base, ...above] = splitBody(layers, "blanc");
  const cream = coloursOf(above).at(-1);
  const threads = above.find(({ name }) => name === "vermicelles");
  const height = cream ? DOME.height : DOME.base;
  const top = round(DOME.radius / 2, { at: [0, 20 - height], dome: 20 });
  const art = (
    <g>
      <DomeBase colour={base.colour} />
      {threads ? (
        <ChestnutThreads shape={variant % 2} />
      ) : (
        cream && <CreamCone colour={cream.colour} />
      )}
      <Toppings
        layers={above.filter((layer) => layer !== threads)}
        surface={top}
        variant={variant}
      />
    </g>
  );
  return { art, footprint: round(DOME.radius + 6), height, top, workPoint: [0, -height] };
}

export default batchOf({ drawPiece, columns: 3, rows: 2 });
