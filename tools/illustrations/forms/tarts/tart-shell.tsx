import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { darken } from "../../kit/colour";
import { Disc, roundWall } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { add } from "../../kit/maths";
import { clip, linear, lit, metalFill, radial, wallFill } from "../../kit/paint";
import { curve, dot, taper } from "../../kit/paths";
import { arc, TILT } from "../../kit/projection";
import { clipAbove, pointOn, raised, round } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import {
  type ColourLayer,
  type DrawnLayer,
  doughTexture,
  splitBody,
  Toppings,
  toppingHeight,
} from "../layers";
import { LayersOn } from "../spread";
import { FlutedTin, FlutedWall, flutedRim } from "./flutes";

export type ShellSize = { radius: number; height: number; thickness: number; isFluted?: boolean };

type ShellProps = { dough: ColourLayer; size: ShellSize };

function StraightWall({ colour, radius, height }: ShellSize & { colour: string }): VNode {
  return (
    <g>
      <path d={roundWall(radius - 3, height + 1, radius)} fill={wallFill(colour)} />
      {[0.14, 0.28, 0.42].map((share) => (
        <path
          d={roundWall(radius - 3, height * share)}
          fill={darken(colour, 0.35)}
          fill-opacity={0.07}
        />
      ))}
    </g>
  );
}

/** Empty, on the origin, with no shadow. */
export function TartShell({ dough, size }: ShellProps): VNode {
  const { colour } = dough;
  const { radius, height, thickness, isFluted } = size;
  const inner = radius - thickness;
  const OuterWall = isFluted ? FlutedWall : StraightWall;
  const rim = isFluted ? flutedRim(radius, height) : dot([0, -height], radius, radius * TILT);
  return (
    <Texture of={doughTexture(dough)}>
      <OuterWall {...size} colour={colour} />
      <path
        d={rim}
        fill={linear([
          [0, lit(colour, 0.42)],
          [1, lit(colour, 0.15)],
        ])}
      />
      <Disc at={[0, -height]} radius={inner} fill={wallFill(darken(colour, 0.05), 180)} />
      <g clip-path={clip(dot([0, -height], inner, inner * TILT))}>
        <Disc
          at={[0, -thickness]}
          radius={inner}
          fill={radial(
            [
              [0, lit(colour, 0.4)],
              [0.8, lit(colour, 0.25)],
              [1, darken(colour, 0.1)],
            ],
            [0.54, 0.55],
            0.56,
          )}
        />
      </g>
      <path
        d={taper(arc(isFluted ? inner + 3 : radius - 2, 50, 180, [0, -height]), 5)}
        fill={lit(colour, 0.55)}
      />
    </Texture>
  );
}

/** A ring, or a fluted tin around a fluted shell. */
export function TartTin({ radius, height, isFluted }: Omit<ShellSize, "thickness">): VNode {
  if (isFluted) return <FlutedTin radius={radius + 3} height={height - 6} />;
  return (
    <g>
      <path d={roundWall(radius + 4, height - 2)} fill={metalFill()} />
      <path
        d={curve(arc(radius + 3, 0, 360, [0, 1 - height]))}
        fill="none"
        stroke="#eef1f3"
        stroke-width={4}
      />
    </g>
  );
}

function fillsToTheRim({ kind, name, progress }: DrawnLayer): boolean {
  return (kind === "colour" || name === "billes de cuisson") && progress === 1;
}

/** A shell of the first layer, filled with the others. */
export function drawTart(layers: readonly DrawnLayer[], size: ShellSize, inTin = false): Figure {
  const [dough, ...filling] = splitBody(layers, "doré");
  const { radius, height, thickness } = size;
  const inner = radius - thickness;
  const isFilled = filling.some(fillsToTheRim);
  const top = round(inner, { at: [0, isFilled ? thickness / 2 - height : -thickness] });
  const buried = filling.findLastIndex(({ kind }) => kind === "colour") + 1;
  const art = (
    <g>
      <Shadow rx={radius * 0.97} opacity={0.55} />
      <TartShell dough={dough} size={size} />
      {inTin && <TartTin {...size} />}
      <g clip-path={clip(dot([0, -height], inner, inner * TILT))}>
        <LayersOn layers={filling.slice(0, buried)} surface={top} />
      </g>
      <g clip-path={isFilled ? undefined : clipAbove(round(inner, { at: [0, -height] }))}>
        <Toppings layers={filling.slice(buried)} surface={top} />
      </g>
    </g>
  );
  return {
    art,
    footprint: round(radius),
    height: height + toppingHeight(filling) / 2,
    top,
    workPoint: pointOn(top, [0.15, 0]),
  };
}

/** The same tart under something that rises this much above it. */
export function topped(tart: Figure, cover: VNode, rise = 0): Figure {
  return {
    ...tart,
    art: (
      <g>
        {tart.art}
        {cover}
      </g>
    ),
    height: tart.height + rise,
    top: raised(tart.top, rise),
    workPoint: add(tart.workPoint, [0, -rise]),
  };
}
