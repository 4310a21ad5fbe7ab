import { Arrow } from "../../../kit/arrow";
import { polar } from "../../../kit/maths";
import { arc } from "../../../kit/projection";
import { pointOn } from "../../../kit/surface";
import type { Tool } from "../../../utensils/tool";
import type { Scene } from "../../scene";
import { atTheBench, onBench } from "../bench";
import { Working } from "../hands";

const NEAR_RIGHT = 48;

/** A tool going round the subject. `reach` is 1 on the edge of its top, and more on a border beyond. */
export function alongTheEdge(tool: Tool, reach: number, angle = NEAR_RIGHT): Scene {
  return atTheBench((props) => {
    const { art, top } = onBench(props);
    return (
      <g>
        {art}
        <Arrow along={arc(top.halfWidth * reach, angle + 82, angle + 17, top.at)} />
        <Working tool={tool} on={pointOn(top, polar(reach, angle))} slant={-62} />
      </g>
    );
  });
}
