import type { VNode } from "preact";
import { Truffle } from "../../forms/sweets/rolled-ball";
import { At } from "../../kit/at";
import { Glow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { warmed } from "../../kit/paint";
import { PORCELAIN } from "../../kit/plate";
import { specks } from "../../kit/shading";
import { shapeOf } from "../../kit/variants";
import { bowlOf } from "../../places/bowl";
import { Filled } from "../../places/filled";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";
import { CutBall } from "./parts/cut-ball";

const BOWL = bowlOf({ radius: 315, height: 160, inside: PORCELAIN });

/** In painting order. */
const HEAP: Point[] = [
  [0, -90],
  [-105, -160],
  [105, -165],
  [-200, -80],
  [200, -82],
  [0, -215],
  [-80, -115],
  [92, -112],
  [-130, -5],
  [135, -2],
  [0, 20],
];

export default function TruffesAuChocolat({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[610, 560]}>
        <Filled vessel={BOWL} palette={palette}>
          {HEAP.map((at, index) => (
            <Truffle at={at} colour={COLOURS.cacao} shape={shapeOf(index)} scale={1.14} />
          ))}
        </Filled>
      </At>
      <Glow at={[270, 655]} rx={230} ry={66} colour={COLOURS.cacao} opacity={0.55} />
      <path d={specks({ at: [280, 660], rx: 220, ry: 58 }, 420, 1.2)} fill={COLOURS.cacao} />
      <Truffle at={[175, 610]} colour={COLOURS.cacao} shape={3} scale={1.25} />
      <At at={[335, 695]} scale={1.45}>
        <CutBall
          shell={warmed(COLOURS.cacao, 0.3)}
          thickness={4}
          filling={COLOURS["chocolat noir"]}
        >
          <Truffle colour={COLOURS.cacao} shape={1} />
        </CutBall>
      </At>
    </g>
  );
}
