import { At } from "../../../kit/at";
import { TABLESPOON } from "../../../utensils/stirrers";
import type { Tool } from "../../../utensils/tool";
import { alongTheEdge } from "./along-the-edge";

const SPOON_HANDLE: Tool = {
  tip: [-250, 0],
  art: (
    <At at={[-170, 0]} mirror>
      {TABLESPOON.art}
    </At>
  ),
};

/** There, the hand is seen to be clear of the hot tin. */
const FAR_RIGHT = -14;

export default alongTheEdge(SPOON_HANDLE, 0.95, FAR_RIGHT);
