import { At } from "../../../kit/at";
import type { Scene } from "../../scene";
import { Bench, onBench } from "../bench";
import { PressedDough } from "./pressed-dough";

export default {
  draw: (props) => (
    <Bench {...props}>
      {onBench({ ...props, subject: null }).art}
      <At at={[520, 470]} scale={1.08}>
        <PressedDough state="smeared" layers={props.subject?.layers ?? []} />
      </At>
    </Bench>
  ),
} satisfies Scene;
