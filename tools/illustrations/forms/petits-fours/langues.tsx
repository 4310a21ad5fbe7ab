import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { Gloss } from "../../kit/light";
import { rectangle } from "../../kit/outlines";
import { topFill } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { rectangular, round } from "../../kit/surface";
import { batchOf } from "../batch";
import { toppedPiece } from "../figures";
import { coloursOf, type DrawnLayer, splitBody } from "../layers";
import { Biscuit, type BiscuitProps, type BiscuitShape } from "./biscuit";

const TONGUE: BiscuitShape = {
  halfWidth: 112,
  halfDepth: 42,
  reaches: [0.98, 1, 0.88, 0.7, 0.45, 0],
  heights: [0, 3, 6, 8, 10, 10],
  heats: [0.7, 0.66, 0.5, 0.22, 0.1, 0.08],
};
const FACING = -24;
const FOOTPRINT = rectangular(106, 66);

export const CatsTongue = stamp((props: BiscuitProps) => (
  <Biscuit {...props} shape={TONGUE} texture="powder" />
));

const PlainTongue = stamp(({ colour, icing }: { colour: string; icing?: string }) => (
  <Biscuit
    shape={{ ...TONGUE, heights: [0, 7, 13, 15, 16, 16], heats: [0] }}
    colour={colour}
    facing={FACING}
    texture="dough"
    shine={0.25}
  >
    {icing && (
      <g>
        <path
          d={blob(wobble(rectangle(104, 34, 33), 0.9))}
          fill={topFill(icing)}
          fill-opacity={0.8}
        />
        <Gloss
          along={[
            [-80, -10],
            [-20, -17],
            [50, -14],
          ]}
          width={5}
        />
      </g>
    )}
  </Biscuit>
));

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [dough, ...above] = splitBody(layers, "blond");
  const body =
    dough.name === "blond" ? (
      <CatsTongue facing={FACING} />
    ) : (
      <PlainTongue colour={dough.colour} icing={coloursOf(above)[0]?.colour} />
    );
  const top = round(100, { at: [0, -15], halfDepth: 34, turn: FACING });
  return toppedPiece({ body, footprint: FOOTPRINT, height: 16, top }, above, variant);
}

export default batchOf({ drawPiece, columns: 3, rows: 4 });
