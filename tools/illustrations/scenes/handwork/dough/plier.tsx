import type { VNode } from "preact";
import { FlourDust } from "../../../forms/doughs/flour-dust";
import tourSimple from "../../../forms/doughs/tour-simple";
import { At } from "../../../kit/at";
import { add } from "../../../kit/maths";
import { pointOn } from "../../../kit/surface";
import type { FormName } from "../../../vocabulary/forms";
import type { SceneProps } from "../../scene";
import { isForm, layersOf } from "../../step-facts";
import { atTheBench, onBench } from "../bench";
import { closeUp } from "../close-up";
import { Motion, Touching } from "../hands";
import { PulledDough } from "./pressed-dough";

const HALF_CLOSED = 0.74;
const FOLDS: FormName[] = [
  "enveloppe",
  "coins rabattus",
  "rectangle plié",
  "tour simple",
  "tour double",
  "bords rabattus",
  "bourrelets",
  "double volute",
];

/** A flat piece of dough takes the shape of a turn as soon as it is folded. */
function asFold(props: SceneProps): SceneProps {
  if (!props.subject || !isForm(props, "pâton", "rectangle", "flaque")) return props;
  return { ...props, subject: { ...props.subject, name: "tour simple", form: tourSimple } };
}

function Turning(props: SceneProps): VNode {
  const { art, workPoint } = onBench(props, HALF_CLOSED);
  return (
    <g>
      <FlourDust at={[520, 560]} radius={430} opacity={0.55} />
      {art}
      <Touching pose="pinch" at={add(workPoint, [12, 10])} turn={14} />
      <Motion from={add(workPoint, [-130, 0])} by={[-110, 130]} bow={44} />
    </g>
  );
}

function Pulling(props: SceneProps): VNode {
  return (
    <At at={[490, 550]} scale={1.05}>
      <FlourDust radius={400} opacity={0.55} />
      <PulledDough layers={layersOf(props)} />
    </At>
  );
}

function FoldingOver(props: SceneProps): VNode {
  const { art, top } = onBench(closeUp(props));
  const edge = pointOn(top, [0.7, -0.1]);
  return (
    <g>
      {art}
      <Touching pose="point" at={pointOn(top, [-0.7, 0.1])} mirror turn={-6} />
      <Touching pose="hold" at={edge} />
      <Motion from={add(pointOn(top, [0, 0]), [40, -150])} by={[-130, 40]} bow={50} />
    </g>
  );
}

function Handwork(props: SceneProps): VNode {
  if (isForm(props, ...FOLDS)) return <Turning {...props} />;
  const isLooseBall = isForm(props, "boule") && props.place.kind === "support";
  return isLooseBall ? <Pulling {...props} /> : <FoldingOver {...props} />;
}

export default atTheBench((props) => <Handwork {...asFold(props)} />);
