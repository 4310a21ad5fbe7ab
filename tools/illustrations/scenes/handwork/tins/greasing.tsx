import type { VNode } from "preact";
import { Arrow } from "../../../kit/arrow";
import { LIGHT } from "../../../kit/colour";
import { Hand } from "../../../kit/hand";
import { Shadow } from "../../../kit/light";
import type { Point } from "../../../kit/maths";
import { add } from "../../../kit/maths";
import { circle } from "../../../kit/outlines";
import { ballFill } from "../../../kit/paint";
import { blob, wobble } from "../../../kit/paths";
import { arc } from "../../../kit/projection";
import { pastryBrush } from "../../../utensils/pastry-brush";
import type { SceneProps } from "../../scene";
import { uses } from "../../step-facts";
import { Working } from "../hands";

/** A brush, or else fingers with a knob of the fat or a cloth. */
export function Greasing({ props, on }: { props: SceneProps; on: Point }): VNode {
  const [fat] = props.ingredients;
  const isBrushed = uses(props, "pinceau") || fat?.falls === "liquid";
  return (
    <g>
      {isBrushed ? (
        <Working tool={pastryBrush(fat?.colour)} on={on} slant={-42} />
      ) : (
        <Hand pose="hold" at={add(on, [0, -22])} scale={0.9}>
          <Shadow at={[0, 34]} rx={54} ry={18} opacity={0.3} />
          <path
            d={blob(wobble(circle(48, 9), 7))}
            transform="translate(0 6)scale(1.1 0.8)"
            fill={ballFill(fat?.colour ?? LIGHT)}
          />
        </Hand>
      )}
      <Arrow along={arc(170, 110, 235, on)} />
    </g>
  );
}
