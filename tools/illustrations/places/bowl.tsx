import type { VNode } from "preact";
import { stamp } from "../kit/at";
import { dim, lighten, mix, SHADOW } from "../kit/colour";
import { Disc, roundWall } from "../kit/cylinder";
import { Gloss, Glow, Shadow } from "../kit/light";
import { cos, lerp, type Point, sample, sin } from "../kit/maths";
import { clip, linear, radial, wallFill } from "../kit/paint";
import type { Palette } from "../kit/palette";
import { curve, xy } from "../kit/paths";
import { arc, TILT } from "../kit/projection";
import { pathOf, round, type Surface } from "../kit/surface";
import type { PlaceProps, Vessel } from "./place";

type Bowl = {
  radius: number;
  height: number;
  inside: string;
  /** The recipe's enamel, unless given. */
  outside?: string;
  /** The scale of what lies in it. */
  scale?: number;
};

/** The bowl is half an egg shape, cut flat where it stands. */
const UNCUT = 1.1;
const LIP = 0.034;

function surfaceAt({ radius, height, scale = 1 }: Bowl, level: number): Surface {
  const reach = Math.sqrt(1 - ((1 - level) / UNCUT) ** 2);
  return round(radius * (1 - LIP / 2) * reach, { at: [0, -height * level], scale });
}

function Lip({ bowl, from, to }: { bowl: Bowl; from: number; to: number }): VNode {
  const { radius, height, inside } = bowl;
  const edge = curve(arc(radius, from, to, [0, -height]));
  const width = Math.max(5, radius * LIP);
  return (
    <g fill="none" stroke-linecap="butt">
      <path
        d={edge}
        transform={`translate(0 ${width * 0.3})`}
        stroke={mix(inside, SHADOW, 0.25)}
        stroke-width={width}
      />
      <path
        d={edge}
        stroke={linear([
          [0, lighten(inside, 0.7)],
          [0.25, "#ffffff"],
          [1, lighten(inside, 0.25)],
        ])}
        stroke-width={width * 0.85}
      />
    </g>
  );
}

function Back({ bowl }: { bowl: Bowl }): VNode {
  const { radius, height, inside } = bowl;
  const shaded = (amount: number): string => mix(inside, SHADOW, amount);
  return (
    <g>
      <Glow
        at={[radius * 0.24, radius * 0.02]}
        rx={radius * 1.15}
        ry={radius * 0.46}
        colour={SHADOW}
        opacity={0.42}
      />
      <Shadow at={[0, radius * 0.08]} rx={radius * 0.44} opacity={0.6} />
      <Disc
        at={[0, -height]}
        radius={radius}
        fill={linear([
          [0, shaded(0.3)],
          [0.22, shaded(0.14)],
          [0.5, inside],
          [0.72, lighten(inside, 0.75)],
          [0.84, lighten(inside, 0.2)],
          [1, shaded(0.08)],
        ])}
      />
      <g clip-path={clip(pathOf(surfaceAt(bowl, 1)))}>
        <Glow
          at={[-radius * 0.1, radius * 0.36 - height]}
          rx={radius * 0.95}
          colour={SHADOW}
          opacity={0.16}
        />
        <Glow at={[radius * 0.12, radius * 0.44 - height]} rx={radius * 0.5} opacity={0.5} />
      </g>
      <Lip bowl={bowl} from={178} to={362} />
    </g>
  );
}

function Front({ bowl, palette }: { bowl: Bowl; palette: Palette }): VNode {
  const { radius, height, outside = palette.enamel } = bowl;
  const belly = Math.hypot(height * UNCUT, radius * TILT) * 0.98;
  const [left, right] = [xy([-radius, -height]), xy([radius, -height])];
  const wall = `M${left}A${xy([radius, belly])} 0 0 0 ${right}A${xy([radius, radius * TILT])} 0 0 1 ${left}`;
  const meridian = sample(4, (share): Point => {
    const dip = lerp(9, 52, share);
    return [
      -0.72 * radius * cos(dip),
      radius * TILT * 0.7 * cos(dip) + height * 0.82 * sin(dip) - height,
    ];
  });
  return (
    <g>
      <path
        d={roundWall(radius * 0.4, height * 0.2)}
        transform={`translate(0 ${radius * 0.055})`}
        fill={wallFill(dim(outside, 0.35))}
      />
      <path
        d={wall}
        fill={radial(
          [
            [0, lighten(outside, 0.34)],
            [0.42, outside],
            [0.86, dim(outside, 0.42)],
            [1, dim(outside, 0.3)],
          ],
          [0.24, 0.36],
          0.8,
        )}
      />
      <Gloss along={meridian} width={radius * 0.022} opacity={0.5} />
      <Lip bowl={bowl} from={0} to={180} />
    </g>
  );
}

export function bowlOf(bowl: Bowl): Vessel {
  return {
    kind: "vessel",
    footprint: round(bowl.radius, { halfDepth: bowl.radius * 0.55 }),
    rim: surfaceAt(bowl, 1),
    surfaceAt: (level) => surfaceAt(bowl, level),
    Back: stamp(() => <Back bowl={bowl} />),
    Front: stamp(({ palette }: PlaceProps) => <Front bowl={bowl} palette={palette} />),
  };
}
