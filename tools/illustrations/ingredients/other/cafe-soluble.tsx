import { At } from "../../kit/at";
import { Spoonful } from "../containers/spoonful";
import { ingredient } from "../ingredient";
import { CoffeeBeans } from "./coffee-bean";

const GRANULES = "#6f4022";

export default ingredient({
  colour: GRANULES,
  stature: "low",
  falls: "powder",
  Portion: () => (
    <g>
      <Spoonful at={[-54, 4]} scale={1.15} colour={GRANULES} grain="coarse" steel />
      <At at={[58, 24]}>
        <CoffeeBeans />
      </At>
    </g>
  ),
});
