import type { VNode } from "preact";
import type { CakeLie } from "../../forms/cakes/lengthwise";
import { At } from "../../kit/at";
import { Paper } from "../../kit/boards";
import { COLOURS } from "../../vocabulary/colours";
import { CutLoaf, LoafSlice } from "../parts/loaf-slices";
import { LooseCrumbs } from "../parts/loose-crumbs";

const LIE: CakeLie = { halfLength: 235, turn: -38 };
const CAKE = { colour: "#d99440", crumb: "#fde396" };

export default function QuatreQuarts(): VNode {
  return (
    <g>
      <Paper at={[540, 480]} halfWidth={480} halfDepth={460} />
      <At at={[650, 455]} scale={1.22}>
        <CutLoaf lie={LIE} {...CAKE} />
      </At>
      <At at={[305, 630]} scale={1.2}>
        <LoafSlice turn={-24} {...CAKE} />
      </At>
      <At at={[520, 690]} scale={1.15}>
        <LoafSlice turn={8} {...CAKE} />
      </At>
      <LooseCrumbs at={[790, 600]} colour={COLOURS.biscuit} />
    </g>
  );
}
