import type { VNode } from "preact";
import { darken } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { lerp, sample } from "../../kit/maths";
import { clip, lit, topFill, wallFill } from "../../kit/paint";
import { wobble } from "../../kit/paths";
import { mouthOf, type Profile, partOf, radiusAt, silhouetteOf } from "../../kit/profile";
import { arc } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { round, scatterOn } from "../../kit/surface";
import { Chunk } from "../../toppings/chunk";
import { Pores } from "./pores";

const GLASS_THICKNESS = 3;
const PIECE_SIZE = 15;

type Props = { profile: Profile; from: number; to: number; colour: string };

/** A cream between two heights of a glass. */
export function CreamStratum({
  profile,
  from,
  to,
  colour,
  airy = true,
}: Props & { airy?: boolean }): VNode {
  const body = partOf(profile, from, to, GLASS_THICKNESS);
  const outline = silhouetteOf(body);
  const { radius } = mouthOf(body);
  return (
    <g>
      <path d={outline} fill={wallFill(colour)} />
      <path d={outline} fill={colour} fill-opacity={0.35} />
      {airy && (
        <g clip-path={clip(outline)} opacity={0.6}>
          <Pores
            at={[0, radius * 0.3 - (from + to) / 2]}
            colour={colour}
            rx={radius * 1.3}
            ry={(to - from + radius) * 0.6}
            count={(to - from) * 4}
            size={1.3}
          />
        </g>
      )}
      <Disc
        at={[0, -to]}
        radius={radius}
        fill={topFill(lit(colour, 0.16))}
        stroke={lit(colour, 0.45)}
        stroke-width={1.2}
      />
    </g>
  );
}

/** Broken biscuit or diced fruit between two heights of a glass, pressed against its wall. */
export function ChunkyStratum({
  profile,
  from,
  to,
  colour,
  rough,
}: Props & { rough: boolean }): VNode {
  const random = seeded(colour);
  const outline = silhouetteOf(partOf(profile, from, to, GLASS_THICKNESS));
  const againstWall = sample(Math.round((to - from) / PIECE_SIZE) + 1, (row) => {
    const height = lerp(from, to - PIECE_SIZE * 0.7, row);
    return wobble(
      arc(radiusAt(profile, height) - PIECE_SIZE * 0.8, 0, 180, [0, 3 - height]),
      2.6,
      height,
    );
  }).flat();
  const onTop = scatterOn(round(radiusAt(profile, to) - PIECE_SIZE, { at: [0, 5 - to] }), 26).map(
    ({ at }) => at,
  );
  return (
    <g>
      <path d={outline} fill={wallFill(darken(colour, 0.2))} />
      {[...onTop, ...againstWall].map((at, index) => (
        <Chunk
          at={at}
          colour={random.pick([colour, darken(colour, 0.12), lit(colour, 0.25)])}
          shape={index % 3}
          rough={rough}
          wet={!rough}
          turn={random.around(35)}
          scale={random.between(0.3, 0.46)}
        />
      ))}
    </g>
  );
}
