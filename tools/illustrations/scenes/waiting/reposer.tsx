import type { VNode } from "preact";
import { Table } from "../../kit/table";
import { StepTimer, WAITING_BOX, WaitingTemperature } from "../readings";
import type { Scene, SceneProps } from "../scene";
import { stage } from "../stage";
import { Covering, putAway } from "./covering";

function draw(props: SceneProps): VNode {
  const staged = stage(putAway(props), WAITING_BOX);
  return (
    <g>
      <Table palette={props.palette} />
      {staged.art}
      <Covering {...props} over={staged} />
      <WaitingTemperature {...props} top={staged.top} />
      <StepTimer {...props} />
    </g>
  );
}

export default { draw } satisfies Scene;
