import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { browning, darken, LIGHT, lighten } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { add, backToFront, pointAt, polar, scaled, times, towards } from "../../kit/maths";
import { linear } from "../../kit/paint";
import { patch, taper } from "../../kit/paths";
import { project } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { arrangeOn, inset, type Surface } from "../../kit/surface";
import { leanOf, shapeOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";

type Props = { shape: number; baked: boolean };

export const VEILS_HEIGHT = 60;
/** The folds of one square, from the outermost in. */
const FOLDS = [
  { reach: 88, height: 42, creases: 13 },
  { reach: 58, height: 66, creases: 10 },
  { reach: 27, height: 80, creases: 6 },
];

function sheetFill(baked: boolean, shade: number): string {
  const raw = darken(lighten(COLOURS["pâte crue"], 0.55), shade * 0.12);
  if (!baked)
    return linear(
      [
        [0, raw],
        [1, darken(raw, 0.14)],
      ],
      90,
    );
  return linear(
    [
      [0, browning(0.52 + shade * 0.22)],
      [0.38, browning(0.2 + shade * 0.3)],
      [0.7, browning(0.04 + shade * 0.26)],
      [1, browning(0.34 + shade * 0.2)],
    ],
    90,
  );
}

/** One square of stretched dough, crumpled like tissue paper. */
const Ruffle = stamp(({ shape, baked }: Props) => {
  const random = seeded(`ruffle ${shape}`);
  const facets = FOLDS.flatMap(({ reach, height, creases }) => {
    const plan = times(creases, (crease) =>
      polar(
        reach * random.between(0.66, 1.2),
        shape * 50 + ((crease + random.around(0.35)) * 360) / creases,
      ),
    );
    const crest = plan.map((point) => project(point, height * random.between(0.72, 1.2)));
    const foot = plan.map((point) => project(scaled(point, 0.62)));
    return plan.map((at, crease) => {
      const next = (crease + 1) % creases;
      const [from, to] = [pointAt(crest, crease), pointAt(crest, next)];
      const edge = [from, add(towards(from, to, 0.5), [random.around(5), random.around(8)]), to];
      const shade = random.pick([0, 0.3, 0.6, 1]);
      return {
        at: towards(at, pointAt(plan, next), 0.5),
        edge,
        shade,
        base: [pointAt(foot, next), pointAt(foot, crease)],
      };
    });
  });
  return (
    <g>
      <Glow at={[8, 6]} rx={105} colour={browning(baked ? 0.9 : 0.45)} opacity={0.65} />
      {backToFront(facets).map(({ edge, base, shade }) => (
        <g>
          <path d={patch(edge, base)} fill={sheetFill(baked, shade)} fill-opacity={0.93} />
          <path d={taper(edge, 2.2, 0.6)} fill={baked ? browning(0.55 + shade * 0.3) : LIGHT} />
        </g>
      ))}
    </g>
  );
});

/** The crown of a croustade. */
export function CrumpledVeils({ surface, baked }: { surface: Surface; baked: boolean }): VNode {
  return (
    <g>
      {arrangeOn({ ...inset(surface, 76), dome: 44 }, 136).map(({ at }, index) => (
        <Ruffle
          at={at}
          shape={shapeOf(index)}
          turn={leanOf(index) / 3}
          scale={1.18 + (index % 3) * 0.1}
          baked={baked}
        />
      ))}
    </g>
  );
}
