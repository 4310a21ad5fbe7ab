import type { VNode } from "preact";
import { Arrow } from "../../kit/arrow";
import { add } from "../../kit/maths";
import { pointOn } from "../../kit/surface";
import { Table } from "../../kit/table";
import { RoomTemperature, StepTimer } from "../readings";
import type { Scene, SceneProps } from "../scene";
import { offItsStand, stage } from "../stage";
import { uses } from "../step-facts";
import { Cloth } from "./cloth";
import { Film } from "./film";

function draw(props: SceneProps): VNode {
  const staged = stage(offItsStand(props), { centre: [520, 430], width: 820, height: 520 });
  const { rim, footprint, height } = staged;
  const swelling = [0.62, 0.86].map((u) =>
    add(pointOn(rim ?? footprint, [u, u - 1.1]), [0, rim ? 0 : -height * 0.7]),
  );
  return (
    <g>
      <Table palette={props.palette} linen={false} />
      {staged.art}
      {uses(props, "film-alimentaire") ? (
        <Film over={staged} />
      ) : (
        <Cloth over={staged} thread={props.palette.thread} />
      )}
      {swelling.map((at) => (
        <Arrow along={[at, add(at, [0, -84])]} />
      ))}
      <RoomTemperature {...props} />
      <StepTimer {...props} />
    </g>
  );
}

export default { draw } satisfies Scene;
