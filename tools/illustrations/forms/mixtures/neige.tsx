import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { darken, mix, SHADOW } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { distance, ORIGIN } from "../../kit/maths";
import { clip, linear, lit } from "../../kit/paint";
import { taper } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { inset, narrowerHalf, pathOf, scatterOn } from "../../kit/surface";
import { Relief } from "../../kit/texture";
import { arcOn, type BodyProps, Level, mixtureFormOf } from "./mixture";

const RISE = 0.17;
const PEAK_RADIUS = 100;
const PEAK =
  "M-104 26C-84-14-44-24-24-58-12-80-10-100 6-112 16-119 30-116 36-106 24-108 20-98 24-82 34-40 82-22 104 26Z";
const LEE =
  "M14-112C22-116 32-112 36-106 24-108 20-98 24-82 34-40 82-22 104 26H6C28-20-6-70 14-112Z";
const FURROWS = "M-6-76Q-16-20-54 16-26-26-6-76M24-56Q40-16 66 12 30-12 24-56";

/** A bird's beak of foam, fading into the mass at its foot. */
const Peak = stamp(({ colour }: { colour: string }) => {
  const shade = mix(darken(colour, 0.1), SHADOW, 0.1);
  const fading = (tone: string, opacity: number): string =>
    linear(
      [
        [0, tone, opacity],
        [0.66, tone, opacity],
        [1, tone, 0],
      ],
      90,
    );
  return (
    <g>
      <Glow at={[30, -22]} rx={125} ry={52} colour={shade} opacity={0.6} />
      <path d={PEAK} fill={fading(lit(colour, 0.45), 1)} />
      <path d={LEE} fill={fading(shade, 0.6)} />
      <path d={FURROWS} fill={shade} fill-opacity={0.45} />
      <Gloss
        along={[
          [-52, -14],
          [-22, -48],
          [-6, -84],
          [8, -108],
        ]}
        width={4}
      />
    </g>
  );
});

function Body({ layer: { colour }, surface }: BodyProps): VNode {
  const reach = narrowerHalf(surface);
  const random = seeded("peaks");
  const mound = { ...inset(surface, reach * 0.2), dome: reach * RISE };
  return (
    <g>
      <Level colour={colour} surface={surface} />
      <g clip-path={clip(pathOf(surface))}>
        <Relief colour={colour} softness={reach * 0.018} shine={0.3}>
          {[0.93, 0.86, 0.78, 0.68, 0.56, 0.42].map((radius, index) => (
            <path
              d={taper(arcOn(surface, radius, index * 140, index * 140 + 170), reach * 0.08)}
              fill-opacity={0.75}
            />
          ))}
        </Relief>
      </g>
      {scatterOn(mound, 9, "foam").map(({ at, local }) => (
        <Peak
          colour={colour}
          at={at}
          turn={local[0] * 16 + random.around(9)}
          scale={
            (reach / PEAK_RADIUS) * (0.46 - 0.26 * distance(ORIGIN, local) + random.around(0.04))
          }
        />
      ))}
    </g>
  );
}

export default mixtureFormOf({
  usualPlace: "cul-de-poule",
  level: 0.84,
  usualColour: "blanc",
  rise: RISE,
  Body,
});
