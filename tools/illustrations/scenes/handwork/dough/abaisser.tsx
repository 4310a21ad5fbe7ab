import type { VNode } from "preact";
import type { Box } from "../../../figure";
import { drawRolledOut } from "../../../forms/doughs/rolled-out";
import { At } from "../../../kit/at";
import { SHADOW } from "../../../kit/colour";
import { Glow } from "../../../kit/light";
import type { Point } from "../../../kit/maths";
import { add } from "../../../kit/maths";
import { rectangular } from "../../../kit/surface";
import { PIN_HALF_LENGTH, PIN_RADIUS, RollingPin } from "../../../utensils/rolling-pin";
import type { Scene, SceneProps } from "../../scene";
import { stage } from "../../stage";
import { Bench, isForm, onBench, pieceOf, showing } from "../bench";
import { Motion, Palms } from "../hands";

const PIN_SCALE = 1.05;
/** Narrower than the pin. */
const UNDER_THE_PIN: Box = { centre: [490, 480], width: 740, height: 460 };
const HANDS_APART = 290;
/** Turned towards the viewer, since a strip is rolled along its length. */
const STRIP = rectangular(190, 480, { turn: -14 });

function lengthwise(props: SceneProps): SceneProps {
  if (!isForm(props, "bande")) return props;
  return showing(props, drawRolledOut(props.subject?.layers ?? [], STRIP, 16));
}

/** A pin lying on a point, under both palms. */
export function RollingOut({ on }: { on: Point }): VNode {
  return (
    <At at={add(on, [0, -PIN_RADIUS * 0.7])} turn={-6}>
      <Glow
        at={[14, PIN_RADIUS]}
        rx={PIN_HALF_LENGTH * 1.2}
        ry={34}
        colour={SHADOW}
        opacity={0.45}
      />
      <RollingPin scale={PIN_SCALE} />
      <Palms left={[-HANDS_APART, -98]} right={[HANDS_APART, -98]} />
      <Motion from={[0, 82]} by={[20, 96]} bothWays />
    </At>
  );
}

export default {
  draw: (props) => {
    const sheet = lengthwise(props);
    const { art, top, height, footprint } =
      props.place.name === "plan de travail" ? stage(sheet, UNDER_THE_PIN) : onBench(sheet);
    const lift = isForm(props, "tarte") ? height : 0;
    const centre = pieceOf(props) ? footprint.at : top.at;
    return (
      <Bench {...props}>
        {art}
        <RollingOut on={add(centre, [0, -24 - lift])} />
      </Bench>
    );
  },
} satisfies Scene;
