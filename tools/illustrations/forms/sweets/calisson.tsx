import { At, stamp } from "../../kit/at";
import { CastShadow } from "../../kit/light";
import { lerp, type Point, sample } from "../../kit/maths";
import { turned } from "../../kit/outlines";
import { linear } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { Prism } from "../../kit/prism";
import { projectAll } from "../../kit/projection";
import { evenly } from "../../kit/shading";
import { COLOURS } from "../../vocabulary/colours";

export const CALISSON = { halfLength: 104, halfWidth: 46, height: 36 };

const PASTE = "#ecc474";
const WAFER = "#f8f1e0";

const SIDE = sample(17, (share): Point => {
  const u = lerp(1, -1, share);
  return [u * CALISSON.halfLength, (1 - u * u) * CALISSON.halfWidth];
}).slice(1);
const OUTLINE = [...SIDE, ...turned(SIDE, 180)];

/** Wafer, almond and melon paste, then royal icing. It lies on the origin with its shadow. */
export const Calisson = stamp(({ facing, iced }: { facing: number; iced: boolean }) => {
  const outline = turned(OUTLINE, facing);
  return (
    <g>
      <CastShadow d={polygon(projectAll(outline))} height={6} opacity={0.5} />
      <Prism
        outline={outline}
        bands={[
          { colour: WAFER, height: 3 },
          { colour: PASTE, height: CALISSON.height - 7, texture: "crust" },
        ]}
      />
      {iced && (
        <At at={[0, 4 - CALISSON.height]}>
          <Prism outline={outline} bands={[{ colour: COLOURS.blanc, height: 5 }]} />
          <path
            d={polygon(projectAll(outline, 5))}
            fill={linear(evenly("#ffffff", "#fffdf8", "#f1ebdf"), 50)}
            stroke="#ffffff"
            stroke-width={1.5}
          />
        </At>
      )}
    </g>
  );
});
