import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { At } from "../../kit/at";
import type { Point } from "../../kit/maths";
import { circle, turned } from "../../kit/outlines";
import { patch } from "../../kit/paths";
import { project } from "../../kit/projection";
import { round } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import type { FormProps, SolidForm } from "../form";
import { lastProgress, splitBody, underWay } from "../layers";
import { Diamond, HALF_SIDE, THICKNESS } from "./carre-garni";
import { DoughSlab, handMade } from "./dough-slab";
import { LiftedFlap } from "./lifted-flap";

const FAR: Point = [0, -HALF_SIDE];
const RIGHT: Point = [HALF_SIDE, 0];
const FLAP: Point[] = [FAR, RIGHT, [5, -5]];
/** In painting order. The first is the last to be folded. */
const FLAP_TURNS = [0, 270, 180, 90];
const HELD: Point = [110, -250];

function LastCorner({ colour }: { colour: string }): VNode {
  const [far, right] = [project(FAR, THICKNESS), project(RIGHT, THICKNESS)];
  return (
    <LiftedFlap d={patch([far, [60, -226], HELD], [HELD, [262, -160], right])} colour={colour} />
  );
}

function draw({ layers }: FormProps): Figure {
  const isClosed = lastProgress(layers) === 1;
  const [{ colour }, ...filling] = splitBody(underWay(layers, 1), "pâte crue");
  const art = (
    <g>
      <DoughSlab
        outline={handMade(circle(HALF_SIDE, 4), 3)}
        thickness={2 * THICKNESS}
        colour={colour}
      />
      <At at={[0, -THICKNESS]}>
        <Diamond layers={filling} />
      </At>
      {!isClosed && <LastCorner colour={colour} />}
      <At at={[0, -2 * THICKNESS]}>
        <Texture of="dough">
          {FLAP_TURNS.slice(isClosed ? 0 : 1).map((turn) => (
            <DoughSlab
              outline={handMade(turned(FLAP, turn), 3, turn)}
              thickness={THICKNESS}
              colour={colour}
            />
          ))}
        </Texture>
      </At>
    </g>
  );
  const top = round(HALF_SIDE * 0.7, { at: [0, -3 * THICKNESS] });
  return {
    art,
    footprint: round(HALF_SIDE),
    height: isClosed ? 3 * THICKNESS : 130,
    top,
    workPoint: isClosed ? top.at : HELD,
  };
}

export default { kind: "solid", usualPlace: "plan de travail", draw } satisfies SolidForm;
