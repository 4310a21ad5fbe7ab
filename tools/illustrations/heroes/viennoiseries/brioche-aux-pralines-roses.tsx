import type { VNode } from "preact";
import { DEEP_GOLDEN, GOLDEN } from "../../forms/viennoiseries/bake";
import { Bun } from "../../forms/viennoiseries/bun";
import { CrumbFace } from "../../forms/viennoiseries/crumb-face";
import { Crust } from "../../forms/viennoiseries/crust";
import { CUT_ALMOND, Mosaic } from "../../forms/viennoiseries/mosaic";
import { At } from "../../kit/at";
import { Glow, Shadow } from "../../kit/light";
import { add, type Point } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { ballFill } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { seeded } from "../../kit/random";
import { extruded, strewnOver } from "../../kit/silhouettes";
import { round, scatterOn } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { PinkPraline, PralineNib } from "../../toppings/sweets/sugar";

const MELTED = "#ea5277";
const TOP = round(292, { halfDepth: 330, at: [0, -76], dome: 60 });
/** The side of a quarter: upright at the middle of the loaf, sloping to its rim. */
const QUARTER: Point[] = [
  [-150, -20],
  [-152, -110],
  [-150, -196],
  [-136, -212],
  [-60, -204],
  [30, -166],
  [104, -100],
  [140, -24],
  [134, 22],
  [108, 32],
  [0, 16],
  [-134, -4],
];

function MeltedPraline({ at, size, seed }: { at: Point; size: number; seed: number }): VNode {
  const edge = wobble(circle(size, 9), size * 0.42, seed).map(([x, y]): Point => [x, y * 0.66]);
  return (
    <At at={at}>
      <Glow rx={size * 1.9} ry={size * 1.4} colour={MELTED} opacity={0.6} />
      <path d={blob(edge)} fill={ballFill(MELTED)} fill-opacity={0.7} />
    </At>
  );
}

function Loaf(): VNode {
  const random = seeded("pralines");
  const spots = scatterOn(TOP, 30);
  return (
    <g>
      <Shadow at={[0, 14]} rx={305} opacity={0.5} />
      <Texture of="dough">
        <Bun at={[0, -40]} radius={315} height={225} bake={DEEP_GOLDEN} />
      </Texture>
      {spots.map(({ at }, seed) => (
        <MeltedPraline at={at} size={random.between(18, 36)} seed={seed} />
      ))}
      {spots.map(
        ({ at }, shape) =>
          shape % 4 > 0 && (
            <PinkPraline
              at={add(at, [0, -8])}
              shape={shape % 5}
              turn={random.around(50)}
              scale={random.between(0.6, 0.9)}
            />
          ),
      )}
      {scatterOn(TOP, 46, "nibs").map(({ at }, shape) => (
        <PralineNib at={at} shape={shape % 6} scale={random.between(0.4, 0.85)} />
      ))}
    </g>
  );
}

function Quarter(): VNode {
  return (
    <g>
      <Shadow at={[20, -6]} rx={160} ry={40} />
      <Crust
        d={extruded(QUARTER, [60, -40], (share) => 1 - share * 0.14)}
        bake={GOLDEN}
        depth={24}
      />
      <PinkPraline at={[-30, -212]} shape={1} scale={0.75} />
      <PinkPraline at={[96, -150]} shape={2} turn={40} scale={0.75} />
      <CrumbFace outline={QUARTER} bake={GOLDEN}>
        {strewnOver(QUARTER, 5600).map((at, seed) => (
          <MeltedPraline at={at} size={14 + (seed % 3) * 7} seed={seed} />
        ))}
        <Mosaic
          outline={QUARTER}
          fruits={[{ ...CUT_ALMOND, skin: MELTED }]}
          size={16}
          spacing={84}
        />
      </CrumbFace>
    </g>
  );
}

export default function BriocheAuxPralinesRoses(): VNode {
  return (
    <g>
      <Plate at={[535, 505]} radius={465} />
      <At at={[480, 445]}>
        <Loaf />
      </At>
      <At at={[725, 622]}>
        <Quarter />
      </At>
    </g>
  );
}
