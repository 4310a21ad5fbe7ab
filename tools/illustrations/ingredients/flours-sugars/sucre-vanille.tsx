import { VanillaFlower } from "../../toppings/vanilla";
import { COLOURS } from "../../vocabulary/colours";
import { Sachets } from "../containers/sachet";
import { ingredient } from "../ingredient";

export default ingredient({
  colour: COLOURS.ivoire,
  stature: "low",
  falls: "powder",
  Portion: () => (
    <Sachets paper="#edcf7c" ink="#5a3820" powder={COLOURS.ivoire}>
      <circle r={34} fill="#5a3820" />
      <VanillaFlower scale={0.38} />
    </Sachets>
  ),
});
