import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { darken, dim, lighten } from "../../kit/colour";
import { roundWall } from "../../kit/cylinder";
import { Glow, Shadow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { backToFront, cos, polar, times } from "../../kit/maths";
import { fluted } from "../../kit/outlines";
import { linear, STEEL } from "../../kit/paint";
import { patch, polygon } from "../../kit/paths";
import { onEllipse, projectAll } from "../../kit/projection";
import { round } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { batchOf } from "../batch";
import type { SolidForm } from "../form";
import type { DrawnLayer } from "../layers";
import { type BakeProps, bakeOf, isRaw, shadeOf, toneOf } from "./bake";
import { Bun } from "./bun";
import { SHELTERED } from "./crust";
import { garnished } from "./garnished";

const FOOT_RADIUS = 108;
const RIM_RADIUS = 166;
const RIM_HEIGHT = 128;
const FLUTES = 16;

type FlutesProps = { colour: string; shade(colour: string, amount: number): string };

function Flutes({ colour, shade }: FlutesProps): VNode {
  const half = 180 / FLUTES;
  const flutes = times(FLUTES / 2, (flute) => {
    const angle = (flute * 2 + 1) * half;
    return { angle, at: polar(RIM_RADIUS, angle) };
  });
  return (
    <g>
      <path d={roundWall(FOOT_RADIUS, RIM_HEIGHT, RIM_RADIUS)} fill={shade(colour, 0.2)} />
      {backToFront(flutes).map(({ angle }) => {
        const scallop = (radius: number, height: number): Point[] =>
          [-1, 0, 1].map((side) =>
            onEllipse(radius * (side === 0 ? 1.03 : 0.98), angle + side * half, [0, -height]),
          );
        const tone = shade(colour, 0.1 + 0.14 * cos(angle - 20));
        const fill = linear(
          [
            [0, shade(tone, 0.1)],
            [0.32, lighten(tone, 0.3)],
            [0.6, tone],
            [1, shade(tone, 0.3)],
          ],
          (90 - angle) * 0.7,
        );
        return (
          <path
            d={patch(scallop(RIM_RADIUS, RIM_HEIGHT), scallop(FOOT_RADIUS, 0).toReversed())}
            fill={fill}
            stroke={shade(tone, 0.24)}
            stroke-width={1.5}
          />
        );
      })}
    </g>
  );
}

/** Standing on the origin: 370 wide and 340 high. */
export const BriocheATete = stamp(({ bake, inTin = false }: BakeProps & { inTin?: boolean }) => {
  const [radius, neck] = isRaw(bake) ? [144, -192] : [176, -222];
  return (
    <g>
      <Shadow at={[14, 0]} rx={FOOT_RADIUS * 1.3} opacity={0.45} />
      {inTin ? (
        <g>
          <Flutes colour={STEEL} shade={dim} />
          <path
            d={polygon(projectAll(fluted(RIM_RADIUS + 10, FLUTES, 12), RIM_HEIGHT))}
            fill={dim(STEEL, 0.25)}
            stroke={lighten(STEEL, 0.6)}
            stroke-width={5}
          />
        </g>
      ) : (
        <Texture of="crust">
          <Flutes colour={toneOf(bake, 0.42)} shade={darken} />
        </Texture>
      )}
      <Bun at={[0, -RIM_HEIGHT - 10]} radius={radius} height={radius * 0.74} bake={bake}>
        <Glow at={[0, neck + 20]} rx={138} ry={76} colour={SHELTERED} opacity={1} />
        <Glow at={[0, neck + 20]} rx={138} ry={76} colour={SHELTERED} opacity={1} />
      </Bun>
      <Glow at={[12, neck + 14]} rx={radius * 0.55} colour={shadeOf(bake)} opacity={0.9} />
      <Bun at={[0, neck - 16]} radius={radius * 0.5} height={radius * 0.52} bake={bake} />
    </g>
  );
});

function batch(inTin: boolean): SolidForm {
  function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
    const art = <BriocheATete bake={bakeOf(layers)} inTin={inTin} />;
    const top = round(140, { at: [0, -180], dome: 70 });
    return garnished(
      { art, footprint: round(175, { halfDepth: 195 }), height: 260, top, scale: 0.7 },
      layers,
      variant,
    );
  }
  return batchOf({ drawPiece, columns: 3, rows: 2 });
}

export default {
  ...batch(false),
  tins: ["moule"],
  draw: (props) => batch(props.place === "moule").draw(props),
} satisfies SolidForm;
