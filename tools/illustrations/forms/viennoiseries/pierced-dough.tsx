import type { ComponentChildren, VNode } from "preact";
import { sample } from "../../kit/maths";
import { clip } from "../../kit/paint";
import { Relief } from "../../kit/texture";
import type { BakeProps } from "./bake";
import { toneOf } from "./bake";
import { Crust } from "./crust";

type Props = BakeProps & {
  /** Its outline and its holes at a height, as path data. Holes are wound anticlockwise. */
  level(height: number): string;
  thickness: number;
  /** Drawn on its top. */
  children?: ComponentChildren;
};

/** A flat dough that has puffed up around the slits cut through it. */
export function PiercedDough({ level, thickness, bake, children }: Props): VNode {
  const top = level(thickness);
  const sides = sample(7, (share) => level(share * thickness)).join("");
  return (
    <g>
      <Crust d={sides} bake={{ ...bake, heat: bake.heat * 0.62, shine: 0 }} depth={12} />
      <Crust d={top} bake={bake} depth={20} paleFoot={0.5} paleFlanks />
      <g clip-path={clip(top)}>
        <Relief colour={toneOf(bake, 0.6)} softness={15} height={30} shine={0}>
          <path d={top} />
        </Relief>
        {children}
      </g>
    </g>
  );
}
