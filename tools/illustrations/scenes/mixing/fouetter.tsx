import type { VNode } from "preact";
import { Aside } from "../../ingredients/aside";
import { Arrow } from "../../kit/arrow";
import { add } from "../../kit/maths";
import { arc } from "../../kit/projection";
import { pointOn } from "../../kit/surface";
import { Table } from "../../kit/table";
import { TABLE_FORK } from "../../utensils/stirrers";
import { Wielding } from "../../utensils/tool";
import { StepTimer } from "../readings";
import type { Scene, SceneProps } from "../scene";
import { stage, WORK_BOX } from "../stage";
import { uses } from "../step-facts";
import { HAND_WHISK, Sunk } from "./stirring";

function draw(props: SceneProps): VNode {
  const { art, top } = stage(props, WORK_BOX);
  const tip = pointOn(top, [0.24, -0.05]);
  const isForked = uses(props, "fourchette");
  return (
    <g>
      <Table palette={props.palette} />
      {art}
      <Sunk subject={props.subject} at={tip} radius={isForked ? 54 : 84}>
        <Wielding tool={isForked ? TABLE_FORK : HAND_WHISK} on={tip} slant={-38} />
      </Sunk>
      <Arrow along={arc(top.halfWidth * 0.72, 120, 245, add(top.at, [0, -18]))} />
      <StepTimer {...props} at={[962, 500]} />
      <Aside
        ingredients={props.ingredients.slice(0, props.step.seconds ? 2 : 3)}
        palette={props.palette}
      />
    </g>
  );
}

export default { usualPlaces: { none: "cul-de-poule" }, draw } satisfies Scene;
