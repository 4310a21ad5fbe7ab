import type { Box } from "../../../figure";
import { drawRolledOut } from "../../../forms/doughs/rolled-out";
import { add } from "../../../kit/maths";
import { rectangular } from "../../../kit/surface";
import type { SceneProps } from "../../scene";
import { stage } from "../../stage";
import { isForm, layersOf, pieceOf } from "../../step-facts";
import { atTheBench, onBench, showing } from "../bench";
import { RollingOut } from "./rolling-out";

/** Narrower than the pin. */
const UNDER_THE_PIN: Box = { centre: [490, 480], width: 740, height: 460 };
/** Turned towards the viewer, since a strip is rolled along its length. */
const STRIP = rectangular(190, 480, { turn: -14 });

function lengthwise(props: SceneProps): SceneProps {
  if (!isForm(props, "bande")) return props;
  return showing(props, drawRolledOut(layersOf(props), STRIP, 16));
}

export default atTheBench((props) => {
  const sheet = lengthwise(props);
  const { art, top, height, footprint } =
    props.place.name === "plan de travail" ? stage(sheet, UNDER_THE_PIN) : onBench(sheet);
  const lift = isForm(props, "tarte") ? height : 0;
  const centre = pieceOf(props) ? footprint.at : top.at;
  return (
    <>
      {art}
      <RollingOut on={add(centre, [0, -24 - lift])} />
    </>
  );
});
