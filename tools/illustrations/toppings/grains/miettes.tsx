import { At, stamp } from "../../kit/at";
import { browning } from "../../kit/colour";
import { circle } from "../../kit/outlines";
import { ballFill } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { specks } from "../../kit/shading";
import { round, scatterOn } from "../../kit/surface";
import { shapeOf } from "../../kit/variants";
import { strewn } from "../laying";
import { changedByBaking } from "../topping";

const RADIUS = 22;

/** A nugget of crumble, with the sand that falls around it. */
const Crumb = stamp(({ shape, baked }: { shape: number; baked: boolean }) => {
  const random = seeded(shape);
  const lumps = scatterOn(round(RADIUS, { dome: 7 }), 3 + shape, shape).map(({ at }, index) => (
    <At at={at}>
      <path
        d={blob(wobble(circle(random.between(5.5, 13), 8), 3, shape + index))}
        fill={ballFill(browning(random.pick([0.12, 0.18, 0.25]) * (baked ? 1.9 : 1)))}
      />
    </At>
  ));
  return (
    <g>
      <path
        d={specks({ rx: RADIUS * 1.4, ry: RADIUS * 0.7 }, 14, 1.8, shape)}
        fill={browning(0.36)}
      />
      {lumps}
    </g>
  );
});

export default changedByBaking((baked) =>
  strewn({
    colour: browning(0.3),
    height: 16,
    radius: RADIUS,
    spacing: 54,
    least: 3,
    stain: browning(0.8),
    Piece: ({ variant }) => <Crumb baked={baked} shape={shapeOf(variant)} />,
  }),
);
