import type { VNode } from "preact";
import { Table } from "../../kit/table";
import { StepProbe, StepTimer } from "../readings";
import type { Scene, SceneProps } from "../scene";
import { stage, WORK_BOX } from "../stage";

function draw(props: SceneProps): VNode {
  const { art, top } = stage(props, WORK_BOX);
  return (
    <g>
      <Table palette={props.palette} />
      {art}
      <StepProbe {...props} top={top} />
      <StepTimer {...props} />
    </g>
  );
}

export default { draw } satisfies Scene;
