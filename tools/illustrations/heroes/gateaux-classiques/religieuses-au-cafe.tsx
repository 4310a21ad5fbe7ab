import type { VNode } from "preact";
import { HalfPuff } from "../../forms/choux/puff";
import { Religieuse } from "../../forms/choux/religieuse";
import { CoffeeBean } from "../../ingredients/other/coffee-bean";
import { At } from "../../kit/at";
import { Shadow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { Plate } from "../../kit/plate";
import { leanOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";

const FINISH = { icing: "#b07a48", collar: COLOURS.ivoire };
const BEANS: Point[] = [
  [130, 668],
  [192, 690],
  [126, 708],
];

export default function ReligieusesAuCafe(): VNode {
  return (
    <g>
      <Plate at={[545, 540]} radius={430} />
      <Religieuse {...FINISH} at={[730, 490]} variant={2} scale={1.62} />
      <Religieuse {...FINISH} at={[400, 570]} variant={0} scale={1.95} />
      <HalfPuff at={[700, 660]} variant={1} scale={1.1} cream={{ colour: "#cda273" }} />
      {BEANS.map((at, index) => (
        <At at={at} scale={1.4}>
          <Shadow rx={17} />
          <CoffeeBean turn={leanOf(index)} />
        </At>
      ))}
    </g>
  );
}
