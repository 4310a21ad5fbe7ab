import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Gloss, Shadow } from "../../kit/light";
import { ballFill } from "../../kit/paint";
import { taper } from "../../kit/paths";
import { round } from "../../kit/surface";
import type { ColourName } from "../../vocabulary/colours";
import { batchOf } from "../batch";
import { toppedPiece } from "../figures";
import { type DrawnLayer, splitBody } from "../layers";

const MOUND =
  "M-72-6C-72-36-44-54-16-61-6-64 0-69 3-77 12-73 14-65 24-60 50-50 72-34 72-6 72 18 38 33 0 33-38 33-72 18-72-6Z";

const Mound = stamp(({ colour }: { colour: string }) => (
  <g>
    <Shadow rx={68} />
    <path d={MOUND} fill={ballFill(colour)} />
    <path
      d={taper(
        [
          [-18, -52],
          [4, -47],
          [24, -57],
        ],
        4,
      )}
      fill={darken(colour, 0.2)}
      fill-opacity={0.5}
    />
    <Gloss
      along={[
        [-58, -10],
        [-50, -30],
        [-30, -45],
      ]}
      width={4}
      opacity={0.65}
    />
  </g>
));

/** What is left of the height of a runny drop. */
const SETTLED: Partial<Record<ColourName, number>> = { abricot: 0.72, "chocolat noir": 0.66 };

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [{ name, colour }, ...above] = splitBody(layers, "pâte crue");
  const tall = SETTLED[name] ?? 1;
  const top = round(60, { at: [0, -16 * tall], halfDepth: 70, dome: 26 * tall });
  const body = (
    <g transform={`scale(1 ${tall})`}>
      <Mound colour={colour} />
    </g>
  );
  return toppedPiece({ body, footprint: round(100), height: 77 * tall, top }, above, variant);
}

export default batchOf({ drawPiece, columns: 3, rows: 3 });
