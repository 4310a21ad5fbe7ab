import type { VNode } from "preact";
import { CutBiscuit } from "../../forms/biscuits/cut/cut-biscuit";
import { At } from "../../kit/at";
import { COLOURS } from "../../vocabulary/colours";
import { ChristmasTin } from "./parts/christmas-tin";
import { HOLLY_RED } from "./parts/festive-colours";
import { FirSprig } from "./parts/fir-sprig";

const BUTTER = { colour: COLOURS.biscuit, finish: "eggWash", thickness: 21 } as const;
const IN_TIN = [
  { shape: "star", at: [-115, -78], turn: -8, facing: 14 },
  { shape: "fir", at: [105, -88], turn: 12, facing: -4 },
  { shape: "moon", at: [-228, 10], turn: -14, facing: -8 },
  { shape: "fluted", at: [232, 10], turn: 12, facing: 16 },
  { shape: "fir", at: [-135, 112], turn: 6, facing: -40 },
  { shape: "star", at: [135, 104], turn: -8, facing: -16 },
  { shape: "heart", at: [0, 18], turn: -3, facing: 6 },
] as const;

export default function Butterbredele(): VNode {
  return (
    <g>
      <FirSprig at={[150, 470]} turn={-125} />
      <At at={[570, 330]}>
        <ChristmasTin colour={HOLLY_RED}>
          {IN_TIN.map((pose) => (
            <CutBiscuit {...BUTTER} {...pose} tilt={0.72} scale={1.15} />
          ))}
        </ChristmasTin>
      </At>
      <CutBiscuit {...BUTTER} at={[170, 620]} shape="star" facing={-14} tilt={0.58} scale={1.15} />
      <CutBiscuit {...BUTTER} at={[410, 632]} shape="heart" turn={-10} tilt={0.78} scale={1.15} />
    </g>
  );
}
