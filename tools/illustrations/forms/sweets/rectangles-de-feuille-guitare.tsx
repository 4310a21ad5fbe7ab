import type { Figure } from "../../figure";
import { sample } from "../../kit/maths";
import { project } from "../../kit/projection";
import { pointOn, rectangular } from "../../kit/surface";
import { GuitarSheet } from "../../toppings/finishes/feuille-guitare";
import type { SolidForm } from "../form";

const UNCUT = rectangular(240, 330, { at: [160, 0] });
const CUT = sample(4, (share) =>
  rectangular(110, 68, { at: project([-260, 520 * (share - 0.5)]), turn: 10 * (share - 0.5) }),
);

function draw(): Figure {
  const art = (
    <g>
      {[UNCUT, ...CUT].map((surface) => (
        <GuitarSheet surface={surface} />
      ))}
    </g>
  );
  return {
    art,
    footprint: rectangular(410, 350),
    height: 0,
    top: UNCUT,
    workPoint: pointOn(UNCUT, [-0.3, 0.3]),
  };
}

export default { kind: "solid", usualPlace: "planche", draw } satisfies SolidForm;
