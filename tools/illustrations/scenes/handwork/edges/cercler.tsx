import { At } from "../../../kit/at";
import { circle } from "../../../kit/outlines";
import { Cutter } from "../../../utensils/cutter";
import { atTheBench, onBench } from "../bench";
import { BothHands, Motion } from "../hands";

const RING_HEIGHT = 48;

export default atTheBench((props) => {
  const { art, top } = onBench(props);
  const radius = top.halfWidth * 0.9;
  return (
    <g>
      {art}
      <At at={top.at}>
        <Cutter outline={circle(radius)} height={RING_HEIGHT} />
        <BothHands
          pose="hold"
          left={[-radius, -RING_HEIGHT]}
          right={[radius, -RING_HEIGHT]}
          turn={4}
        />
        <Motion from={[0, -310]} by={[0, 100]} />
      </At>
    </g>
  );
});
