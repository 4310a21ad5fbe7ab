import type { VNode } from "preact";
import { At, stamp } from "../../kit/at";
import { browning, darken, LIGHT } from "../../kit/colour";
import { CastShadow, Shadow } from "../../kit/light";
import { along, type Point, sample, times } from "../../kit/maths";
import { ballFill, lit } from "../../kit/paint";
import { dot, polygon, taper } from "../../kit/paths";
import { type Band, Prism } from "../../kit/prism";
import { project, projectAll } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { arrangeOn, inset, planOf, type Surface } from "../../kit/surface";
import type { Wall } from "../../kit/walls";
import type { ColourLayer } from "../layers";

const LEAF_HEIGHT = 34;
export const PIPING_HEIGHT = 42;
const BEAD_WIDTH = 56;

function laminationOf(wall: Wall, colour: string): VNode {
  const random = seeded(Math.round(wall.length));
  const flakes = (width: number): string =>
    times(Math.round(wall.length / 9), (index) => {
      const start = random.between(-0.1, 1);
      const span = random.between(22, 70) / wall.length;
      const height = (((index % 5) + 0.5) * LEAF_HEIGHT) / 5;
      return taper(
        sample(4, (share) =>
          project(along(wall.points, start + span * share), height + random.around(2.2)),
        ),
        width,
      );
    }).join("");
  return (
    <g>
      <path d={flakes(4.2)} fill={darken(colour, 0.4)} />
      <path d={flakes(3.2)} fill={browning(0.12)} />
    </g>
  );
}

/** One sheet of caramelised puff pastry, its leaves showing where it was sawn. */
function Leaf({ outline, colour }: { outline: Point[]; colour: string }): VNode {
  const bands: Band[] = [
    { colour, height: LEAF_HEIGHT - 3 },
    { colour: darken(colour, 0.16), height: 3, texture: "crust" },
  ];
  return <Prism outline={outline} bands={bands} decorate={(wall) => laminationOf(wall, colour)} />;
}

const Bead = stamp(({ colour }: { colour: string }) => (
  <g>
    <Shadow rx={BEAD_WIDTH / 2} />
    <path d={dot([0, -14], BEAD_WIDTH * 0.55, 28)} fill={ballFill(lit(colour, 0.25))} />
    <path d={dot([-12, -12], 3, 6)} fill={LIGHT} fill-opacity={0.7} />
  </g>
));

export function puffStackHeight(count: number): number {
  return Math.ceil(count / 2) * LEAF_HEIGHT + Math.floor(count / 2) * PIPING_HEIGHT;
}

/** Puff pastry and piped cream in turn, with its shadow. */
export function PuffStack({
  tiers,
  footprint,
}: {
  tiers: readonly ColourLayer[];
  footprint: Surface;
}): VNode {
  const outline = planOf(footprint);
  const beads = arrangeOn(inset(footprint, BEAD_WIDTH / 2), BEAD_WIDTH);
  return (
    <g>
      <CastShadow d={polygon(projectAll(outline))} height={14} opacity={0.45} />
      {tiers.map(({ colour, progress }, index) => (
        <At at={[0, -puffStackHeight(index)]}>
          {index % 2 === 0 ? (
            <Leaf outline={outline} colour={colour} />
          ) : (
            beads.map(({ at, order }) => order < progress && <Bead at={at} colour={colour} />)
          )}
        </At>
      ))}
    </g>
  );
}
