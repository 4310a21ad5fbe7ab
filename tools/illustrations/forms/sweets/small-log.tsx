import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { SHADOW } from "../../kit/colour";
import { Gloss, Shadow } from "../../kit/light";
import { add, type Point, sample, times } from "../../kit/maths";
import { clip, linear, wallFill, warmed } from "../../kit/paint";
import { blob, taper, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { specks } from "../../kit/shading";
import { Texture } from "../../kit/texture";

export const LOG = { halfLength: 100, thickness: 66 };

const SILHOUETTE: Point[] = [
  [-100, -30],
  [-88, -58],
  [-45, -64],
  [0, -64],
  [45, -64],
  [88, -58],
  [100, -30],
  [88, -2],
  [45, 4],
  [0, 4],
  [-45, 4],
  [-88, -2],
];

type Props = { colour: string; shape: number; finish: "matt" | "glossy" | "bark" };

/** Icing sugar, with the wrinkles of the chocolate showing through. */
function Bark({ colour, shape, outline }: Omit<Props, "finish"> & { outline: string }): VNode {
  const random = seeded(shape);
  const wrinkles = times(13, (index) => {
    const start: Point = [-104 + (index % 3) * 62 + random.around(18), -58 + index * 4.6];
    const length = random.between(44, 84);
    return wobble(
      sample(6, (share) => add(start, [share * length, 0])),
      2.6,
      index + shape * 13,
    );
  });
  return (
    <g clip-path={clip(outline)}>
      <Texture of="powder">
        <path
          d={outline}
          fill={linear(
            [
              [0, "#ffffff", 0.92],
              [0.35, "#ffffff", 0.96],
              [0.7, "#fbead8", 0.86],
              [1, "#e8c8a8", 0.55],
            ],
            86,
          )}
        />
      </Texture>
      <path
        d={wrinkles.map((wrinkle) => taper(wrinkle, 8)).join("")}
        fill={warmed(colour, 0.2)}
        fill-opacity={0.2}
      />
      <path
        d={wrinkles.map((wrinkle) => taper(wrinkle, random.between(1, 3.6))).join("")}
        fill={warmed(colour, 0.1)}
        fill-opacity={0.85}
      />
      <path
        d={specks({ at: [0, -32], rx: 110, ry: 40 }, 520, 0.75, shape)}
        fill="#ffffff"
        fill-opacity={0.8}
      />
    </g>
  );
}

/** A short roll lying across the origin, with its shadow. */
export const SmallLog = stamp(({ colour, shape, finish }: Props) => {
  const outline = blob(wobble(SILHOUETTE, finish === "bark" ? 4.5 : 1, shape));
  return (
    <g>
      <Shadow at={[0, -2]} rx={96} ry={18} opacity={0.55} />
      <path d={outline} fill={wallFill(warmed(colour, 0.06), 88)} />
      {finish === "bark" && <Bark colour={colour} shape={shape} outline={outline} />}
      <path
        d={outline}
        fill={linear([
          [0, SHADOW, 0.12],
          [0.08, SHADOW, 0],
          [0.85, SHADOW, 0],
          [1, SHADOW, 0.32],
        ])}
      />
      {finish === "glossy" && (
        <Gloss
          along={[
            [-84, -44],
            [-40, -51],
            [50, -50],
          ]}
          width={4}
        />
      )}
    </g>
  );
});
