import { Hand } from "../../../kit/hand";
import { add } from "../../../kit/maths";
import { round, scatterOn } from "../../../kit/surface";
import { Bean } from "../../../toppings/finishes/billes-de-cuisson";
import { atTheBench, onBench } from "../bench";
import { fallingSpots } from "../shower";

export default atTheBench((props) => {
  const { art, top } = onBench(props);
  const fingers = add(top.at, [110, -190]);
  const inHand = scatterOn(round(66, { at: add(fingers, [100, -24]) }), 13).map(({ at }) => at);
  const inTheAir = fallingSpots({
    from: add(fingers, [-10, 30]),
    to: add(top.at, [70, -30]),
    spread: 40,
    count: 5,
  });
  return (
    <g>
      {art}
      <Hand pose="cupped" at={add(fingers, [130, -40])} turn={-22} scale={0.9} />
      {[...inHand, ...inTheAir].map((at) => (
        <Bean at={at} />
      ))}
    </g>
  );
});
