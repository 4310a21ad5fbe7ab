import type { VNode } from "preact";
import { DippedCherry } from "../../forms/sweets/dipped-fruit";
import { At } from "../../kit/at";
import { Gloss } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { circle, shifted } from "../../kit/outlines";
import { linear, radial, warmed } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { evenly } from "../../kit/shading";
import { leanOf } from "../../kit/variants";
import { Cherry } from "../../toppings/fruit/cherry";
import { COLOURS } from "../../vocabulary/colours";

const CHOCOLATE = COLOURS["chocolat noir"];
const CHERRIES: Point[] = [
  [480, 440],
  [700, 460],
  [275, 525],
  [805, 570],
];

/** The fondant has turned to liqueur, which runs from the broken shell. */
function BittenCherry(): VNode {
  const breach = blob(shifted(wobble(circle(25, 14), 1.8, "breach"), [0, -24]));
  return (
    <g>
      <DippedCherry colour={CHOCOLATE} />
      <path
        d={breach}
        fill={radial([
          [0.6, "#d9707a"],
          [0.85, "#f3cfc4"],
          [1, "#f8e8da"],
        ])}
        stroke={warmed(CHOCOLATE, 0.22)}
        stroke-width={3.4}
      />
      <path
        d="M-13-6C-10 4-16 7-28 10-40 15-22 22-2 21S30 15 20 10C10 7 10 2 13-6Z"
        fill={linear(evenly("#e8a89c", "#b83a44", "#d4706a"), 90)}
        fill-opacity={0.92}
      />
      <Cherry at={[0, -5]} scale={0.66} />
      <Gloss
        along={[
          [-26, 13],
          [-16, 16.5],
          [-2, 17],
        ]}
        width={1.2}
      />
    </g>
  );
}

export default function CerisesEnrobees(): VNode {
  return (
    <g>
      <Plate at={[535, 520]} radius={450} />
      {CHERRIES.map((at, index) => (
        <DippedCherry at={at} colour={CHOCOLATE} turn={leanOf(index) / 10} scale={2.65} />
      ))}
      <At at={[520, 635]} scale={3.1}>
        <BittenCherry />
      </At>
    </g>
  );
}
