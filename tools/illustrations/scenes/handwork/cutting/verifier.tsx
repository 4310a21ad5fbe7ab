import type { VNode } from "preact";
import type { Point } from "../../../kit/maths";
import { add } from "../../../kit/maths";
import { PARING_KNIFE } from "../../../utensils/knives";
import { Probe } from "../../../utensils/thermometer";
import type { SceneProps } from "../../scene";
import { isForm, uses } from "../../step-facts";
import { atTheBench, onBench } from "../bench";
import { closeUp } from "../close-up";
import { Touching } from "../hands";
import { Cut } from "./cut";

function Test({ props, on }: { props: SceneProps; on: Point }): VNode {
  const { celsius } = props.step;
  if (celsius !== null && uses(props, "thermometre"))
    return <Probe celsius={celsius} tip={on} length={130} />;
  if (isForm(props, "carrés", "gouttes", "rosaces")) return <Touching pose="point" at={on} />;
  return <Cut tool={PARING_KNIFE} on={on} slant={-42} reach={30} />;
}

export default atTheBench((props) => {
  const { art, workPoint } = onBench(closeUp(props));

  return (
    <>
      {art}
      <Test props={props} on={add(workPoint, [0, 16])} />
    </>
  );
});
