import { At, stamp } from "../../kit/at";
import { browning } from "../../kit/colour";
import { circle } from "../../kit/outlines";
import { ballFill } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { round, scatterOn } from "../../kit/surface";
import { shapeOf, strewn } from "../laying";
import { specks } from "../shading";

const RADIUS = 22;

/** A nugget of crumble, with the sand that falls around it. */
const Crumb = stamp(({ shape }: { shape: number }) => {
  const random = seeded(shape);
  const lumps = scatterOn(round(RADIUS, { dome: 7 }), 3 + shape, shape).map(({ at }, index) => (
    <At at={at}>
      <path
        d={blob(wobble(circle(random.between(4.5, 10), 8), 2, shape + index))}
        fill={ballFill(browning(random.pick([0.2, 0.28, 0.38])))}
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

export default strewn({
  colour: browning(0.3),
  height: 16,
  radius: RADIUS,
  spacing: 50,
  least: 3,
  stain: browning(0.8),
  Piece: ({ variant }) => <Crumb shape={shapeOf(variant)} />,
});
