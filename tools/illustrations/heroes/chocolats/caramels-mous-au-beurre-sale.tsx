import type { VNode } from "preact";
import { Block } from "../../forms/sweets/block";
import { stamp } from "../../kit/at";
import { darken, LIGHT } from "../../kit/colour";
import { Gloss, Shadow } from "../../kit/light";
import { add, cos, lerp, ORIGIN, type Point, polar, sample } from "../../kit/maths";
import { linear, wallFill } from "../../kit/paint";
import { polygon, taper } from "../../kit/paths";
import { evenly } from "../../kit/shading";
import type { HeroProps } from "../hero";
import { EnamelPlate } from "../parts/enamel-plate";

const CARAMEL = "#b96a22";
const PAPER = "#f7eedb";
const HEIGHT = 66;
const CARAMELS: { at: Point; facing: number }[] = [
  { at: [600, 400], facing: 30 },
  { at: [800, 470], facing: 58 },
  { at: [540, 510], facing: 24 },
  { at: [660, 360], facing: 40 },
  { at: [690, 610], facing: 34 },
];

const Twist = stamp(() => {
  const frill = sample(9, (share) => polar(74 + 5 * cos(share * 1440), lerp(-38, 38, share)));
  return (
    <g>
      <path
        d={polygon([[0, -9], ...frill, [0, 9]])}
        fill={linear(evenly(darken(PAPER, 0.1), PAPER, LIGHT))}
      />
      <path
        d={frill
          .filter((_, index) => index % 2 === 1)
          .map((end) => polygon([ORIGIN, end, add(end, [0, 8])]))
          .join("")}
        fill={darken(PAPER, 0.2)}
        fill-opacity={0.6}
      />
      <path d="M-9-11 9-9 7 11-10 10Z" fill={PAPER} />
      <path d="M-8 9 0-10M0 10 8-8" stroke={darken(PAPER, 0.26)} stroke-width={1.6} />
    </g>
  );
});

/** The caramel shows through its baking paper. */
const Papillote = stamp(() => (
  <g>
    <Shadow at={[0, 36]} rx={130} ry={22} />
    <path
      d="M-94-8Q-76-42-54-44H54Q76-42 94-8V8Q76 42 54 44H-54Q-76 42-94 8Z"
      fill={wallFill(PAPER, 90)}
    />
    <rect
      x={-62}
      y={-40}
      width={124}
      height={81}
      rx={14}
      fill={linear(
        [
          [0, "#e8bd84"],
          [0.42, "#e3b070"],
          [0.52, "#cf9250"],
          [1, "#c0823f"],
        ],
        90,
      )}
    />
    {[-1, 1].map((side) => (
      <g>
        <path
          d={[-30, -8, 26]
            .map((y) =>
              taper(
                [
                  [side * 92, 0],
                  [side * 68, y * 0.7],
                  [side * 30, y],
                ],
                4,
              ),
            )
            .join("")}
          fill={LIGHT}
          fill-opacity={0.55}
        />
        <Twist at={[side * 96, 0]} mirror={side < 0} />
      </g>
    ))}
    <Gloss
      along={[
        [-60, 16],
        [0, 20],
        [62, 14],
      ]}
      width={2}
      opacity={0.5}
    />
  </g>
));

export default function CaramelsMousAuBeurreSale({ palette }: HeroProps): VNode {
  return (
    <g>
      <EnamelPlate at={[560, 490]} radius={450} colour={palette.enamel} />
      <Papillote at={[340, 385]} turn={-20} scale={1.2} />
      {CARAMELS.map((caramel) => (
        <Block
          {...caramel}
          colour={CARAMEL}
          finish="glossy"
          height={HEIGHT}
          halfLength={78}
          scale={1.3}
        />
      ))}
      <Papillote at={[290, 600]} turn={14} scale={1.35} />
    </g>
  );
}
