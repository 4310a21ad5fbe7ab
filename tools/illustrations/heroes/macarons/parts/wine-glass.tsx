import { At, stamp } from "../../../kit/at";
import { darken, lighten } from "../../../kit/colour";
import { Disc } from "../../../kit/cylinder";
import { Gloss, Glow, Shadow } from "../../../kit/light";
import { ORIGIN } from "../../../kit/maths";
import { radial, topFill } from "../../../kit/paint";
import { line } from "../../../kit/paths";
import {
  meridianOf,
  mouthOf,
  partOf,
  profileOf,
  radiusAt,
  silhouetteOf,
} from "../../../kit/profile";
import { GLASS_EDGE, GLASS_FILL, GlassRod } from "../../../places/glassware";

const BOWL = profileOf({ 0: 10, 14: 44, 50: 70, 100: 72, 165: 56 });
const STEM_HEIGHT = 125;
const WINE_LEVEL = 84;

/** Standing on the origin with its shadow, 320 high. */
export const WineGlass = stamp(({ wine }: { wine: string }) => (
  <g>
    <Shadow at={[16, 2]} rx={64} opacity={0.2} />
    <Glow at={[62, 22]} rx={54} colour={wine} opacity={0.55} />
    <Disc radius={60} fill={GLASS_FILL} stroke="#ffffff" stroke-opacity={0.8} stroke-width={3} />
    <GlassRod d={line([ORIGIN, [0, -STEM_HEIGHT]])} width={11} />
    <At at={[0, -STEM_HEIGHT]}>
      <path
        d={silhouetteOf(BOWL)}
        fill={GLASS_FILL}
        stroke={GLASS_EDGE}
        stroke-opacity={0.4}
        stroke-width={2}
      />
      <path
        d={silhouetteOf(partOf(BOWL, 6, WINE_LEVEL, 3))}
        fill={radial(
          [
            [0, lighten(wine, 0.5)],
            [0.5, wine],
            [1, darken(wine, 0.16)],
          ],
          [0.66, 0.72],
          0.7,
        )}
      />
      <Disc
        at={[0, -WINE_LEVEL]}
        radius={radiusAt(BOWL, WINE_LEVEL) - 3}
        fill={topFill(lighten(wine, 0.25))}
        stroke={lighten(wine, 0.7)}
        stroke-width={2}
      />
      <Disc
        at={[0, -mouthOf(BOWL).height]}
        radius={mouthOf(BOWL).radius}
        stroke="#ffffff"
        stroke-opacity={0.85}
        stroke-width={3}
      />
      <Gloss along={meridianOf(BOWL, 138, 34, 152)} width={6} />
    </At>
  </g>
));
