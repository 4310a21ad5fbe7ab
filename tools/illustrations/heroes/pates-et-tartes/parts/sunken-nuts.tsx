import type { VNode } from "preact";
import { darken } from "../../../kit/colour";
import { Disc } from "../../../kit/cylinder";
import { Gloss, Glow, Soft } from "../../../kit/light";
import type { Point } from "../../../kit/maths";
import { circle, shifted, turned } from "../../../kit/outlines";
import { radial } from "../../../kit/paint";
import { blob, wobble } from "../../../kit/paths";
import { arc } from "../../../kit/projection";
import { seeded } from "../../../kit/random";
import { round, scatterOn } from "../../../kit/surface";
import { Relief } from "../../../kit/texture";

type Props = { radius: number; colour: string; nut: string; count: number };

/** Pieces of nut that show as wet bumps under a set caramel, around the origin. */
export function SunkenNuts({ radius, colour, nut, count }: Props): VNode {
  const random = seeded(colour);
  const bumps = scatterOn(round(radius - 16), count, colour, 0.6)
    .map(({ at }, index) => {
      const size = random.between(8, 17);
      const piece = wobble(circle(size, 6), size * 0.35, index).map(
        ([x, y]): Point => [x * 1.35, y * 0.7],
      );
      return blob(shifted(turned(piece, random.around(30)), at));
    })
    .join("");
  return (
    <g>
      <Disc
        radius={radius}
        fill={radial([
          [0, colour],
          [0.85, colour],
          [1, darken(colour, 0.25)],
        ])}
      />
      <Soft blur={2.5} margin={0.05}>
        <path d={bumps} fill={nut} />
      </Soft>
      <Relief colour={colour} softness={4} height={9} shine={1}>
        <path d={bumps} />
      </Relief>
      <Glow
        at={[-radius * 0.35, -radius * 0.15]}
        rx={radius * 0.55}
        ry={radius * 0.16}
        turn={-12}
        opacity={0.25}
      />
      <Gloss along={arc(radius - 10, 170, 245)} width={4} />
    </g>
  );
}
