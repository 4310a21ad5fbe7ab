import type { ComponentChildren, VNode } from "preact";
import { At } from "../../kit/at";
import { darken, lighten, mix, SHADOW } from "../../kit/colour";
import { Disc, roundWall } from "../../kit/cylinder";
import { Gloss, Glow, Shadow } from "../../kit/light";
import { clip, glazeFill, linear, metalFill, topFill } from "../../kit/paint";
import { curve, polygon } from "../../kit/paths";
import { meridianOf, mouthOf, type Profile, radiusAt, silhouetteOf } from "../../kit/profile";
import { arc } from "../../kit/projection";
import { PORTION_SIZE } from "../ingredient";

type ShadowProps = { radius: number; height: number; opacity?: number };

/** Dark at the foot, and reaching farther to the right for a taller thing. */
export function StandingShadow({ radius, height, opacity = 0.46 }: ShadowProps): VNode {
  return (
    <g>
      <Glow
        at={[radius * 0.3 + height * 0.14, 8]}
        rx={radius * 1.35 + height * 0.16}
        ry={radius * 0.7}
        colour={SHADOW}
        opacity={opacity * 0.8}
      />
      <Shadow rx={radius * 0.92} opacity={opacity} />
    </g>
  );
}

type Props = {
  profile: Profile;
  colour: string;
  inside?: string;
  finish?: "glaze" | "matt" | "metal";
  /** Painted or moulded on the wall. */
  pattern?: ComponentChildren;
  /** What it holds, drawn from the centre of its mouth and hidden by its near wall. */
  children?: ComponentChildren;
};

/** Any round, open, opaque vessel, standing on the origin with its shadow. */
export function Pot({
  profile,
  colour,
  inside = colour,
  finish = "glaze",
  pattern,
  children,
}: Props): VNode {
  const { radius, height } = mouthOf(profile);
  const outline = silhouetteOf(profile);
  const aboveNearWall = polygon([
    ...arc(radius, 0, 180),
    [-radius * 2, -PORTION_SIZE],
    [radius * 2, -PORTION_SIZE],
  ]);
  const lip = { fill: "none", stroke: lighten(inside, 0.35), "stroke-width": 5 };
  return (
    <g>
      <StandingShadow radius={radiusAt(profile, height * 0.25)} height={height} />
      <path d={outline} fill={finish === "metal" ? metalFill(colour) : glazeFill(colour)} />
      {pattern}
      <path
        d={outline}
        fill={linear(
          [
            [0.6, SHADOW, 0],
            [1, SHADOW, 0.24],
          ],
          90,
        )}
      />
      {finish === "glaze" && (
        <Gloss
          along={meridianOf(profile, 134, height * 0.25, height * 0.86)}
          width={3.6}
          opacity={0.55}
        />
      )}
      <At at={[0, -height]}>
        <Disc at={[0, 2.5]} radius={radius} stroke={mix(inside, SHADOW, 0.3)} stroke-width={5} />
        <Disc radius={radius} {...lip} fill={glazeFill(mix(inside, SHADOW, 0.1), 180)} />
        {children && <g clip-path={clip(aboveNearWall)}>{children}</g>}
        <path d={curve(arc(radius, 0, 180))} {...lip} />
      </At>
    </g>
  );
}

type StripeProps = { profile: Profile; from: number; to: number; colour: string };

/** A band around the wall. */
export function Stripe({ profile, from, to, colour }: StripeProps): VNode {
  return (
    <At at={[0, -from]}>
      <path
        d={roundWall(radiusAt(profile, from), to - from, radiusAt(profile, to))}
        fill={glazeFill(colour)}
      />
    </At>
  );
}

/** The level of a liquid, a little below the mouth of a pot of this radius. */
export function LiquidLevel({ radius, colour }: { radius: number; colour: string }): VNode {
  return (
    <At at={[0, radius * 0.16]}>
      <Disc
        radius={radius * 0.93}
        fill={topFill(colour)}
        stroke={darken(colour, 0.14)}
        stroke-width={1.5}
      />
      <Gloss along={arc(radius * 0.74, 190, 262)} width={3} opacity={0.7} />
    </At>
  );
}
