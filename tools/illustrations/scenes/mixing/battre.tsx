import type { VNode } from "preact";
import { Aside } from "../../ingredients/aside";
import { Arrow } from "../../kit/arrow";
import { Hand } from "../../kit/hand";
import { Glow } from "../../kit/light";
import { add } from "../../kit/maths";
import { taper } from "../../kit/paths";
import { arc } from "../../kit/projection";
import { pointOn } from "../../kit/surface";
import { Table } from "../../kit/table";
import { Blowtorch } from "../../utensils/blowtorch";
import { HandMixer } from "../../utensils/hand-mixers";
import { StepTimer } from "../readings";
import type { Scene, SceneProps } from "../scene";
import { stage } from "../stage";
import { uses } from "../step-facts";
import { beaterFor, Churning } from "./churning";
import { LOW_BOX, Sunk } from "./stirring";

function ByHand(props: SceneProps): VNode {
  const { art, top } = stage(props, LOW_BOX);
  const tip = pointOn(top, [0.2, 0.06]);
  const whirl = [26, 58].map((height) =>
    taper(arc(100, -10, 170, add(tip, [height * 0.36, -height])), 5),
  );
  return (
    <g>
      <StepTimer {...props} at={[128, 372]} />
      {art}
      <Sunk subject={props.subject} at={tip} radius={96}>
        <HandMixer on={add(tip, [-8, 36])} enamel={props.palette.enamel} />
      </Sunk>
      <path d={whirl.join("")} fill="#ffffff" fill-opacity={0.75} />
      <Arrow along={arc(top.halfWidth * 0.76, 120, 235, add(top.at, [0, -14]))} />
      <Aside ingredients={props.ingredients} palette={props.palette} />
    </g>
  );
}

/** A blowtorch played on the outside of the bowl. */
function Warming({ enamel }: { enamel: string }): VNode {
  return (
    <g>
      <Glow at={[668, 588]} rx={110} colour="#ffb04a" opacity={0.6} />
      <Hand pose="fist" at={[930, 680]} scale={0.76}>
        <Blowtorch enamel={enamel} />
      </Hand>
    </g>
  );
}

function ByMachine(props: SceneProps): VNode {
  return (
    <g>
      <StepTimer {...props} at={[962, 340]} />
      <Churning {...props} beater={beaterFor(props)} />
      {uses(props, "chalumeau") && <Warming enamel={props.palette.enamel} />}
      <Aside isLeftTaken ingredients={props.ingredients} palette={props.palette} />
    </g>
  );
}

export default {
  usualPlaces: { none: "cul-de-poule", mixture: "cul-de-poule" },
  draw: (props) => (
    <g>
      <Table palette={props.palette} />
      {props.place.name === "robot" ? <ByMachine {...props} /> : <ByHand {...props} />}
    </g>
  ),
} satisfies Scene;
