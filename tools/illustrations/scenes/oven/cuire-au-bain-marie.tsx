import { WaterBath } from "../heat/water-bath";
import type { Scene } from "../scene";
import { InTheOven, ON_THE_RACK } from "./loaded-oven";

export default {
  draw: (props) => (
    <InTheOven {...props}>
      <WaterBath {...props} box={ON_THE_RACK} />
    </InTheOven>
  ),
} satisfies Scene;
