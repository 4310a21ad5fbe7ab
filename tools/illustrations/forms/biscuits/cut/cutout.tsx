import type { ComponentChildren, VNode } from "preact";
import { darken, SHADOW } from "../../../kit/colour";
import { Glow } from "../../../kit/light";
import { add, backToFront, cos, heading, type Point, rotated, towards } from "../../../kit/maths";
import { sidesOf } from "../../../kit/outlines";
import { clip, lit, topFill } from "../../../kit/paint";
import { polygon } from "../../../kit/paths";
import { UPRIGHT } from "../../../kit/projection";
import { Texture, type TextureName } from "../../../kit/texture";
import type { Contours } from "./cutter-shapes";

/** How a flat thing lies. Its `tilt` is how much of its face is seen: more than `TILT` props it up. */
export type Lie = { facing: number; tilt: number; thickness: number };

const MATTERS = {
  raw: { texture: "dough", browning: 0 },
  baked: { texture: "crust", browning: 0.085 },
  dried: { texture: "powder", browning: 0 },
  smooth: { texture: undefined, browning: 0 },
} satisfies Record<string, { texture: TextureName | undefined; browning: number }>;

export type Matter = keyof typeof MATTERS;

const BROWNED_WIDTHS = [66, 54, 43, 33, 24, 16, 9];
const BEVEL_WIDTHS = [11, 7, 3];
const SHADOW_WIDTHS = [30, 23, 16, 10, 4];

export function riseOf({ tilt, thickness }: Lie): number {
  return (thickness * Math.sqrt(1 - tilt ** 2)) / UPRIGHT;
}

/** From the face, seen from above, to the picture. */
export function onFace(lie: Lie, point: Point): Point {
  const [x, y] = rotated(point, lie.facing);
  return [x, y * lie.tilt - riseOf(lie)];
}

export function faceOf(lie: Lie, contours: readonly Point[][]): string {
  return contours.map((contour) => polygon(contour.map((point) => onFace(lie, point)))).join("");
}

/** Lays a drawing made from above on the face. */
export function OnFace({ lie, children }: { lie: Lie; children: ComponentChildren }): VNode {
  return (
    <g transform={`translate(0 ${-riseOf(lie)})scale(1 ${lie.tilt})rotate(${lie.facing})`}>
      {children}
    </g>
  );
}

/** A soft shadow with no filter, since a tray holds many. */
export function Underneath({ d, width = 0 }: { d: string; width?: number }): VNode {
  return (
    <g transform="translate(6 6)" fill="none" stroke={SHADOW} stroke-opacity={0.055}>
      {SHADOW_WIDTHS.map((blur) => (
        <path d={d} stroke-width={width + blur} />
      ))}
      {width === 0 && <path d={d} fill={SHADOW} fill-opacity={0.14} />}
    </g>
  );
}

type CutoutProps = {
  contours: Contours;
  lie: Lie;
  colour: string;
  matter: Matter;
  /** Baked into it, in the picture's coordinates. */
  children?: ComponentChildren;
};

export function Sides({ contours, lie, colour }: Omit<CutoutProps, "matter">): VNode {
  const drop: Point = [0, riseOf(lie)];
  const facets = contours
    .flatMap((contour) => sidesOf(contour.map((point) => onFace(lie, point))))
    .filter(([from, to]) => from[0] > to[0])
    .map(([from, to]) => ({ from, to, at: towards(from, to, 0.5) }));
  return (
    <g>
      {backToFront(facets).map(({ from, to }) => {
        const tone = darken(colour, 0.33 - 0.26 * cos(heading(to, from) - 42));
        return (
          <path d={polygon([from, to, add(to, drop), add(from, drop)])} fill={tone} stroke={tone} />
        );
      })}
    </g>
  );
}

/** A shape cut from a sheet, with its shadow. Unlike a `Prism`, it may have holes and be propped up. */
export function Cutout({ contours, lie, colour, matter, children }: CutoutProps): VNode {
  const { texture, browning } = MATTERS[matter];
  const face = faceOf(lie, contours);
  return (
    <g>
      <Underneath d={faceOf({ ...lie, thickness: 0 }, contours)} />
      <Texture of={texture}>
        <Sides contours={contours} lie={lie} colour={colour} />
        <path d={face} fill={topFill(colour)} />
        <g clip-path={clip(face)} fill="none">
          {browning > 0 && (
            <OnFace lie={lie}>
              {BROWNED_WIDTHS.map((width) => (
                <path
                  d={polygon(contours[0])}
                  stroke={darken(colour, 0.27)}
                  stroke-opacity={browning}
                  stroke-width={width}
                />
              ))}
              <Glow at={[50, 20]} rx={80} colour={darken(colour, 0.27)} opacity={0.25} />
            </OnFace>
          )}
          {BEVEL_WIDTHS.map((width) => (
            <path
              d={face}
              transform="translate(1.5 1.5)"
              stroke={lit(colour, 0.45)}
              stroke-opacity={0.16}
              stroke-width={width}
            />
          ))}
        </g>
        {children}
      </Texture>
    </g>
  );
}
