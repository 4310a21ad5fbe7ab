import type { VNode } from "preact";
import { BLOCK_HALF, Block } from "../../forms/sweets/block";
import { At } from "../../kit/at";
import type { Point } from "../../kit/maths";
import { turned } from "../../kit/outlines";
import { topFill, warmed } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { Texture } from "../../kit/texture";
import { COLOURS } from "../../vocabulary/colours";
import { Platter } from "../parts/platter";

const CHOCOLATE = COLOURS["chocolat noir"];
const PALET = { colour: CHOCOLATE, finish: "glossy", height: 46, halfLength: 78 } as const;
const SPOTS: Point[] = [
  [430, 365],
  [710, 400],
  [270, 495],
  [800, 545],
];

/** Half a palet, with its thin shell around the ganache. */
function CutPalet(): VNode {
  const [half, facing] = [46, 72];
  const cut = turned(
    [
      [half, BLOCK_HALF - 7],
      [half, 7 - BLOCK_HALF],
    ],
    facing,
  );
  const ganache = polygon([
    ...projectAll(cut, 7),
    ...projectAll(cut, PALET.height - 7).toReversed(),
  ]);
  const paint = topFill(warmed(COLOURS.cacao, 0.22));
  return (
    <g>
      <Block {...PALET} halfLength={half} facing={facing} />
      <Texture of="powder">
        <path d={ganache} fill={paint} stroke={paint} stroke-width={3} />
      </Texture>
    </g>
  );
}

export default function PaletsDeGanache(): VNode {
  return (
    <g>
      <Platter at={[540, 480]} halfWidth={425} halfDepth={360} facing={8} colour="#e2c78a" />
      {SPOTS.map((at) => (
        <Block {...PALET} at={at} facing={30} scale={1.35} />
      ))}
      <At at={[510, 600]} scale={1.8}>
        <CutPalet />
      </At>
    </g>
  );
}
