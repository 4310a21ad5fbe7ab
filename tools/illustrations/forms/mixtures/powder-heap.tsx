import { stamp } from "../../kit/at";
import { darken, mix, SHADOW } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { clip, linear, lit } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { round, scatterOn } from "../../kit/surface";
import { Texture } from "../../kit/texture";

export const HEAP_RADIUS = 200;

const CONE =
  "M-200 6C-176-22-140-30-104-62-70-92-40-134-8-136 22-138 44-104 76-80 118-48 170-28 200 4 196 44 130 62 70 72 20 82-40 76-90 68-150 58-198 40-200 6Z";
const SLIDES =
  "M-4-128Q14-50 58 40 4-40-4-128M20-112Q70-40 140 20 60-26 20-112M-24-112Q-40-40-36 30-52-40-24-112M-58-84Q-90-20-128 18-98-30-58-84";

/** Powder as it falls: a cone with small slides, and dust at its foot. */
export const PowderHeap = stamp(({ colour }: { colour: string }) => {
  const shade = mix(darken(colour, 0.1), SHADOW, 0.1);
  const dust = scatterOn(
    round(HEAP_RADIUS * 1.16, { hole: 0.7, halfDepth: HEAP_RADIUS * 0.9, at: [0, 10] }),
    170,
  );
  const clumps = scatterOn(round(HEAP_RADIUS * 0.8, { dome: 50, halfDepth: 110 }), 22)
    .map(({ at }, index) => dot(at, 2 + (index % 4)))
    .join("");
  return (
    <g>
      <Glow at={[56, 26]} rx={215} ry={78} colour={shade} opacity={0.8} />
      <path
        d={dust.map(({ at }, index) => dot(at, 1 + (index % 3) * 0.8)).join("")}
        fill={lit(colour, 0.3)}
      />
      <Texture of="powder">
        <path
          d={CONE}
          fill={linear(
            [
              [0.25, lit(colour, 0.55)],
              [0.5, colour],
              [0.85, shade],
            ],
            8,
          )}
        />
        <g clip-path={clip(CONE)}>
          <path d={SLIDES} fill={shade} fill-opacity={0.35} />
          <Glow at={[0, 84]} rx={260} ry={66} colour={colour} opacity={1} />
        </g>
      </Texture>
      <path d={clumps} transform="translate(2 2)" fill={shade} fill-opacity={0.7} />
      <path d={clumps} fill={lit(colour, 0.4)} />
    </g>
  );
});
