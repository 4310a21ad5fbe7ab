import type { Figure } from "../../../figure";
import { stamp } from "../../../kit/at";
import { add, times } from "../../../kit/maths";
import { rectangle, turned } from "../../../kit/outlines";
import { polygon } from "../../../kit/paths";
import { Prism } from "../../../kit/prism";
import { projectAll } from "../../../kit/projection";
import { rectangular } from "../../../kit/surface";
import { Texture } from "../../../kit/texture";
import { levelFigure } from "../../figures";
import type { FormProps, SolidForm } from "../../form";
import { Underneath } from "./cutout";
import { CELL, type Doughs, doughsOf, HALF } from "./damiers";

const LOG = { halfLength: 240, facing: -40, storey: 52 };

/** The nine raw strips, stacked and not yet sliced. */
const ChequeredLog = stamp(({ light, dark }: Doughs) => (
  <g>
    <Underneath d={polygon(projectAll(turned(rectangle(HALF, LOG.halfLength), LOG.facing)))} />
    <Texture of="dough">
      {times(3, (column) => (
        <Prism
          outline={turned(
            rectangle(CELL / 2, LOG.halfLength).map((corner) =>
              add(corner, [(1 - column) * CELL, 0]),
            ),
            LOG.facing,
          )}
          bands={times(3, (storey) => ({
            colour: (column + storey) % 2 === 0 ? light : dark,
            height: LOG.storey,
          }))}
        />
      ))}
    </Texture>
  </g>
));

function draw({ layers }: FormProps): Figure {
  const footprint = rectangular(LOG.halfLength, HALF, { turn: LOG.facing - 90 });
  return levelFigure(<ChequeredLog {...doughsOf(layers)} />, footprint, 3 * LOG.storey);
}

export default { kind: "solid", usualPlace: "papier", draw } satisfies SolidForm;
