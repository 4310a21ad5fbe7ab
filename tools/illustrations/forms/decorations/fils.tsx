import type { VNode } from "preact";
import { darken } from "../../kit/colour";
import { times } from "../../kit/maths";
import { lit } from "../../kit/paint";
import { curve } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { PIN_HALF_LENGTH, PIN_RADIUS } from "../../utensils/rolling-pin";
import { roundPiece } from "../figures";
import type { SolidForm } from "../form";
import { splitBody } from "../layers";
import { RAISED_PIN } from "./rouleau";
import { NEST_RADIUS, SugarNest } from "./sugar-nest";

const NEST_SCALE = 1.3;

/** The threads as they are thrown, hanging over a rolling pin. */
function Veil({ colour }: { colour: string }): VNode {
  const random = seeded("veil");
  const thread = (): string => {
    const x = random.around(PIN_HALF_LENGTH * 0.72);
    const sway = random.around(70);
    return curve([
      [x - sway / 6, -RAISED_PIN.height - PIN_RADIUS],
      [x, -RAISED_PIN.height],
      [x + sway * 0.6, 0],
      [x + sway + random.around(60), random.between(60, 140)],
    ]);
  };
  return (
    <g>
      {RAISED_PIN.art}
      {[darken(colour, 0.2), colour, lit(colour, 0.6)].map((tone) => (
        <path d={times(60, thread).join("")} fill="none" stroke={tone} stroke-width={1.4} />
      ))}
    </g>
  );
}

export default {
  kind: "solid",
  usualPlace: "papier",
  draw: ({ layers }) => {
    const [{ colour, progress }] = splitBody(layers, "caramel clair");
    if (progress < 1) {
      return {
        ...RAISED_PIN,
        art: <Veil colour={colour} />,
        workPoint: [40, -RAISED_PIN.height - PIN_RADIUS],
      };
    }
    return roundPiece(
      <SugarNest colour={colour} scale={NEST_SCALE} />,
      NEST_RADIUS * NEST_SCALE * 1.2,
      70,
    );
  },
} satisfies SolidForm;
