import type { VNode } from "preact";
import { MeringueKiss } from "../../forms/petits-fours/rosaces";
import { At } from "../../kit/at";
import type { Point } from "../../kit/maths";
import { bowlOf } from "../../places/bowl";
import { Filled } from "../../places/filled";
import type { HeroProps } from "../hero";

const DISH = { radius: 320, height: 150 };
const HEAP: Point[] = [
  [-100, -185],
  [105, -185],
  [0, -215],
  [-200, -100],
  [200, -100],
  [-70, -100],
  [85, -95],
  [-135, -10],
  [145, -10],
  [5, 5],
];

export default function PetitesMeringues({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[590, 520]}>
        <Filled vessel={bowlOf({ ...DISH, inside: palette.enamel })} palette={palette}>
          {HEAP.map((at) => (
            <MeringueKiss at={at} turn={at[0] / 11} scale={1.25} tip={8} />
          ))}
        </Filled>
      </At>
      <MeringueKiss at={[190, 600]} scale={1.4} />
      <MeringueKiss at={[410, 670]} scale={1.4} facing={150} />
    </g>
  );
}
