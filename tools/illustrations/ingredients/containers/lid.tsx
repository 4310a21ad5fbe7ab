import type { VNode } from "preact";
import { At } from "../../kit/at";
import { darken, dim, lighten } from "../../kit/colour";
import { Cylinder, Disc, roundWall } from "../../kit/cylinder";
import { linear, metalFill } from "../../kit/paint";
import { xy } from "../../kit/paths";
import { arc } from "../../kit/projection";
import { evenly, specks } from "../../toppings/shading";
import { mouthOf, type Profile } from "./profile";

type Props = { profile: Profile; colour: string; height?: number };

const CORK = "#c99c66";

/** A milled screw top, on the mouth of a jar or a bottle. */
export function Lid({ profile, colour, height = 16 }: Props): VNode {
  const mouth = mouthOf(profile);
  const radius = mouth.radius + 3;
  const milling = arc(radius, 15, 165).map((foot) => `M${xy(foot)}m0-3v${6 - height}`);
  return (
    <At at={[0, 9 - mouth.height]}>
      <path d={roundWall(radius, height + 1)} fill={metalFill(colour)} />
      <path
        d={milling.join("")}
        stroke={dim(colour, 0.5)}
        stroke-opacity={0.3}
        stroke-width={1.2}
      />
      <Disc
        at={[0, -height]}
        radius={radius}
        fill={linear(evenly(lighten(colour, 0.45), colour, dim(colour, 0.12)), 40)}
      />
      <Disc
        at={[0, -height]}
        radius={radius * 0.8}
        stroke={linear(evenly(dim(colour, 0.2), lighten(colour, 0.5)), 60)}
        stroke-width={2}
      />
    </At>
  );
}

export function Cork({ profile }: Pick<Props, "profile">): VNode {
  const { radius, height } = mouthOf(profile);
  return (
    <At at={[0, -height]}>
      <Cylinder radius={radius - 3} topRadius={radius - 1} height={18} colour={CORK} />
      <path
        d={specks({ at: [0, -8], rx: radius - 5, ry: 12 }, 22, 0.9)}
        fill={darken(CORK, 0.45)}
      />
    </At>
  );
}
