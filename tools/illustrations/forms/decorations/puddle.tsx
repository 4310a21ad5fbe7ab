import type { ComponentChildren, VNode } from "preact";
import { At } from "../../kit/at";
import { darken, dim, SHADOW } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { lerp, type Point, sample, sin, times } from "../../kit/maths";
import { clip, topFill } from "../../kit/paint";
import { blob } from "../../kit/paths";
import { onEllipse } from "../../kit/projection";

export const PUDDLE_DEPTH = 8;

type Props = { radius: number; colour: string; isClear?: boolean; children?: ComponentChildren };

/** Something poured, lying wet around the origin. Its children are caught in it. */
export function Puddle({ radius, colour, isClear = false, children }: Props): VNode {
  const shore = (angle: number, reach = 1): Point =>
    onEllipse(radius * reach * (0.93 + 0.04 * sin(angle * 3 + 40) + 0.03 * sin(angle * 5)), angle);
  const stretch = (from: number, to: number, reach: number): Point[] =>
    sample(9, (share) => shore(lerp(from, to, share), reach));
  const shape = blob(times(30, (index) => shore(index * 12)));
  const edge = isClear ? dim(colour, 0.3) : darken(colour, 0.24);
  return (
    <g fill-opacity={isClear ? 0.6 : 1}>
      <path d={shape} transform="translate(4 4)" fill={SHADOW} fill-opacity={0.16} />
      <path d={shape} fill={edge} />
      <At at={[0, -PUDDLE_DEPTH]}>
        <path d={shape} fill={topFill(colour)} />
        {children && <g clip-path={clip(shape)}>{children}</g>}
        <Glow at={shore(215, 0.4)} rx={radius * 0.5} ry={radius * 0.14} turn={-12} opacity={0.24} />
        <Gloss along={stretch(185, 255, 0.9)} width={radius * 0.018} opacity={0.7} />
        <Gloss along={stretch(85, 160, 0.97)} width={3.5} opacity={0.65} />
        <Gloss along={stretch(5, 50, 0.93)} width={3} opacity={0.4} />
      </At>
    </g>
  );
}
