import { PARING_KNIFE } from "../../../utensils/knives";
import type { Scene } from "../../scene";
import { Bench, isForm, onBench } from "../bench";
import { closeUp } from "../close-up";
import { Touching } from "../hands";
import { Cut } from "./cut";

export default {
  draw: (props) => {
    const { art, workPoint } = onBench(closeUp(props));
    const isByTouch = isForm(props, "carrés", "gouttes", "rosaces");
    return (
      <Bench {...props}>
        {art}
        {isByTouch ? (
          <Touching pose="point" at={workPoint} />
        ) : (
          <Cut tool={PARING_KNIFE} on={workPoint} slant={-46} reach={30} />
        )}
      </Bench>
    );
  },
} satisfies Scene;
