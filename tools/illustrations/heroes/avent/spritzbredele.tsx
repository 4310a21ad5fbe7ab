import type { VNode } from "preact";
import { Spritz } from "../../forms/biscuits/shaped/serpentins";
import { Tray } from "../../kit/boards";
import type { Point } from "../../kit/maths";
import { COLOURS } from "../../vocabulary/colours";
import { LooseHazelnuts } from "../gateaux-classiques/parts/loose-nuts";

const SPOTS: Point[] = [
  [355, 330],
  [715, 318],
  [310, 462],
  [690, 455],
  [385, 596],
  [760, 585],
];

export default function Spritzbredele(): VNode {
  return (
    <g>
      <Tray at={[540, 440]} halfWidth={480} halfDepth={490} />
      {SPOTS.map((at, index) => (
        <Spritz
          at={at}
          scale={1.42}
          facing={index % 2 === 0 ? -12 : -4}
          tilt={0.64}
          colour={COLOURS.blond}
          dipped
        />
      ))}
      <LooseHazelnuts at={[150, 630]} />
    </g>
  );
}
