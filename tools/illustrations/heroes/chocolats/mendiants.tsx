import type { VNode } from "preact";
import { Board, Paper } from "../../kit/boards";
import type { Point } from "../../kit/maths";
import { Mendiant } from "./parts/mendiant";

const SPOTS: Point[] = [
  [385, 335],
  [715, 338],
  [255, 490],
  [825, 490],
  [535, 565],
];

export default function Mendiants(): VNode {
  return (
    <g>
      <Board at={[540, 440]} halfWidth={490} halfDepth={480} />
      <Paper at={[540, 438]} halfWidth={455} halfDepth={430} />
      {SPOTS.map((at, shape) => (
        <Mendiant at={at} shape={shape} scale={1.65 + shape * 0.04} />
      ))}
    </g>
  );
}
