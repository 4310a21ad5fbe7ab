import type { VNode } from "preact";
import { At } from "../../../kit/at";
import { SHADOW } from "../../../kit/colour";
import { Hand } from "../../../kit/hand";
import { Glow } from "../../../kit/light";
import type { Point } from "../../../kit/maths";
import { add } from "../../../kit/maths";
import { PARING_KNIFE } from "../../../utensils/knives";
import { PEELER } from "../../../utensils/peeler";
import { Wielding } from "../../../utensils/tool";
import type { SceneProps } from "../../scene";
import { stage } from "../../stage";
import { uses } from "../../step-facts";
import { atTheBench } from "../bench";
import { HalfPeeled, PEEL_ROOT, PEELABLE } from "./peeled-fruit";

const FRUIT: Point = [450, 380];

function Peeling(props: SceneProps): VNode {
  const [, fruit] = Object.entries(PEELABLE).find(([id]) =>
    props.step.ingredientIds.includes(id),
  ) ?? [null, PEELABLE.orange];
  const root = add(FRUIT, PEEL_ROOT);
  return (
    <g>
      {stage(props, { centre: [480, 570], width: 760, height: 340 }).art}
      <Glow at={add(FRUIT, [50, 230])} rx={190} ry={50} colour={SHADOW} opacity={0.3} />
      <Hand pose="cupped" at={add(FRUIT, [-56, 84])} turn={-14} scale={1.1} mirror />
      <At at={FRUIT}>
        <HalfPeeled {...fruit} />
      </At>
      {props.subject ? (
        <Hand pose="pinch" at={root} turn={14} />
      ) : (
        <Wielding
          tool={uses(props, "couteau-d-office") ? PARING_KNIFE : PEELER}
          on={add(root, [22, -26])}
          slant={-42}
          scale={1}
        />
      )}
    </g>
  );
}

export default atTheBench(Peeling, { none: "planche" });
