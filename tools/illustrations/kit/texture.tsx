import type { ComponentChildren, VNode } from "preact";
import { brightness, darken } from "./colour";
import { filter } from "./light";
import { lerp, sin } from "./maths";
import { lit } from "./paint";

const ELEVATION = 55;
const SUN = <feDistantLight azimuth={225} elevation={ELEVATION} />;
/** What the sun gives a level surface. */
const LEVEL = sin(ELEVATION);
/** How much brighter than its own colour a bump may be. */
const HEADROOM = 1.12;

/**
 * Copies the children as "source", for arithmetic to use instead of `SourceGraphic`. resvg may round
 * that one a pixel larger than its other images, and then aborts the process.
 */
export const SOURCE = (
  <feMerge result="source">
    <feMergeNode in="SourceGraphic" />
  </feMerge>
);

function grain(frequency: number, depth: number): string {
  // Blue answers the light most, so hollows turn warm instead of grey.
  const [red, green, blue] = [0.42, 0.62, 0.85].map(
    (response) => `${response} 0 0 0 ${1 / HEADROOM - response * LEVEL}`,
  );
  return filter(
    0.03,
    <>
      {SOURCE}
      <feTurbulence type="fractalNoise" baseFrequency={frequency} numOctaves={2} />
      <feDiffuseLighting surfaceScale={depth}>{SUN}</feDiffuseLighting>
      <feColorMatrix values={`${red} ${green} ${blue} 0 0 0 0 1`} />
      <feComposite in2="source" operator="arithmetic" k1={HEADROOM} />
    </>,
  );
}

const TEXTURES = {
  /** Baked shortcrust and biscuits. */
  crust: grain(0.13, 1.3),
  /** The cut side of a cake. */
  sponge: grain(0.11, 3.2),
  /** Flour, sugar and cocoa. */
  powder: grain(0.35, 0.7),
  /** Raw dough, almond paste and the skin of a brioche. */
  dough: grain(0.03, 1.8),
  /** Choux, crumble and nougatine. */
  craggy: grain(0.05, 6),
};

export type TextureName = keyof typeof TEXTURES;

type TextureProps = { of: TextureName | undefined; children: ComponentChildren };

export function Texture({ of, children }: TextureProps): VNode {
  return <g filter={of && TEXTURES[of]}>{children}</g>;
}

type ReliefProps = {
  /** The colour of what lies underneath. */
  colour: string;
  /** How rounded the edges are: about a quarter of the width of the shapes. */
  softness: number;
  height?: number;
  /** From matt at 0 to wet at 1. */
  shine?: number;
  children: ComponentChildren;
};

function alphaFromLight(gain: number, threshold: number): VNode {
  const values = `0 0 0 0 1 0 0 0 0 1 0 0 0 0 1 ${gain} 0 0 0 ${-gain * threshold}`;
  return <feColorMatrix in="light" values={values} result="amount" />;
}

/**
 * Sculpts what is already painted: the children are not seen, only the light and shade that they
 * would catch as soft ridges. The more opaque a shape, the higher it stands.
 */
export function Relief({
  colour,
  softness,
  height = softness * 2.4,
  shine = 0.5,
  children,
}: ReliefProps): VNode {
  const steps = (
    <>
      <feGaussianBlur in="SourceAlpha" stdDeviation={softness} />
      <feDiffuseLighting surfaceScale={height} result="light">
        {SUN}
      </feDiffuseLighting>
      {alphaFromLight(-1.7, LEVEL - 0.005)}
      <feFlood flood-color={darken(colour, lerp(0.6, 0.2, brightness(colour)))} />
      <feComposite in2="amount" operator="in" result="shade" />
      {alphaFromLight(5, LEVEL + 0.005)}
      <feFlood flood-color={lit(colour, 0.5)} />
      <feComposite in2="amount" operator="in" result="glow" />
      {alphaFromLight(shine * 45, 0.978)}
      <feMerge>
        <feMergeNode in="shade" />
        <feMergeNode in="glow" />
        <feMergeNode in="amount" />
      </feMerge>
      <feGaussianBlur stdDeviation={1.1} />
    </>
  );
  return <g filter={filter(0.12, steps)}>{children}</g>;
}
