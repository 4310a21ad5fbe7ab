import { Hand } from "../../../kit/hand";
import { Glow } from "../../../kit/light";
import { add, rotated, scaled } from "../../../kit/maths";
import { Blowtorch, FLAME_TIP } from "../../../utensils/blowtorch";
import { atTheBench, onBench } from "../bench";

const AIM = -30;
const SCALE = 0.9;

export default atTheBench((props) => {
  const { art, workPoint } = onBench(props);
  const target = add(workPoint, [0, -14]);
  return (
    <>
      {art}
      <Glow at={target} rx={90} colour="#ffb04a" opacity={0.6} />
      <Hand
        pose="fist"
        at={add(target, rotated(scaled(FLAME_TIP, -SCALE), AIM))}
        turn={AIM}
        scale={SCALE}
      >
        <Blowtorch enamel={props.palette.enamel} />
      </Hand>
    </>
  );
});
