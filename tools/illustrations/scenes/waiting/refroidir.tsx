import type { VNode } from "preact";
import { Steam } from "../../kit/steam";
import { raised } from "../../kit/surface";
import { Table } from "../../kit/table";
import { StepProbe, StepTimer, WAITING_BOX } from "../readings";
import type { Scene, SceneProps } from "../scene";
import { stage } from "../stage";

function draw(props: SceneProps): VNode {
  const { art, top, rim, footprint, height } = stage(props, {
    ...WAITING_BOX,
    centre: [490, 455],
    height: 510,
  });
  return (
    <g>
      <Table palette={props.palette} linen={false} />
      {art}
      <Steam over={rim ?? raised(footprint, height * 0.7 + 50)} opacity={0.9} />
      {props.subject?.form.kind === "mixture" && <StepProbe {...props} top={top} />}
      <StepTimer {...props} />
    </g>
  );
}

export default { draw } satisfies Scene;
