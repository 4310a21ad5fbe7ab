import { add, polar, towards } from "../../../kit/maths";
import { pointOn } from "../../../kit/surface";
import { pastryBrush } from "../../../utensils/pastry-brush";
import { COLOURS } from "../../../vocabulary/colours";
import { atTheBench, onBench } from "../bench";
import { Motion, Working } from "../hands";

const FAR_WALL = polar(1, 255);

export default atTheBench((props) => {
  const { art, top, rim } = onBench(props);
  const wall = towards(pointOn(top, FAR_WALL), pointOn(rim ?? top, FAR_WALL), 0.2);
  return (
    <g>
      {art}
      <Working tool={pastryBrush(COLOURS.eau)} on={wall} slant={-20} />
      <Motion from={add(wall, [-190, -30])} by={[190, -50]} bow={14} bothWays />
    </g>
  );
});
