import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { Soft } from "../../kit/light";
import { sample } from "../../kit/maths";
import { bezier, shifted } from "../../kit/outlines";
import { taper } from "../../kit/paths";
import { type BakeProps, shadeOf, toneOf } from "./bake";
import { CREST, type ScoredProps, Spindle, spindlesOf } from "./spindle";

function Slit({ bake }: BakeProps): VNode {
  const spine = sample(7, (share) => bezier(CREST, share));
  return (
    <Soft blur={1.5}>
      <path d={taper(spine, 48)} fill={toneOf(bake, 0)} />
      <path d={taper(shifted(spine, [-1, -10]), 24)} fill={shadeOf(bake)} fill-opacity={0.4} />
      <path d={taper(spine, 6)} fill={shadeOf(bake)} fill-opacity={0.7} />
    </Soft>
  );
}

const Navette = stamp(({ bake, scored }: ScoredProps) => (
  <g>
    <Spindle bake={bake} tip={22} belly={88} />
    {scored && <Slit bake={bake} />}
  </g>
));

export default spindlesOf(Navette);
