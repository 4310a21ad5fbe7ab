import type { VNode } from "preact";
import { movedFigure } from "../../figure";
import { Bubbles } from "../../forms/mixtures/bubbles";
import { add } from "../../kit/maths";
import { Steam } from "../../kit/steam";
import { clipAbove, inset } from "../../kit/surface";
import { Table } from "../../kit/table";
import { COLOURS } from "../../vocabulary/colours";
import { panOf } from "../plain-mixtures";
import { StepTimer, WAITING_BOX } from "../readings";
import type { Scene, SceneProps } from "../scene";
import { setOut, stage } from "../stage";
import { Burner } from "./burner";
import { Cooking } from "./cooking";
import { WaterBath } from "./water-bath";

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

function InADish(props: SceneProps): VNode {
  return (
    <g>
      <WaterBath {...props} box={WAITING_BOX} />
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
