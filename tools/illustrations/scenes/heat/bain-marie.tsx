import type { VNode } from "preact";
import { movedFigure } from "../../figure";
import { Bubbles } from "../../forms/mixtures/bubbles";
import { add } from "../../kit/maths";
import { clipAbove, inset } from "../../kit/surface";
import { Table } from "../../kit/table";
import plat from "../../places/plat";
import { COLOURS } from "../../vocabulary/colours";
import { StepTimer, WAITING_BOX } from "../readings";
import type { Scene, SceneProps } from "../scene";
import { setOut, stage } from "../stage";
import { Burner } from "./burner";
import { Cooking } from "./cooking";
import { panOf } from "./pan-of";
import { Steam } from "./steam";

/** How far the bowl's rim stands above the pan's. */
const PERCH = 105;

function OverThePan(props: SceneProps): VNode {
  const pan = stage(panOf("eau", props.palette), { centre: [500, 470], width: 700, height: 440 });
  const opening = pan.rim ?? pan.top;
  const natural = setOut(props);
  const isJug = props.place.name === "pichet";
  const scale = (opening.halfWidth * (isJug ? 0.68 : 1.02)) / natural.footprint.halfWidth;
  const depth = -(natural.rim ?? natural.top).at[1] * scale;
  const bowl = movedFigure(natural, add(opening.at, [0, depth - PERCH * (isJug ? 1.6 : 1)]), scale);
  return (
    <g>
      <Burner under={pan.footprint} />
      {pan.art}
      <Steam over={inset(opening, -opening.halfWidth)} />
      <g clip-path={clipAbove(opening)}>
        <Bubbles surface={{ ...pan.top, hole: 0.7 }} colour={COLOURS.eau} count={70} largest={16} />
        {bowl.art}
      </g>
      <Cooking {...props} top={bowl.top} />
    </g>
  );
}

/** A tin is loosened by standing it in a dish of hot water. */
function InADish(props: SceneProps): VNode {
  const dish = stage(
    { ...panOf("eau", props.palette), place: { name: "plat", ...plat } },
    WAITING_BOX,
  );
  const tin = stage(props, { centre: add(dish.top.at, [0, -36]), width: 540, height: 350 });
  return (
    <g>
      {dish.art}
      <g clip-path={clipAbove(dish.rim ?? dish.top)}>{tin.art}</g>
      <Steam over={inset(dish.top, -200)} opacity={0.5} />
      <StepTimer {...props} />
    </g>
  );
}

export default {
  usualPlaces: { none: "cul-de-poule", mixture: "cul-de-poule" },
  draw: (props) => (
    <g>
      <Table palette={props.palette} linen={false} />
      {props.subject?.form.kind === "solid" ? <InADish {...props} /> : <OverThePan {...props} />}
    </g>
  ),
} satisfies Scene;
