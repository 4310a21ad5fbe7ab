import { At, stamp } from "../../../kit/at";
import { WOOD } from "../../../kit/boards";
import { darken } from "../../../kit/colour";
import { Cylinder, Disc } from "../../../kit/cylinder";
import { Shadow } from "../../../kit/light";
import { lerp, type Point, sample, sin } from "../../../kit/maths";
import { turned } from "../../../kit/outlines";
import { clip } from "../../../kit/paint";
import { taper } from "../../../kit/paths";
import { projectAll } from "../../../kit/projection";
import { seeded } from "../../../kit/random";
import { pathOf, round } from "../../../kit/surface";

const THICKNESS = 24;

/** A turned wooden board. Food stands at its origin. */
export const RoundBoard = stamp(({ radius, wood = WOOD }: { radius: number; wood?: string }) => {
  const random = seeded("round board");
  const grain = sample(34, (row) => {
    const spine = sample(
      8,
      (share): Point => [
        lerp(-radius, radius, share),
        lerp(-radius, radius, row) + 12 * sin(share * 420 + row * 500),
      ],
    );
    return taper(projectAll(turned(spine, -16)), random.between(0.6, 4));
  });
  return (
    <g>
      <At at={[0, THICKNESS]}>
        <Shadow rx={radius * 0.92} opacity={0.5} />
        <Cylinder radius={radius} height={THICKNESS} colour={darken(wood, 0.18)} topColour={wood} />
      </At>
      <path
        d={grain.join("")}
        clip-path={clip(pathOf(round(radius)))}
        fill={darken(wood, 0.35)}
        fill-opacity={0.28}
      />
      <Disc
        radius={radius - 22}
        stroke={darken(wood, 0.4)}
        stroke-opacity={0.35}
        stroke-width={5}
      />
    </g>
  );
});
