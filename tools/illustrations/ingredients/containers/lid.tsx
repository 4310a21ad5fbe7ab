import type { VNode } from "preact";
import { At, Flat } from "../../kit/at";
import { darken, dim, lighten } from "../../kit/colour";
import { Cylinder, Disc, roundWall } from "../../kit/cylinder";
import { lerp, ORIGIN, sample } from "../../kit/maths";
import { fluted } from "../../kit/outlines";
import { clip, glazeFill, linear, metalFill, topFill } from "../../kit/paint";
import { curve, dot, line, polygon, xy } from "../../kit/paths";
import { mouthOf, type Profile } from "../../kit/profile";
import { arc, onEllipse, projectAll } from "../../kit/projection";
import { evenly, specks } from "../../kit/shading";
import { LINEN } from "../../kit/table";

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

const PLEATS = 13;

/** A round of gingham, tied over a jar of jam. */
export function ClothCover({ profile, colour }: Omit<Props, "height">): VNode {
  const { radius, height } = mouthOf(profile);
  const hem = projectAll(fluted(radius + 20, PLEATS, 9), -22).slice(0, PLEATS * 4 + 1);
  const skirt = polygon([[radius, 0], ...hem, [-radius, 0]]);
  const pleats = sample(9, (share) => {
    const angle = lerp(8, 172, share);
    return line([onEllipse(radius, angle), onEllipse(radius + 24, angle, [0, 28])]);
  });
  const checks = sample(6, (share) => {
    const offset = lerp(-radius, radius, share) * 0.9;
    return `M${offset} ${-radius}v${radius * 2}`;
  }).join("");
  return (
    <At at={[0, -height]}>
      <g fill="none" stroke={colour} stroke-opacity={0.42} stroke-width={9}>
        <path d={skirt} fill={glazeFill(LINEN)} stroke="none" />
        <g clip-path={clip(skirt)}>
          <path d={pleats.join("")} />
          <path d={curve(arc(radius + 12, 0, 180, [0, 15]))} />
        </g>
        <Disc
          at={[0, 5]}
          radius={radius + 1}
          stroke={darken(CORK, 0.3)}
          stroke-opacity={1}
          stroke-width={3}
        />
        <Flat turn={30}>
          <circle r={radius + 2} fill={topFill(LINEN)} stroke="none" />
          <g clip-path={clip(dot(ORIGIN, radius + 2))}>
            <path d={checks} />
            <path d={checks} transform="rotate(90)" />
          </g>
        </Flat>
      </g>
    </At>
  );
}
