import type { VNode } from "preact";
import type { Lie } from "../../forms/cakes/lengthwise";
import { At } from "../../kit/at";
import { Paper } from "../../kit/boards";
import { COLOURS } from "../../vocabulary/colours";
import { CutLoaf, LyingSlice } from "./parts/loaf-slices";
import { LooseCrumbs } from "./parts/loose-crumbs";

const LIE: Lie = { halfLength: 270, turn: -38 };
const CAKE = { colour: "#d99440", crumb: "#fde396" };

export default function QuatreQuarts(): VNode {
  return (
    <g>
      <Paper at={[540, 495]} halfWidth={470} halfDepth={410} />
      <At at={[615, 470]} scale={1.22}>
        <CutLoaf lie={LIE} {...CAKE} />
      </At>
      <At at={[300, 690]} scale={1.2}>
        <LyingSlice turn={-24} {...CAKE} />
      </At>
      <LooseCrumbs at={[590, 650]} colour={COLOURS.biscuit} />
    </g>
  );
}
