import { At } from "../../../kit/at";
import { layersOf } from "../../step-facts";
import { atTheBench, onBench } from "../bench";
import { PressedDough } from "./pressed-dough";

export default atTheBench((props) => (
  <>
    {onBench({ ...props, subject: null }).art}
    <At at={[520, 470]} scale={1.08}>
      <PressedDough state="smeared" layers={layersOf(props)} />
    </At>
  </>
));
