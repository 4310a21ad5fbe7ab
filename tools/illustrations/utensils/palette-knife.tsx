import type { VNode } from "preact";
import { At } from "../kit/at";
import { dim } from "../kit/colour";
import { Gloss } from "../kit/light";
import { STEEL, wallFill } from "../kit/paint";
import { BLADE, BLADE_EDGE, type Tool, WoodenHandle } from "./tool";

function Smear({ colour }: { colour: string }): VNode {
  return (
    <g>
      <path
        d="M-82 4C-60-8-40 8-14 2S40 0 62 10 110 10 132 22C90 36 20 38-40 35-72 34-88 22-82 4Z"
        fill={wallFill(colour, 90)}
      />
      <Gloss
        along={[
          [-66, 10],
          [-20, 13],
          [40, 13],
        ]}
        width={2.6}
        opacity={0.6}
      />
    </g>
  );
}

function spreaderOf(blade: string, drop: number, coating?: string): Tool {
  const art = (
    <g>
      <path d={blade} fill={BLADE} stroke={BLADE_EDGE} stroke-width={1.6} />
      {drop > 0 && <path d="M-158-11-196 22V58L-158 12Z" fill={dim(STEEL, 0.28)} />}
      {coating && (
        <At at={[-380, drop]}>
          <Smear colour={coating} />
        </At>
      )}
      <WoodenHandle />
    </g>
  );
  return { art, tip: [-380, drop + 14] };
}

/** Cranked, so that its blade lies flat under the hand. `coating` is what it spreads. */
export function offsetSpatula(coating?: string): Tool {
  return spreaderOf(
    "M-130-11H-158L-196 22-436 18A24 24 0 0 0-436 66L-196 58-158 12H-130Z",
    42,
    coating,
  );
}

export function paletteKnife(coating?: string): Tool {
  return spreaderOf(
    "M-130-11C-160-11-160-22-190-22L-436-24A24 24 0 0 0-436 24L-190 22C-160 22-160 11-130 11Z",
    0,
    coating,
  );
}
