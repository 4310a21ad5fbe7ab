import type { VNode } from "preact";
import { type CakeSize, cakeTop } from "../../forms/cakes/round-cake";
import { At } from "../../kit/at";
import { browning } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { lerp, rotated, sample } from "../../kit/maths";
import { linear } from "../../kit/paint";
import { curve, wobble } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { inset, pointOn } from "../../kit/surface";
import { COLOURS } from "../../vocabulary/colours";
import { CutCake } from "./parts/cut-cake";
import { LooseCrumbs } from "./parts/loose-crumbs";

const SIZE: CakeSize = { radius: 352, topRadius: 366, height: 118, dome: 10 };
const CRUST = "#cd7f2e";
const TINES = [-11, 0, 11];

/** The diamonds that a fork scratches through the egg wash. */
function ForkMarks(): VNode {
  const top = inset(cakeTop(SIZE), 24);
  const marks = [52, -52]
    .flatMap((turn) =>
      sample(5, (share) => lerp(-0.76, 0.76, share)).flatMap((middle) =>
        TINES.map((tine) => {
          const across = middle + tine / top.halfWidth;
          const reach = Math.sqrt(1 - across ** 2);
          return curve(
            wobble(
              sample(6, (share) =>
                pointOn(top, rotated([across, lerp(-reach, reach, share)], turn)),
              ),
              1.2,
              middle,
            ),
          );
        }),
      ),
    )
    .join("");
  return (
    <g fill="none">
      <path
        d={marks}
        transform="translate(0 -2)"
        stroke={browning(0.8)}
        stroke-width={3}
        stroke-opacity={0.7}
      />
      <path d={marks} stroke={browning(0.17)} stroke-width={3} />
    </g>
  );
}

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
        <ForkMarks />
        <Glow at={[-150, -180]} rx={170} ry={50} turn={-14} opacity={0.3} />
      </CutCake>
      <LooseCrumbs at={[70, 130]} colour={COLOURS.blond} />
    </At>
  );
}
