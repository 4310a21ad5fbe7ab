import type { ComponentChildren, VNode } from "preact";
import { LIGHT, SHADOW } from "./colour";
import { add, ORIGIN, type Point } from "./maths";
import { radial, url } from "./paint";
import { taper, xy } from "./paths";
import { TILT } from "./projection";

// One light, from the upper left. Glow, Shadow and Gloss cost almost nothing; the others are filters.

type GlowProps = {
  at?: Point;
  rx: number;
  ry?: number;
  turn?: number;
  colour?: string;
  opacity?: number;
};

/** A soft spot of light, shade or browning. */
export function Glow({
  at = ORIGIN,
  rx,
  ry = rx * TILT,
  turn = 0,
  colour = LIGHT,
  opacity = 0.5,
}: GlowProps): VNode {
  const fade = radial([
    [0, colour],
    [0.3, colour, 0.8],
    [0.7, colour, 0.22],
    [0.87, colour, 0.05],
    [1, colour, 0],
  ]);
  return (
    <ellipse
      rx={rx}
      ry={ry}
      transform={`translate(${xy(at)})rotate(${turn})`}
      fill={fade}
      fill-opacity={opacity}
    />
  );
}

const SHADOW_FADE = radial([
  [0.55, SHADOW],
  [0.72, SHADOW, 0.62],
  [0.88, SHADOW, 0.16],
  [1, SHADOW, 0],
]);

/** Under anything round that stands at `at` with this radius. */
export function Shadow({
  at = ORIGIN,
  rx,
  ry = rx * TILT,
  opacity = 0.4,
}: Omit<GlowProps, "colour" | "turn">): VNode {
  const [x, y] = add(at, [rx * 0.08, ry * 0.1]);
  return (
    <ellipse cx={x} cy={y} rx={rx * 1.2} ry={ry * 1.22} fill={SHADOW_FADE} fill-opacity={opacity} />
  );
}

type GlossProps = { along: readonly Point[]; width?: number; opacity?: number };

/** A wet highlight through three points or more, on the side that faces the light. */
export function Gloss({ along, width = 6, opacity = 0.85 }: GlossProps): VNode {
  return (
    <g fill="#ffffff">
      <path d={taper(along, width * 3.2)} fill-opacity={opacity * 0.2} />
      <path d={taper(along, width)} fill-opacity={opacity} />
    </g>
  );
}

/** A value for `filter`. It works on the group's box plus a margin, and cuts off what lies beyond. */
export function filter(margin: number, steps: VNode): string {
  const size = 1 + 2 * margin;
  return url(
    <filter x={-margin} y={-margin} width={size} height={size}>
      {steps}
    </filter>,
  );
}

type SoftProps = { blur: number; margin?: number; children: ComponentChildren };

/** Blurs a group. A thin one needs a wider margin, as a share of its size. */
export function Soft({ blur, margin = 0.2, children }: SoftProps): VNode {
  return <g filter={filter(margin, <feGaussianBlur stdDeviation={blur} />)}>{children}</g>;
}

type CastShadowProps = { d: string; height?: number; opacity?: number };

/** Under any silhouette: the higher the thing, the farther and softer its shadow. */
export function CastShadow({ d, height = 10, opacity = 0.38 }: CastShadowProps): VNode {
  return (
    <Soft blur={height * 0.8}>
      <path
        d={d}
        transform={`translate(${xy([height, height * 0.8])})`}
        fill={SHADOW}
        fill-opacity={opacity}
      />
    </Soft>
  );
}

type VolumeProps = {
  /** How far the shading reaches in from the edge: about a tenth of the shape's smaller side. */
  depth: number;
  shade?: string;
  shadeOpacity?: number;
  lightOpacity?: number;
  children: ComponentChildren;
};

/** Plumps any silhouette: an inner shade at the lower right, an inner light at the upper left. */
export function Volume({
  depth,
  shade = "#7a3a14",
  shadeOpacity = 0.55,
  lightOpacity = 0.45,
  children,
}: VolumeProps): VNode {
  const steps = (
    <>
      <feGaussianBlur in="SourceAlpha" stdDeviation={depth * 0.8} result="soft" />
      <feOffset dx={depth * 0.5} dy={depth * 0.7} result="lowered" />
      <feFlood flood-color={LIGHT} flood-opacity={lightOpacity} />
      <feComposite in2="lowered" operator="out" />
      <feComposite in2="SourceGraphic" operator="atop" result="lit" />
      <feOffset in="soft" dx={-depth * 0.7} dy={-depth} result="raised" />
      <feFlood flood-color={shade} flood-opacity={shadeOpacity} />
      <feComposite in2="raised" operator="out" />
      <feComposite in2="lit" operator="atop" />
    </>
  );
  return <g filter={filter(0.12, steps)}>{children}</g>;
}
