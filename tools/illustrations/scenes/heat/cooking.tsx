import type { VNode } from "preact";
import type { Box } from "../../figure";
import { Aside } from "../../ingredients/aside";
import { add } from "../../kit/maths";
import { pointOn, type Surface } from "../../kit/surface";
import { Wielding } from "../../utensils/tool";
import type { FormName } from "../../vocabulary/forms";
import { markedStirrer, Sunk } from "../mixing/stirring";
import { StepProbe, StepTimer } from "../readings";
import type { SceneProps } from "../scene";

/** High enough for the flames to show under the pan. */
export const HOB_BOX: Box = { centre: [500, 395], width: 740, height: 480 };

/** These catch on the bottom unless they are kept moving. */
const STIRRED_WITH: Partial<Record<FormName, string>> = {
  crème: "fouet",
  mousse: "fouet",
  appareil: "maryse",
  masse: "spatule-en-bois",
  compote: "spatule-en-bois",
};

/** What the step gives the cook at the hob: a spatula, a thermometer, a timer, ingredients. */
export function Cooking(props: SceneProps & { top: Surface }): VNode {
  const { top, subject, ingredients, palette } = props;
  const tool = markedStirrer(props, subject ? STIRRED_WITH[subject.name] : undefined);
  const tip = pointOn(top, [0.34, -0.04]);
  const leftHalf = { ...top, at: pointOn(top, [-0.76, 0]) };
  return (
    <g>
      <StepTimer {...props} at={tool ? [962, 500] : [950, 330]} />
      <StepProbe {...props} top={tool ? leftHalf : top} />
      {tool && (
        <Sunk subject={subject} at={tip}>
          <Wielding tool={tool} on={add(tip, [-8, 14])} slant={-30} scale={0.82} />
        </Sunk>
      )}
      <Aside ingredients={ingredients.slice(0, tool ? 2 : 3)} palette={palette} />
    </g>
  );
}
