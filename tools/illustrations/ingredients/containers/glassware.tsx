import type { ComponentChildren, VNode } from "preact";
import { brightness, darken, dim, lighten } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Gloss, Glow } from "../../kit/light";
import { lerp } from "../../kit/maths";
import { glazeFill, linear, lit, radial, topFill } from "../../kit/paint";
import {
  meridianOf,
  mouthOf,
  type Profile,
  partOf,
  radiusAt,
  silhouetteOf,
} from "../../kit/profile";
import { arc } from "../../kit/projection";
import { StandingShadow } from "./pot";

const GLASS = "#dcebec";
const GLASS_EDGE = "#5f7f88";
const THICKNESS = 4;

const REFLECTIONS = linear([
  [0, GLASS_EDGE, 0.3],
  [0.05, "#ffffff", 0.34],
  [0.18, "#ffffff", 0.03],
  [0.84, "#ffffff", 0],
  [0.94, "#ffffff", 0.2],
  [1, GLASS_EDGE, 0.4],
]);

type Contents = {
  colour: string;
  level: number;
  /** The light goes through it, as through oil or rum. */
  clear?: boolean;
};

function Poured({ profile, colour, level, clear }: Contents & { profile: Profile }): VNode {
  const body = partOf(profile, 2 * THICKNESS, level, THICKNESS);
  const { radius } = mouthOf(body);
  const backlit = radial(
    [
      [0, lit(colour, 0.36)],
      [0.5, colour],
      [1, dim(darken(colour, lerp(0.5, 0.02, brightness(colour))), 0.1)],
    ],
    [0.62, 0.72],
    0.7,
  );
  return (
    <g fill-opacity={clear ? lerp(1, 0.74, brightness(colour) ** 3) : 1}>
      <path d={silhouetteOf(body)} fill={clear ? backlit : glazeFill(colour)} />
      <Disc
        at={[0, -level]}
        radius={radius}
        fill={topFill(lit(colour, 0.22))}
        stroke={lit(colour, 0.7)}
        stroke-width={1.6}
      />
    </g>
  );
}

type Props = {
  profile: Profile;
  contents?: Contents;
  /** For coloured glass. */
  tint?: string;
  /** What is seen through the glass. */
  children?: ComponentChildren;
};

/** Any round glass, jar or bottle, standing on the origin with its shadow. */
export function Glassware({ profile, contents, tint, children }: Props): VNode {
  const { radius, height } = mouthOf(profile);
  const foot = radiusAt(profile, 12);
  const outline = silhouetteOf(profile);
  return (
    <g>
      <StandingShadow radius={foot} height={height} opacity={0.3} />
      {contents?.clear && (
        <Glow
          at={[foot * 0.9, foot * 0.32]}
          rx={foot * 0.7}
          colour={lighten(contents.colour, 0.4)}
          opacity={0.7}
        />
      )}
      <path d={outline} fill={GLASS} fill-opacity={0.42} />
      {contents && <Poured profile={profile} {...contents} />}
      {children}
      {tint && <path d={outline} fill={glazeFill(tint)} fill-opacity={0.82} />}
      <path
        d={outline}
        fill={REFLECTIONS}
        stroke={linear(
          [
            [0, "#ffffff", 0.8],
            [1, GLASS_EDGE, 0.45],
          ],
          20,
        )}
        stroke-width={1.5}
      />
      <Gloss
        along={meridianOf(profile, 136, height * 0.1, height * 0.86)}
        width={4.5}
        opacity={0.8}
      />
      <Gloss
        along={arc(radiusAt(profile, THICKNESS) - 2, 20, 120, [0, -THICKNESS])}
        width={2.4}
        opacity={0.6}
      />
      <Disc
        at={[0, 2 - height]}
        radius={radius}
        stroke={GLASS_EDGE}
        stroke-opacity={0.35}
        stroke-width={3}
      />
      <Disc
        at={[0, -height]}
        radius={radius}
        stroke="#ffffff"
        stroke-opacity={0.85}
        stroke-width={3}
      />
    </g>
  );
}
