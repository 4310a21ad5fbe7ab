import type { VNode } from "preact";
import { TART } from "../../forms/tarts/tarte";
import poire from "../../ingredients/fruit/poire";
import { At, Flat } from "../../kit/at";
import { browning } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { add, backToFront } from "../../kit/maths";
import { Plate } from "../../kit/plate";
import { nearestFacing } from "../../kit/variants";
import { PearHalf } from "../../toppings/fruit/pear";
import { spotsAround } from "../../toppings/laying";
import { AlmondFlake } from "../../toppings/nuts/almond";
import type { HeroProps } from "../hero";
import { BakedCream } from "./parts/baked-cream";
import { fillingTop, WholeTart } from "./parts/filled-tart";

const TOP = fillingTop(TART);
const PEARS = 6;

export default function TarteBourdaloue({ palette }: HeroProps): VNode {
  const almonds = [0.6, 0.74, 0.86].flatMap((reach, ring) =>
    spotsAround({ ...TOP, turn: ring === 2 ? 5 : -ring * 3 }, reach, PEARS),
  );
  return (
    <g>
      <poire.Portion at={[170, 300]} palette={palette} scale={1.2} />
      <At at={[560, 490]} scale={1.15}>
        <Plate radius={400} />
        <WholeTart
          size={TART}
          filling={browning(0.4)}
          finish={<BakedCream radius={TOP.halfWidth} colour={browning(0.4)} cover={0.6} />}
        />
        {almonds.map(({ at }, index) => (
          <AlmondFlake at={at} shape={index % 5} scale={0.8} toasted />
        ))}
        {backToFront(spotsAround({ ...TOP, turn: 30 }, 0.56, PEARS)).map(({ at, angle }) => (
          <At at={add(at, [0, 4])} scale={1.27}>
            <Flat at={[2, 2]} turn={angle}>
              <Glow at={[10, 0]} rx={122} ry={88} colour={browning(0.9)} opacity={0.9} />
            </Flat>
            <PearHalf facing={nearestFacing(angle + 180)} sliced baked />
            <Gloss
              along={[
                [-36, -24],
                [-18, -37],
                [8, -40],
              ]}
              width={3.5}
              opacity={0.7}
            />
          </At>
        ))}
      </At>
    </g>
  );
}
