import type { VNode } from "preact";
import { At } from "../../../kit/at";
import { Hand } from "../../../kit/hand";
import type { Point } from "../../../kit/maths";
import { add, clamp } from "../../../kit/maths";
import type { SceneProps } from "../../scene";
import { lastLayer } from "../../step-facts";
import { atTheBench, onBench, partWay } from "../bench";
import { fallingSpots, Shower } from "../shower";

/** Things lower than this fall by the dozen. */
const FINE = 18;
const DROP = 190;
/** The fingertips stay below this line, so that the hand is seen. */
const CEILING = 235;

function Sprinkle({
  props,
  from,
  to,
  scale,
}: {
  props: SceneProps;
  from: Point;
  to: Point;
  scale: number;
}): VNode {
  const layer = lastLayer(props);

  const { Piece, height } = layer.kind === "topping" ? layer : { Piece: undefined, height: 0 };
  if (!Piece)
    return <Shower from={from} to={to} spread={80} colour={layer.colour} grain={2.8} count={130} />;
  return (
    <g>
      {fallingSpots({ from, to, spread: 90, mouth: 20, count: height < FINE ? 26 : 9 }).map(
        (at, index) => (
          <At at={add(at, [0, 14])} turn={((index * 47) % 70) - 35} scale={clamp(scale, 0.6, 0.9)}>
            <Piece variant={index} />
          </At>
        ),
      )}
    </g>
  );
}

export default atTheBench((props) => {
  const { art, top, workPoint } = onBench(props, partWay(props, 0.8));
  const fingers: Point = [workPoint[0] + 10, Math.max(CEILING, workPoint[1] - DROP)];
  return (
    <>
      {art}
      <Sprinkle props={props} from={fingers} to={workPoint} scale={top.scale} />
      <Hand pose="pinch" at={fingers} turn={12} scale={0.88} />
    </>
  );
});
