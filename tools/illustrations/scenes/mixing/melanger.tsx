import type { VNode } from "preact";
import { Aside } from "../../ingredients/aside";
import { Arrow } from "../../kit/arrow";
import { add } from "../../kit/maths";
import { arc } from "../../kit/projection";
import { pointOn } from "../../kit/surface";
import { Table } from "../../kit/table";
import { TABLESPOON, WOODEN_SPATULA } from "../../utensils/stirrers";
import { Wielding } from "../../utensils/tool";
import type { Scene, SceneProps } from "../scene";
import { stage, WORK_BOX } from "../stage";
import { markedStirrer, Sunk } from "./stirring";

function draw(props: SceneProps): VNode {
  const { art, top } = stage(props, WORK_BOX);
  const tip = pointOn(top, [0.24, -0.08]);
  const tool = markedStirrer(props) ?? (props.place.name === "bol" ? TABLESPOON : WOODEN_SPATULA);
  return (
    <g>
      <Table palette={props.palette} />
      {art}
      <Sunk subject={props.subject} at={tip}>
        <Wielding tool={tool} on={add(tip, [-8, 14])} slant={-38} />
      </Sunk>
      <Arrow along={arc(top.halfWidth * 0.7, 115, 240, add(top.at, [0, -20]))} />
      <Aside
        isLeftTaken={props.place.name === "robot"}
        ingredients={props.ingredients}
        palette={props.palette}
      />
    </g>
  );
}

export default { usualPlaces: { none: "cul-de-poule" }, draw } satisfies Scene;
