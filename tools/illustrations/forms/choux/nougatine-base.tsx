import type { ComponentChildren, VNode } from "preact";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Cylinder } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { backToFront, cos, type Point, times, towards } from "../../kit/maths";
import { linear, lit } from "../../kit/paint";
import { dot, line, polygon } from "../../kit/paths";
import { onEllipse } from "../../kit/projection";
import { type Random, seeded } from "../../kit/random";
import { round, scatterOn } from "../../kit/surface";
import { COLOURS } from "../../vocabulary/colours";

const RADIUS = 262;

const NOUGATINE = "#bb6c22";
const THICKNESS = 16;
const TEETH = 24;

function Nibs({ spots, random }: { spots: Point[]; random: Random }): VNode {
  const nibs = spots.map((at) => dot(at, random.between(1.5, 4), random.between(1.2, 2.6)));
  return <path d={nibs.join("")} fill={COLOURS.blond} fill-opacity={0.9} />;
}

/** A dent de loup: a triangle stood on the edge, leaning outwards. */
function Tooth({ angle }: { angle: number }): VNode {
  const random = seeded(angle);
  const left = onEllipse(RADIUS - 4, angle + 180 / TEETH);
  const right = onEllipse(RADIUS - 4, angle - 180 / TEETH);
  const tip = onEllipse(RADIUS + 20, angle, [0, -66]);
  const colour = darken(NOUGATINE, (1 + cos(angle)) * 0.07);
  const spots = times(11, () =>
    towards(towards(left, right, random.between(0.12, 0.88)), tip, random.between(0.06, 0.7)),
  );
  return (
    <g>
      <path
        d={polygon([left, tip, right])}
        fill={linear(
          [
            [0, lit(colour, 0.2)],
            [1, darken(colour, 0.2)],
          ],
          70,
        )}
        stroke={darken(colour, 0.35)}
        stroke-width={3}
      />
      <Nibs spots={spots} random={random} />
      <path d={line([left, tip])} stroke={COLOURS.biscuit} stroke-width={2.2} />
    </g>
  );
}

/** A disc of nougatine on the origin, with its shadow, under its children. */
export function NougatineBase({ children }: { children: ComponentChildren }): VNode {
  const spots = scatterOn(round(RADIUS), 380).map(({ at }) => at);
  return (
    <g>
      <Shadow rx={RADIUS * 0.95} />
      <Cylinder radius={RADIUS} height={THICKNESS} colour={NOUGATINE} />
      <At at={[0, -THICKNESS]}>
        <Nibs spots={spots} random={seeded("nougatine")} />
        {children}
      </At>
    </g>
  );
}

/** All round the edge of the disc, behind and in front of the children. */
export function Teeth({ children }: { children: ComponentChildren }): VNode {
  const teeth = backToFront(
    times(TEETH, (index) => {
      const angle = ((index + 0.5) * 360) / TEETH;
      return { angle, at: onEllipse(RADIUS, angle) };
    }),
  ).map(({ angle }) => <Tooth angle={angle} />);
  return (
    <g>
      {teeth.slice(0, TEETH / 2)}
      {children}
      {teeth.slice(TEETH / 2)}
    </g>
  );
}
