import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { rectangular, round } from "../../kit/surface";
import { batchOf } from "../batch";
import { toppedPiece } from "../figures";
import { type DrawnLayer, splitBody } from "../layers";
import { Biscuit, type BiscuitShape } from "./biscuit";

const FINGER: BiscuitShape = {
  halfWidth: 112,
  halfDepth: 33,
  reaches: [0.9, 1, 0.92, 0.7, 0.38, 0],
  heights: [0, 9, 20, 29, 34, 36],
  heats: [0],
};
const BROWNED_FOOT = [0.5, 0.34, 0.2, 0.14, 0.12, 0.12];
const FACING = -24;

const PipedFinger = stamp(({ colour, baked }: { colour: string; baked: boolean }) => (
  <Biscuit
    shape={baked ? { ...FINGER, halfDepth: 39, heats: BROWNED_FOOT } : FINGER}
    colour={colour}
    facing={FACING}
    texture={baked ? "crust" : "dough"}
    shine={baked ? 0 : 0.5}
  />
));

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [{ name, colour }, ...above] = splitBody(layers, "biscuit");
  const body = <PipedFinger colour={colour} baked={name === "biscuit"} />;
  const top = round(100, { at: [0, -28], halfDepth: 28, turn: FACING, dome: 6 });
  return toppedPiece({ body, footprint: rectangular(106, 66), height: 36, top }, above, variant);
}

export default batchOf({ drawPiece, columns: 3, rows: 4 });
