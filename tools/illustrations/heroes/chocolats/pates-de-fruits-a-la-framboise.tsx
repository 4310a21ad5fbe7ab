import type { VNode } from "preact";
import { Block } from "../../forms/sweets/block";
import type { Point } from "../../kit/maths";
import { Plate } from "../../kit/plate";
import { LooseRaspberry } from "../parts/loose-fruit";

const RUBY = "#b4183a";
const PIECES: { at: Point; facing: number }[] = [
  { at: [450, 420], facing: 34 },
  { at: [680, 425], facing: 56 },
  { at: [565, 335], facing: 42 },
  { at: [300, 525], facing: 58 },
  { at: [790, 545], facing: 28 },
  { at: [540, 600], facing: 38 },
];

export default function PatesDeFruits(): VNode {
  return (
    <g>
      <Plate at={[540, 500]} radius={450} />
      {PIECES.map((piece) => (
        <Block {...piece} colour={RUBY} finish="sugared" height={72} scale={1.35} />
      ))}
      <LooseRaspberry at={[135, 675]} shape={0} scale={1.6} />
      <LooseRaspberry at={[240, 707]} shape={1} scale={1.6} open />
    </g>
  );
}
