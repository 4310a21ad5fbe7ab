import { At } from "../../kit/at";
import { ballFill, metalFill, STEEL } from "../../kit/paint";
import { profileOf } from "../../kit/profile";
import { Shine } from "../../kit/shading";
import { OLIVE_WOOD } from "../containers/dishes";
import { Pot, Stripe } from "../containers/pot";
import { ingredient } from "../ingredient";
import { Pile } from "../pile";

const MILL = profileOf({ 0: 40, 14: 44, 30: 38, 70: 24, 106: 32, 120: 37 });
const WALNUT = "#7c4a2a";
const PEPPER = "#40342c";

export default ingredient({
  colour: PEPPER,
  stature: "tall",
  falls: "powder",
  Portion: () => (
    <g>
      <Pot
        profile={MILL}
        colour={WALNUT}
        inside={STEEL}
        pattern={<Stripe profile={MILL} from={18} to={23} colour={STEEL} />}
      />
      <ellipse cy={-146} rx={39} ry={36} fill={ballFill(WALNUT)} />
      <Shine at={[0, -146]} rx={39} ry={36} bounce={OLIVE_WOOD} />
      <circle cy={-182} r={9} fill={metalFill()} />
      <At at={[62, 26]}>
        <Pile
          Piece={() => <circle cy={-4} r={5.5} fill={ballFill(PEPPER)} />}
          count={13}
          radius={32}
        />
      </At>
    </g>
  ),
});
