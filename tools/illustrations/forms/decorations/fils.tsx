import type { VNode } from "preact";
import { WOOD } from "../../kit/boards";
import { darken, SHADOW } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { times } from "../../kit/maths";
import { lit, wallFill } from "../../kit/paint";
import { curve } from "../../kit/paths";
import { seeded } from "../../kit/random";
import type { SolidForm } from "../form";
import { splitBody } from "../layers";
import { roundPiece } from "./piece";
import { NEST_RADIUS, SugarNest } from "./spun-sugar";

const PIN = { halfLength: 340, radius: 34, height: 130 };
const NEST_SCALE = 1.3;

/** The threads as they are thrown, hanging over a rolling pin. */
function Veil({ colour }: { colour: string }): VNode {
  const random = seeded("veil");
  const thread = (): string => {
    const x = random.around(PIN.halfLength * 0.72);
    const sway = random.around(70);
    return curve([
      [x - sway / 6, -PIN.height - PIN.radius],
      [x, -PIN.height],
      [x + sway * 0.6, 0],
      [x + sway + random.around(60), random.between(60, 140)],
    ]);
  };
  return (
    <g>
      <Glow at={[20, 30]} rx={PIN.halfLength * 1.1} ry={70} colour={SHADOW} opacity={0.25} />
      <rect
        x={-PIN.halfLength}
        y={-PIN.height - PIN.radius}
        width={PIN.halfLength * 2}
        height={PIN.radius * 2}
        rx={16}
        fill={wallFill(darken(WOOD, 0.2), 90)}
      />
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
        ...roundPiece(<Veil colour={colour} />, PIN.halfLength, PIN.height),
        workPoint: [40, -PIN.height - PIN.radius],
      };
    }
    return roundPiece(
      <SugarNest colour={colour} scale={NEST_SCALE} />,
      NEST_RADIUS * NEST_SCALE * 1.2,
      70,
    );
  },
} satisfies SolidForm;
