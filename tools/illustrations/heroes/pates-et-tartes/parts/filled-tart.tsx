import type { VNode } from "preact";
import { colourLayer } from "../../../forms/layers";
import { FLARE, flutedRim } from "../../../forms/tarts/flutes";
import { type ShellSize, TartShell } from "../../../forms/tarts/tart-shell";
import { At } from "../../../kit/at";
import { browning, darken } from "../../../kit/colour";
import { Shadow } from "../../../kit/light";
import { type Point, times } from "../../../kit/maths";
import { Mottle } from "../../../kit/mottle";
import { clip, linear, lit, radial, topFill } from "../../../kit/paint";
import { seeded } from "../../../kit/random";
import { pathOf, round, type Surface } from "../../../kit/surface";
import { Texture } from "../../../kit/texture";
import type { Sliceable } from "../../parts/cutaway";

type TartRecipe = {
  size: ShellSize;
  crust?: string;
  filling: string;
  /** Painted flat on the filling, from its centre. */
  finish?: VNode;
  /** Drawn over the filling and the rim, from the centre of the rim. */
  cover?: VNode;
  /** Seen in the filling on a cut face. */
  inside?: VNode;
};

export const GOLDEN_CRUST = browning(0.42);
const BASE_THICKNESS = 16;

function levelOf({ height, thickness }: ShellSize): number {
  return height - thickness / 3;
}

export function fillingTop(size: ShellSize): Surface {
  return round(size.radius - size.thickness, { at: [0, -levelOf(size)] });
}

/** An empty shell whose rim has caught the heat here and there. */
export function BakedShell({
  size,
  crust = GOLDEN_CRUST,
}: Pick<TartRecipe, "size" | "crust">): VNode {
  const { radius, height, thickness, isFluted } = size;
  const rim = isFluted ? flutedRim(radius, height) : pathOf(round(radius, { at: [0, -height] }));
  const scorch = darken(crust, 0.32);
  return (
    <g>
      <TartShell dough={{ ...colourLayer("doré"), colour: crust }} size={size} />
      <Mottle
        d={rim}
        colour={radial([
          [1 - (1.5 * thickness) / radius, scorch, 0.22],
          [1, scorch, 0.8],
        ])}
        size={100}
      />
    </g>
  );
}

function Section({ size, crust = GOLDEN_CRUST, filling, inside }: TartRecipe): VNode {
  const { radius, height, thickness, isFluted } = size;
  const inner = radius - thickness;
  const corner = inner - (isFluted ? FLARE : 0);
  const hollow = `M0 ${-height}H${inner}L${corner} ${-BASE_THICKNESS - 14}q-1 14-16 14H0Z`;
  return (
    <g>
      <Texture of="sponge">
        <rect
          y={-height}
          width={radius}
          height={height}
          fill={linear(
            [
              [0, lit(crust, 0.25)],
              [1 - 8 / height, lit(crust, 0.35)],
              [1, darken(crust, 0.15)],
            ],
            90,
          )}
        />
      </Texture>
      <path
        d={hollow}
        fill={linear(
          [
            [0, lit(filling, 0.15)],
            [0.6, filling],
            [1, darken(filling, 0.1)],
          ],
          90,
        )}
      />
      <g clip-path={clip(hollow)}>{inside}</g>
    </g>
  );
}

export function filledTart(recipe: TartRecipe): Sliceable {
  const { size, crust, filling, finish, cover } = recipe;
  const { radius, height, isFluted } = size;
  const top = fillingTop(size);
  const whole = (
    <g>
      <BakedShell size={size} crust={crust} />
      <g clip-path={clip(pathOf({ ...top, at: [0, -height] }))}>
        <path
          d={pathOf(top)}
          fill={topFill(filling)}
          stroke={darken(filling, 0.25)}
          stroke-width={3}
        />
        <g clip-path={clip(pathOf(top))}>
          <At at={top.at}>{finish}</At>
        </g>
      </g>
      <At at={[0, -height]}>{cover}</At>
    </g>
  );
  const profile: Point[] = [
    top.at,
    [top.halfWidth, -levelOf(size)],
    [top.halfWidth, -height],
    [radius, -height],
    [radius - (isFluted ? FLARE : 3), 0],
  ];
  return { whole, profile, section: <Section {...recipe} /> };
}

/** Uncut, with its shadow. */
export function WholeTart(recipe: TartRecipe): VNode {
  return (
    <g>
      <Shadow rx={recipe.size.radius * 0.95} opacity={0.55} />
      {filledTart(recipe).whole}
    </g>
  );
}

/** Points strewn over the filling of a cut face. */
export function throughFilling({ radius, height }: ShellSize, count: number): Point[] {
  const random = seeded(count);
  return times(count, (index) => [
    (radius * (index + random.between(0.2, 0.8))) / count,
    -random.between(BASE_THICKNESS + 8, height - 16),
  ]);
}
