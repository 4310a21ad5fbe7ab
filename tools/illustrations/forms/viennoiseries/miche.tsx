import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { CastShadow, Glow, Shadow } from "../../kit/light";
import { type Point, polar, times } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { blob, wobble } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { round, scatterOn } from "../../kit/surface";
import { COLOURS } from "../../vocabulary/colours";
import type { SolidForm } from "../form";
import type { DrawnLayer } from "../layers";
import { type BakeProps, bakeOf, has, isRaw } from "./bake";
import { Bun } from "./bun";
import { garnished } from "./garnished";
import { PiercedDough } from "./pierced-dough";
import { oval } from "./silhouettes";

const FLAT_RADIUS = 370;
const DOME_RADIUS = 290;
const SLITS = 7;

/** A pompe à l'huile, lying on the origin, 740 wide. */
export function FlatLoaf({ bake, slit }: BakeProps & { slit: boolean }): VNode {
  const edge = wobble(circle(FLAT_RADIUS, 14), 9);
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

function drawFlat(layers: readonly DrawnLayer[]): Figure {
  const art = <FlatLoaf bake={bakeOf(layers)} slit={has(layers, "rayures")} />;
  return garnished(
    {
      art,
      footprint: round(FLAT_RADIUS),
      height: 32,
      top: round(FLAT_RADIUS - 30, { at: [0, -32] }),
    },
    layers,
  );
}

function drawDomed(layers: readonly DrawnLayer[]): Figure {
  const top = round(DOME_RADIUS * 0.82, { at: [0, -60], dome: 130 });
  const art = (
    <g>
      <Shadow at={[0, 16]} rx={DOME_RADIUS * 0.96} />
      <Bun at={[0, -44]} radius={DOME_RADIUS} height={220} bake={bakeOf(layers)} />
      {scatterOn(top, 14).map(({ at }) => (
        <Glow at={at} rx={48} colour={COLOURS["rose vif"]} opacity={0.6} />
      ))}
    </g>
  );
  return garnished({ art, footprint: round(DOME_RADIUS), height: 160, top }, layers);
}

function isBrioche(layers: readonly DrawnLayer[]): boolean {
  return layers.some(({ name }) => name === "jaune pâle" || name === "pralines roses");
}

export default {
  kind: "solid",
  usualPlace: "plaque",
  draw: ({ layers }) => (isBrioche(layers) ? drawDomed(layers) : drawFlat(layers)),
} satisfies SolidForm;
