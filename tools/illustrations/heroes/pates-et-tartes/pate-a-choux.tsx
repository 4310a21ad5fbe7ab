import type { VNode } from "preact";
import { HalfPuff, Puff } from "../../forms/choux/puff";
import { Rack } from "../../kit/boards";
import type { Point } from "../../kit/maths";

const ON_THE_RACK: Point[] = [
  [380, 350],
  [690, 346],
  [810, 510],
  [262, 560],
];

export default function PateAChoux(): VNode {
  return (
    <g>
      <Rack at={[525, 476]} halfWidth={440} halfDepth={420} />
      {ON_THE_RACK.map((at, variant) => (
        <Puff at={at} variant={variant} scale={1.36} />
      ))}
      <HalfPuff at={[566, 626]} variant={1} scale={1.62} />
    </g>
  );
}
