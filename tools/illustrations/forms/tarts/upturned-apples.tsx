import type { VNode } from "preact";
import { At, stamp } from "../../kit/at";
import { darken, mix } from "../../kit/colour";
import { Cylinder } from "../../kit/cylinder";
import { Gloss, Glow, Shadow } from "../../kit/light";
import { backToFront, type Point, sample, sin } from "../../kit/maths";
import { resized, turned } from "../../kit/outlines";
import { radial, wallFill } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { round } from "../../kit/surface";
import { define } from "../../kit/svg";
import { inTurn } from "../../kit/variants";
import { spotsAround } from "../../toppings/laying";

export const APPLES_HEIGHT = 56;

const CARAMEL = "#5e2208";
const AMBERS = ["#c8691a", "#b45414", "#d67e22", "#a84a12", "#c26018"] as const;
/** From the edge to the centre, in shares of the radius. */
const RINGS = [
  { reach: 0.75, quarters: 19, size: 0.28 },
  { reach: 0.36, quarters: 10, size: 0.23 },
  { reach: 0.085, quarters: 2, size: 0.19 },
];
/** A quarter seen from above, pressed flat by the tin. */
const KIDNEY: Point[] = [
  [-1, 0.25],
  [-0.72, -0.3],
  [0, -0.56],
  [0.76, -0.4],
  [1, 0.3],
  [0.62, 0.55],
  [0, 0.38],
  [-0.6, 0.44],
];

function Quarter({ outline, colour }: { outline: Point[]; colour: string }): VNode {
  const shape = define(<path d={blob(outline)} />);
  const top = resized(outline, 0.92);
  return (
    <g>
      {sample(12, (share) => (
        <At at={[0, -share * (APPLES_HEIGHT - 4)]} scale={0.96 + 0.12 * sin(share * 180)}>
          <use
            href={shape}
            fill={wallFill(mix(darken(colour, 0.32), "#e89a34", 0.62 * sin(share * 165)))}
          />
        </At>
      ))}
      <At at={[0, -APPLES_HEIGHT]}>
        <path
          d={blob(top)}
          fill={radial(
            [
              [0, mix(colour, "#f6b040", 0.55)],
              [0.6, colour],
              [1, darken(colour, 0.3)],
            ],
            [0.42, 0.4],
            0.66,
          )}
        />
        <Gloss along={resized(top.slice(0, 4), 0.68)} width={3} opacity={0.7} />
      </At>
    </g>
  );
}

/** The fruit of a Tatin on the origin: quarters packed tight, candied through and level on top. */
export const UpturnedApples = stamp(({ radius }: { radius: number }) => {
  const quarters = RINGS.flatMap(({ reach, quarters: count, size }) =>
    spotsAround(round(radius), reach, count).map(({ at, angle }) => {
      const kidney = wobble(resized(KIDNEY, size * radius), 4, angle);
      return { at, outline: projectAll(turned(kidney, angle + (count > 2 ? 12 : 90))) };
    }),
  );
  return (
    <g>
      <Shadow rx={radius * 0.92} opacity={0.5} />
      <Cylinder radius={radius * 0.92} height={APPLES_HEIGHT - 20} colour={CARAMEL} />
      {backToFront(quarters).map(({ at, outline }, index) => (
        <At at={at}>
          <Quarter outline={outline} colour={inTurn(AMBERS, index)} />
        </At>
      ))}
      <Glow
        at={[-radius * 0.3, -APPLES_HEIGHT - 30]}
        rx={radius * 0.55}
        colour="#ffc860"
        opacity={0.3}
      />
    </g>
  );
});
