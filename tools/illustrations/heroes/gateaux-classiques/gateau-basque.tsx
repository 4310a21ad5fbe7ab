import type { VNode } from "preact";
import { type CakeSize, cakeTop } from "../../forms/cakes/round-cake";
import { At } from "../../kit/at";
import { Gloss, Glow } from "../../kit/light";
import { linear } from "../../kit/paint";
import { Plate } from "../../kit/plate";
import quadrillage from "../../toppings/finishes/quadrillage";
import { COLOURS } from "../../vocabulary/colours";
import { LooseCrumbs } from "../parts/loose-crumbs";
import { CutCake } from "./parts/cut-cake";

const SIZE: CakeSize = { radius: 352, topRadius: 366, height: 118, dome: 10 };
const CRUST = "#cd7f2e";

export default function GateauBasque(): VNode {
  const cream = (
    <g>
      <path
        d="M0-94C90-97 200-90 286-88 326-86 326-32 286-30 190-27 90-32 0-30Z"
        fill={linear(
          [
            [0, "#f4cb5c"],
            [0.3, "#ffe78f"],
            [1, "#fbdc78"],
          ],
          90,
        )}
        stroke="#d9a24a"
        stroke-width={2}
      />
      <Gloss
        along={[
          [50, -72],
          [150, -75],
          [250, -69],
        ]}
        width={4}
        opacity={0.6}
      />
    </g>
  );
  return (
    <At at={[535, 480]}>
      <Plate radius={460} />
      <CutCake
        size={SIZE}
        colour={CRUST}
        texture="crust"
        crumb="#edc47e"
        gap={[34, 116]}
        filling={cream}
      >
        <quadrillage.Over surface={cakeTop(SIZE)} progress={1} variant={0} />
        <Glow at={[-150, -180]} rx={170} ry={50} turn={-14} opacity={0.3} />
      </CutCake>
      <LooseCrumbs at={[70, 130]} colour={COLOURS.blond} />
    </At>
  );
}
