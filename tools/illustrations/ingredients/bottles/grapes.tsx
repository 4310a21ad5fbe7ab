import type { VNode } from "preact";
import { type Point, times } from "../../kit/maths";
import { ballFill } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { FruitLeaf } from "../fruit/leaf";

const BERRIES = [4, 3, 2, 1].flatMap((count, row) =>
  times(count, (index): Point => [(index - (count - 1) / 2) * 8.5, row * 7.5 - 8]),
);

/** A bunch for a label, centred on the origin. */
export function Grapes({ colour }: { colour: string }): VNode {
  return (
    <g>
      <FruitLeaf at={[0, -12]} turn={-20} scale={0.28} />
      {BERRIES.map((at) => (
        <path d={dot(at, 5)} fill={ballFill(colour)} />
      ))}
    </g>
  );
}
