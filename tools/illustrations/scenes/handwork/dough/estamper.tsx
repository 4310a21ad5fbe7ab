import type { VNode } from "preact";
import { Embossing } from "../../../forms/biscuits/cut/carvings";
import { lieOf } from "../../../forms/biscuits/cut/cut-biscuit";
import { At } from "../../../kit/at";
import { WOOD } from "../../../kit/boards";
import { darken } from "../../../kit/colour";
import { CastShadow } from "../../../kit/light";
import type { Point } from "../../../kit/maths";
import { rectangle, turned } from "../../../kit/outlines";
import { polygon } from "../../../kit/paths";
import { Prism } from "../../../kit/prism";
import { projectAll } from "../../../kit/projection";
import { pointOn } from "../../../kit/surface";
import type { SceneProps } from "../../scene";
import { bodyColour } from "../../step-facts";
import { atTheBench, onBench } from "../bench";
import { Motion, Touching } from "../hands";

const PRINTS: Point[] = [
  [-0.66, -0.5],
  [-0.66, 0.5],
  [0, 0.5],
  [0, -0.5],
];
const BLOCK = { at: [0.66, 0.4], outline: rectangle(125, 125, 10), height: 64 } as const;

function Printing(props: SceneProps): VNode {
  const { art, top } = onBench(props);
  const lie = lieOf({ facing: top.turn, thickness: 0 });
  const outline = turned(BLOCK.outline, top.turn);
  return (
    <g>
      {art}
      {PRINTS.map((spot) => (
        <At at={pointOn(top, spot)} scale={1.35}>
          <Embossing lie={lie} colour={darken(bodyColour(props), 0.04)} motif="flower" />
        </At>
      ))}
      <At at={pointOn(top, BLOCK.at)}>
        <CastShadow d={polygon(projectAll(outline))} />
        <Prism outline={outline} bands={[{ colour: darken(WOOD, 0.2), height: BLOCK.height }]} />
        <Touching pose="flat" at={[64, -BLOCK.height - 44]} turn={-24} scale={0.85} />
        <Motion from={[-50, -280]} by={[0, 110]} />
      </At>
    </g>
  );
}

export default atTheBench(Printing);
