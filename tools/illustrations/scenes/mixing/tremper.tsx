import type { VNode } from "preact";
import type { DrawnSubject } from "../../forms/form";
import { colourLayer, toppingsOf } from "../../forms/layers";
import liquide from "../../forms/mixtures/liquide";
import { Aside } from "../../ingredients/aside";
import { stamp } from "../../kit/at";
import { Hand } from "../../kit/hand";
import { add, times } from "../../kit/maths";
import { clip, linear } from "../../kit/paint";
import { clipAbove, pointOn, type Surface } from "../../kit/surface";
import { Table } from "../../kit/table";
import { StepTimer } from "../readings";
import type { Scene, SceneProps } from "../scene";
import { stage, WORK_BOX } from "../stage";

const LEAF = "M-150-46C-90-66-40-30 20-44S110-62 150-46L146 44C100 28 60 44 14 48S-90 26-154 46Z";
const DIAMONDS = times(12, (index) => `M${index * 38 - 250}-70l110 140m0-140l-110 140`).join("");
const AMBER = "#d8b96a";

/** The diamonds are the mark of the net that it was dried on. */
const GelatineLeaf = stamp(() => (
  <g stroke={AMBER} stroke-width={2}>
    <path
      d={LEAF}
      fill={linear([
        [0, "#f3e2ac", 0.55],
        [0.3, "#fffaf0", 0.8],
        [0.55, "#eed896", 0.55],
        [1, "#f8edc8", 0.8],
      ])}
    />
    <path d={DIAMONDS} clip-path={clip(LEAF)} stroke-opacity={0.6} />
  </g>
));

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
  return {
    name: "liquide",
    form: liquide,
    layers: [{ ...water, colour }, ...toppingsOf(subject?.layers ?? [])],
  };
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
