import { At, stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { lit, wallFill } from "../../kit/paint";
import { Spoonful } from "../containers/spoonful";
import { ingredient } from "../ingredient";
import { Pile } from "../pile";

const ANISE = "#b3a56c";

const Aniseed = stamp(() => (
  <g>
    <path d="M-10-3C-6-11 6-10 11-3 5 2-6 3-10-3Z" fill={wallFill(ANISE, 90)} />
    <path
      d="M-8-4Q0-8 10-3l5-2M-7-2Q0-3 8-3"
      fill="none"
      stroke={lit(ANISE, 0.6)}
      stroke-width={0.8}
    />
  </g>
));

export default ingredient({
  colour: ANISE,
  stature: "low",
  falls: "powder",
  Portion: () => (
    <g>
      <Spoonful at={[-54, 2]} scale={1.15} colour={darken(ANISE, 0.2)} />
      <At at={[-60, -10]}>
        <Pile Piece={() => <Aniseed />} count={90} radius={42} height={38} size={0.7} lean={80} />
      </At>
      <At at={[42, 22]}>
        <Pile Piece={() => <Aniseed />} count={34} radius={46} size={0.7} lean={60} />
      </At>
    </g>
  ),
});
