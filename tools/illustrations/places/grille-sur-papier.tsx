import { At } from "../kit/at";
import { Rack } from "../kit/boards";
import { inset } from "../kit/surface";
import papier from "./papier";
import type { Support } from "./place";

const RACK = inset(papier.footprint, 56);
const FEET = 14;

export default {
  ...papier,
  room: inset(RACK, 56),
  Under: () => (
    <g>
      <At at={[0, FEET]}>
        <papier.Under />
      </At>
      <Rack halfWidth={RACK.halfWidth} halfDepth={RACK.halfDepth} />
    </g>
  ),
} satisfies Support;
