import { Dollop } from "../../kit/dollop";
import { profileOf } from "../../kit/profile";
import { COLOURS } from "../../vocabulary/colours";
import { STONEWARE } from "../containers/dishes";
import { LiquidLevel, Pot, Stripe } from "../containers/pot";
import { ingredient } from "../ingredient";

const CROCK = profileOf({ 0: 54, 8: 64, 46: 76, 80: 66, 92: 70 });

export default ingredient({
  colour: COLOURS.lait,
  falls: "liquid",
  Portion: () => (
    <Pot
      profile={CROCK}
      colour={STONEWARE}
      inside="#96603a"
      pattern={<Stripe profile={CROCK} from={58} to={90} colour="#96603a" />}
    >
      <LiquidLevel radius={70} colour={COLOURS.lait} />
      <Dollop at={[0, 10]} colour={COLOURS.lait} scale={0.62} />
    </Pot>
  ),
});
