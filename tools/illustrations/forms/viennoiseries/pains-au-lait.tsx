import type { VNode } from "preact";
import { At, stamp } from "../../kit/at";
import { Soft } from "../../kit/light";
import { lerp, sample, sin } from "../../kit/maths";
import { bezier } from "../../kit/outlines";
import { linear } from "../../kit/paint";
import { type BakeProps, shadeOf, toneOf } from "./bake";
import { CREST, type ScoredProps, Spindle, spindlesOf } from "./spindle";

function Snips({ bake }: BakeProps): VNode {
  return (
    <Soft blur={1}>
      {sample(6, (share) => (
        <At
          at={bezier(CREST, lerp(0.08, 0.92, share))}
          turn={lerp(-22, 2, share)}
          scale={lerp(0.72, 1.05, sin(share * 180))}
        >
          <path
            d="M16-34C-14-30-34-12-32 2S-8 32 20 36L-8-2Z"
            fill={linear([
              [0, toneOf(bake, 0.4)],
              [0.4, toneOf(bake, 0.05)],
              [1, toneOf(bake, 0.4)],
            ])}
          />
          <path
            d="M16-34Q0-22-13-3 2 20 20 36 8 14 0-3 6-20 16-34Z"
            fill={shadeOf(bake)}
            fill-opacity={0.8}
          />
        </At>
      ))}
    </Soft>
  );
}

export const MilkRoll = stamp(({ bake, scored }: ScoredProps) => (
  <g>
    <Spindle bake={bake} tip={46} belly={102} />
    {scored && <Snips bake={bake} />}
  </g>
));

export default spindlesOf(MilkRoll);
