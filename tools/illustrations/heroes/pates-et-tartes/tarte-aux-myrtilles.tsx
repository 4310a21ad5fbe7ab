import type { VNode } from "preact";
import { TART } from "../../forms/tarts/tarte";
import { At } from "../../kit/at";
import { Glow, Shadow } from "../../kit/light";
import { add, type Point, times } from "../../kit/maths";
import { Mottle } from "../../kit/mottle";
import { linear, radial } from "../../kit/paint";
import { inset, pathOf, raised, round, scatterOn } from "../../kit/surface";
import { leanOf, shapeOf } from "../../kit/variants";
import { Blueberry } from "../../toppings/fruit/blueberry";
import { type Cuts, clearOf, Opened } from "../parts/cutaway";
import { filledTart, fillingTop } from "./parts/filled-tart";
import { RoundBoard } from "./parts/round-board";

const JUICE = "#4a1440";
const GAP: Cuts = [40, 112];
const TOP = fillingTop(TART);
const BERRY_SCALE = 0.74;
const ROLLED_AWAY: Point[] = [
  [34, 84],
  [92, 128],
  [10, 150],
  [124, 146],
];

const BILBERRY_TART = filledTart({
  size: TART,
  filling: JUICE,
  cover: (
    <Mottle
      d={pathOf(round(TART.radius))}
      colour={radial([
        [0.92, "#ffffff", 0],
        [0.95, "#ffffff"],
      ])}
      size={5}
      cover={0.7}
      sharpness={2}
    />
  ),
  inside: (
    <g>
      <rect
        y={-TART.height}
        width={TART.radius}
        height={TART.height}
        fill={linear(
          [
            [0.2, JUICE],
            [0.55, "#a85a86"],
            [0.8, "#e2bca8"],
          ],
          90,
        )}
      />
      {times(19, (index) => (
        <Blueberry
          at={[10 + index * 16, index % 2 === 0 ? -20 : -39]}
          shape={shapeOf(index)}
          scale={0.66}
          cooked
        />
      ))}
    </g>
  ),
});

export default function TarteAuxMyrtilles(): VNode {
  const berries = clearOf(
    GAP,
    scatterOn({ ...raised(inset(TOP, 8), -6), dome: 6 }, 430, "bilberries", 0.45),
    0.015,
  );
  return (
    <At at={[535, 462]} scale={1.15}>
      <RoundBoard radius={395} wood="#dcbb8c" />
      <Glow at={[40, 44]} rx={150} ry={60} colour={JUICE} opacity={0.6} />
      <Opened pastry={BILBERRY_TART} cuts={GAP} />
      {berries.map(({ at }, index) => (
        <Blueberry
          at={add(at, [0, leanOf(index) / 10])}
          shape={shapeOf(index)}
          scale={BERRY_SCALE + (index % 4) * 0.05}
          cooked={index % 17 !== 0}
        />
      ))}
      {ROLLED_AWAY.map((at, shape) => (
        <At at={at} scale={0.85}>
          <Shadow at={[0, -3]} rx={18} />
          <Blueberry shape={shape} />
        </At>
      ))}
    </At>
  );
}
