import type { VNode } from "preact";
import type { DrawnSubject } from "../../forms/form";
import { colourLayer, toppingsOf } from "../../forms/layers";
import { Aside } from "../../ingredients/aside";
import { Hand } from "../../kit/hand";
import { add } from "../../kit/maths";
import { clipAbove, pointOn, type Surface } from "../../kit/surface";
import { Table } from "../../kit/table";
import { GelatineLeaf } from "../../toppings/finishes/gelatine";
import { mixtureOf } from "../plain-mixtures";
import { StepTimer } from "../readings";
import type { Scene, SceneProps } from "../scene";
import { stage, WORK_BOX } from "../stage";

function Gelatine({ top, rim }: { top: Surface; rim: Surface }): VNode {
  const held = add(top.at, [170, -190]);
  return (
    <g>
      <g clip-path={clipAbove(rim)}>
        <GelatineLeaf at={pointOn(top, [-0.22, -0.24])} turn={-12} />
        <GelatineLeaf at={pointOn(top, [-0.06, 0.3])} turn={9} />
      </g>
      <Hand pose="pinch" at={held} turn={20} scale={0.85}>
        <GelatineLeaf at={[-26, 126]} turn={-78} />
      </Hand>
    </g>
  );
}

/** Loose fruit soaks in the step's first liquid, or in water. */
function bathOf({ subject, ingredients }: SceneProps): DrawnSubject {
  if (subject?.form.kind === "mixture") return subject;
  const water = colourLayer("eau");
  const { colour } = ingredients.find(({ falls }) => falls === "liquid") ?? water;
  return mixtureOf("liquide", { ...water, colour }, ...toppingsOf(subject?.layers ?? []));
}

function draw(props: SceneProps): VNode {
  const { art, top, rim } = stage({ ...props, subject: bathOf(props) }, WORK_BOX);
  const others = props.ingredients.filter(({ id }) => id !== "gelatine");
  return (
    <g>
      <Table palette={props.palette} />
      {art}
      {others.length < props.ingredients.length && <Gelatine top={top} rim={rim ?? top} />}
      <StepTimer {...props} at={others.length > 0 ? [950, 330] : undefined} />
      <Aside ingredients={others} palette={props.palette} />
    </g>
  );
}

export default { usualPlaces: { none: "bol", mixture: "bol", solid: "bol" }, draw } satisfies Scene;
