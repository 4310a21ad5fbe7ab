import type { VNode } from "preact";
import { Toppings } from "../../../forms/layers";
import { Hand } from "../../../kit/hand";
import { add, polar, times } from "../../../kit/maths";
import { pointOn, round } from "../../../kit/surface";
import type { SceneProps } from "../../scene";
import { lastLayer } from "../../step-facts";
import { atTheBench, onBench } from "../bench";
import { Motion } from "../hands";

const PALM = round(84, { at: [-36, 6], scale: 0.8 });
const HANDFUL_DEPTH = 4;

/** A cupped hand brings its handful to where the side is still bare. */
function Pressing(props: SceneProps): VNode {
  const { art, top } = onBench(props, 0.72);
  const palm = add(pointOn(top, polar(1, 48)), [130, 110]);
  return (
    <g>
      {art}
      <Hand pose="cupped" at={palm} scale={0.9} />
      {times(HANDFUL_DEPTH, (variant) => (
        <Toppings
          layers={[lastLayer(props)]}
          surface={{ ...PALM, at: add(palm, PALM.at) }}
          variant={variant}
        />
      ))}
      <Motion from={add(palm, [90, -120])} by={[-100, -6]} bow={12} />
    </g>
  );
}

export default atTheBench(Pressing);
