import type { VNode } from "preact";
import { brightness, darken, mix } from "../../../kit/colour";
import { filter } from "../../../kit/light";
import { clamp, cos, lerp, sin } from "../../../kit/maths";
import { glintOn, lightOn, Mesh, type MeshSize, meshOf, towardsViewer } from "../../../kit/mesh";
import { lit } from "../../../kit/paint";
import { perpendicular, stepped, type Vertex } from "../../../kit/space";

// Seen close up, a pale cream is nothing but its shape, so these are modelled and lit facet by facet.

/** The point at an angle around a shape and a share of the way along it. */
export type CreamSkin = (angle: number, share: number) => Vertex;

/** Doubles the opacity, or the table would show between the facets. */
const SEAL_SEAMS = "1 0 0 0 0 0 1 0 0 0 0 0 1 0 0 0 0 0 2 0";
const DEEP_SHADE = "#96602a";
/** Facets just past the edge are kept, or the outline would have gaps. */
const PAST_THE_EDGE = -0.056;

type Finish = {
  colour: string;
  /** From matt at 0 to wet at 1. */
  shine?: number;
};

type Props = Finish & {
  skin: CreamSkin;
  /** Around it, then along it. */
  facets: MeshSize;
  /** How little light reaches a point of the skin, from 0 to 1: in a groove, or underneath. */
  hollowness?(angle: number, share: number): number;
  /** Melts the facets together. */
  blur: number;
};

function toneOf({ colour, shine = 0.3 }: Finish, normal: Vertex, hollow: number): string {
  const shade = clamp((1 - lightOn(normal)) * 0.6 + hollow, 0, 1.2);
  const deepest = mix(darken(colour, lerp(0.85, 0.12, brightness(colour))), DEEP_SHADE, 0.19);
  const glint = glintOn(normal) ** 36;
  return mix(mix(lit(colour, 0.22), deepest, shade ** 1.3), "#ffffff", glint * shine);
}

export function SculptedCream({ skin, facets, hollowness, blur, ...finish }: Props): VNode {
  const inSight = meshOf((u, v) => skin(u * 360, v), facets)
    .filter(({ normal }) => towardsViewer(normal) > PAST_THE_EDGE)
    .map(({ corners, normal, u, v }) => ({
      corners,
      colour: toneOf(finish, normal, hollowness?.(u * 360, v) ?? 0),
    }));
  const melting = (
    <>
      <feColorMatrix values={SEAL_SEAMS} result="solid" />
      <feGaussianBlur stdDeviation={blur} />
      <feComposite in2="solid" operator="atop" />
    </>
  );
  return <Mesh facets={inSight} filter={filter(0.03, melting)} stroke-width={1.2} />;
}

const UP: Vertex = [0, 0, 1];
const NUDGE = 0.001;

/** The skin around a line. Its back is at 90°, and its underside at 270°. */
export function tubeAlong(
  spine: (share: number) => Vertex,
  girth: (angle: number, share: number) => number,
): CreamSkin {
  return (angle, share) => {
    const ahead = stepped(spine(Math.min(1, share + NUDGE)), spine(Math.max(0, share - NUDGE)), -1);
    const side = perpendicular(UP, ahead);
    const reach = girth(angle, share);
    return stepped(
      stepped(spine(share), side, reach * cos(angle)),
      perpendicular(ahead, side),
      reach * sin(angle),
    );
  };
}

export function underside(angle: number): number {
  return Math.max(0, 0.25 - sin(angle)) * 0.36;
}
