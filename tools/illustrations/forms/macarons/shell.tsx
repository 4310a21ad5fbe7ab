import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Gloss, Glow, Soft, Volume } from "../../kit/light";
import { lerp, sample, sin } from "../../kit/maths";
import { linear, lit, topFill } from "../../kit/paint";
import { dot, polygon, taper } from "../../kit/paths";
import { UPRIGHT } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { round, type Surface } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { angleAt, LEVEL, type Pose, posed, posedArc, posedOutline, type Ring } from "../posed";

/** A little lower than the table's own, to show more of the feet and the filling. */
export const LOW_TILT = 0.42;
export const SHELL_RADIUS = 100;
const FOOT_HEIGHT = 16;
export const SHELL_HEIGHT = 42;
export const SHELL_PROFILE: Ring[] = [
  [97, FOOT_HEIGHT],
  [SHELL_RADIUS, 20],
  [99, 25],
  [96, 30],
  [90, 34],
  [82, 37],
  [70, 39],
  [42, 41],
  [0, SHELL_HEIGHT],
];

export type ShellProps = {
  colour: string;
  pose: Pose;
  /** The height of its flat side. */
  level?: number;
  upturned?: boolean;
  /** A wider shell is no thicker, and its foot no coarser. */
  radius?: number;
};

export function ringsOf(shell: ShellProps, rings: readonly Ring[]): Ring[] {
  return rings.map((ring) => ringOf(shell, ring));
}

function ringOf(
  { level = 0, upturned, radius = SHELL_RADIUS }: ShellProps,
  [reach, height]: Ring,
): Ring {
  return [(reach * radius) / SHELL_RADIUS, level + (upturned ? -height : height)];
}

/** Across the edge of a shell or a filling, whichever way it leans. */
export function edgeFill(colour: string): string {
  return linear(
    [
      [0.1, lit(colour, 0.3)],
      [0.55, colour],
      [1, darken(colour, 0.2)],
    ],
    20,
  );
}

/** The collerette: the frill of burst bubbles on which a shell rises. */
function Foot(shell: ShellProps): VNode {
  const { colour, pose, upturned, radius = SHELL_RADIUS } = shell;
  const random = seeded(`${pose.lean} ${upturned}`);
  const bubbles = (density: number, reach: number, size: number): string => {
    const angles = sample(Math.round(radius * density), (share) => angleAt(pose, share));
    return angles
      .filter((angle) => upturned || sin(angle) > -0.4)
      .map((angle) => {
        const height = random.between(1, FOOT_HEIGHT - 4);
        const [out, up] = ringOf(shell, [SHELL_RADIUS, height]);
        const width = size * random.between(0.5, 1.2);
        const at = posed(pose, [out + reach + random.around(1.4), up], angle);
        return dot(at, width, width * random.between(0.8, 1.5));
      })
      .join("");
  };
  const frill = bubbles(3.2, -1, 2.3);
  const band = ringsOf(shell, [
    [97, 0],
    [97, FOOT_HEIGHT],
  ]);
  return (
    <g>
      <path d={polygon(posedOutline(pose, band))} fill={edgeFill(darken(colour, 0.19))} />
      <path d={frill} transform="translate(0.7 1.1)" fill={edgeFill(darken(colour, 0.24))} />
      <path d={frill} fill={edgeFill(lit(colour, 0.12))} />
      <path d={bubbles(1.5, -1, 0.9)} fill={darken(colour, 0.36)} fill-opacity={0.6} />
      <path d={bubbles(1.4, -1, 1)} fill={lit(colour, 0.6)} fill-opacity={0.7} />
    </g>
  );
}

function Dome(shell: ShellProps): VNode {
  const { colour, pose, upturned, radius = SHELL_RADIUS } = shell;
  const towardsLight = 215 - pose.lean;
  const shoulder = posedArc(pose, ringOf(shell, [86, 34]), 95, 200);
  return (
    <g>
      <Volume depth={13} shade={darken(colour, 0.36)} shadeOpacity={0.7} lightOpacity={0.16}>
        <path
          d={polygon(posedOutline(pose, ringsOf(shell, SHELL_PROFILE)))}
          fill={upturned ? edgeFill(darken(colour, 0.03)) : topFill(colour)}
        />
      </Volume>
      {!upturned && (
        <g>
          <Glow
            at={posed(pose, ringOf(shell, [30, 42]), towardsLight)}
            rx={radius * 0.6}
            ry={radius * 0.56 * pose.tilt}
            turn={pose.lean}
            colour={lit(colour, 0.75)}
            opacity={0.55}
          />
          <Soft blur={3.5} margin={0.3}>
            <path d={taper(shoulder, 7)} fill={lit(colour, 0.75)} fill-opacity={0.42} />
          </Soft>
        </g>
      )}
    </g>
  );
}

function FlatSide(shell: ShellProps): VNode {
  const face = posedOutline(shell.pose, ringsOf(shell, [[93, 0]]));
  return (
    <Texture of="powder">
      <path d={polygon(face)} fill={topFill(darken(shell.colour, 0.04))} />
    </Texture>
  );
}

/** A baked shell around the origin, with no shadow. */
export const MacaronShell = stamp((shell: ShellProps) => {
  const parts = shell.upturned ? [Dome, Foot, FlatSide] : [Foot, Dome];
  return (
    <g>
      {parts.map((Part) => (
        <Part {...shell} />
      ))}
    </g>
  );
});

type PipedProps = { colour: string; radius: number; height: number };

/** A smooth, wet round from a plain nozzle, standing on the origin: batter, or a dot of filling. */
export const PipedRound = stamp(({ colour, radius, height }: PipedProps) => {
  const ringAt = (share: number): Ring => [
    radius * sin(lerp(105, 0, share)),
    height * sin(share * 90),
  ];
  const outline = polygon(posedOutline(LEVEL, sample(12, ringAt)));
  return (
    <g>
      <path d={outline} transform="translate(3 4)" fill={darken(colour, 0.5)} fill-opacity={0.3} />
      <Volume
        depth={height * 0.45}
        shade={darken(colour, 0.34)}
        shadeOpacity={0.7}
        lightOpacity={0.2}
      >
        <path d={outline} fill={topFill(colour)} />
      </Volume>
      <Glow at={[-radius * 0.25, -height]} rx={radius * 0.5} ry={radius * 0.22} opacity={0.3} />
      <Gloss along={posedArc(LEVEL, ringAt(0.58), 150, 235)} width={radius * 0.055} />
    </g>
  );
});

/** What a shell offers to toppings, when its crown is at this height. */
export function shellTop(height: number): Surface {
  return round(SHELL_RADIUS * 0.78, { at: [0, 6 - height * UPRIGHT], dome: 6 });
}
