import type { VNode } from "preact";
import type { Box } from "../../figure";
import { At } from "../../kit/at";
import { Tray } from "../../kit/boards";
import { dim } from "../../kit/colour";
import { clip, linear, metalFill } from "../../kit/paint";
import { HEIGHT, WIDTH } from "../../kit/svg";
import { enamelFill } from "../../places/enamel";
import type { Place } from "../../vocabulary/places";
import { type Cavity, mouthOf } from "../cavity";
import type { SceneProps } from "../scene";
import { stage } from "../stage";
import { ControlPanel, TRIM } from "./control-panel";
import { Counter } from "./counter";
import { OvenInside } from "./oven-inside";

const CAVITY: Cavity = {
  mouth: { halfWidth: 516, top: 208, bottom: 790 },
  back: { halfWidth: 450, top: 208, bottom: 440 },
};
export const ON_THE_RACK: Box = { centre: [540, 492], width: 860, height: 470 };

const ON_A_TRAY: Box = { centre: [540, 486], width: 740, height: 420 };
const NEED_A_TRAY: readonly Place[] = ["cercle", "cadre", "papier", "plan de travail"];

function risen(props: SceneProps): SceneProps {
  const { subject } = props;
  if (subject?.form.kind !== "solid" || !subject.form.inOven) return props;
  return { ...props, subject: { ...subject, form: subject.form.inOven } };
}

function Baking(props: SceneProps): VNode {
  if (!NEED_A_TRAY.includes(props.place.name)) return stage(props, ON_THE_RACK).art;
  return (
    <g>
      <Tray at={[540, 516]} halfWidth={430} halfDepth={420} />
      {stage(props, ON_A_TRAY).art}
    </g>
  );
}

type OvenProps = SceneProps & { isOff?: boolean };

export function InTheOven({
  palette,
  step,
  isOff,
  children,
}: OvenProps & { children: VNode }): VNode {
  const mouth = mouthOf(CAVITY);
  return (
    <g>
      <rect width={WIDTH} height={HEIGHT} fill={enamelFill(palette.enamel)} />
      <Counter colour={palette.table} bottom={76} />
      <At at={[WIDTH / 2, 146]}>
        <ControlPanel step={step} />
      </At>
      <OvenInside cavity={CAVITY} mode={step.ovenMode} rack={[340, 745]} isOff={isOff} />
      <g clip-path={clip(mouth)}>{children}</g>
      <path
        d={mouth}
        fill={linear(
          [
            [0, "#ff9a3c", 0.16],
            [0.6, "#ff9a3c", 0.04],
          ],
          90,
        )}
        stroke={dim(palette.enamel, 0.6)}
        stroke-width={16}
      />
      <path d={mouth} fill="none" stroke={metalFill(TRIM)} stroke-width={5} />
    </g>
  );
}

export function LoadedOven(props: OvenProps): VNode {
  return (
    <InTheOven {...props}>
      <Baking {...risen(props)} />
    </InTheOven>
  );
}
