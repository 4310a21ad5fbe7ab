import type { ComponentChildren, VNode } from "preact";
import { darken } from "../../../kit/colour";
import { Volume } from "../../../kit/light";
import type { Point } from "../../../kit/maths";
import { circle } from "../../../kit/outlines";
import { clip, lit, radial } from "../../../kit/paint";
import { blob, taper } from "../../../kit/paths";
import { Texture } from "../../../kit/texture";
import { DOUGH } from "../colours";

const SKIN = radial(
  [
    [0, lit(DOUGH, 0.5)],
    [0.55, DOUGH],
    [1, darken(DOUGH, 0.14)],
  ],
  [0.38, 0.28],
  0.75,
);

/** The silhouette of a ball of dough that stands on the origin. */
export function dome(radius: number, height: number, count = 20): Point[] {
  const foot = radius * 0.42;
  const [middle, half] = [(foot - height) / 2, (foot + height) / 2];
  const waist = middle * 0.55;
  return circle(1, count).map(([x, y]) => [
    x * radius,
    middle + y * half + (waist - middle) * (1 - y * y),
  ]);
}

type Props = { outline: readonly Point[]; depth?: number; children?: ComponentChildren };

/** Soft dough of any silhouette. The children are marks on its skin. */
export function Lump({ outline, depth = 20, children }: Props): VNode {
  const shape = blob(outline);
  return (
    <Texture of="dough">
      <Volume depth={depth} shade={darken(DOUGH, 0.38)} shadeOpacity={0.55} lightOpacity={0.35}>
        <path d={shape} fill={SKIN} />
        <g clip-path={clip(shape)}>{children}</g>
      </Volume>
    </Texture>
  );
}

type CreasesProps = { lines: readonly Point[][]; width?: number; opacity?: number };

export function Creases({ lines, width = 6, opacity = 1 }: CreasesProps): VNode {
  const strokes = (spread: number): string =>
    lines.map((line) => taper(line, width * spread)).join("");
  return (
    <g fill={darken(DOUGH, 0.32)}>
      <path
        d={strokes(1.4)}
        transform="translate(2 6)"
        fill={lit(DOUGH, 0.6)}
        fill-opacity={opacity * 0.6}
      />
      <path d={strokes(2.6)} fill-opacity={opacity * 0.15} />
      <path d={strokes(0.8)} fill-opacity={opacity * 0.6} />
    </g>
  );
}
