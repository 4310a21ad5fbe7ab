import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { CastShadow } from "../../kit/light";
import { type Point, polar, times } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { blob, wobble } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { oval } from "../../kit/silhouettes";
import { round } from "../../kit/surface";
import type { FormProps, SolidForm } from "../form";
import { isApplied } from "../layers";
import { type BakeProps, bakeOf, isRaw } from "./bake";
import { garnished } from "./garnished";
import { PiercedDough } from "./pierced-dough";

const RADIUS = 370;
const SLITS = 7;

/** A pompe à l'huile, lying on the origin, 740 wide. */
export function FlatLoaf({ bake, slit }: BakeProps & { slit: boolean }): VNode {
  const edge = wobble(circle(RADIUS, 14), 9);
  // Wound the other way, so that they are holes.
  const slits = times(slit ? SLITS : 0, (index): Point[] => {
    const turn = 90 + (index * 360) / SLITS;
    const sideways = Math.abs(polar(1, turn)[0]);
    return oval({ at: polar(186, turn), rx: 104, ry: 36 + 22 * sideways ** 2, turn }).toReversed();
  });
  const level = (height: number): string =>
    [edge, ...slits].map((outline) => blob(projectAll(outline, height))).join("");
  const thickness = isRaw(bake) ? 22 : 34;
  return (
    <g>
      <CastShadow d={level(0)} height={12} opacity={0.45} />
      <PiercedDough level={level} thickness={thickness} bake={bake} />
    </g>
  );
}

function draw({ layers }: FormProps): Figure {
  const art = <FlatLoaf bake={bakeOf(layers)} slit={isApplied(layers, "rayures")} />;
  return garnished(
    {
      art,
      footprint: round(RADIUS),
      height: 32,
      top: round(RADIUS - 30, { at: [0, -32] }),
    },
    layers,
  );
}

export default { kind: "solid", usualPlace: "plaque", draw } satisfies SolidForm;
