import type { VNode } from "preact";
import { CutBiscuit } from "../../forms/biscuits/cut/cut-biscuit";
import type { ShapeName } from "../../forms/biscuits/cut/cutter-shapes";
import { At } from "../../kit/at";
import { COLOURS } from "../../vocabulary/colours";
import { BiscuitTin, IN_TIN } from "./biscuit-props/biscuit-tin";
import { HOLLY_RED } from "./biscuit-props/festive-colours";
import { FirSprig } from "./biscuit-props/fir-sprig";

const BUTTER = { colour: COLOURS.blond, finish: "eggWash", thickness: 17 } as const;
const CUTTERS: ShapeName[] = ["star", "fir", "fluted", "heart", "moon", "star", "heart"];

export default function Butterbredele(): VNode {
  return (
    <g>
      <FirSprig at={[150, 470]} turn={-125} />
      <At at={[570, 330]}>
        <BiscuitTin colour={HOLLY_RED}>
          {IN_TIN.map((pose, index) => (
            <CutBiscuit
              {...BUTTER}
              {...pose}
              shape={CUTTERS[index] ?? "heart"}
              tilt={0.72}
              scale={1.15}
            />
          ))}
        </BiscuitTin>
      </At>
      <CutBiscuit {...BUTTER} at={[170, 620]} shape="star" facing={-14} tilt={0.58} scale={1.15} />
      <CutBiscuit {...BUTTER} at={[400, 650]} shape="heart" turn={-10} tilt={0.78} scale={1.15} />
    </g>
  );
}
