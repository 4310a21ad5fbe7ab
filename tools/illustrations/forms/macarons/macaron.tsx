import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { darken, mix } from "../../kit/colour";
import { Gloss } from "../../kit/light";
import { lerp, type Point, sample, sin, times } from "../../kit/maths";
import { clip, lit, topFill } from "../../kit/paint";
import { dot, polygon } from "../../kit/paths";
import { type Random, seeded } from "../../kit/random";
import { Texture } from "../../kit/texture";
import { COLOURS } from "../../vocabulary/colours";
import { angleAt, type Pose, posed, posedArc, posedOutline, type Ring, sectionOf } from "../posed";
import {
  edgeFill,
  MacaronShell,
  ringsOf,
  SHELL_HEIGHT,
  SHELL_PROFILE,
  type ShellProps,
} from "./shell";

export type Flavour = {
  shell: string;
  filling: string;
  /** The colour of the pips, seeds or nibs in the filling. */
  seeds?: string;
  /** Of the filling. */
  thickness?: number;
};

type Props = { flavour: Flavour; pose: Pose };

const USUAL_THICKNESS = 24;

function halfFilling({ thickness = USUAL_THICKNESS }: Flavour): number {
  return thickness / 2;
}

/** From the middle of the filling to the top of a shell. */
export function halfHeightOf(flavour: Flavour): number {
  return halfFilling(flavour) + SHELL_HEIGHT;
}

function bulgeOf(flavour: Flavour): Ring[] {
  return sample(7, (share) => [
    88 + 8 * sin(share * 180),
    lerp(-1, 1, share) * halfFilling(flavour),
  ]);
}

function Seeds({ flavour, spot }: { flavour: Flavour; spot(random: Random): Point }): VNode | null {
  if (!flavour.seeds) return null;
  const random = seeded(flavour.seeds);
  const seeds = times(halfFilling(flavour) * 4, () => dot(spot(random), random.between(0.4, 1.2)));
  return <path d={seeds.join("")} fill={flavour.seeds} fill-opacity={0.8} />;
}

function Filling({ flavour, pose }: Props): VNode {
  const half = halfFilling(flavour);
  const outline = polygon(posedOutline(pose, bulgeOf(flavour)));
  const belly = posedOutline(
    pose,
    bulgeOf(flavour).map(([radius, height]) => [radius, height + 4]),
  );
  return (
    <g>
      <path d={outline} fill={edgeFill(darken(flavour.filling, 0.16))} />
      <path d={polygon(belly)} fill={edgeFill(flavour.filling)} />
      <path
        d={polygon(posedOutline(pose, [[97, half - 4]]))}
        clip-path={clip(outline)}
        fill={darken(flavour.filling, 0.5)}
        fill-opacity={0.4}
      />
      {pose.cut === undefined && (
        <g>
          <Seeds
            flavour={flavour}
            spot={(random) => posed(pose, [93, random.around(half * 0.8)], random.between(0, 180))}
          />
          <Gloss along={posedArc(pose, [96, half - 12], 92, 150)} width={2} opacity={0.55} />
        </g>
      )}
    </g>
  );
}

/** A thin crust around a full, moist crumb. */
function ShellSection(shell: ShellProps): VNode {
  const { colour, pose } = shell;
  const face = polygon(sectionOf(pose, ringsOf(shell, [[95, 0], [99, 6], ...SHELL_PROFILE])));
  return (
    <g>
      <Texture of="sponge">
        <path d={face} fill={mix(darken(colour, 0.07), COLOURS.amande, 0.1)} />
      </Texture>
      <path
        d={face}
        fill={colour}
        fill-opacity={0.25}
        stroke={lit(colour, 0.45)}
        stroke-width={2.4}
      />
    </g>
  );
}

function FillingSection({ flavour, pose }: Props): VNode {
  const half = halfFilling(flavour);
  const across = angleAt(pose, 1);
  const face = polygon(sectionOf(pose, bulgeOf(flavour)));
  return (
    <g>
      <path
        d={face}
        fill={topFill(flavour.filling)}
        stroke={darken(flavour.filling, 0.08)}
        stroke-width={3}
      />
      <Seeds
        flavour={flavour}
        spot={(random) => posed(pose, [random.around(88), random.around(half * 0.85)], across)}
      />
      <Gloss
        along={sample(4, (share) => posed(pose, [lerp(-78, 0, share), half * 0.4], across))}
        width={2}
        opacity={0.45}
      />
    </g>
  );
}

/** Two shells and their filling, 200 wide, centred on the origin, with no shadow. */
export const Macaron = stamp(({ flavour, pose }: Props) => {
  const lid = { colour: flavour.shell, pose, level: halfFilling(flavour) };
  const base = { ...lid, level: -lid.level, upturned: true };
  return (
    <g>
      <MacaronShell {...base} />
      <Filling flavour={flavour} pose={pose} />
      <MacaronShell {...lid} />
      {pose.cut !== undefined && (
        <g>
          <ShellSection {...base} />
          <ShellSection {...lid} />
          <FillingSection flavour={flavour} pose={pose} />
        </g>
      )}
    </g>
  );
});
